import type { Measured, MeasureValue } from '@/data/measures';
import { type CheckVerdict, isAvailable } from '@/lib/availability/verdict';
import type { CheckDef, PartId } from '@/lib/scan/check';
import { isEvaluated, type Outcome } from '@/lib/scan/scan';

export const wasTried = (measured: Measured, part: PartId) =>
  measured[part] === 'tried' || measured[part] === 'pass';

export const availableParts = (check: CheckDef, verdict: CheckVerdict | undefined): PartId[] =>
  (check.parts ?? []).map(({ id }) => id).filter((id) => isAvailable(verdict?.parts[id]));

interface Ending {
  outcome: Outcome;
  measured: Measured;
  failedParts: PartId[];
}

/** Gives every part its own entry. Only a part that was tried can pass, and only a named one fail. */
export function settleParts(
  check: CheckDef,
  verdict: CheckVerdict | undefined,
  { outcome, measured, failedParts }: Ending,
): Measured {
  function entryFor(part: PartId): MeasureValue<PartId> {
    if (failedParts.includes(part)) return 'fail';
    if (wasTried(measured, part)) return isEvaluated({ outcome }) ? 'pass' : 'tried';
    return isAvailable(verdict?.parts[part]) ? 'not_tried' : 'unavailable';
  }
  return Object.fromEntries((check.parts ?? []).map(({ id }) => [id, entryFor(id)]));
}
