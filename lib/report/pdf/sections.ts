import html from 'html-template-tag';

import { NOT_ENOUGH_TESTS } from '@/constants/wording';
import { GRADES } from '@/data/grades';

import { type CheckLine, STATUSES } from '../check-line';
import { type CategoryReport, type Failure, NOT_TESTED, type Report } from '../report';
import type { Warning } from '../warnings';
import { markupCell, quote, row, stack, textCell } from './blocks';
import { COLUMNS, FULL_WIDTH, SCORE_HEIGHT, SUBTITLE_TYPE, TITLE_TYPE } from './layout';
import type { Block, Group } from './paginate';
import { textHeight } from './text-height';

const HOW_SCORED =
  'Out of 100, from the checks that passed or failed. Key parts count most. Untested checks do not count.';

const BEYOND_ANY_APP = {
  'Activation lock': 'Watch the seller sign out of their accounts and reset the phone.',
  Blacklisting: 'Ask a network whether the phone is reported lost or stolen.',
  'Carrier lock': 'Put in your own SIM and make a call.',
  'Battery wear': 'Look for battery health in the phone’s settings.',
  'Swapped parts': 'Ask for repair receipts, and look for a parts history in settings.',
};

const nameCell = (name: string) => textCell(COLUMNS.name, name, 'strong');
const alarmBadge = (label: string) => html`<span class="badge alarm">${label}</span>`;

const identity = ({ deviceModel, systemAndDate, label }: Report) =>
  stack('subtitle', [
    {
      markup: html`<h1>${deviceModel}</h1>`,
      height: textHeight(deviceModel.toUpperCase(), FULL_WIDTH, TITLE_TYPE),
    },
    {
      markup: html`<p class="muted">${systemAndDate}</p>`,
      height: textHeight(systemAndDate, FULL_WIDTH, SUBTITLE_TYPE),
    },
    quote('Label', label, SUBTITLE_TYPE),
  ]);

function categoryRow({ title, tested, bar }: CategoryReport) {
  const outcome = bar
    ? `<td><div class="track"><div style="width: ${bar.score}%; background: ${bar.fill}"></div></div></td>
       <td class="figure">${bar.score}</td>`
    : `<td class="muted" colspan="2">${NOT_TESTED}</td>`;
  return html`<tr>
    <th scope="row">${title}</th>
    <td class="tested muted">${tested}</td>
    $${outcome}
  </tr>`;
}

function scorePanel({ score, grade, coverage, failures, categories }: Report): Block {
  const { title, fill } = grade ? GRADES[grade] : { title: NOT_ENOUGH_TESTS, fill: 'none' };
  const markup = html`<div class="lead">
    <div class="shadow">
      <div class="card">
        <div class="verdict">
          <div class="score">${String(score ?? '')}</div>
          <span class="badge" style="background: ${fill}">${title}</span>
          <p class="subtitle strong ${failures.length > 0 ? 'fail' : ''}">${coverage.failed}</p>
          <p class="muted">${coverage.extent}</p>
        </div>
        <table>
          ${categories.map(categoryRow)}
        </table>
      </div>
    </div>
    <p class="scale">${HOW_SCORED}</p>
  </div>`;
  return { markup, height: SCORE_HEIGHT };
}

const failureRow = ({ check, isKeyPart, readings, nextStep, note }: Failure) =>
  row(
    [
      textCell(COLUMNS.name, check.title, 'strong fail'),
      markupCell(COLUMNS.status, isKeyPart ? alarmBadge('Key part') : ''),
      stack('', [
        textCell(COLUMNS.detail, readings.join(' · ')),
        textCell(COLUMNS.detail, nextStep, 'muted'),
      ]),
    ],
    note,
  );

const warningRow = ({ title, names, meaning }: Warning) =>
  row([
    textCell(COLUMNS.name, title, 'strong warning'),
    stack('', [textCell(COLUMNS.wide, names.join(', ')), textCell(COLUMNS.wide, meaning, 'muted')]),
  ]);

function checkRow({ check, status, basis, readings, note }: CheckLine) {
  const { title, tone } = STATUSES[status];
  return row(
    [
      nameCell(check.title),
      status === 'fail'
        ? markupCell(COLUMNS.status, alarmBadge(title))
        : textCell(COLUMNS.status, title, `strong ${tone}`),
      stack('', [
        textCell(COLUMNS.detail, basis ?? '', 'muted'),
        textCell(COLUMNS.detail, readings.join(' · ')),
      ]),
    ],
    note,
  );
}

export const sectionsOf = (report: Report): Group[] => [
  { title: null, blocks: [identity(report), scorePanel(report)] },
  { title: 'Failed checks', blocks: report.failures.map(failureRow) },
  { title: 'Worth knowing', blocks: report.warnings.map(warningRow) },
  ...report.categories.map(({ title, lines }) => ({ title, blocks: lines.map(checkRow) })),
  {
    title: 'What no app can check',
    blocks: [
      stack(
        '',
        Object.entries(BEYOND_ANY_APP).map(([name, advice]) =>
          row([nameCell(name), textCell(COLUMNS.wide, advice, 'muted')]),
        ),
      ),
    ],
  },
];
