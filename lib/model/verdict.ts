import type { Capability } from './capability';
import type { CheckId, PartId } from './check';
import type { Destination } from './hardware';

const AVAILABLE_KINDS = ['ready', 'needs_setup', 'not_reported', 'could_not_tell'] as const;

export type VerdictKind =
  | (typeof AVAILABLE_KINDS)[number]
  | 'not_fitted'
  | 'not_exposed'
  | 'system_too_old'
  | 'no_card'
  | 'not_in_build';

export interface SetupStep {
  /** As a list in mid-sentence names it: "Wi-Fi", "a fingerprint". */
  name: string;
  /** Such as "NFC is switched off". */
  title: string;
  /** What to do about it, in words that fit any screen. */
  remedy: string;
  /** Said only during the check: "If it won’t stay on, choose Fail." */
  ifStuck?: string;
  /** Left out where no settings page helps. */
  destination?: Destination;
}

export interface Verdict {
  kind: VerdictKind;
  /** A plain sentence for the user. */
  reason: string;
  /** Present exactly when the kind is "needs_setup". */
  setup?: SetupStep;
  /** A permission that the user refused. The check stays runnable, so that it ends as a denial. */
  refusal?: SetupStep;
  /** What to try, where a check can run though its reason tells of a problem. */
  remedy?: string;
  /** A software proximity sensor, whose readings may never reach an app. */
  virtual?: boolean;
  /** The phone cannot settle whether it has the part, so the user may say that it has none. */
  disownable?: boolean;
  /** On an unreported part, the check whose own absence took this one with it. */
  cause?: CheckId;
}

export type CapabilityVerdicts = Record<Capability, Verdict>;

export interface CheckVerdict extends Verdict {
  parts: Partial<Record<PartId, Verdict>>;
}

export type Availability = Record<CheckId, CheckVerdict>;

export const isAvailable = (verdict: Verdict | undefined) =>
  AVAILABLE_KINDS.some((kind) => kind === verdict?.kind);

/** The whole check if the phone reports none of it, and otherwise each part that it leaves out. */
export function unreportedIn(verdict: CheckVerdict): [PartId | undefined, Verdict][] {
  if (verdict.kind === 'not_reported') return [[undefined, verdict]];
  const parts = Object.entries(verdict.parts) as [PartId, Verdict][];
  return parts.filter(([, { kind }]) => kind === 'not_reported');
}
