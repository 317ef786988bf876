import { SENSOR_LIMIT_MS } from '@/constants/limits';
import { type Flaw, RESTART_ADVICE } from '@/lib/model/flaw';
import type { Readings } from '@/lib/phone/readings';
import type { SessionName, Sessions } from '@/lib/phone/sessions';
import { isSameData } from '@/utils/same-data';

import { doubtful } from './findings';
import type { Scene } from './scene';
import type { Rig } from './trial';

export const POLL_MS = 300;

const NO_READING: Flaw = { kind: 'no_reading', seen: 'Gave no reading.', advice: RESTART_ADVICE };

export type SensorName = Extract<
  SessionName,
  'accelerometer' | 'gyroscope' | 'compass' | 'light' | 'barometer' | 'proximity' | 'microphone'
>;

/** Listens to a sensor, and times the check out if it gives nothing once listening has begun. */
export async function listen<Name extends SensorName>(
  rig: Rig,
  name: Name,
  onSample: (sample: Sessions[Name]['event']) => void,
) {
  let heard = false;
  const hold = await rig.open(name, null, (sample) => {
    heard = true;
    return onSample(sample);
  });
  rig.after(SENSOR_LIMIT_MS, () => {
    if (heard) return;
    rig.report(doubtful('No reading came', undefined, { flaw: NO_READING }));
    rig.end('timeout');
  });
  return hold;
}

/** Reads again and again until `isDone` says so. */
export async function pollUntil<Name extends keyof Readings>(
  rig: Rig,
  name: Name,
  isDone: (reading: Readings[Name]) => boolean,
) {
  while (!isDone(await rig.read(name))) await rig.wait(POLL_MS);
}

/** Runs `task` each time that the app comes back to the foreground. */
export async function onEachReturn(rig: Rig, task: () => void) {
  for (;;) await rig.nextReturn().then(task);
}

/** Makes a `show` for a trial that looks often, which redraws only what has changed. */
export function showChanges(rig: Rig) {
  let shown: Scene | undefined;
  return (scene: Scene) => {
    if (!isSameData(scene, shown)) rig.show((shown = scene));
  };
}

/** Work that never finishes is a software error, not a finding about the part. */
export async function within<Value>(rig: Rig, ms: number, work: Promise<Value>) {
  const callOff = rig.after(ms, () => {
    throw new Error(`The phone did not finish within ${ms} ms.`);
  });
  const value = await work;
  callOff();
  return value;
}
