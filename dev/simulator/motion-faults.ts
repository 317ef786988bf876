import type { Vector } from '@/lib/model/hardware';
import type { MotionSensor } from '@/lib/trials/sensors/motion-evidence';

import { LYING_STILL, mapAxes, motionAt, TURNED } from './body';
import { jitter } from './wave';
import type { World } from './world';

type Spoiler = (healthy: Vector, seconds: number) => Partial<Vector>;

/** Each is a likely reading, so only its never changing gives it away. */
export const FROZEN: Record<MotionSensor, Vector> = {
  accelerometer: { x: 0, y: 0, z: 1 },
  gyroscope: { x: 0.21, y: -0.12, z: 0.05 },
  compass: { x: 12, y: 18, z: -42 },
};

const SPOILERS: Record<MotionSensor, Partial<Record<keyof World['troubles'], Spoiler>>> = {
  accelerometer: {
    tiltAxisDead: (_, seconds) => ({ x: 0.004 * jitter(seconds, 1) }),
    tiltAxisOffset: ({ z }) => ({ z: z + 1 }),
    tiltAxisPinned: (_, seconds) => ({ x: 17 + 0.05 * jitter(seconds, 1) }),
    tiltWild: (_, seconds) =>
      seconds % 2 > 1.95
        ? { x: 0.9, y: -0.8, z: 1.7 }
        : motionAt(seconds, LYING_STILL).accelerometer,
  },
  gyroscope: {
    turnAxisDead: (_, seconds) => ({ y: 0.004 * jitter(seconds, 1) }),
    turnAxisOffset: ({ x }) => ({ x: x + 3 }),
    turnRandom: (_, seconds) => mapAxes((_, at) => jitter(seconds, at)),
  },
  compass: {
    compassAxisDead: (_, seconds) => ({ x: 12 + 0.5 * jitter(seconds, 1) }),
    compassSaturated: (_, seconds) => mapAxes((_, at) => 4900 + 12 * jitter(seconds, at)),
    compassDrifting: (_, seconds) => mapAxes((axis) => FROZEN.compass[axis] + 2 * seconds),
  },
};

/** What a motion sensor reads in a phone with these troubles. */
export function troubledMotionAt(name: MotionSensor, seconds: number, troubles: World['troubles']) {
  const reading = motionAt(seconds, troubles.lyingStill ? LYING_STILL : TURNED)[name];
  for (const [trouble, spoil] of Object.entries(SPOILERS[name]))
    if (troubles[trouble as keyof typeof troubles]) Object.assign(reading, spoil(reading, seconds));
  return reading;
}
