import html from 'html-template-tag';

import {
  BODY_TYPE,
  FULL_WIDTH,
  type PrintType,
  QUOTE_GAP,
  ROW_PADDING,
  ROW_RULE,
  TAG_WIDTH,
} from './layout';
import type { Block } from './paginate';
import { textHeight } from './text-height';

// The `html` tag escapes each `${value}`. Markup passes through as an array, or as `$${value}`.

const markupOf = (blocks: Block[]) => blocks.map(({ markup }) => markup);

export const stack = (className: string, blocks: Block[]): Block => ({
  markup: html`<div class="${className}">${markupOf(blocks)}</div>`,
  height: blocks.reduce((sum, { height }) => sum + height, 0),
});

/** A cell whose markup is known to take one line. */
export const markupCell = (width: number, markup: string): Block => ({
  markup: `<div style="width: ${width}px">${markup}</div>`,
  height: BODY_TYPE.line,
});

export const textCell = (width: number, text: string, className = ''): Block => ({
  ...markupCell(width, html`<p class="${className}">${text}</p>`),
  height: textHeight(text, width, BODY_TYPE),
});

/** The user's own words, tagged and set apart so that they cannot pass for the report's. */
export function quote(tag: string, text: string | null, type: PrintType): Block {
  if (text === null) return { markup: '', height: 0 };
  return {
    markup: html`<div class="quote">
      <span class="tag">${tag}</span>
      <p dir="auto">${text}</p>
    </div>`,
    height: QUOTE_GAP + textHeight(text, FULL_WIDTH - TAG_WIDTH, type),
  };
}

export function row(cells: Block[], note: string | null = null): Block {
  const sideBySide = {
    markup: html`<div class="cells">${markupOf(cells)}</div>`,
    height: Math.max(...cells.map(({ height }) => height)),
  };
  const { markup, height } = stack('row', [sideBySide, quote('Note', note, BODY_TYPE)]);
  return { markup, height: height + 2 * ROW_PADDING + ROW_RULE };
}
