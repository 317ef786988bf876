import { MARK } from '@/constants/mark';
import type { Palette } from '@/constants/palettes';

type Box = Record<keyof typeof MARK.phone, number>;

export const rectMarkup = ({ x, y, width, height, rx }: Box, paint: string) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}" ${paint}/>`;

export const tickMarkup = (colour: string) =>
  `<path d="${MARK.tick.d}" stroke-width="${MARK.tick.strokeWidth}" stroke="${colour}" fill="none"/>`;

/** The mark's shapes as SVG text, for the PDF and the icons. */
export const markMarkup = ({ brand, brandShadow, onBrand }: Palette) =>
  rectMarkup(MARK.shadow, `fill="${brandShadow}"`) +
  rectMarkup(MARK.phone, `fill="${brand}"`) +
  tickMarkup(onBrand);
