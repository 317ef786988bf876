import type { CheckId, PartId } from './check';
import type { Flaw, FlawKind } from './flaw';
import type { Measured } from './measures';

export type Outcome = 'pass' | 'fail' | 'skipped' | 'unavailable';
export type SkipReason = 'user' | 'permission_denied' | 'timeout';
/** Whose word something rests on. */
export type Source = 'phone' | 'user';

export interface PartRecord {
  /** "unsure" where the phone cannot tell, and "disowned" once the user says that it has none. */
  presence: 'fitted' | 'unsure' | 'disowned' | 'unavailable';
  /** Who says that it was tried. */
  tried: Source | null;
  /** Given with the check's own outcome. */
  outcome: 'pass' | 'fail' | null;
}

/** All that a scan knows of one check, answered or not. */
export interface CheckRecord {
  checkId: CheckId;
  /** Null until the check is answered. */
  outcome: Outcome | null;
  skipReason: SkipReason | null;
  /** For an unavailable check, what the phone said of the part. */
  reason: string | null;
  /** Whose word a pass or a fail rests on. An unavailable check has one only if it is the user's. */
  source: Source | null;
  /** When it was answered. */
  at: number | null;
  note: string | null;

  /** Detection could not tell whether the phone has the part. */
  unsure: boolean;
  measured: Measured;
  parts: Partial<Record<PartId, PartRecord>>;
  /** One of each kind at most, for the check and for each part. */
  flaws: Flaw[];
  /** Why the check went untested, where that is no flaw: "NFC is switched off." */
  hindrance: string | null;
  /** Whose word a pass would rest on, if the check has given grounds for one. */
  grounds: Source | null;
}

export const blankRecord = (checkId: CheckId): CheckRecord => ({
  checkId,
  outcome: null,
  skipReason: null,
  reason: null,
  source: null,
  at: null,
  note: null,
  unsure: false,
  measured: {},
  parts: {},
  flaws: [],
  hindrance: null,
  grounds: null,
});

export const isEvaluated = ({ outcome }: Pick<CheckRecord, 'outcome'>) =>
  outcome === 'pass' || outcome === 'fail';

/** The user answered "This phone doesn’t have it". */
export const isDisowned = ({ outcome, source }: CheckRecord) =>
  outcome === 'unavailable' && source === 'user';

export const hasFlaw = ({ flaws }: Pick<CheckRecord, 'flaws'>, ...kinds: FlawKind[]) =>
  flaws.some(({ kind }) => kinds.includes(kind));

/** A flaw came from running the check, and not only from detection. */
export const hasMisbehaved = ({ flaws }: CheckRecord) =>
  flaws.some(({ kind }) => kind !== 'not_reported');

export const partsOf = ({ parts }: CheckRecord) =>
  Object.entries(parts).map(([id, part]) => ({ id: id as PartId, ...part }));

export const wasTried = ({ parts }: CheckRecord, id: PartId) => Boolean(parts[id]?.tried);

export const canTry = (part: PartRecord | undefined) =>
  part?.presence === 'fitted' || part?.presence === 'unsure';
