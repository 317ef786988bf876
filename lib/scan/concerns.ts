import { checkById } from '@/data/checks';
import { isKeyPart } from '@/data/checks/check-def';
import { namesOf } from '@/data/names';
import type { PartId } from '@/lib/model/check';
import { type CheckRecord, isDisowned, partsOf } from '@/lib/model/record';
import { recordOf, type Scan } from '@/lib/model/scan';

import { isDisputed, standingFlaws, standingOf, standingOfPart } from './standing';

const BIOMETRICS = ['controls.fingerprint', 'controls.face'];

/** A check, or some parts of one, that a reader must be told of. */
export interface Concern {
  record: CheckRecord;
  /** Empty when it is the whole check. */
  parts: PartId[];
  names: string[];
  /** It is listed first. Left untested, it makes the scan "Not fully tested". */
  isKey: boolean;
}

export interface Problem extends Concern {
  /** The checks whose only flaw follows from the same cause. */
  dependants: CheckRecord[];
}

const concernOf = (record: CheckRecord, parts: PartId[] = []): Concern => ({
  record,
  parts,
  names: namesOf(record.checkId, parts),
  isKey: isKeyPart(checkById(record.checkId)),
});

const keyFirst = <Kind extends Concern>(concerns: Kind[]) => [
  ...concerns.filter(({ isKey }) => isKey),
  ...concerns.filter(({ isKey }) => !isKey),
];

const partsWhere = (
  record: CheckRecord,
  holds: (part: ReturnType<typeof partsOf>[number]) => boolean,
) =>
  partsOf(record)
    .filter(holds)
    .map(({ id }) => id);

/** A part that the phone is unsure of is not missed. */
export const untriedParts = (record: CheckRecord) =>
  partsWhere(
    record,
    ({ id, presence }) => presence === 'fitted' && standingOfPart(record, id) === 'untested',
  );

export const hasDispute = (record: CheckRecord) =>
  record.flaws.some((flaw) => isDisputed(record, flaw));

function blamedParts(record: CheckRecord) {
  if (record.outcome === 'fail') return partsWhere(record, ({ outcome }) => outcome === 'fail');
  const flawed = standingFlaws(record).map(({ part }) => part);
  return flawed.every(Boolean) ? partsWhere(record, ({ id }) => flawed.includes(id)) : [];
}

function causeOf({ checkId, flaws }: CheckRecord) {
  const cause = flaws[0]?.cause;
  return cause && flaws.every((flaw) => flaw.cause === cause) ? cause : checkId;
}

/** One for each cause, but a failure never hides under a cause that was not failed itself. */
function problemsIn(scan: Scan, records: CheckRecord[]) {
  const problems = new Map<string, Problem>();
  const troubled = records.filter((record) => ['failed', 'flawed'].includes(standingOf(record)));
  const causes = troubled.filter((record) => causeOf(record) === record.checkId);

  for (const record of new Set([...causes, ...troubled])) {
    const cause = recordOf(scan, causeOf(record));
    const key = `${cause.checkId} ${[cause.outcome, record.outcome].includes('fail')}`;
    const problem = problems.get(key);
    if (problem) problem.dependants.push(record);
    else problems.set(key, { ...concernOf(record, blamedParts(record)), dependants: [] });
  }
  return keyFirst([...problems.values()]);
}

function gapsIn(scan: Scan, record: CheckRecord): Concern[] {
  const standing = standingOf(record);
  if (standing === 'passed') {
    const gap = concernOf(record, untriedParts(record));
    // Few buyers carry a pad, so of a key part's own parts it alone is not key.
    const isKey = gap.isKey && gap.parts.some((part) => part !== 'pad');
    return gap.parts.length > 0 ? [{ ...gap, isKey }] : [];
  }
  const gap = concernOf(record);
  if (standing === 'untested')
    return [{ ...gap, isKey: gap.isKey || isUnlockUnproven(scan, record) }];
  return standing === 'absent' && gap.isKey ? [gap] : [];
}

/** A way to unlock that may not be fitted is not missed when the other one passed. */
function isUnlockUnproven(scan: Scan, record: CheckRecord) {
  if (!BIOMETRICS.includes(record.checkId)) return false;
  const inDoubt = record.unsure || hasDispute(record);
  return !inDoubt || BIOMETRICS.every((id) => recordOf(scan, id).outcome !== 'pass');
}

function disownedIn(scan: Scan, record: CheckRecord): Concern[] {
  const whole = isDisowned(record);
  const parts = whole ? [] : partsWhere(record, ({ presence }) => presence === 'disowned');
  const isKey = hasDispute(record) && isUnlockUnproven(scan, record);
  return whole || parts.length > 0 ? [{ ...concernOf(record, parts), isKey }] : [];
}

/** All that keeps a scan from a clean sheet. The headline and every report are drawn from this. */
export function concernsOf(scan: Scan) {
  const records = scan.catalogue.map((checkId) => recordOf(scan, checkId));
  const problems = problemsIn(scan, records);

  return {
    failed: problems.filter(({ record }) => record.outcome === 'fail'),
    flawed: problems.filter(({ record }) => record.outcome !== 'fail'),
    untested: keyFirst(records.flatMap((record) => gapsIn(scan, record))),
    /** What the user says that the phone doesn't have. */
    disowned: records.flatMap((record) => disownedIn(scan, record)),
  };
}
