import { CHECKS } from '@/data/checks';

import { savedScan } from './scans';

/** `resultFor` gives each check's outcome or result. */
export const everyCheck = (resultFor) =>
  Object.fromEntries(CHECKS.map((check, index) => [check.id, resultFor(check, index)]));

export const allPassed = () =>
  everyCheck(({ kind }) => ({ outcome: 'pass', source: kind === 'auto' ? 'phone' : 'user' }));

/** A full scan with every kind of outcome and warning in it. */
export const troubledScan = (fields = {}) =>
  savedScan(
    {
      ...allPassed(),
      'audio.earpiece': { outcome: 'fail', source: 'user', note: 'Crackles above half volume' },
      'audio.microphone': { outcome: 'skipped', skipReason: 'permission_denied' },
      'audio.wired': { outcome: 'skipped', skipReason: 'user' },
      'battery.temperature': { outcome: 'fail', source: 'phone', measured: { tempC: 47.5 } },
      'battery.voltage': { outcome: 'pass', source: 'phone', measured: { voltageMv: 4012 } },
      'battery.charging': {
        outcome: 'pass',
        source: 'phone',
        measured: { cable: 'pass', pad: 'not_tried' },
      },
      'sensors.accelerometer': {
        outcome: 'skipped',
        skipReason: 'user',
        measured: { unusable: 'frozen' },
      },
      'sensors.gyroscope': { outcome: 'skipped', skipReason: 'timeout' },
      'sensors.compass': { outcome: 'skipped', skipReason: 'user' },
      'sensors.barometer': { outcome: 'unavailable', reason: 'This phone has no pressure sensor.' },
      'controls.buttons': {
        outcome: 'fail',
        source: 'user',
        measured: { volumeUp: 'pass', volumeDown: 'fail', power: 'pass' },
      },
    },
    {
      label: 'Seller’s phone',
      verdicts: { 'sensors.compass': { kind: 'not_reported', reason: 'No compass answers.' } },
      ...fields,
    },
  );
