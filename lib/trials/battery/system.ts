import { THERMAL_LEVELS } from '@/lib/model/measures/thermal-levels';
import { isPlausibleShare } from '@/lib/phone/plausible';
import type { Readings } from '@/lib/phone/readings';

import { doubtful, failing, passing } from '../findings';
import { implausible, readOnGauge } from '../gauge';

const WRITE_FINDINGS = {
  intact: passing('The test file came back as it was written.'),
  full: passing('The storage answers, but is too full for a test file. That is no fault.'),
  corrupt: failing('The test file came back changed', 'Confirm below, or read it again.', {
    kind: 'failure',
    seen: 'A test file came back changed.',
  }),
};

export const tryStorage = readOnGauge(
  { place: ({ freeBytes = 0, totalBytes = 1 }) => freeBytes / totalBytes, once: true },
  async (rig) => {
    const { freeBytes, totalBytes } = await rig.read('storage');
    if (!isPlausibleShare(freeBytes, totalBytes)) return { finding: implausible(), measured: {} };
    const { result } = await rig.read('testFile');
    return {
      finding: WRITE_FINDINGS[result],
      measured: { freeBytes, totalBytes, testFile: result },
    };
  },
);

export const readMemory = readOnGauge(
  { place: ({ availableBytes = 0, totalBytes = 1 }) => availableBytes / totalBytes },
  async (rig) => {
    const { availableBytes, totalBytes } = await rig.read('memory');
    return isPlausibleShare(availableBytes, totalBytes)
      ? { finding: passing('The memory figures add up.'), measured: { availableBytes, totalBytes } }
      : { finding: implausible(), measured: {} };
  },
);

export const readThermalState = readOnGauge(
  {
    place: ({ thermalLevel }) => (thermalLevel ? THERMAL_LEVELS[thermalLevel].heat : 0),
    limit: (THERMAL_LEVELS.moderate.heat + THERMAL_LEVELS.severe.heat) / 2,
  },
  async (rig) => {
    const { level } = await rig.read('thermal');
    const { title, tooHot } = THERMAL_LEVELS[level];
    const finding = tooHot
      ? failing(
          'The phone says it is overheating',
          'Confirm below, or let it cool and read it again.',
          { kind: 'failure', seen: `The phone rated its heat as “${title.toLowerCase()}”.` },
        )
      : passing('The phone reports no overheating.');
    return { finding, measured: { thermalLevel: level } };
  },
);

const READ_ONLY_ADVICE = 'Worn cards lock themselves. Copy its files off, then try another card.';

const CARD_FINDINGS = {
  mounted: passing('The phone has opened the card.'),
  read_only: doubtful('The card is read-only', READ_ONLY_ADVICE, {
    flaw: { kind: 'bad_reading', seen: 'The card was read-only.', advice: READ_ONLY_ADVICE },
  }),
  unreadable: failing('The phone can’t read the card', 'The card or its reader may be faulty.', {
    kind: 'failure',
    seen: 'The card couldn’t be read.',
  }),
  none: doubtful(
    'No card is ready',
    'It may be ejected, or still being checked. Reseat it and read again.',
    { hindrance: 'No card was ready.' },
  ),
};

function cardStateIn(volumes: Readings['volumes']) {
  const hasCard = (...states: string[]) =>
    volumes.some(({ removable, state }) => removable && states.includes(state));
  // A USB drive is removable too, and one that works must not hide a worn card.
  if (hasCard('mounted_ro')) return 'read_only';
  if (hasCard('mounted')) return 'mounted';
  return hasCard('unmountable', 'nofs') ? 'unreadable' : undefined;
}

export const readCard = readOnGauge(
  {
    place: ({ cardState = 'unreadable' }) =>
      ({ mounted: 1, read_only: 0.5, unreadable: 0 })[cardState],
  },
  async (rig) => {
    const cardState = cardStateIn(await rig.read('volumes'));
    return { finding: CARD_FINDINGS[cardState ?? 'none'], measured: { cardState } };
  },
);
