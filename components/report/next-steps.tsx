import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Text, type TextProps } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useApp } from '@/contexts/app-context';
import { useSavedScan } from '@/hooks/use-saved-scan';
import type { CheckId } from '@/lib/model/check';
import { isAvailable } from '@/lib/model/verdict';

const Remark = (props: TextProps) => <Text variant="small" tone="muted" {...props} />;

interface RunProps {
  checkIds: CheckId[];
  onPress(checkIds: CheckId[]): void;
}

/** A button such as "Test these 11", for those of the checks that the phone can run now, if any. */
function useRunButton(verb: string, { checkIds, onPress }: RunProps) {
  const availability = useStore(useApp().detection, (state) => state.availability);
  const runnable = checkIds.filter((checkId) => isAvailable(availability?.[checkId]));
  const label = `${verb} ${runnable.length === 1 ? 'this one' : `these ${runnable.length}`}`;
  return runnable.length > 0 && { label, onPress: () => onPress(runnable) };
}

export function TestButton(props: RunProps) {
  const button = useRunButton('Test', props);
  return button && <Button kind="link" icon="play" style={styles.link} {...button} />;
}

export function RetestButton({ busy, ...props }: RunProps & { busy?: boolean }) {
  const button = useRunButton('Retest', props);
  if (!button) return null;
  return (
    <View style={styles.step}>
      <Button slim kind="outline" icon="play" busy={busy} {...button} />
      <Remark centred>Starts a new scan, and keeps this one</Remark>
    </View>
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

const styles = StyleSheet.create({
  link: { marginHorizontal: -space.sm },
  step: { gap: space.xs, marginTop: space.xs },
});
