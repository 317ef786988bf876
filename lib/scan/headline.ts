import { checkById } from '@/data/checks';
import { isKeyPart } from '@/data/checks/check-def';
import { type CheckRecord, isEvaluated } from '@/lib/model/record';
import { recordOf, type Scan } from '@/lib/model/scan';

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

const isKey = ({ checkId }: CheckRecord) => isKeyPart(checkById(checkId));

const RULES: [HeadlineKind, (record: CheckRecord) => boolean][] = [
  ['key_part_failed', (record) => record.outcome === 'fail' && isKey(record)],
  ['fault_found', ({ outcome }) => outcome === 'fail'],
  ['signs_of_fault', ({ flaws }) => flaws.length > 0],
  ['not_fully_tested', (record) => isKey(record) && !isEvaluated(record)],
];

export function headlineOf(scan: Scan): Headline {
  const records = scan.catalogue.map((checkId) => recordOf(scan, checkId));
  for (const [kind, holds] of RULES) {
    const titles = records.filter(holds).map(({ checkId }) => checkById(checkId).title);
    if (titles.length > 0) return { kind, detail: titles.join(', ') };
  }
  return { kind: 'no_faults', detail: 'Every key part passed' };
}
