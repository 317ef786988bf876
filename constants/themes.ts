import { DarkTheme, DefaultTheme } from '@react-navigation/native';
// Paper's Babel plugin lacks the `MD3…Theme` names, so importing one bundles all of Paper.
import { configureFonts, DefaultTheme as paper } from 'react-native-paper';

import { palettes } from './palettes';
import { fonts } from './tokens';

function buildTheme(scheme: keyof typeof palettes) {
  const palette = palettes[scheme];
  const navigation = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const shared = { primary: palette.brand, background: palette.ground };

  return {
    paper: {
      ...paper,
      dark: navigation.dark,
      palette,
      fonts: configureFonts({ config: { fontFamily: fonts.medium } }),
      colors: {
        ...paper.colors,
        ...shared,
        onPrimary: palette.onBrand,
        surface: palette.ground,
        onSurface: palette.ink,
        backdrop: palette.scrim,
      },
    },
    navigation: {
      ...navigation,
      colors: { ...navigation.colors, ...shared, card: palette.ground, text: palette.ink },
    },
  };
}

export const themes = { light: buildTheme('light'), dark: buildTheme('dark') };
export type PaperTheme = typeof themes.light.paper;
