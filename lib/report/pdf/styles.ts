import { fills, ON_FILL, palettes } from '@/constants/palettes';
import { radius, SHADOW_OFFSET, stroke } from '@/constants/tokens';

import {
  BODY_TYPE,
  HEADING_HEIGHT,
  PAGE,
  PAPER,
  QUOTE_GAP,
  ROW_PADDING,
  ROW_RULE,
  SUBTITLE_TYPE,
  TITLE_TYPE,
  type PrintType,
} from './layout';

const { ground, line, ink, muted, brand, pass, warning, fail } = palettes.light;

/** Archivo in base64, by weight. A print engine cannot open the app's bundled files. */
export type FontFiles = Record<number, string>;

/** iOS does not wait for fonts, so `swap` makes a late one give the system's type, not blanks. */
export const fontFaces = (fonts: FontFiles) =>
  Object.entries(fonts)
    .map(
      ([weight, file]) => `@font-face { font-family: Archivo; font-weight: ${weight};
        font-display: swap; src: url(data:font/ttf;base64,${file}); }`,
    )
    .join('');

const sized = (type: PrintType) => `font-size: ${type.size}px; line-height: ${type.line}px;`;

/**
 * A page has only a least height, and so has all that holds running text: text that outgrew its
 * estimate would spill onto another sheet rather than be lost.
 */
export const STYLES = `
@page { size: ${PAPER.width}pt ${PAPER.height}pt; margin: 0; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { width: ${PAGE.width}px; background: ${ground}; color: ${ink}; ${sized(BODY_TYPE)}
  font-family: Archivo, Helvetica, Roboto, Arial, sans-serif; font-weight: 500; text-rendering: geometricPrecision;
  font-variant-ligatures: no-common-ligatures; overflow-wrap: break-word; -webkit-text-size-adjust: none; }
.strong { font-weight: 700; }
h1, h2, .brand, .headline, .badge, .figure, .score { font-weight: 900; text-transform: uppercase; word-spacing: 0.12em; }
h1 { ${sized(TITLE_TYPE)} }
h2 { height: ${HEADING_HEIGHT}px; padding-top: 20px; font-size: 15px; line-height: 20px; border-bottom: ${stroke.quiet}px solid ${ink}; }
.tag { font-size: 10px; font-weight: 700; text-transform: uppercase; color: ${muted}; }
.muted { color: ${muted}; } .pass { color: ${pass}; } .warning { color: ${warning}; } .fail { color: ${fail}; }

.page { padding: 0 ${PAGE.side}px; }
.page + .page { page-break-before: always; }
header { height: ${PAGE.head}px; padding: 38px 0 14px; display: flex; align-items: center; }
header svg { margin: 0 4px 0 -7px; }
.brand { flex: 1; font-size: 19px; }
.content { min-height: ${PAGE.body}px; }
footer { height: ${PAGE.foot - 14}px; margin-top: 14px; padding-top: 8px; display: flex; justify-content: space-between;
  border-top: ${stroke.lead}px solid ${brand}; font-size: 10.5px; color: ${muted}; page-break-inside: avoid; }

.subtitle { ${sized(SUBTITLE_TYPE)} }
.lead { padding: 20px 0 0 ${SHADOW_OFFSET}px; }
.shadow { display: flex; background: ${brand}; border-radius: ${radius.card}px; }
.card { flex: 1; margin: -${SHADOW_OFFSET}px ${SHADOW_OFFSET}px ${SHADOW_OFFSET}px -${SHADOW_OFFSET}px;
  background: ${ground}; border: ${stroke.lead}px solid ${brand}; border-radius: ${radius.card}px; }
.band, .figures { padding: 10px 20px; display: flex; align-items: center; }
.band { border-radius: ${radius.control}px ${radius.control}px 0 0; }
.band svg { flex: none; width: 32px; height: 32px; margin-right: 12px; color: ${ground}; background: ${ON_FILL}; border-radius: ${radius.control}px; }
.headline { font-size: 22px; line-height: 26px; }
.figures { height: 204px; }
.verdict { flex: 1; }
.score { font-size: 92px; line-height: 92px; }
.scale { margin: 10px 0 0 -${SHADOW_OFFSET}px; font-size: 10.5px; color: ${muted}; }
table { width: 424px; border-collapse: collapse; line-height: 24px; }
th, td { padding: 0; text-align: left; white-space: nowrap; }
th { width: 144px; }
.tested { width: 90px; }
.track { display: flex; }
.segment { flex: 1; display: inline-block; width: 18px; height: 13px; margin-right: 3px; vertical-align: -3px; color: ${ON_FILL}; border-radius: 2px; }
.segment svg { display: block; width: 100%; height: 100%; }
.untested { border: 1px solid ${muted}; }
.scale .segment { margin-left: 12px; } .scale .segment:first-of-type { margin-left: 0; }
.figure { width: 40px; font-size: 14px; text-align: right; }
.badge { display: inline-block; vertical-align: top; padding: 0 6px; font-size: 9.5px; line-height: 13px; white-space: nowrap;
  color: ${ON_FILL}; border: ${stroke.quiet}px solid ${ON_FILL}; border-radius: 3px; }
.verdict .badge { margin-bottom: 6px; padding: 0 10px; font-size: 13px; line-height: 23px; }
.alarm { background: ${fills.red}; }

.row { padding: ${ROW_PADDING}px 0; border-bottom: ${ROW_RULE}px solid ${line}; page-break-inside: avoid; }
.cells, .quote { display: flex; }
.quote { padding-top: ${QUOTE_GAP}px; }
.quote .tag { flex: none; margin-right: 12px; }
.quote p { overflow: hidden; }
.row .quote .tag { padding-left: 6px; border-left: ${stroke.button}px solid ${brand}; }
`;
