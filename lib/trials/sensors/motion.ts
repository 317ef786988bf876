import { SENSOR_LIMIT_MS } from '@/constants/limits';
import type { Vector } from '@/lib/model/hardware';
import { describeMeasure } from '@/lib/model/measures';
import { Span } from '@/lib/signals/span';
import { isWithin } from '@/utils/numbers';

import { passing, waiting } from '../findings';
import type { Rig, Trial } from '../trial';
import { doubtIfStuck, listen } from '../watching';

export const TRACE_SAMPLES = 60;
const CLEAR_TILT_G = 0.25;
const CLEAR_TURN_RAD_S = 0.4;
const CLEAR_SWING_MICROTESLA = 10;
/** The Earth's field is weaker than this; the rest comes from the phone's own magnets. */
const EARTH_MAX_MICROTESLA = 70;
/** A sensor's first values can be zeros or stale, and the jump from them is not movement. */
const WARM_UP_SAMPLES = 3;

const AXES = ['x', 'y', 'z'] as const;
const strengthOf = ({ x, y, z }: Vector) => Math.hypot(x, y, z);

interface Motion {
  latest: Vector;
  recent: Vector[];
  spans: Record<keyof Vector, Span>;
}

interface MotionRules {
  prompt: string;
  grounds: string;
  /** Draws and measures, and says whether the movement so far is enough for a pass. */
  weigh(motion: Motion): boolean;
}

/** A stuck sensor still sends values, so a pass needs every axis to have changed. */
async function watchMotion(
  rig: Rig,
  sensor: 'accelerometer' | 'gyroscope' | 'compass',
  { prompt, grounds, weigh }: MotionRules,
) {
  const spans = { x: new Span(), y: new Span(), z: new Span() };
  const isStuck = () => AXES.some((axis) => spans[axis].size === 0);
  let recent: Vector[] = [];
  let received = 0;
  let passed = false;

  rig.report(waiting(prompt));
  await listen(rig, sensor, (latest) => {
    const strength = strengthOf(latest);
    // Only a gyroscope at rest can truly read zero on every axis.
    const blank = !Number.isFinite(strength) || (strength === 0 && sensor !== 'gyroscope');
    if (blank || ++received <= WARM_UP_SAMPLES) return;

    AXES.forEach((axis) => spans[axis].add(latest[axis]));
    recent = [...recent, latest].slice(-TRACE_SAMPLES);
    const enough = weigh({ latest, recent, spans });
    if (isStuck()) return;

    passed ||= enough;
    rig.report(passed ? passing(grounds) : waiting(prompt));
  });

  doubtIfStuck(
    rig,
    SENSOR_LIMIT_MS,
    isStuck,
    'If it stays stuck while you move the phone, choose Fail.',
  );
}

export const feelTilt: Trial = {
  idle: { surface: 'level', tilt: null },
  run: (rig) =>
    watchMotion(rig, 'accelerometer', {
      prompt: 'Tip the phone',
      grounds: 'It feels gravity, and followed the tilt.',
      weigh({ latest, recent, spans }) {
        // The median, because a shake adds to gravity for a moment.
        const gravityG = recent.map(strengthOf).sort((a, b) => a - b)[recent.length >> 1] ?? 0;
        rig.show({ surface: 'level', tilt: latest });
        rig.measure({ gravityG });
        return (
          isWithin(gravityG, 0.75, 1.25) && Math.max(spans.x.size, spans.y.size) >= CLEAR_TILT_G
        );
      },
    }),
};

export const feelTurning: Trial = {
  idle: { surface: 'traces', samples: [] },
  run: (rig) =>
    watchMotion(rig, 'gyroscope', {
      prompt: 'Twist and tip the phone',
      grounds: 'It felt turning in all three directions.',
      weigh({ recent, spans }) {
        rig.show({ surface: 'traces', samples: recent });
        rig.measure({ peakTurn: Math.max(...AXES.flatMap((a) => [spans[a].high, -spans[a].low])) });
        return AXES.every((axis) => spans[axis].size >= CLEAR_TURN_RAD_S);
      },
    }),
};

export const followNorth: Trial = {
  idle: { surface: 'dial', degrees: 0, readouts: [] },
  run: (rig) =>
    watchMotion(rig, 'compass', {
      prompt: 'Turn on the spot',
      grounds: 'The reading changed as the phone turned.',
      weigh({ latest, spans }) {
        const fieldMicrotesla = strengthOf(latest);
        // Under a strong bias the dial would barely move, so it turns about the middle of the swing.
        const biased = fieldMicrotesla > EARTH_MAX_MICROTESLA;
        const x = latest.x - (biased ? spans.x.middle : 0);
        const y = latest.y - (biased ? spans.y.middle : 0);
        const readouts = [describeMeasure('fieldMicrotesla', fieldMicrotesla)];
        rig.show({ surface: 'dial', degrees: (Math.atan2(x, y) * 180) / Math.PI, readouts });
        rig.measure({ fieldMicrotesla });
        return Math.max(spans.x.size, spans.y.size) >= CLEAR_SWING_MICROTESLA;
      },
    }),
};
