import { PixelRatio, StyleSheet } from 'react-native';

import { ON_FILL, palettes } from '@/constants/palettes';
import { fonts, radius, space, stroke } from '@/constants/tokens';

const DESIGN_WIDTH = 400;
const IMAGE_WIDTH_PX = 1200;

/** The card is laid out at the image's size, so it is sharp whatever the screen's density. */
export const scaled = (size: number) => (size * IMAGE_WIDTH_PX) / DESIGN_WIDTH / PixelRatio.get();

const { ground, line, ink, muted, brand, warning, fail } = palettes.light;

const type = (font: keyof typeof fonts, size: number, leading = 1.35) => ({
  fontFamily: fonts[font],
  fontSize: scaled(size),
  lineHeight: scaled(size * leading),
});
const capitals = { textTransform: 'uppercase', letterSpacing: scaled(0.6) } as const;
const across = (gap: number) =>
  ({ flexDirection: 'row', alignItems: 'center', gap: scaled(gap) }) as const;
const shadowOffset = scaled(6);

export const styles = StyleSheet.create({
  backdrop: {
    width: scaled(DESIGN_WIDTH),
    padding: scaled(18),
    paddingRight: scaled(18) + shadowOffset,
    paddingBottom: scaled(18) + shadowOffset,
    backgroundColor: brand,
  },
  // A view of its own, because view-shot paints a box shadow over its card in a browser.
  shadow: {
    position: 'absolute',
    top: shadowOffset,
    left: shadowOffset,
    right: -shadowOffset,
    bottom: -shadowOffset,
    borderRadius: scaled(radius.card),
    backgroundColor: ink,
  },
  card: {
    gap: scaled(space.md),
    padding: scaled(space.lg),
    paddingTop: scaled(space.md),
    borderWidth: scaled(stroke.lead),
    borderRadius: scaled(radius.card),
    borderColor: ink,
    backgroundColor: ground,
  },

  text: { ...type('medium', 14), color: ink },
  rest: { flex: 1, minWidth: 0 },
  strong: { fontFamily: fonts.bold },
  muted: { color: muted },
  fail: { color: fail },
  warning: { color: warning },

  head: { ...across(space.xs), marginLeft: scaled(-6) },
  brand: { ...type('black', 16), ...capitals, flex: 1 },
  tag: { ...type('bold', 12), ...capitals, lineHeight: scaled(19), color: muted },
  model: { ...type('black', 21, 1.2), ...capitals },
  label: {
    ...across(space.sm),
    alignItems: 'flex-start',
    marginTop: scaled(space.xs),
    overflow: 'hidden',
  },

  band: {
    ...across(10),
    marginHorizontal: scaled(-space.lg),
    paddingHorizontal: scaled(space.lg),
    paddingVertical: scaled(10),
  },
  headline: { ...type('black', 18, 1.25), ...capitals },

  verdict: across(space.lg),
  score: type('black', 84, 1.05),
  coverage: { flex: 1, alignItems: 'flex-start' },
  badge: {
    marginBottom: scaled(6),
    paddingHorizontal: scaled(space.sm),
    paddingVertical: scaled(3),
    borderWidth: scaled(stroke.quiet),
    borderRadius: scaled(3),
    borderColor: ON_FILL,
  },
  grade: { ...type('black', 12), ...capitals, color: ON_FILL },
  failedCount: type('bold', 16),

  categories: { gap: scaled(6) },
  category: across(10),
  categoryWords: { width: scaled(96) },
  categoryTitle: type('bold', 15, 1.2),
  tested: { ...type('medium', 12, 1.2), color: muted },
  figure: { ...type('black', 16), width: scaled(36), textAlign: 'right' },

  findings: {
    gap: scaled(6),
    paddingTop: scaled(10),
    borderTopWidth: scaled(stroke.quiet),
    borderColor: line,
  },
  finding: type('medium', 13),
  disclaimer: { ...type('medium', 11.5), color: muted },
});
