import html from 'html-template-tag';

import { MARK } from '@/constants/mark';
import { palettes } from '@/constants/palettes';
import { DISCLAIMER } from '@/constants/wording';
import { formatDateTime } from '@/utils/format';
import { markMarkup } from '@/utils/mark-markup';

import type { Report } from '../report';
import { type PagePart, paginate } from './paginate';
import { sectionsOf } from './sections';
import { type FontFiles, fontFaces, STYLES } from './styles';

const MARK_SVG = `<svg width="40" height="40" viewBox="${MARK.viewBox}" aria-hidden="true">
  ${markMarkup(palettes.light)}
</svg>`;

function renderPart({ title, continued, blocks }: PagePart) {
  const suffix = continued ? '<span class="tag">continued</span>' : '';
  const heading = title === null ? '' : html`<h2>${title} $${suffix}</h2>`;
  return heading + blocks.map(({ markup }) => markup).join('');
}

/**
 * The whole report as one self-contained page of HTML. It is split into sheets here because iOS
 * draws no running footer, and every sheet must carry the disclaimer.
 */
export function renderDocument(report: Report, fonts: FontFiles): string {
  const sheets = paginate(sectionsOf(report)).map(
    (parts, index, pages) =>
      html`<div class="page">
        <header>
          $${MARK_SVG}
          <p class="brand">Onceover</p>
          <p class="tag">${report.scope} · ${formatDateTime(report.startedAt)}</p>
        </header>
        <div class="content">${parts.map(renderPart)}</div>
        <footer>
          <p>${DISCLAIMER}</p>
          <p class="strong">${`Page ${index + 1} of ${pages.length}`}</p>
        </footer>
      </div>`,
  );
  const style = `<style>${fontFaces(fonts)}${STYLES}</style>`;

  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'; font-src data:"
        />
        <title>Onceover report: ${report.deviceModel}</title>
        $${style}
      </head>
      <body>
        <main>${sheets}</main>
      </body>
    </html>`;
}
