import type { Permission } from '@/lib/model/hardware';
import type {
  AndroidCamera,
  AndroidValues,
  IosValues,
  Probes,
  ProbesOf,
  Radio,
} from '@/lib/phone/facts';
import { FACING } from '@/lib/phone/optics';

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

const refusedIn = ({ permissions }: World) =>
  (Object.keys(permissions) as Permission[]).filter((name) => permissions[name] === 'deny');

function androidCamerasIn({ troubles }: World, list: AndroidCamera[]) {
  const front = list.filter(({ facing }) => facing === FACING.front);
  const rear = list.filter(({ facing }) => facing === FACING.back);
  if (!troubles.mainCameraGone && !troubles.lensesHidden) return list;
  // Whichever lens is left takes the main camera's number.
  const left = rear[troubles.mainCameraGone ? 1 : 0];
  return left ? [{ ...left, id: '0', parentId: null, minZoom: 1 }, ...front] : front;
}

function androidValuesIn(world: World, values: AndroidValues): AndroidValues {
  const { batteryGone, biometricsOff, bluetoothDead } = world.troubles;
  const switched = ({ present }: Radio, on: boolean) => ({ present, on: present && on });
  const whenEnrolled = biometricsOff ? 21 : 0;
  const status = world.enrolled ? whenEnrolled : 11;
  return {
    ...values,
    cameras: { ...values.cameras, list: androidCamerasIn(world, values.cameras.list) },
    battery: batteryGone
      ? { present: false, temperatureTenthsC: null, voltage: 0 }
      : values.battery,
    wifi: switched(values.wifi, world.wifi),
    bluetooth: bluetoothDead
      ? { present: false, on: false }
      : switched(values.bluetooth, world.bluetooth),
    nfc: switched(values.nfc, world.nfc),
    gps: switched(values.gps, world.location),
    telephony: { ...values.telephony, simStates: [world.sim ? 5 : 1, 1] },
    biometrics: { weak: status, strong: status, screenLock: world.enrolled },
    volumes: volumesIn(world),
    refused: refusedIn(world),
  };
}

function iosValuesIn(world: World, values: IosValues): IosValues {
  const { faceIdDead, faceIdRefused = false, flashTooHot, mainCameraGone } = world.troubles;
  const { type } = values.biometry;
  const whenEnrolled = type === 'faceId' && (faceIdDead || faceIdRefused) ? -6 : null;
  return {
    ...values,
    cameras: values.cameras
      .filter((camera) => !(mainCameraGone && camera.position === 'back' && camera.type === 'wide'))
      .map((camera) => (flashTooHot ? { ...camera, torchAvailable: false } : camera)),
    location: { on: world.location },
    access: {
      ...values.access,
      ...Object.fromEntries(refusedIn(world).map((name) => [name, 'denied'])),
    },
    biometry: { type, error: world.enrolled ? whenEnrolled : -7, prompted: faceIdRefused },
  };
}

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
