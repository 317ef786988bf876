import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { space } from '@/constants/tokens';
import { useApp } from '@/contexts/app-context';
import { choicesFor } from '@/lib/runner/choices';
import { availableParts } from '@/lib/runner/parts';
import type { CheckDef, PartId } from '@/lib/scan/check';
import type { CheckResult } from '@/lib/scan/scan';

import { FailedPartsDialog } from './failed-parts-dialog';

export function OutcomeButtons({ check, earlier }: { check: CheckDef; earlier?: CheckResult }) {
  const { runner, detection } = useApp();
  const resting = useStore(runner.store, (state) => state.resting);
  const choices = choicesFor(check, useStore(runner.host.step), earlier);
  const [suspects, setSuspects] = useState<PartId[] | null>(null);

  function fail() {
    const parts = availableParts(check, detection.getState().availability?.[check.id]);
    if (parts.length > 1) setSuspects(parts);
    else runner.answer('fail', check.parts && parts);
  }

  return (
    <>
      <Button
        label="Pass"
        icon="check-bold"
        kind={choices.prefilled === 'pass' ? 'positive' : 'inviting'}
        disabled={!choices.pass}
        resting={resting}
        onPress={() => runner.answer('pass')}
      />
      <View style={styles.row}>
        <Button
          label="Fail"
          icon="close-thick"
          {...(choices.prefilled === 'fail'
            ? { kind: 'danger' }
            : { kind: 'quiet', iconTone: 'fail' })}
          resting={resting}
          onPress={fail}
          style={styles.half}
        />
        <Button
          label="Skip"
          icon="skip-next"
          kind="quiet"
          disabled={!choices.skipped}
          resting={resting}
          onPress={() => runner.answer('skipped')}
          style={styles.half}
        />
      </View>
      {suspects && (
        <FailedPartsDialog
          parts={suspects}
          onConfirm={(failed) => {
            setSuspects(null);
            runner.answer('fail', failed);
          }}
          onCancel={() => setSuspects(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
});
