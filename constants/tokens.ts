export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, page: 20 } as const;
export const radius = { control: 4, card: 8 } as const;
export const stroke = { quiet: 2, button: 3, lead: 4 } as const;
export const motionMs = { quick: 150, fill: 350 } as const;
export const SHADOW_OFFSET = 4;
export const TOUCH_TARGET = 48;

export const fonts = {
  medium: 'Archivo_500Medium',
  bold: 'Archivo_700Bold',
  black: 'Archivo_900Black',
} as const;

export interface TypeStyle {
  font: keyof typeof fonts;
  size: number;
  /** Line height as a multiple of the size. */
  leading: number;
  /** Text that is already large grows less, so that it leaves room for the rest. */
  maxScale: number;
  capitals?: boolean;
  tracking?: number;
}

export const typeStyles = {
  score: { font: 'black', size: 80, leading: 1.05, maxScale: 1 },
  reading: { font: 'black', size: 28, leading: 1.15, maxScale: 1.5 },
  title: { font: 'black', size: 32, leading: 1.1, maxScale: 1.3, capitals: true, tracking: 0.3 },
  longTitle: { font: 'black', size: 26, leading: 1.1, maxScale: 1.4, capitals: true },
  section: { font: 'black', size: 17, leading: 1.25, maxScale: 1.8, capitals: true, tracking: 0.5 },
  button: { font: 'black', size: 15, leading: 1.2, maxScale: 1.5, capitals: true, tracking: 1 },
  slimButton: {
    font: 'black',
    size: 13,
    leading: 1.2,
    maxScale: 1.35,
    capitals: true,
    tracking: 0.6,
  },
  badge: { font: 'black', size: 12, leading: 1.3, maxScale: 1.7, capitals: true, tracking: 0.9 },
  label: { font: 'bold', size: 12, leading: 1.3, maxScale: 2, capitals: true, tracking: 0.8 },
  instruction: { font: 'medium', size: 18, leading: 1.35, maxScale: 2 },
  strong: { font: 'bold', size: 16, leading: 1.3, maxScale: 2 },
  body: { font: 'medium', size: 16, leading: 1.35, maxScale: 2 },
  small: { font: 'medium', size: 14, leading: 1.35, maxScale: 2 },
  /** For the fixed head and foot, which must leave the middle room to scroll. */
  caption: { font: 'medium', size: 14, leading: 1.35, maxScale: 1.4 },
  captionStrong: { font: 'bold', size: 16, leading: 1.3, maxScale: 1.4 },
  smallStrong: { font: 'bold', size: 14, leading: 1.35, maxScale: 2 },
} as const satisfies Record<string, TypeStyle>;

export type TypeVariant = keyof typeof typeStyles;

export const hardShadow = (colour: string) => `${SHADOW_OFFSET}px ${SHADOW_OFFSET}px 0px ${colour}`;
