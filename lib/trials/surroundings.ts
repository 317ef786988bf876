import { describeMeasure, describeMeasured } from '@/data/measures';
import type { Trial } from '@/lib/runner/trial';
import { isWithin } from '@/utils/numbers';

import { asking, passing, waiting } from './findings';
import { implausible, showOnGauge } from './gauge';
import { Span } from './span';
import { listen } from './watching';

const CLEAR_CHANGE_LUX = 5;
/** The gauge spans five powers of ten, from darkness to direct sun. */
const LUX_DECADES = 5;
/** From the highest peaks to below sea level. */
const PRESSURE_HPA = { low: 300, high: 1_100 };
const EAR_TRIAL_MS = 3_000;

const hasHalved = ({ low, high }: Span) => low < high && low <= high / 2;

export const senseLight: Trial = {
  idle: { surface: 'gauge', share: 0, readouts: [] },
  async run(rig) {
    const seen = new Span();
    rig.report(waiting('Cover the top of the screen'));

    await listen(rig, 'light', ({ lux }) => {
      if (!isWithin(lux, 0, Number.MAX_VALUE)) return;
      seen.add(lux);
      const measured = { minLux: seen.low, maxLux: seen.high };
      const now = { ...describeMeasure('maxLux', lux), label: 'Light now' };
      const share = Math.log10(1 + lux) / LUX_DECADES;
      rig.measure(measured);
      rig.show({ surface: 'gauge', share, readouts: [now, ...describeMeasured(measured)] });
      if (hasHalved(seen) && seen.size >= CLEAR_CHANGE_LUX) {
        rig.report(passing('The reading followed the light.'));
      }
    });
  },
};

export const sensePressure: Trial = {
  idle: { surface: 'gauge', share: 0, readouts: [] },
  async run(rig) {
    const { low, high } = PRESSURE_HPA;
    rig.report(waiting('Reading the air pressure…'));

    await listen(rig, 'barometer', ({ hPa }) => {
      const measured = { pressureHpa: Number.isFinite(hPa) ? hPa : undefined };
      const finding = passing('That is a normal air pressure.');
      const share = (hPa - low) / (high - low);
      showOnGauge(
        rig,
        isWithin(hPa, low, high) ? { finding, measured, share } : implausible(measured),
      );
    });
  },
};

/** Judged by the change, because the range that a sensor declares is often wrong. */
export const senseNearness: Trial = {
  idle: { surface: 'handset', covered: false, caption: 'No reading yet' },
  async run(rig) {
    const seen = new Span();

    function onSample({ distance }: { distance: number }) {
      seen.add(distance);
      const covered = distance <= seen.high / 2;
      rig.show({ surface: 'handset', covered, caption: covered ? 'Near' : 'Far' });
      if (hasHalved(seen)) rig.report(passing('It noticed both near and far.'));
    }

    if (!rig.verdict.virtual) {
      rig.report(waiting('Cover it, then uncover it'));
      await listen(rig, 'proximity', onSample);
      return;
    }

    // A virtual sensor may tell apps nothing, so its silence is no timeout.
    const how = 'This kind of sensor ignores hands. Lift the phone to your ear, as in a call.';
    rig.report(waiting('Try it at your ear', how));
    await rig.open('proximity', null, onSample);
    await rig.wait(EAR_TRIAL_MS);
    if (!hasHalved(seen)) rig.report(asking('Did the screen go dark at your ear?', how));
  },
};
