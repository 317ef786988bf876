import { StyleSheet, View } from 'react-native';

import { fills } from '@/constants/palettes';
import { usePalette } from '@/hooks/use-palette';
import type { CheckId } from '@/lib/model/check';
import type { CheckRecord } from '@/lib/model/record';
import { recordOf, type Scan } from '@/lib/model/scan';
import { standingOf } from '@/lib/scan/standing';

const lookOf = (record: CheckRecord) =>
  standingOf(record) === 'flawed' ? 'flawed' : (record.outcome ?? 'ahead');

/** One block a check. Height as well as colour tells the outcomes apart. */
export function ProgressStrip({ scan, checkId }: { scan: Scan; checkId: CheckId }) {
  const palette = usePalette();
  const unscored = { backgroundColor: palette.muted, height: 4 };
  const looks = {
    current: { backgroundColor: palette.brand, height: 10 },
    ahead: { backgroundColor: palette.line, height: 10 },
    pass: { backgroundColor: fills.green, height: 10 },
    fail: { backgroundColor: fills.red, height: 16 },
    flawed: { backgroundColor: fills.amber, height: 13 },
    skipped: unscored,
    unavailable: unscored,
  };

  return (
    <View aria-hidden style={styles.strip}>
      {scan.plan.map((id) => (
        <View
          key={id}
          style={[styles.block, looks[id === checkId ? 'current' : lookOf(recordOf(scan, id))]]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: 16, flexDirection: 'row', alignItems: 'center', gap: 2 },
  block: { flex: 1, borderRadius: 1 },
});
