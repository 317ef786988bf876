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
import { explain, snagIn } from '@/lib/availability/describe';
import { type CheckVerdict, isAvailable } from '@/lib/model/verdict';

import { SettingsLink } from './settings-link';

const BOX_ROOM = 24 + space.md;
/** The screen width that the margins, the card and the check box take. */
const INSET = 2 * (space.page + space.lg) + BOX_ROOM;
/** "Accelerometer", the longest word in a title, is this many times as wide as its font size. */
const WIDEST_WORD = 7.3;

const BADGES = {
  not_reported: { label: NOT_REPORTED, fill: fills.amber },
  suspect: { label: 'Suspect', fill: fills.amber },
  needs_setup: { label: 'Needs set-up', fill: fills.cyan },
  refused: { label: 'Not allowed', fill: fills.cyan },
};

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
  const snag = snagIn(verdict);

  return (
    <>
      <ChoiceRow
        testID={`check-${check.id}`}
        label={[`${check.title}.`, reason, snag?.remedy].filter(Boolean).join(' ')}
        checked={checked}
        disabled={!available}
        onPress={onPress}
        style={[styles.row, snag?.destination && styles.linked, { borderColor: palette.line }]}
      >
        <View style={styles.words}>
          <View style={styles.titleLine}>
            <Text style={titleStyle} tone={available ? 'ink' : 'muted'}>
              {check.title}
            </Text>
            {!available && <Badge label="Unavailable" />}
            {snag && <Badge {...BADGES[snag.kind]} />}
          </View>
          <Text variant="small" tone="muted">
            {reason}
          </Text>
          {snag && <Text variant="small">{snag.remedy}</Text>}
        </View>
      </ChoiceRow>
      {snag?.destination && (
        <View style={styles.link}>
          <SettingsLink destination={snag.destination} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, borderTopWidth: stroke.quiet },
  linked: { paddingBottom: 0 },
  link: { paddingLeft: BOX_ROOM },
  words: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
});
