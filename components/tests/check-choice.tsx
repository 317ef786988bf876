import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { ChoiceRow } from '@/components/ui/choice-row';
import { Text } from '@/components/ui/text';
import { fills } from '@/constants/palettes';
import { space, stroke } from '@/constants/tokens';
import { NOT_REPORTED } from '@/constants/wording';
import type { CheckDef } from '@/data/checks/check-def';
import { usePalette } from '@/hooks/use-palette';
import { useTypeStyle } from '@/hooks/use-type-style';
import { explain, involves } from '@/lib/availability/describe';
import { type CheckVerdict, isAvailable } from '@/lib/model/verdict';

/** The screen width that the margins, the card and the check box take. */
const INSET = 2 * (space.page + space.lg) + 24 + space.md;
/** "Accelerometer", the longest word in a title, is this many times as wide as its font size. */
const WIDEST_WORD = 7.3;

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
  const { width } = useWindowDimensions();
  const titleStyle = useTypeStyle('strong', (width - INSET) / WIDEST_WORD);
  const available = isAvailable(verdict);
  const reason = explain(verdict);

  return (
    <ChoiceRow
      testID={`check-${check.id}`}
      label={`${check.title}. ${reason}`}
      checked={checked}
      disabled={!available}
      onPress={onPress}
      style={[styles.row, { borderColor: palette.line }]}
    >
      <View style={styles.words}>
        <View style={styles.titleLine}>
          <Text style={titleStyle} tone={available ? 'ink' : 'muted'}>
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
  words: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
});
