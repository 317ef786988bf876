import { THERMAL_LEVELS } from '@/lib/model/measures/thermal-levels';
import { isPlausibleShare } from '@/lib/phone/plausible';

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

export const tryStorage = readOnGauge(async (rig) => {
  const { freeBytes, totalBytes } = await rig.read('storage');
  if (!isPlausibleShare(freeBytes, totalBytes)) return implausible();
  const { result } = await rig.read('testFile');
  return {
    finding: WRITE_FINDINGS[result],
    measured: { freeBytes, totalBytes, testFile: result },
    share: freeBytes / totalBytes,
  };
});

export const readMemory = readOnGauge(async (rig) => {
  const { availableBytes, totalBytes } = await rig.read('memory');
  if (!isPlausibleShare(availableBytes, totalBytes)) return implausible();
  return {
    finding: passing('The memory figures add up.'),
    measured: { availableBytes, totalBytes },
    share: availableBytes / totalBytes,
  };
});

export const readThermalState = readOnGauge(async (rig) => {
  const { level } = await rig.read('thermal');
  const { heat, tooHot } = THERMAL_LEVELS[level];
  return {
    finding: tooHot
      ? failing(
          'The phone says it is overheating',
          'Confirm below, or let it cool and read it again.',
          { kind: 'failure', seen: 'The phone said that it was overheating.' },
        )
      : passing('The phone reports no overheating.'),
    measured: { thermalLevel: level },
    share: heat,
    limit: (THERMAL_LEVELS.moderate.heat + THERMAL_LEVELS.severe.heat) / 2,
  };
});

export const readCard = readOnGauge(async (rig) => {
  const volumes = await rig.read('volumes');
  const hasCard = (...states: string[]) =>
    volumes.some(({ removable, state }) => removable && states.includes(state));

  if (hasCard('mounted', 'mounted_ro')) {
    const finding = passing('The phone has opened the card.');
    return { finding, measured: { cardState: 'mounted' }, share: 1 };
  }
  if (hasCard('unmountable', 'nofs')) {
    const finding = failing(
      'The phone can’t read the card',
      'The card or its reader may be faulty.',
      { kind: 'failure', seen: 'The card couldn’t be read.' },
    );
    return { finding, measured: { cardState: 'unreadable' }, share: 0 };
  }
  const advice = 'It may be ejected, or still being checked. Reseat it and read again.';
  return { finding: doubtful('No card is ready', advice), measured: {}, share: 0 };
});
