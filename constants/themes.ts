import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { palettes } from './palettes';
import { fonts } from './tokens';

function buildTheme(scheme: keyof typeof palettes) {
  const palette = palettes[scheme];
  const [paper, navigation] =
    scheme === 'dark' ? [MD3DarkTheme, DarkTheme] : [MD3LightTheme, DefaultTheme];
  const shared = { primary: palette.brand, background: palette.ground };

  return {
    paper: {
      ...paper,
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
