import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { ChoiceRow } from '@/components/ui/choice-row';
import { Text } from '@/components/ui/text';
import { fills } from '@/constants/palettes';
import { space, stroke } from '@/constants/tokens';
import { NOT_REPORTED } from '@/constants/wording';
import { usePalette } from '@/hooks/use-palette';
import { useStacked } from '@/hooks/use-stacked';
import { explain, involves } from '@/lib/availability/describe';
import { type CheckVerdict, isAvailable } from '@/lib/availability/verdict';
import type { CheckDef } from '@/lib/scan/check';

function StateBadge({ verdict }: { verdict: CheckVerdict }) {
  if (!isAvailable(verdict)) return <Badge label="Unavailable" />;
  if (involves(verdict, 'not_reported')) return <Badge label={NOT_REPORTED} fill={fills.amber} />;
  if (involves(verdict, 'needs_setup')) return <Badge label="Needs set-up" fill={fills.cyan} />;
  return null;
}

interface CheckChoiceProps {
  check: CheckDef;
  verdict: CheckVerdict;
  checked: boolean;
  onPress(): void;
}

export function CheckChoice({ check, verdict, checked, onPress }: CheckChoiceProps) {
  const palette = usePalette();
  const stacked = useStacked();
  const available = isAvailable(verdict);
  const reason = explain(verdict);

  return (
    <ChoiceRow
      testID={`check-${check.id}`}
      label={`${check.title}. ${reason}`}
      checked={checked}
      disabled={!available}
      onPress={onPress}
      style={[styles.row, stacked && styles.stack, { borderColor: palette.line }]}
    >
      <View style={[styles.words, !stacked && styles.beside]}>
        <View style={styles.titleLine}>
          <Text variant="strong" tone={available ? 'ink' : 'muted'}>
            {check.title}
          </Text>
          <StateBadge verdict={verdict} />
        </View>
        <Text variant="small" tone="muted">
          {reason}
        </Text>
      </View>
    </ChoiceRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, borderTopWidth: stroke.quiet },
  stack: { flexDirection: 'column', alignItems: 'stretch', gap: space.xs },
  words: { gap: 2 },
  beside: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
});
