import { readFileSync, writeFileSync } from 'node:fs';

import { format } from 'prettier';

import { CATEGORIES, CATEGORY_IDS } from '../data/categories';
import { CHECKS } from '../data/checks';

const PAGE = 'docs/checks.md';
const MARKER = '<!-- `npm run docs` writes the rest of this page from data/checks. -->';

const tableOf = (category) => [
  `\n### ${CATEGORIES[category].title}\n`,
  '| Check | Weight | Kind | What happens |',
  '|---|---|---|---|',
  ...CHECKS.filter((check) => check.category === category).map(
    ({ title, weight, kind, instructions }) =>
      `| ${title} | ${weight} | ${kind} | ${instructions} |`,
  ),
];

const [written] = readFileSync(PAGE, 'utf8').split(MARKER);
const page = [written + MARKER, ...CATEGORY_IDS.flatMap(tableOf)].join('\n');
void format(page, { filepath: PAGE }).then((text) => writeFileSync(PAGE, text));
