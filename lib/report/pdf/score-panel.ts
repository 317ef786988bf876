import html from 'html-template-tag';

import { NOT_ENOUGH_TESTS } from '@/constants/wording';
import { GRADES } from '@/data/grades';
import { HEADLINES } from '@/data/headlines';
import { type Segment, SEGMENTS } from '@/data/segments';
import type { HeadlineKind } from '@/lib/scan/headline';

import { type CategoryReport, type Report } from '../report';
import { BAND, SCORE_HEIGHT, SUBTITLE_TYPE } from './layout';
import type { Block } from './paginate';
import { textHeight } from './text-height';

const HOW_SCORED =
  'Out of 100, from the checks that passed or failed. Key parts count most. Untested checks do not count.';

const CROSS = 'M7 7l10 10M17 7L7 17';
const EXCLAMATION = 'M12 5v8M12 18.5v.1';

/** Strokes, since the icon font is too large to embed. */
const SIGNS: Partial<Record<HeadlineKind | Segment, string>> = {
  key_part_failed: CROSS,
  fault_found: CROSS,
  signs_of_fault: EXCLAMATION,
  not_fully_tested: 'M8.5 8.5a3.5 3.5 0 1 1 5 3.2q-1.5.8-1.5 2M12 18.5v.1',
  no_faults: 'M6 12.5l4 4 8-9',
  failed: CROSS,
  flawed: EXCLAMATION,
};

const sign = (kind: keyof typeof SIGNS) =>
  SIGNS[kind]
    ? `<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${SIGNS[kind]}" fill="none" stroke="currentColor" stroke-width="3.2" stroke-linecap="round"/></svg>`
    : '';

const segment = (kind: Segment) =>
  `<span class="segment ${kind}" style="background: ${SEGMENTS[kind].fill ?? 'none'}">${sign(kind)}</span>`;

const LEGEND = (Object.keys(SEGMENTS) as Segment[]).map(
  (kind) => segment(kind) + SEGMENTS[kind].title,
);

function categoryRow({ title, tested, bar }: CategoryReport) {
  const outcome = bar
    ? `<td><div class="track">${bar.segments.map(segment).join('')}</div></td><td class="figure">${bar.figure}</td>`
    : '<td colspan="2"></td>';
  return html`<tr>
    <th scope="row">${title}</th>
    <td class="tested muted">${tested}</td>
    $${outcome}
  </tr>`;
}

export function scorePanel({ headline, score, grade, coverage, lists, categories }: Report): Block {
  const band = HEADLINES[headline.kind];
  const { title, fill } = grade ? GRADES[grade] : { title: NOT_ENOUGH_TESTS, fill: 'none' };
  const markup = html`<div class="lead">
    <div class="shadow">
      <div class="card">
        <div class="band" style="background: ${band.fill}">
          $${sign(headline.kind)}
          <div>
            <p class="headline">${band.title}</p>
            <p class="subtitle">${headline.detail}</p>
          </div>
        </div>
        <div class="figures">
          <div class="verdict">
            <div class="score">${String(score ?? '')}</div>
            <span class="badge" style="background: ${fill}">${title}</span>
            <p class="subtitle strong ${lists.failed.length > 0 ? 'fail' : ''}">
              ${coverage.failed}
            </p>
            <p class="muted">${coverage.extent}</p>
          </div>
          <table>
            ${categories.map(categoryRow)}
          </table>
        </div>
      </div>
    </div>
    <p class="scale">${LEGEND}<br />${HOW_SCORED}</p>
  </div>`;
  const detailHeight = textHeight(headline.detail, BAND.textWidth, SUBTITLE_TYPE);
  return { markup, height: SCORE_HEIGHT + BAND.height + detailHeight };
}
