import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { fills } from '@/constants/palettes';
import { space, stroke } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { mapPair, type Pair } from '@/lib/compare/pair';

export const SIDES: Pair<string> = ['Older', 'Newer'];
export const NOTHING = '—';

/** "Speaker: was Pass, now Fail" */
export const speakPair = (title: string, [older, newer]: Pair<string | number>) =>
  `${title}: was ${older}, now ${newer}`;

// Widths at ordinary text size. Each fits the longest word that its column can hold.
const TITLE_WIDTH = 102;
const VALUE_WIDTH = 80;
const MARK_WIDTH = 44;
const MARGINS = 2 * space.page + space.md;

interface ColumnsProps {
  title?: string;
  /** For a line under a row’s first. */
  minor?: boolean;
  values: Pair<ReactNode>;
  mark?: ReactNode;
}

/** Where four columns will not fit, the two values go under the title, still side by side. */
export function Columns({ title, minor, values, mark }: ColumnsProps) {
  const { width, fontScale } = useWindowDimensions();
  const fits = (TITLE_WIDTH + 2 * VALUE_WIDTH + MARK_WIDTH) * fontScale <= width - MARGINS;
  const cell = fits ? { width: VALUE_WIDTH * fontScale } : styles.fill;
  const cells = (
    <View style={styles.line}>
      <View style={cell}>{values[0]}</View>
      <View style={cell}>{values[1]}</View>
    </View>
  );

  return (
    <View>
      <View style={styles.line}>
        <Text
          variant={minor ? 'small' : 'smallStrong'}
          tone={minor ? 'muted' : 'ink'}
          style={styles.fill}
        >
          {title}
        </Text>
        {fits && cells}
        <View style={[styles.mark, fits && { width: MARK_WIDTH * fontScale }]}>{mark}</View>
      </View>
      {!fits && cells}
    </View>
  );
}

interface RowProps {
  /** The whole row in one sentence, for a screen reader. */
  spoken: string;
  highlighted?: boolean;
  children: ReactNode;
}

export function Row({ spoken, highlighted, children }: RowProps) {
  const palette = usePalette();
  return (
    <View
      accessible
      role="listitem"
      aria-label={spoken}
      style={[
        styles.row,
        { borderColor: palette.line },
        highlighted && { backgroundColor: palette.highlight },
      ]}
    >
      {highlighted && <View style={styles.flag} />}
      {children}
    </View>
  );
}

export function Table({ title, children }: { title: string; children: ReactNode }) {
  const heads = mapPair(SIDES, (side) => (
    <Text variant="label" tone="muted" centred>
      {side}
    </Text>
  ));

  return (
    <Section title={title}>
      <View aria-hidden style={styles.heads}>
        <Columns values={heads} />
      </View>
      <View role="list" aria-label={title}>
        {children}
      </View>
    </Section>
  );
}

const inset = { paddingLeft: space.sm, paddingRight: space.xs };

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  mark: { alignItems: 'flex-end' },
  heads: { ...inset, marginBottom: -space.xs },
  row: { ...inset, gap: space.xs, paddingVertical: space.sm, borderTopWidth: stroke.quiet },
  flag: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: stroke.lead,
    backgroundColor: fills.amber,
  },
});
