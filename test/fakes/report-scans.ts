import { CHECKS } from '@/data/checks';

import { savedScan } from './scans';

/** `resultFor` gives each check's outcome or result. */
export const everyCheck = (resultFor) =>
  Object.fromEntries(CHECKS.map((check, index) => [check.id, resultFor(check, index)]));

export const PASSED_PART = { tried: 'phone', outcome: 'pass' };

export const allPassed = () =>
  everyCheck(({ kind, parts = [] }) => ({
    outcome: 'pass',
    source: kind === 'auto' ? 'phone' : 'user',
    parts: Object.fromEntries(parts.map(({ id }) => [id, PASSED_PART])),
  }));

/** A full scan with every kind of outcome and flaw in it. */
export const troubledScan = (fields = {}) =>
  savedScan(
    {
      ...allPassed(),
      'audio.earpiece': { outcome: 'fail', source: 'user', note: 'Crackles above half volume' },
      'audio.microphone': { outcome: 'skipped', skipReason: 'permission_denied' },
      'audio.wired': { outcome: 'skipped', skipReason: 'user' },
      'battery.temperature': { outcome: 'fail', source: 'phone', measured: { tempC: 47.5 } },
      'battery.voltage': { outcome: 'pass', source: 'phone', measured: { voltageMv: 4012 } },
      'battery.storage': { outcome: 'pass', source: 'phone', measured: { totalBytes: 112e9 } },
      'battery.charging': {
        outcome: 'pass',
        source: 'phone',
        parts: { cable: PASSED_PART },
      },
      'sensors.accelerometer': {
        outcome: 'skipped',
        skipReason: 'user',
        flaws: [{ kind: 'frozen', seen: 'Its reading never changed.' }],
      },
      'sensors.gyroscope': {
        outcome: 'skipped',
        skipReason: 'timeout',
        flaws: [{ kind: 'no_reading', seen: 'Gave no reading.' }],
      },
      'sensors.compass': { outcome: 'skipped', skipReason: 'user' },
      'sensors.barometer': { outcome: 'unavailable', reason: 'This phone has no pressure sensor.' },
      'controls.buttons': {
        outcome: 'fail',
        source: 'user',
        parts: { volumeUp: PASSED_PART, volumeDown: { outcome: 'fail' }, power: PASSED_PART },
      },
    },
    {
      label: 'Seller’s phone',
      verdicts: { 'sensors.compass': { kind: 'not_reported', reason: 'No compass answers.' } },
      ...fields,
    },
  );

export const REAR_DEPENDANTS = [
  'camera.lenses',
  'camera.autofocus',
  'camera.flash',
  'camera.torch',
];
export const SKIPPED = { outcome: 'skipped', skipReason: 'user' };
export const FAILED = { outcome: 'fail', source: 'user' };
export const DISOWNED = { outcome: 'unavailable', source: 'user' };
export const each = (checkIds, given) => Object.fromEntries(checkIds.map((id) => [id, given]));

export const unreported = (part) => ({
  kind: 'not_reported',
  reason: `This model should have ${part}, but the phone doesn’t report it.`,
});
export const NO_REAR_CAMERA = {
  'camera.rear': unreported('a rear camera'),
  ...each(REAR_DEPENDANTS, {
    kind: 'not_reported',
    reason: 'This needs the rear camera, but the phone doesn’t report it.',
    cause: 'camera.rear',
  }),
};

/** A full scan in which all else passed. */
export const scanWith = (outcomes, fields?) => savedScan({ ...allPassed(), ...outcomes }, fields);
