import { describeMeasure, describeMeasured, type Measured } from '@/lib/model/measures';
import {
  isAirPressure,
  judgePressure,
  PRESSURE_HPA,
  PRESSURE_WINDOW,
} from '@/lib/signals/pressure';
import { timeSpells } from '@/lib/signals/spell';
import { isWithin } from '@/utils/numbers';

import { doubtful, passing, waiting } from '../findings';
import {
  gaugeScene,
  IF_IT_STAYS,
  implausible,
  READ_AGAIN,
  restingGauge,
  type Scale,
} from '../gauge';
import type { Finding, Trial } from '../trial';
import { listen, showChanges } from '../watching';
import { NEVER_COVERED, RESTLESS, watchCovering } from './covering';

/** A sensor may give nonsense as it wakes, so only nonsense that goes on is a flaw. */
const NONSENSE_MS = 3_000;

const CLEAR_CHANGE_LUX = 5;
/** Several times direct sun. */
const BRIGHTEST_LUX = 1e6;
/** The gauge spans five powers of ten, from darkness to direct sun. */
const placeLux = (lux = 0) => Math.log10(1 + lux) / 5;

const COVER_IT = waiting(
  'Cover the top of the screen',
  'If the reading never moves in good light, choose Fail.',
  NEVER_COVERED,
);
const TOO_DARK = waiting('Turn the screen to a brighter light', COVER_IT.detail, {
  hindrance: 'The sensor read too little light to tell.',
});

export const senseLight: Trial = {
  ...restingGauge({ place: ({ minLux }) => placeLux(minLux) }),
  async run(rig) {
    const timeSense = timeSpells();
    let measured: Measured = {};

    const levels = watchCovering(
      rig,
      ({ low, high }) => high - low >= CLEAR_CHANGE_LUX,
      ({ low, high, proven, restless }) => {
        const { minLux = Infinity, maxLux = 0 } = measured;
        // Only levels that stood are kept, so a wild sample never reaches a report.
        if (low < Infinity)
          measured = { minLux: Math.min(minLux, low, high), maxLux: Math.max(maxLux, high) };
        rig.measure(measured);
        if (proven) return rig.report(passing('The reading followed the light.'));
        const isDark = (measured.maxLux ?? Infinity) < CLEAR_CHANGE_LUX;
        rig.report(isDark ? TOO_DARK : restless ? RESTLESS : COVER_IT);
      },
    );

    rig.report(COVER_IT);
    const sensor = await listen(rig, 'light', ({ lux }) => {
      const possible = isWithin(lux, 0, BRIGHTEST_LUX);
      if (timeSense(possible, rig.now()) >= NONSENSE_MS && !possible) {
        levels.stop();
        void sensor.release();
        rig.report(implausible());
      }
      if (!possible) return;

      levels.add(lux);
      const now = { ...describeMeasure('maxLux', lux), label: 'Light now' };
      rig.show({
        surface: 'gauge',
        share: placeLux(lux),
        readouts: [now, ...describeMeasured(measured)],
      });
    });
  },
};

/** Longer than the iPhone's second between samples. */
const UNCHANGED_MS = 1_500;

const PRESSURE_SCALE: Scale = {
  place: ({ pressureHpa = 0 }) =>
    (pressureHpa - PRESSURE_HPA.low) / (PRESSURE_HPA.high - PRESSURE_HPA.low),
};

const READING_PRESSURE = waiting('Reading the air pressure…', undefined, {
  hindrance: 'No steady pressure was read.',
});
const NORMAL_PRESSURE = passing('That is a normal air pressure.');

function blamePressure(kind: 'erratic' | 'impossible', samples: number[]) {
  const inWords = (hPa: number) => describeMeasure('pressureHpa', hPa).text;
  if (kind === 'impossible') {
    const example = samples.findLast((hPa) => Number.isFinite(hPa) && !isAirPressure(hPa));
    return implausible(example === undefined ? undefined : inWords(example));
  }
  const possible = samples.filter(isAirPressure);
  const seen = `Jumped between ${inWords(Math.min(...possible))} and ${inWords(Math.max(...possible))}.`;
  return doubtful(RESTLESS.title, IF_IT_STAYS, {
    again: READ_AGAIN,
    flaw: { kind: 'bad_reading', seen },
  });
}

export const sensePressure: Trial = {
  ...restingGauge(PRESSURE_SCALE),
  async run(rig) {
    const show = showChanges(rig);
    const timeSteadiness = timeSpells();
    let samples: number[] = [];
    let callOff: (() => void) | undefined;

    function present(finding: Finding, hPa: number) {
      const measured = { pressureHpa: Number.isFinite(hPa) ? hPa : undefined };
      if (finding !== READING_PRESSURE) rig.measure(measured);
      show(gaugeScene(PRESSURE_SCALE, measured, Boolean(finding.flaw)));
      rig.report(finding);
    }

    rig.report(READING_PRESSURE);
    const sensor = await listen(rig, 'barometer', ({ hPa }) => {
      callOff?.();
      samples = [...samples, hPa].slice(-PRESSURE_WINDOW);
      const judged = judgePressure(samples);
      const lastedMs = timeSteadiness(judged.kind === 'steady', rig.now());
      if (judged.kind === 'steady') return present(NORMAL_PRESSURE, judged.hPa);

      if (judged.kind !== 'unsure' && lastedMs >= NONSENSE_MS) {
        // Noise can agree with itself by chance, so only a fresh run may clear this.
        void sensor.release();
        return present(blamePressure(judged.kind, samples), hPa);
      }
      present(READING_PRESSURE, hPa);
      // A sensor that reports only on a change may have nothing more to say.
      if (isAirPressure(hPa) && samples.length < PRESSURE_WINDOW) {
        callOff = rig.after(UNCHANGED_MS, () => present(NORMAL_PRESSURE, hPa));
      }
    });
  },
};
