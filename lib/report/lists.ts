import { fills } from '@/constants/palettes';
import { checkById } from '@/data/checks';
import { isKeyPart } from '@/data/checks/check-def';
import { namesOf } from '@/data/names';
import { suspect } from '@/lib/availability/reasons';
import type { CheckId } from '@/lib/model/check';
import { type Flaw, type FlawKind, RESTART_ADVICE } from '@/lib/model/flaw';
import { type CheckRecord, isEvaluated } from '@/lib/model/record';
import type { Scan } from '@/lib/model/scan';
import {
  type Concern,
  concernsOf,
  hasDispute,
  type Problem,
  untriedParts,
} from '@/lib/scan/concerns';
import { standingFlaws, standingOf } from '@/lib/scan/standing';
import { capitalise, joinList, midSentence } from '@/utils/format';

import { describeRecord, phonesWord, USERS_WORD, whyUntested } from './check-line';

export const LIST_TITLES = {
  failed: 'Failed',
  flawed: 'Signs of a fault',
  disowned: 'Said to be absent',
  untested: 'Not tested',
};

export type ListId = keyof typeof LIST_TITLES;
export const LIST_IDS = Object.keys(LIST_TITLES) as ListId[];

/** One row of a list. */
export interface Entry {
  /** The check that it is headed by. */
  id: CheckId;
  /** All that it stands for and that could be run. */
  checkIds: CheckId[];
  title: string;
  badge: { label: string; fill: string } | null;
  /** What was seen or said. Either of these two may be empty. */
  evidence: string;
  advice: string;
  notes: { tag: string; text: string }[];
  /** All but the advice and notes, to run on in a sentence: "gyroscope (gave no reading)". */
  brief: string;
}

/** A check's own advice is for a part that works badly, not for one that says nothing. */
const SILENT_KINDS: FlawKind[] = [
  'not_reported',
  'no_reading',
  'frozen',
  'implausible',
  'wont_open',
];

/** A row's heading says this already. */
const CAN_MEAN_A_FAULT = suspect('').reason;

const keyPart = (fill: string) => ({ label: 'Key part', fill });
const sentences = (all: (string | null | false)[]) => [...new Set(all)].filter(Boolean).join(' ');
const toClause = (sentence: string) => midSentence(sentence).replace(/\.$/, '');
const withRemarks = (name: string, remarks: string[]) =>
  remarks.some(Boolean) ? `${name} (${remarks.filter(Boolean).join('; ')})` : name;

const listChecks = (records: CheckRecord[]) =>
  joinList(records.flatMap(({ checkId }) => namesOf(checkId)));

function entryOf({ record, parts, names }: Concern, others: CheckRecord[] = []): Entry {
  const records = [record, ...others];
  return {
    id: record.checkId,
    checkIds: records.filter((each) => standingOf(each) !== 'absent').map(({ checkId }) => checkId),
    title: parts.length > 0 ? capitalise(joinList(names)) : checkById(record.checkId).title,
    badge: null,
    evidence: '',
    advice: '',
    notes: records.flatMap((each) =>
      each.note
        ? { tag: each === record ? 'Note' : `Note on ${listChecks([each])}`, text: each.note }
        : [],
    ),
    brief: joinList(names),
  };
}

function adviceOn(record: CheckRecord) {
  const own = checkById(record.checkId).advice;
  const fitting = ({ kind, advice }: Flaw) =>
    advice ?? (SILENT_KINDS.includes(kind) ? RESTART_ADVICE : own);
  return sentences(standingFlaws(record).map(fitting)) || own;
}

