import { CHECKS } from '@/data/checks';
import { MEASURES, type MeasureValue } from '@/data/measures';
import { type CheckDef, isKeyPart, type PartId } from '@/lib/scan/check';
import { isEvaluated, resultOf, type Scan } from '@/lib/scan/scan';

/** Something that a buyer should know and that the score does not show. */
export interface Warning {
  id: (typeof RULES)[number]['id'];
  title: string;
  meaning: string;
  names: string[];
}

/** "Accelerometer (never changed)", or just the title when there is nothing to add. */
export const qualify = (title: string, remarks: string[]) =>
  remarks.length > 0 ? `${title} (${remarks.join(', ').toLowerCase()})` : title;

export function namePartsThat(scan: Scan, check: CheckDef, state: MeasureValue<PartId>) {
  const measured = resultOf(scan, check.id)?.measured;
  return (check.parts ?? [])
    .filter(({ id }) => measured?.[id] === state)
    .map(({ id }) => MEASURES[id].label);
}

function nameUntestedKeyPart(scan: Scan, check: CheckDef) {
  const result = resultOf(scan, check.id);
  if (!isKeyPart(check) || (result && isEvaluated(result))) return [];
  return [qualify(check.title, result?.outcome === 'unavailable' ? ['unavailable'] : [])];
}

function nameUnusableReading(scan: Scan, check: CheckDef) {
  const result = resultOf(scan, check.id);
  if (result?.outcome !== 'skipped') return [];
  const flaw = result.measured?.unusable ?? (result.skipReason === 'timeout' ? 'absent' : null);
  return flaw ? [qualify(check.title, [MEASURES.unusable.figure(flaw)])] : [];
}

function nameUnreported(scan: Scan, check: CheckDef) {
  const missing = scan.unreported.filter(({ checkId }) => checkId === check.id);
  if (missing.length === check.parts?.length) return [check.title];
  return missing.map(({ partId }) => (partId ? MEASURES[partId].label : check.title));
}

/** Signs of a fault come before mere gaps. */
const RULES = [
  {
    id: 'bad-reading',
    title: 'Skipped despite a bad reading',
    meaning: 'The phone measured a fault, but a skipped check is not in the score.',
    name: (scan: Scan, check: CheckDef) =>
      resultOf(scan, check.id)?.measured?.suggested ? [check.title] : [],
  },
  {
    id: 'unreported',
    title: 'Expected but not reported',
    meaning: 'Not reported by the phone when the scan started. That can mean a fault.',
    name: nameUnreported,
  },
  {
    id: 'no-reading',
    title: 'Gave no usable reading',
    meaning: 'Skipped, so not in the score. That can hide a fault.',
    name: nameUnusableReading,
  },
  {
    id: 'key-parts',
    title: 'Key parts not tested',
    meaning: 'The score says nothing about an untested part.',
    name: nameUntestedKeyPart,
  },
  {
    id: 'not-tried',
    title: 'Parts not tried',
    meaning: 'A check’s outcome covers only the parts that were tried.',
    name: (scan: Scan, check: CheckDef) => namePartsThat(scan, check, 'not_tried'),
  },
] as const;

export const findWarnings = (scan: Scan): Warning[] =>
  RULES.map(({ name, ...rule }) => ({
    ...rule,
    names: CHECKS.flatMap((check) => name(scan, check)),
  })).filter(({ names }) => names.length > 0);
