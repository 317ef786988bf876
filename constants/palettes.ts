/** Bright fills. They are the same in both themes and always carry `ON_FILL` text. */
export const fills = {
  green: '#3DDC84',
  cyan: '#4FD4FF',
  amber: '#FFB020',
  red: '#FF6B61',
  rose: '#FFB4AD',
  grey: '#DDE2EB',
} as const;

export const ON_FILL = '#0A0D14';

const light = {
  ground: '#FFFFFF',
  panel: '#F1F4F9',
  line: '#D5DAE3',
  ink: '#0A0D14',
  muted: '#545B69',
  brand: '#0A5CFF',
  onBrand: '#FFFFFF',
  brandShadow: '#06308A',
  brandWash: '#E3EDFF',
  pass: '#0B7A3B',
  warning: '#8A5A00',
  fail: '#C4221A',
  highlight: '#FFF1D6',
  scrim: 'rgba(10, 13, 20, 0.6)',
};

export type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  ground: '#0B0E15',
  panel: '#161B27',
  line: '#2C3445',
  ink: '#F4F6FA',
  muted: '#A3ACBD',
  brand: '#5B9BFF',
  onBrand: '#0A0D14',
  brandShadow: '#1F4FB0',
  brandWash: '#13223F',
  pass: '#3DDC84',
  warning: '#FFB020',
  fail: '#FF8A82',
  highlight: '#3A2D14',
  scrim: 'rgba(0, 0, 0, 0.75)',
};

export const palettes = { light, dark };
