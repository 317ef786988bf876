import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Coverage } from '@/components/score/coverage';
import { GradeBadge } from '@/components/score/grade-badge';
import { HeadlineLine } from '@/components/score/headline';
import { Card, cardStyle } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Target } from '@/components/ui/target';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useLatestScan } from '@/hooks/use-latest-scan';
import { usePalette } from '@/hooks/use-palette';
import { useStacked } from '@/hooks/use-stacked';
import { useTypeStyle } from '@/hooks/use-type-style';
import type { ScanSummary } from '@/lib/scan/summary';
import { formatDate } from '@/utils/format';

const SCORE_SIZE = 64;

function ScanCard({ summary }: { summary: ScanSummary }) {
  const navigation = useNavigation();
  const palette = usePalette();
  const stacked = useStacked();
  const scoreStyle = useTypeStyle('score', SCORE_SIZE);

  return (
    <Target
      role="button"
      onPress={() => navigation.navigate('ScanDetail', { scanId: summary.id })}
      style={({ pressed }) => [
        cardStyle(palette, true),
        pressed && { backgroundColor: palette.brandWash },
      ]}
    >
      <View style={styles.row}>
        <Text variant="label" tone="muted" style={styles.rest}>
          {['Last scan', formatDate(summary.startedAt)].join(stacked ? '\n' : ' · ')}
        </Text>
        <Icon name="chevron-right" tone="muted" />
      </View>
      <HeadlineLine headline={summary.headline} />
      <View style={stacked ? styles.column : styles.row}>
        {summary.score !== null && <Text style={scoreStyle}>{summary.score}</Text>}
        <View style={[styles.column, styles.grade, !stacked && styles.rest]}>
          <GradeBadge grade={summary.grade} />
          <Coverage summary={summary} />
        </View>
      </View>
    </Target>
  );
}

function NoScans() {
  const stacked = useStacked();
  return (
    <Card lead style={styles.row}>
      {!stacked && <Icon name="clipboard-check-outline" size={56} />}
      <View style={[styles.column, styles.rest]}>
        <Text variant="section">No scans yet</Text>
        <Text variant="small" tone="muted">
          A full scan takes about 10 minutes. Have a charger, headphones and a SIM at hand.
        </Text>
      </View>
    </Card>
  );
}

export function LastScan() {
  const latest = useLatestScan();
  // An unreadable History may well hold scans, and the storage notice speaks for it.
  if (latest === 'loading' || latest === 'unreadable') return null;
  return latest === 'none' ? <NoScans /> : <ScanCard summary={latest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  column: { gap: space.xs },
  grade: { alignItems: 'flex-start' },
  rest: { flex: 1 },
});
