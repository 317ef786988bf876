import { describeMeasure, describeMeasured } from '@/lib/model/measures';
import { Span } from '@/lib/signals/span';
import { isWithin } from '@/utils/numbers';

import { passing, waiting } from '../findings';
import { implausible, showOnGauge } from '../gauge';
import type { Trial } from '../trial';
import { COVERING_MS, doubtIfStuck, listen } from '../watching';

const CLEAR_CHANGE_LUX = 5;
/** The gauge spans five powers of ten, from darkness to direct sun. */
const LUX_DECADES = 5;
/** From the highest peaks to below sea level. */
const PRESSURE_HPA = { low: 300, high: 1_100 };

export const senseLight: Trial = {
  idle: { surface: 'gauge', share: 0, readouts: [] },
  async run(rig) {
    const seen = new Span();
    const ifDead = 'If the reading never moves in good light, choose Fail.';
    const prompt = waiting('Cover the top of the screen', ifDead);
    rig.report(prompt);

    await listen(rig, 'light', ({ lux }) => {
      if (!isWithin(lux, 0, Number.MAX_VALUE)) return;
      seen.add(lux);
      const measured = { minLux: seen.low, maxLux: seen.high };
      const now = { ...describeMeasure('maxLux', lux), label: 'Light now' };
      const share = Math.log10(1 + lux) / LUX_DECADES;
      rig.measure(measured);
      rig.show({ surface: 'gauge', share, readouts: [now, ...describeMeasured(measured)] });
      if (seen.size === 0) return;
      const enough = seen.hasHalved && seen.size >= CLEAR_CHANGE_LUX;
      rig.report(enough ? passing('The reading followed the light.') : prompt);
    });
    doubtIfStuck(rig, COVERING_MS, () => seen.size === 0, ifDead);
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
