import type { PrintType } from './layout';

/** The most that a character takes, in ems, in Archivo or in a system font that stands in for it. */
const WIDTHS: [characters: RegExp, ems: number][] = [
  [/[ fijlrtI.,:;'’!|()·-]/, 0.45],
  [/[mwMW@%&]/, 1.1],
  [/[a-z0-9]/, 0.68],
  [/[!-~]/, 0.88],
  // Whole phrases in one character, three-em dashes, Javanese ornaments and cuneiform.
  [/[\uFDFA-\uFDFD\u2E3A\u2E3B\uA9C1-\uA9C5\u{12000}-\u{1254F}]/u, 12],
  // From Tamil to Burmese, one letter can be as wide as a short word.
  [/[\u0B80-\u109F]/, 2.6],
];
/** Emoji, Chinese, Arabic and the rest. */
const OTHER_WIDTH = 1.5;

const emsOf = (text: string) =>
  [...text].reduce(
    (sum, character) => sum + (WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? OTHER_WIDTH),
    0,
  );

/** The most height that a paragraph can need, wherever a print engine chooses to break its lines. */
export function textHeight(text: string, width: number, type: PrintType): number {
  const room = width / type.size;
  const length = emsOf(text);
  // A line leaves less than one word unused, and two lines in a row are never both half empty.
  const unused = length <= room ? 0 : Math.min(room / 2, Math.max(...text.split(' ').map(emsOf)));
  return Math.ceil(length / (room - unused)) * type.line;
}
