import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Text, type TextProps } from '@/components/ui/text';
import { useApp } from '@/contexts/app-context';
import { useSavedScan } from '@/hooks/use-saved-scan';
import { useSettingsLink } from '@/hooks/use-settings-link';
import type { CheckId } from '@/lib/model/check';
import { isAvailable } from '@/lib/model/verdict';

const Remark = (props: TextProps) => <Text variant="small" tone="muted" {...props} />;

interface TestButtonProps {
  verb: 'Test' | 'Retest';
  checkIds: CheckId[];
  busy?: boolean;
  onPress(checkIds: CheckId[]): void;
}

/** "Test these 11". It counts only what the phone can run now. */
export function TestButton({ verb, checkIds, busy, onPress }: TestButtonProps) {
  const availability = useStore(useApp().detection, (state) => state.availability);
  const runnable = checkIds.filter((checkId) => isAvailable(availability?.[checkId]));
  if (runnable.length === 0) return null;

  return (
    <>
      <Button
        slim
        kind="outline"
        icon="play"
        label={`${verb} ${runnable.length === 1 ? 'this one' : `these ${runnable.length}`}`}
        busy={busy}
        onPress={() => onPress(runnable)}
      />
      {verb === 'Retest' && (
        <Remark>A new scan of all that didn’t pass. This one stays as it is.</Remark>
      )}
    </>
  );
}

export function SettingsButton() {
  const { button, failure } = useSettingsLink('appSettings');
  return (
    <>
      <Button slim kind="outline" icon="cog" {...button} />
      {failure !== undefined && <Remark>{failure}</Remark>}
    </>
  );
}

interface CompareOfferProps {
  /** The scan that was retested, then the retest. */
  scanIds: [string, string];
  /** Given while the retest is not in History, where Compare reads it from. */
  save?(onSaved: () => void): void;
  busy: boolean;
}

export function CompareOffer({ scanIds, save, busy }: CompareOfferProps) {
  const navigation = useNavigation();
  const { scan: earlier } = useSavedScan(scanIds[0]);
  const compare = () => navigation.navigate('Compare', { scanIds });

  if (earlier === null) {
    return <Remark>The earlier scan was deleted, so there is nothing to compare.</Remark>;
  }
  return (
    <Button
      slim
      kind="outline"
      icon="compare-horizontal"
      label={save ? 'Save and compare' : 'Compare with before'}
      busy={busy}
      onPress={() => (save ? save(compare) : compare())}
    />
  );
}
