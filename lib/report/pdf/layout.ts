/** A4, in points. */
export const PAPER = { width: 595, height: 842 };

/** In CSS pixels, as is all below. The parts come to 30 less than the paper's 1122, as a margin. */
export const PAGE = { width: 793, side: 52, head: 92, body: 952, foot: 48 };

export const FULL_WIDTH = PAGE.width - 2 * PAGE.side;

const name = 200;
const status = 112;
export const COLUMNS = {
  name,
  status,
  detail: FULL_WIDTH - name - status,
  wide: FULL_WIDTH - name,
};

export interface PrintType {
  size: number;
  /** Fixed, so that a taller fallback font cannot grow a line. */
  line: number;
}

export const BODY_TYPE: PrintType = { size: 12, line: 17 };
export const SUBTITLE_TYPE: PrintType = { size: 15, line: 22 };
export const TITLE_TYPE: PrintType = { size: 30, line: 36 };

export const ROW_PADDING = 5;
export const ROW_RULE = 1;
export const HEADING_HEIGHT = 46;
export const SCORE_HEIGHT = 278;
/** The headline's band, less the line that names the parts. */
export const BAND = { height: 46, textWidth: 590 };
/** The most room for each letter of "Note" or "Label" before the user's own text. */
export const TAG_LETTER_WIDTH = 13;
export const QUOTE_GAP = 4;
