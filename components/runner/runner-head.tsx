import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useApp } from '@/contexts/app-context';
import type { CheckId } from '@/lib/model/check';
import type { Scan } from '@/lib/model/scan';

import { ProgressStrip } from './progress-strip';

export const placeIn = ({ plan }: Scan, checkId: CheckId) =>
  `${plan.indexOf(checkId) + 1} of ${plan.length}`;

interface RunnerHeadProps {
  scan: Scan;
  checkId: CheckId;
  onStop(): void;
  onNote(): void;
}

export function RunnerHead({ scan, checkId, onStop, onNote }: RunnerHeadProps) {
  const { runner } = useApp();
  return (
    <>
      <View style={styles.row}>
        <IconButton icon="close" label="Stop scan" onPress={onStop} />
        <Text variant="button" testID="progress" style={styles.place}>
          {placeIn(scan, checkId)}
        </Text>
        <IconButton
          icon="arrow-u-left-top"
          label="Previous check"
          disabled={scan.plan[0] === checkId}
          onPress={runner.goBack}
        />
        <IconButton icon="note-edit-outline" label="Note" onPress={onNote} />
      </View>
      <ProgressStrip scan={scan} checkId={checkId} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -space.md,
    marginTop: -space.sm,
  },
  place: { flex: 1, textTransform: 'none', letterSpacing: 0 },
});
