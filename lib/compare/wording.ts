import { checkById } from '@/data/checks';
import { isKeyPart } from '@/data/checks/check-def';
import { namesOf } from '@/data/names';
import { PART_TITLES } from '@/lib/model/check';
import type { Standing } from '@/lib/scan/standing';
import { capitalise, countOf, joinList } from '@/utils/format';

import { type ComparedPart, hasMoved, isUnreported, type Side, type Trend } from './compare-parts';
import type { Arrow, Comparison, RootCause } from './compare-scans';

const CHANGED = 'What changed';
/** The lists that Compare leads with, in order. */
const LISTS: Record<string, (part: ComparedPart) => boolean> = {
  [CHANGED]: ({ trend }) => hasMoved(trend),
  'Found now, not tested before': ({ trend }) => trend === 'not_tested_before',
  'Still a problem': ({ trend }) => trend === 'still_wrong',
  'Failed before, not tested again': ({ trend, sides: [older] }) =>
    trend === 'not_tested_again' && older.standing === 'failed',
  'Suspect before, not tested again': ({ trend, sides: [older] }) =>
    trend === 'not_tested_again' && older.standing === 'flawed',
};

const MOST_NAMED = 4;

type Words = Partial<Record<Standing, string>>;
const WAS: Words = { passed: 'passed', failed: 'failed', flawed: 'suspect' };
const IS: Words = { passed: 'passes', failed: 'fails', flawed: 'signs of a fault' };

/** Worse before better, and key parts first. */
const rankOf = ({ trend, checkId }: ComparedPart) =>
  (trend === 'better' ? 2 : 0) + (isKeyPart(checkById(checkId)) ? 0 : 1);

export const listsOf = ({ causes }: Comparison) =>
  Object.entries(LISTS)
    .map(([title, holds]) => ({
      title,
      rows: causes.filter(holds).sort((a, b) => rankOf(a) - rankOf(b)),
    }))
    .filter(({ rows }) => rows.length > 0);

export const titleOf = ({ checkId, part }: ComparedPart) =>
  part ? PART_TITLES[part] : checkById(checkId).title;

function seenIn({ flaws, standing }: Side) {
  const dispute = standing === 'absent' ? ', and the user says that there is none' : '';
  const unreported = `The phone doesn’t report it${dispute}.`;
  const seen = flaws.map((flaw) => (flaw.kind === 'not_reported' ? unreported : flaw.seen));
  return [...new Set(seen)].join(' ');
}

/** What the two outcomes alone leave unsaid. */
export function notesOn({ sides: [older, newer], trend, dependants }: RootCause) {
  const before = seenIn(older);
  const gone = trend === 'worse' && newer.standing === 'absent';
  const now = seenIn(newer) || (gone ? 'The phone no longer offers it.' : '');

  return [
    ...(before === now
      ? [now && `Both times: ${now}`]
      : [before && `Before: ${before}`, now && `Now: ${now}`]),
    dependants.length > 0 ? `With it: ${joinList(dependants.flatMap((id) => namesOf(id)))}.` : '',
  ].filter(Boolean);
}

function nameAll(parts: ComparedPart[]) {
  const names = parts.flatMap(({ checkId, part }) => namesOf(checkId, part && [part]));
  const rest = names.length - MOST_NAMED;
  return joinList(rest > 1 ? [...names.slice(0, MOST_NAMED), `${rest} more`] : names);
}

function describeMove({ sides: [older, newer] }: ComparedPart) {
  const gone = newer.standing !== 'failed' && isUnreported(newer);
  return `${WAS[older.standing] ?? 'listed'} before, ${(!gone && IS[newer.standing]) || 'missing'} now`;
}

interface Lead {
  kind: 'worse' | 'better' | 'unsettled' | 'same' | 'apart';
  title: string;
  detail: string;
}

const SAME: Lead = {
  kind: 'same',
  title: 'No change found',
  detail: 'All that both tested still passes',
};
const APART: Lead = {
  kind: 'apart',
  title: 'Nothing in common',
  detail: 'These scans can’t show what has changed',
};

function leadWith(kind: 'worse' | 'better', moved: ComparedPart[]): Lead | undefined {
  const [first, second] = moved;
  const title = `${countOf(moved.length, 'part')} got ${kind}`;
  return (
    first && {
      kind,
      title,
      detail: capitalise(nameAll(moved)) + (second ? '' : `: ${describeMove(first)}`),
    }
  );
}

const mention = (title: string, rows: ComparedPart[]) =>
  rows.length > 0 && `${title}: ${nameAll(rows)}`;
const runOn = (...clauses: unknown[]) => clauses.filter(Boolean).join('. ');

/** The first thing said. Good news never stands alone while a problem does. */
export function leadOf(comparison: Comparison): Lead {
  const lists = listsOf(comparison);
  const got = (way: Trend) =>
    lists.flatMap(({ rows }) => rows.filter(({ trend }) => trend === way));

  const loss = leadWith('worse', got('worse'));
  if (loss) return { ...loss, detail: runOn(loss.detail, mention('Better', got('better'))) };

  const gain = leadWith('better', got('better'));
  const [first, ...rest] = lists;
  if (!first) return comparison.sharedCount > 0 ? SAME : APART;
  if (gain && rest.length === 0) return gain;

  const { title, detail } = gain ?? { ...first, detail: capitalise(nameAll(first.rows)) };
  const others = rest.map((list) => mention(list.title, list.rows));
  return { kind: 'unsettled', title, detail: runOn(detail, ...others) };
}

export const describeArrows = ({ sharedCount }: Comparison) =>
  sharedCount > 0
    ? `Arrows follow the ${countOf(sharedCount, 'check')} in both scans.`
    : 'No part was tested in both scans.';

const WAYS = { up: 'better', down: 'worse', level: 'no change', mixed: 'both better and worse' };

export function speakArrow({ way, points }: Arrow) {
  if (points === null) return `${WAYS[way]} in what both scans cover`;
  return points === 0 ? WAYS.level : `${way} ${points}`;
}
