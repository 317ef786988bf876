import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { space } from '@/constants/tokens';
import { useApp } from '@/contexts/app-context';
import { useChoices } from '@/hooks/use-choices';
import { useRoom } from '@/hooks/use-room';
import type { CheckRecord } from '@/lib/model/record';
import { partsToTry } from '@/lib/scan/parts';

import { FailedPartsDialog } from './failed-parts-dialog';

export function OutcomeButtons({ record }: { record: CheckRecord }) {
  const { runner } = useApp();
  const choices = useChoices(record);
  const { short } = useRoom();
  const [failing, setFailing] = useState<CheckRecord | null>(null);
  const { checkId } = record;

  function fail() {
    const parts = partsToTry(record);
    // When the phone reports none of them, there is nothing to choose between.
    const allMissing = record.flaws.some(({ kind, part }) => kind === 'not_reported' && !part);
    if (parts.length > 1 && !allMissing) setFailing(record);
    else runner.answer(checkId, 'fail', parts);
  }

  return (
    <View style={[styles.answers, short && styles.oneRow]}>
      <Button
        label="Pass"
        icon="check-bold"
        kind={choices.prefilled === 'pass' ? 'positive' : 'inviting'}
        disabled={!choices.pass}
        onPress={() => runner.answer(checkId, 'pass')}
        style={short ? styles.share : styles.whole}
      />
      <Button
        label="Fail"
        icon="close-thick"
        {...(choices.prefilled === 'fail'
          ? { kind: 'danger' }
          : { kind: 'quiet', iconTone: 'fail' })}
        onPress={fail}
        style={styles.share}
      />
      <Button
        label="Skip"
        icon="skip-next"
        kind="quiet"
        disabled={!choices.skipped}
        onPress={() => runner.answer(checkId, 'skipped')}
        style={styles.share}
      />
      {failing && (
        <FailedPartsDialog
          parts={partsToTry(failing)}
          onConfirm={(failed) => {
            setFailing(null);
            runner.answer(failing.checkId, 'fail', failed);
          }}
          onCancel={() => setFailing(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  oneRow: { flexWrap: 'nowrap', gap: space.sm + 2 },
  whole: { width: '100%' },
  share: { flex: 1, gap: space.xs, paddingHorizontal: 0 },
});
