import { SENSORS } from '../../phones/android-parts';
import { SAMPLE_MS, SIGNALS } from '../signals';
import type { Workbench } from './script';

export function sensorSessions({ session, getState, profile }: Workbench) {
  const sensor = <Name extends keyof typeof SIGNALS>(
    name: Name,
    { everyMs = SAMPLE_MS, stuck = false } = {},
  ) =>
    session(name, ({ emit, onRelease }) => {
      let seconds = 0;
      const timer = setInterval(() => {
        emit(SIGNALS[name](seconds));
        if (!stuck && getState().faults[name] !== 'frozen') seconds += everyMs / 1000;
      }, everyMs);
      onRelease(() => clearInterval(timer));
    });

  return {
    accelerometer: sensor('accelerometer'),
    gyroscope: sensor('gyroscope'),
    compass: sensor('compass'),
    light: sensor('light'),
    barometer: sensor('barometer'),
    proximity: sensor('proximity', {
      stuck:
        profile.platform === 'android' && profile.values.sensors.includes(SENSORS.virtualProximity),
    }),
  };
}
