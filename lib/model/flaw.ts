import type { CheckId, PartId } from './check';

/** Stored, so a kind is never renamed or removed. */
export const FLAW_KINDS = [
  // The phone pre-fills Fail for these two alone. One that is over a limit cannot be skipped.
  'over_limit',
  'failure',

  'bad_reading',
  'no_reading',
  'frozen',
  'implausible',
  'dead_cells',
  'drops_out',
  'wont_open',
  // From detection: the phone should have the part, and does not list it.
  'not_reported',
] as const;

export type FlawKind = (typeof FLAW_KINDS)[number];

/**
 * What the phone saw against a part. It never moves the score, every report names it, and only a
 * later good reading clears it.
 */
export interface Flaw {
  kind: FlawKind;
  /** A sentence for reports, with its figure: "52.0 °C, over the 45 °C limit." */
  seen: string;
  /** What to try, where the check's own advice would not fit. */
  advice?: string;
  /** Left out when it is against the whole check. */
  part?: PartId;
  /** The check whose own fault this follows from, as the torch follows the rear camera. */
  cause?: CheckId;
}

/** For a part that says nothing, which no cleaning will mend. */
export const RESTART_ADVICE = 'Restart once; if it stays, it needs repair.';
