import html from 'html-template-tag';

import { fills } from '@/constants/palettes';

import { type CheckLine, STATUSES } from '../check-line';
import { type Entry, LIST_IDS, LIST_TITLES, type ListId, runOn } from '../lists';
import { BEYOND_TITLE, type Report } from '../report';
import { markupCell, quote, row, stack, textCell } from './blocks';
import { BODY_TYPE, COLUMNS, FULL_WIDTH, SUBTITLE_TYPE, TITLE_TYPE } from './layout';
import type { Group } from './paginate';
import { scorePanel } from './score-panel';
import { textHeight } from './text-height';

const TINTS: Record<ListId, string> = {
  failed: 'fail',
  flawed: 'warning',
  disowned: '',
  untested: '',
};

const nameCell = (name: string, tint = '') => textCell(COLUMNS.name, name, `strong ${tint}`);
const badge = (label: string, fill: string) =>
  html`<span class="badge" style="background: ${fill}">${label}</span>`;

const identity = ({ phone, systemAndDate, label }: Report) =>
  stack('subtitle', [
    {
      markup: html`<h1>${phone}</h1>`,
      height: textHeight(phone.toUpperCase(), FULL_WIDTH, TITLE_TYPE),
    },
    {
      markup: html`<p class="muted">${systemAndDate}</p>`,
      height: textHeight(systemAndDate, FULL_WIDTH, SUBTITLE_TYPE),
    },
    quote('Label', label, SUBTITLE_TYPE),
  ]);

const entryRow = (list: ListId, entry: Entry) =>
  row(
    [
      nameCell(entry.title, TINTS[list]),
      markupCell(COLUMNS.status, entry.badge ? badge(entry.badge.label, entry.badge.fill) : ''),
      stack('', [
        textCell(COLUMNS.detail, entry.evidence),
        textCell(COLUMNS.detail, entry.advice, 'muted'),
      ]),
    ],
    entry.notes.map(({ tag, text }) => quote(tag, text)),
  );

function leftOutRows({ leftOut }: Report) {
  const names = runOn(leftOut);
  if (!names) return [];
  const { strong, plain } = names;
  const markup = html`<p><span class="strong">${strong}</span>${plain}</p>`;
  return [row([{ markup, height: textHeight(strong + plain, FULL_WIDTH, BODY_TYPE) }])];
}

const beyondRow = ({ title, where }: Report['beyond'][number]) =>
  row([nameCell(title), textCell(COLUMNS.wide, where, 'muted')]);

function checkRow({ check, status, basis, flaws, readings, parts, note }: CheckLine) {
  const { title, tone } = STATUSES[status];
  const failed = status === 'fail';
  return row(
    [
      nameCell(check.title),
      failed
        ? markupCell(COLUMNS.status, badge(title, fills.red))
        : textCell(COLUMNS.status, title, `strong ${tone}`),
      stack('', [
        textCell(COLUMNS.detail, basis ?? '', 'muted'),
        textCell(COLUMNS.detail, flaws.join(' '), `strong ${failed ? 'fail' : 'warning'}`),
        ...[readings.join(' · '), ...parts].map((line) => textCell(COLUMNS.detail, line)),
      ]),
    ],
    [quote('Note', note)],
  );
}

export const sectionsOf = (report: Report): Group[] => [
  { title: null, blocks: [identity(report), scorePanel(report)] },
  ...LIST_IDS.map((list) => ({
    title: LIST_TITLES[list],
    blocks: [
      ...(list === 'untested' ? leftOutRows(report) : []),
      ...report.lists[list].map((entry) => entryRow(list, entry)),
    ],
  })),
  {
    title: BEYOND_TITLE,
    blocks: [stack('', report.beyond.map(beyondRow))],
  },
  ...report.categories.map(({ title, lines }) => ({ title, blocks: lines.map(checkRow) })),
];
