import type { PartId } from '@/lib/model/check';
import type { Flaw } from '@/lib/model/flaw';
import type { Measured } from '@/lib/model/measures';
import {
  type CheckRecord,
  hasMisbehaved,
  isEvaluated,
  type PartRecord,
  type Source,
} from '@/lib/model/record';
import { type CheckVerdict, isAvailable, unreportedIn, type Verdict } from '@/lib/model/verdict';

/** What one run of a check has come to so far. */
export interface Observation {
  measured: Measured;
  grounds: Source | null;
  flaw?: Flaw;
  hindrance?: string;
  /** The run has at some point given grounds or found a flaw, so it outranks earlier runs. */
  telling: boolean;
}

export const mergeMeasured = (earlier: Measured, later: Measured): Measured =>
  Object.fromEntries(Object.entries({ ...earlier, ...later }).filter(([, v]) => v !== undefined));

function withFlaw(flaws: Flaw[], flaw: Flaw) {
  const twin = flaws.find(({ kind, part }) => kind === flaw.kind && part === flaw.part);
  return twin ? flaws.map((each) => (each === twin ? flaw : each)) : [...flaws, flaw];
}

export function withObservation(record: CheckRecord, observation: Observation): CheckRecord {
  const { grounds, flaw, hindrance = null, telling } = observation;
  const uncleared = grounds ? record.flaws.filter(({ part }) => part) : record.flaws;
  const flaws = flaw ? withFlaw(uncleared, flaw) : uncleared;

  const settled = isEvaluated(record) || record.grounds !== null || hasMisbehaved(record);
  // A Fail keeps the figures that it was given for, until the user takes it back.
  const keepsEarlier = telling ? grounds !== null && record.outcome === 'fail' : settled;
  if (keepsEarlier) return { ...record, flaws };

  const measured = mergeMeasured(record.measured, observation.measured);
  return { ...record, flaws, grounds, hindrance, measured };
}

const vouchesFor = (verdict: Verdict) =>
  isAvailable(verdict) && verdict.kind !== 'could_not_tell' && !verdict.disownable;

function presenceOf(verdict: Verdict, earlier?: PartRecord): PartRecord['presence'] {
  // A part that was there a moment ago may be broken, so it is never called absent.
  if (earlier?.presence === 'fitted' || vouchesFor(verdict)) return 'fitted';
  if (!isAvailable(verdict)) return earlier?.tried ? earlier.presence : 'unavailable';
  return earlier?.presence === 'disowned' ? 'disowned' : 'unsure';
}

/** Takes in what detection says: which parts are there, and what should be and is not. */
export function withVerdict(record: CheckRecord, verdict: CheckVerdict): CheckRecord {
  const byPart = Object.entries(verdict.parts) as [PartId, Verdict][];
  const unreported = unreportedIn(verdict).map(([part, { reason, cause }]): Flaw => ({
    kind: 'not_reported',
    seen: reason,
    part,
    cause,
  }));
  const parts = byPart.map(([id, own]) => {
    const earlier = record.parts[id];
    return [id, { tried: null, outcome: null, ...earlier, presence: presenceOf(own, earlier) }];
  });

  return {
    ...record,
    unsure: record.unsure && !vouchesFor(verdict),
    flaws: unreported.reduce(withFlaw, record.flaws),
    parts: Object.fromEntries(parts),
  };
}
