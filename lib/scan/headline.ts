import type { Scan } from '@/lib/model/scan';
import { capitalise, countOf, joinList } from '@/utils/format';

import { type Concern, concernsOf, hasDispute } from './concerns';

/** Stored, and in order from the worst. */
export const HEADLINE_KINDS = [
  'key_part_failed',
  'fault_found',
  'signs_of_fault',
  'not_fully_tested',
  'no_faults',
] as const;

export type HeadlineKind = (typeof HEADLINE_KINDS)[number];

export interface Headline {
  kind: HeadlineKind;
  /** One short line that names the parts. */
  detail: string;
}

const MOST_NAMED = 3;

const namesIn = (concerns: Concern[]) => concerns.flatMap(({ names }) => names);
const keyIn = (concerns: Concern[]) => concerns.filter(({ isKey }) => isKey);

/** "Rear camera, and 3 more problems" */
function nameProblems(worst: Concern[], total: number) {
  const named = worst.slice(0, MOST_NAMED);
  const [names, more] = [namesIn(named), total - named.length];
  return capitalise(
    more > 0 ? `${names.join(', ')}, and ${countOf(more, 'more problem')}` : joinList(names),
  );
}

/** "Left out: charging, mobile network and 9 more" */
function nameGaps(key: Concern[], untested: Concern[]) {
  const named = key.slice(0, MOST_NAMED);
  const more = new Set([...key, ...untested]).size - named.length;
  return `Left out: ${joinList([...namesIn(named), ...(more > 0 ? [`${more} more`] : [])])}`;
}

/** "4 checks and wireless charging left out; compass said to be absent" */
function countTheRest(untested: Concern[], disowned: Concern[]) {
  const inPart = untested.filter(({ parts }) => parts.length > 0);
  const whole = untested.length - inPart.length;
  const leftOut = joinList([...(whole > 0 ? [countOf(whole, 'check')] : []), ...namesIn(inPart)]);
  const disputed = joinList(namesIn(disowned.filter(({ record }) => hasDispute(record))));
  const remarks = [leftOut && `${leftOut} left out`, disputed && `${disputed} said to be absent`];
  return capitalise(remarks.filter(Boolean).join('; ')) || 'Every available check passed';
}

export function headlineOf(scan: Scan): Headline {
  const { failed, flawed, untested, disowned } = concernsOf(scan);
  const faults: [HeadlineKind, Concern[]][] = [
    ['key_part_failed', keyIn(failed)],
    ['fault_found', failed],
    ['signs_of_fault', flawed],
  ];
  for (const [kind, worst] of faults) {
    if (worst.length > 0)
      return { kind, detail: nameProblems(worst, failed.length + flawed.length) };
  }

  const keyGaps = keyIn([...untested, ...disowned]);
  return keyGaps.length > 0
    ? { kind: 'not_fully_tested', detail: nameGaps(keyGaps, untested) }
    : { kind: 'no_faults', detail: countTheRest(untested, disowned) };
}
