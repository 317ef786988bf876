import { Barometer, Gyroscope, type DeviceSensor } from 'expo-sensors';

import type { Vector } from '@/lib/model/hardware';
import { sharedHardware } from '@/modules/hardware';

import type { SessionName, Sessions } from '../sessions';
import { type Scope, session } from './session';

export const SAMPLE_MS = 50;

export const toVector = ({ x, y, z }: Vector): Vector => ({ x, y, z });

export const sensorSession = <Name extends SessionName, Sample>(
  sensor: DeviceSensor<Sample>,
  toEvent: (sample: Sample) => Sessions[Name]['event'],
  interval = SAMPLE_MS,
) =>
  session<Name>(async ({ emit, keep }) => {
    if (!(await sensor.isAvailableAsync())) return 'unsupported';
    sensor.setUpdateInterval(interval);
    keep(sensor.addListener((sample) => emit(toEvent(sample))));
  });

export const openGyroscope = sensorSession<'gyroscope', Vector>(Gyroscope, toVector);

export const openBarometer = sensorSession<'barometer', { pressure: number }>(
  Barometer,
  ({ pressure }) => ({ hPa: pressure }),
);

export async function watchProximity({ emit, keep, onRelease }: Scope<'proximity'>) {
  const hardware = sharedHardware;
  if (!hardware) return 'unsupported';

  keep(hardware.addListener('onProximity', ({ distance }) => emit({ distance })));
  onRelease(() => hardware.stopProximity());
  if (!(await hardware.startProximity())) return 'unsupported';
}
