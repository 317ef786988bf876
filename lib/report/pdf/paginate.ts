import { HEADING_HEIGHT, PAGE } from './layout';

/** Markup that is never cut across pages, and the most height that it can take. */
export interface Block {
  markup: string;
  height: number;
}

export interface Group {
  title: string | null;
  blocks: Block[];
}

/** The share of a group that is on one page. */
export interface PagePart extends Group {
  continued: boolean;
}

/** Fills pages in order. A title stays with its first block, and is repeated on each later page. */
export function paginate(groups: Group[]): PagePart[][] {
  let page: PagePart[] = [];
  let used = 0;
  const pages = [page];

  for (const { title, blocks } of groups) {
    const titleHeight = title === null ? 0 : HEADING_HEIGHT;
    let part: PagePart | null = null;

    for (const [index, block] of blocks.entries()) {
      if (used > 0 && used + (part ? 0 : titleHeight) + block.height > PAGE.body) {
        page = [];
        pages.push(page);
        used = 0;
        part = null;
      }
      if (!part) {
        part = { title, blocks: [], continued: index > 0 };
        page.push(part);
        used += titleHeight;
      }
      part.blocks.push(block);
      used += block.height;
    }
  }
  return pages;
}
