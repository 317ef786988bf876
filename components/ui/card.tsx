import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import type { Palette } from '@/constants/palettes';
import { hardShadow, radius, space, stroke } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

export function cardStyle(
  { brand, ground, line, panel }: Palette,
  lead = false,
): StyleProp<ViewStyle> {
  return lead
    ? [styles.lead, { borderColor: brand, backgroundColor: ground, boxShadow: hardShadow(brand) }]
    : [styles.quiet, { borderColor: line, backgroundColor: panel }];
}

/** A quiet panel, or the screen's one leading card. */
export function Card({ lead, style, ...rest }: ViewProps & { lead?: boolean }) {
  const palette = usePalette();
  return <View style={[cardStyle(palette, lead), style]} {...rest} />;
}

/** Outline plus padding is the same either way, so content stays put when a card takes the lead. */
const outlined = (borderWidth: number) => ({
  borderWidth,
  padding: space.lg - borderWidth,
  borderRadius: radius.card,
});

const styles = StyleSheet.create({ lead: outlined(stroke.lead), quiet: outlined(stroke.quiet) });
