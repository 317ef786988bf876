import { quat, vec3 } from 'gl-matrix';

import type { Vector } from '@/lib/model/hardware';
import type { MotionSensor } from '@/lib/trials/sensors/motion-evidence';

import { jitter, wave } from './wave';

/** The phone's turn about x, y and z in degrees, so many seconds in. */
export type Handling = (seconds: number) => [number, number, number];

const UP: vec3 = [0, 0, 1];
const EARTH_FIELD: vec3 = [0, 21, -43];
const NOISE = { accelerometer: 0.004, gyroscope: 0.004, compass: 0.5 };
const INSTANT_S = 0.01;

export const TURNED: Handling = (seconds) => [
  90 * wave(seconds, 7),
  -40 * wave(seconds, 3.1),
  25 * wave(seconds, 1.9),
];
export const LYING_STILL: Handling = () => [0, 0, 30];

/** From the world's axes to the phone's. */
function viewAt(seconds: number, handling: Handling) {
  const attitude = quat.fromEuler(quat.create(), ...handling(seconds));
  return quat.conjugate(attitude, attitude);
}

export const mapAxes = (value: (axis: keyof Vector, at: number) => number): Vector => ({
  x: value('x', 0),
  y: value('y', 1),
  z: value('z', 2),
});

/** What three healthy sensors read in one rigid phone. The same time always gives the same. */
export function motionAt(seconds: number, handling = TURNED): Record<MotionSensor, Vector> {
  const view = viewAt(seconds, handling);
  const next = quat.conjugate(quat.create(), viewAt(seconds + INSTANT_S, handling));
  const turn = quat.multiply(next, view, next);
  const read = (name: MotionSensor, values: ArrayLike<number>, scale = 1) =>
    mapAxes((_, at) => scale * values[at]! + NOISE[name] * jitter(seconds, name.length + at));

  return {
    accelerometer: read('accelerometer', vec3.transformQuat(vec3.create(), UP, view)),
    gyroscope: read('gyroscope', turn, 2 / INSTANT_S),
    compass: read('compass', vec3.transformQuat(vec3.create(), EARTH_FIELD, view)),
  };
}