function problemEntry(problem: Problem): Entry {
  const { record, parts, dependants, isKey } = problem;
  const entry = entryOf(problem, dependants);
  const failed = record.outcome === 'fail';
  const alsoFailed = listChecks(dependants.filter(({ outcome }) => outcome === 'fail'));
  const alsoOut = listChecks(dependants.filter(({ outcome }) => outcome !== 'fail'));
  const untried = isEvaluated(record) ? untriedParts(record) : [];
  const notTried = untried.length > 0 ? `Not tried: ${joinList(namesOf(entry.id, untried))}.` : '';
  const readings = describeRecord(record).readings.map((reading) => `${reading}.`);

  /** A flaw's part is named unless the row is about that part alone. */
  const seen = (wordsOf: (flaw: Flaw) => string) =>
    standingFlaws(record).map((flaw) =>
      flaw.part && String(parts) !== flaw.part
        ? capitalise(`${namesOf(entry.id, [flaw.part])}: ${midSentence(wordsOf(flaw))}`)
        : wordsOf(flaw),
    );

  return {
    ...entry,
    badge: isKey ? keyPart(failed ? fills.red : fills.amber) : null,
    evidence: sentences([
      sentences(seen((flaw) => flaw.seen.replace(CAN_MEAN_A_FAULT, ''))) || sentences(readings),
      alsoFailed && `That also fails the ${alsoFailed}.`,
      alsoOut && `The ${alsoOut} can’t work without it.`,
      notTried,
      !failed &&
        (record.outcome === 'pass' ? 'The check still counts as a pass.' : 'Not in the score.'),
    ]),
    advice: adviceOn(record),
    brief: withRemarks(entry.brief, [
      ...seen((flaw) => (flaw.kind === 'not_reported' ? 'Not answering' : flaw.seen)).map(toClause),
      dependants.length > 0 ? `with ${listChecks(dependants)}` : '',
      toClause(notTried),
    ]),
  };
}

function disownedEntry(concern: Concern): Entry {
  const badge = hasDispute(concern.record) ? { label: 'Disputed', fill: fills.amber } : null;
  return { ...entryOf(concern), badge, evidence: `${USERS_WORD} ${phonesWord(concern.record)}` };
}

/** Checks that the same thing kept from being tested share a row. */
function hinderedEntries(gaps: Concern[]): Entry[] {
  return gaps.flatMap((gap) => {
    const evidence = whyUntested(gap.record);
    const [first, ...others] = gaps
      .map(({ record }) => record)
      .filter((each) => whyUntested(each) === evidence);
    if (evidence === null || first !== gap.record) return [];

    const names = listChecks([first, ...others]);
    const brief = withRemarks(names, [toClause(evidence)]);
    const badge = isKeyPart(checkById(first.checkId)) ? keyPart(fills.grey) : null;
    return { ...entryOf(gap, others), title: capitalise(names), badge, evidence, brief };
  });
}

/** What was left out as one run of names, cut in two where the key ones end. */
export function runOn({ key, others }: Record<'key' | 'others', string[]>) {
  const all = capitalise([...key, ...others].join(', '));
  const cut = key.join(', ').length;
  return all ? { strong: all.slice(0, cut), plain: all.slice(cut) } : null;
}

export function listsOf(scan: Scan) {
  const { failed, flawed, disowned, untested } = concernsOf(scan);
  const leftOut = untested.filter(({ record }) => whyUntested(record) === null);
  const namesLeftOut = (key: boolean) =>
    leftOut.filter(({ isKey }) => isKey === key).flatMap(({ names }) => names);
  const lists: Record<ListId, Entry[]> = {
    failed: failed.map(problemEntry),
    flawed: flawed.map(problemEntry),
    disowned: disowned.map(disownedEntry),
    untested: hinderedEntries(untested),
  };
  const toTest = untested.flatMap((gap) => entryOf(gap).checkIds);
  const troubled = [...lists.failed, ...lists.flawed].flatMap(({ checkIds }) => checkIds);
  const disputed = scan.records.filter(hasDispute).map(({ checkId }) => checkId);
  const unsettled = [...troubled, ...disputed, ...toTest.filter((id) => scan.plan.includes(id))];

  return {
    lists,
    /** The rest of Not tested: names of what was simply skipped or not run. */
    leftOut: { key: namesLeftOut(true), others: namesLeftOut(false) },
    /** What "Test these" runs. */
    toTest,
    /** What a retest runs. A custom scan widens only once all that it set out to test has passed. */
    toRetest: unsettled.length > 0 ? [...new Set(unsettled)] : toTest,
  };
}
