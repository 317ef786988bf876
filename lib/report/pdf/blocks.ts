import html from 'html-template-tag';

import { flattenText } from '@/utils/user-text';

import {
  BODY_TYPE,
  FULL_WIDTH,
  QUOTE_GAP,
  ROW_PADDING,
  ROW_RULE,
  TAG_LETTER_WIDTH,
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
export function quote(tag: string, typed: string | null, type = BODY_TYPE): Block {
  if (typed === null) return { markup: '', height: 0 };
  const text = flattenText(typed);
  return {
    markup: html`<div class="quote">
      <span class="tag">${tag}</span>
      <p dir="auto">${text}</p>
    </div>`,
    height: QUOTE_GAP + textHeight(text, FULL_WIDTH - TAG_LETTER_WIDTH * tag.length, type),
  };
}

export function row(cells: Block[], quotes: Block[] = []): Block {
  const sideBySide = {
    markup: html`<div class="cells">${markupOf(cells)}</div>`,
    height: Math.max(...cells.map(({ height }) => height)),
  };
  const { markup, height } = stack('row', [sideBySide, ...quotes]);
  return { markup, height: height + 2 * ROW_PADDING + ROW_RULE };
}
