import type { AndroidValues, IosValues, Probes, ProbesOf, Radio } from '@/lib/phone/facts';

import type { PhoneProfile } from '../phones';
import { pause } from './pause';
import type { World, WorldStore } from './world';
import { INTERNAL_STORAGE, SD_CARD } from '../phones/android-parts';

export interface ProbeTiming {
  probeDelayMs?: number;
  hungProbe?: string | null;
}

export const volumesIn = ({ card }: World) =>
  card ? [INTERNAL_STORAGE, SD_CARD] : [INTERNAL_STORAGE];

function androidValuesIn(world: World, values: AndroidValues): AndroidValues {
  const switched = ({ present }: Radio, on: boolean) => ({ present, on: present && on });
  const enrolment = world.enrolled ? 0 : 11;
  return {
    ...values,
    wifi: switched(values.wifi, world.wifi),
    bluetooth: switched(values.bluetooth, world.bluetooth),
    nfc: switched(values.nfc, world.nfc),
    gps: switched(values.gps, world.location),
    telephony: { ...values.telephony, simStates: [world.sim ? 5 : 1, 1] },
    biometrics: { weak: enrolment, strong: enrolment, screenLock: world.enrolled },
    volumes: volumesIn(world),
  };
}

const iosValuesIn = (world: World, values: IosValues): IosValues => ({
  ...values,
  location: { on: world.location },
  access: {
    ...values.access,
    ...Object.fromEntries(
      Object.entries(world.permissions).flatMap(([name, answer]) =>
        answer === 'deny' ? [[name, 'denied']] : [],
      ),
    ),
  },
  biometry: { ...values.biometry, error: world.enrolled ? null : -7 },
});

export function simulateProbes(
  profile: PhoneProfile,
  world: WorldStore,
  timing: ProbeTiming,
): Probes {
  function probesOf<Values extends object>(current: () => Values) {
    const probe = (name: string) => async () => {
      if (name === timing.hungProbe) await new Promise(() => {});
      if (timing.probeDelayMs) {
        const start = performance.now();
        await pause(timing.probeDelayMs);
        performance.measure('probe', { start });
      }
      return current()[name as keyof Values];
    };
    const names = Object.keys(current());
    return Object.fromEntries(names.map((name) => [name, probe(name)])) as ProbesOf<Values>;
  }

  return profile.platform === 'android'
    ? {
        platform: 'android',
        each: probesOf(() => androidValuesIn(world.getState(), profile.values)),
      }
    : { platform: 'ios', each: probesOf(() => iosValuesIn(world.getState(), profile.values)) };
}
