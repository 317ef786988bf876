import type { Opener } from '@/lib/phone/phone';
import { MOTION_SENSORS, type MotionSensor } from '@/lib/trials/sensors/motion-evidence';

import type { PhoneProfile } from '../../phones';
import { SENSORS } from '../../phones/android-parts';
import { FROZEN, troubledMotionAt } from '../motion-faults';
import { SAMPLE_MS, SIGNALS } from '../signals';
import type { Workbench } from './script';

export const isFitted = (profile: PhoneProfile, name: MotionSensor) =>
  profile.platform === 'ios'
    ? profile.values.sensors[name]
    : profile.values.sensors.some(({ type }) => type === SENSORS[name].type);

function everySample(task: () => void) {
  const timer = setInterval(task, SAMPLE_MS);
  return () => clearInterval(timer);
}

export function sensorSessions({ session, getState, profile }: Workbench) {
  const isFrozen = (name: MotionSensor | keyof typeof SIGNALS) =>
    getState().faults[name] === 'frozen';
  let pickedUpAt = 0;

  /** The three share one clock, which starts when the first of them opens. */
  const motionSensor =
    <Name extends MotionSensor>(name: Name): Opener<Name> =>
    async (...request) => {
      if (!isFitted(profile, name)) return 'unsupported';
      if (!MOTION_SENSORS.some((each) => getState().held.includes(each)))
        pickedUpAt = performance.now();

      const read = () =>
        isFrozen(name)
          ? FROZEN[name]
          : troubledMotionAt(name, (performance.now() - pickedUpAt) / 1000, getState().troubles);
      return session(name, ({ emit, onRelease }) => onRelease(everySample(() => emit(read()))))(
        ...request,
      );
    };

  const sensor = <Name extends keyof typeof SIGNALS>(name: Name, { stuck = false } = {}) =>
    session(name, ({ emit, onRelease }) => {
      let seconds = 0;
      const stop = everySample(() => {
        emit(SIGNALS[name](seconds));
        if (!stuck && !isFrozen(name) && !getState().troubles.lyingStill)
          seconds += SAMPLE_MS / 1000;
      });
      onRelease(stop);
    });

  return {
    accelerometer: motionSensor('accelerometer'),
    gyroscope: motionSensor('gyroscope'),
    compass: motionSensor('compass'),
    light: sensor('light'),
    barometer: sensor('barometer'),
    proximity: sensor('proximity', {
      stuck:
        profile.platform === 'android' && profile.values.sensors.includes(SENSORS.virtualProximity),
    }),
  };
}
