import { View, type ViewProps, type ViewStyle } from 'react-native';

import type { Palette } from '@/constants/palettes';
import { hardShadow, radius, space, stroke } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

/** Outline plus padding is the same either way, so content stays put when a card takes the lead. */
export function cardStyle(palette: Palette, lead = false): ViewStyle {
  const borderWidth = lead ? stroke.lead : stroke.quiet;
  return {
    borderWidth,
    padding: space.lg - borderWidth,
    borderRadius: radius.card,
    borderColor: lead ? palette.brand : palette.line,
    backgroundColor: lead ? palette.ground : palette.panel,
    ...(lead && { boxShadow: hardShadow(palette.brand) }),
  };
}

/** A quiet panel, or the screen's one leading card. */
export function Card({ lead, style, ...rest }: ViewProps & { lead?: boolean }) {
  const palette = usePalette();
  return <View style={[cardStyle(palette, lead), style]} {...rest} />;
}
