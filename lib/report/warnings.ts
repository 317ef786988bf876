import { checkById } from '@/data/checks';
import { isKeyPart } from '@/data/checks/check-def';
import { PART_TITLES } from '@/lib/model/check';
import { type CheckRecord, isEvaluated, type PartRecord, partsOf } from '@/lib/model/record';
import { recordOf, type Scan } from '@/lib/model/scan';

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

export const nameParts = (record: CheckRecord, which: (part: PartRecord) => boolean) =>
  partsOf(record)
    .filter(which)
    .map(({ id }) => PART_TITLES[id]);

const titleOf = ({ checkId }: CheckRecord) => checkById(checkId).title;

/** Signs of a fault come before mere gaps. */
const RULES = [
  {
    id: 'flaws',
    title: 'Signs of a fault',
    meaning: 'The phone saw this, but it is not in the score.',
    name: (record: CheckRecord) =>
      record.flaws.map(
        ({ part, seen }) => `${part ? PART_TITLES[part] : titleOf(record)}: ${seen}`,
      ),
  },
  {
    id: 'key-parts',
    title: 'Key parts not tested',
    meaning: 'The score says nothing about an untested part.',
    name: (record: CheckRecord) =>
      isKeyPart(checkById(record.checkId)) && !isEvaluated(record) ? [titleOf(record)] : [],
  },
  {
    id: 'not-tried',
    title: 'Parts not tried',
    meaning: 'A check’s outcome covers only the parts that were tried.',
    name: (record: CheckRecord) =>
      nameParts(
        record,
        (part) => isEvaluated(record) && part.presence === 'fitted' && !part.outcome,
      ),
  },
] as const;

export const findWarnings = (scan: Scan): Warning[] =>
  RULES.map(({ name, ...rule }) => ({
    ...rule,
    names: scan.catalogue.flatMap((checkId) => name(recordOf(scan, checkId))),
  })).filter(({ names }) => names.length > 0);
