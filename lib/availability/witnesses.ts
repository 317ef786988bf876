import type { Verdict } from '@/lib/model/verdict';

import { couldNotTell, notFitted, notReported, type PartName, READY } from './reasons';

/** Undefined when the witness could not be asked, which is never the same as "no". */
export type Testimony = boolean | undefined;

export interface Witnesses {
  /** Whether the feature flags, or the iPhone's model, say that the part should be there. */
  expected: Testimony;
  /** Whether the phone lists the part now. */
  listed: Testimony;
  /** The expectation is beyond doubt. */
  sure?: boolean;
}

/** A part is absent only when both witnesses say so. */
export function weigh(part: PartName, { expected, listed, sure }: Witnesses): Verdict {
  if (listed) return READY;
  if (listed === undefined || expected === undefined) return couldNotTell(part);
  return expected ? notReported(part, sure) : notFitted(part);
}

/** Yes if any says yes, and no only if all say no. */
export function anyOf(...testimonies: Testimony[]): Testimony {
  if (testimonies.includes(true)) return true;
  return testimonies.includes(undefined) ? undefined : false;
}
