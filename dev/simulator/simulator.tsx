import type { ComponentType } from 'react';

import type { Destination, Permission, HardwareButton } from '@/lib/model/hardware';
import type { Phone } from '@/lib/phone/phone';
import type { System } from '@/lib/system/system';
import { clamp } from '@/utils/numbers';

import type { PhoneProfile } from '../phones';
import { type ProbeTiming, simulateProbes } from './probes';
import { simulateReadings } from './readings';
import { simulateSessions } from './sessions';
import { createWorkbench, type Surroundings } from './sessions/script';
import { createWorld, type World, type WorldStore } from './world';

const VOLUME_STEPS = { volumeUp: 0.25, volumeDown: -0.25 };

type Options = ProbeTiming &
  Pick<Surroundings, 'loudspeaker'> & {
    /** Left out where there is no screen. */
    Viewfinder?: ComponentType<{ world: WorldStore }>;
  };

/** A phone and its system, with the controls that a person holding it would have. */
export function createSimulator(profile: PhoneProfile, options: Options = {}) {
  const world = createWorld(profile);
  const keyListeners: Surroundings['keyListeners'] = new Set();
  const backHandlers = new Set<() => boolean>();

  // Android's permission dialog sends the app to the background; the iPhone's does not.
  const isInFront = ({ away, asking }: World) =>
    !away && !(asking && profile.platform === 'android');

  async function request(permission: Permission) {
    world.setState(({ asked }) => ({ asked: [...new Set([...asked, permission])] }));
    if (world.getState().permissions[permission] === 'ask') {
      const granted = await new Promise((answer) =>
        world.setState({ asking: { permission, answer } }),
      );
      world.setState(({ permissions }) => ({
        asking: null,
        permissions: { ...permissions, [permission]: granted ? 'allow' : 'deny' },
      }));
    }
    return world.getState().permissions[permission] === 'deny' ? 'denied' : 'granted';
  }

  const sessions = simulateSessions(
    createWorkbench(profile, world, { keyListeners, loudspeaker: options.loudspeaker }),
  );
  const refusesFaceId = (method: string) =>
    profile.platform === 'ios' && method === 'face' && world.getState().troubles.faceIdRefused;

  const phone: Phone = {
    identity: { platform: profile.platform, model: profile.model, osVersion: profile.osVersion },
    probes: simulateProbes(profile, world, options),
    read: simulateReadings(profile, world),
    open: {
      ...sessions,
      bluetooth: async (...args) =>
        world.getState().troubles.bluetoothDead ? 'unsupported' : sessions.bluetooth(...args),
      biometric: async (wanted, listener) =>
        refusesFaceId(wanted.method) ? 'denied' : sessions.biometric(wanted, listener),
    },
    request,
    visit: async (destination: Destination) => world.setState({ away: destination }),
    Viewfinder: () => options.Viewfinder && <options.Viewfinder world={world} />,
  };

  const system: System = {
    onForegroundChange: (listener) =>
      world.subscribe(
        (now, before) => isInFront(now) !== isInFront(before) && listener(isInFront(now)),
      ),
    onBack(handler) {
      backHandlers.add(handler);
      return () => backHandlers.delete(handler);
    },
    announce: (message) =>
      world.setState(({ spoken }) => ({ spoken: [...spoken.slice(-9), message] })),
    newId: () => crypto.randomUUID(),
    // A browser has no system sheets to theme, and no splash.
    applyAppearance() {},
    hideSplash() {},
  };

  return {
    phone,
    system,
    world,
    set: (change: Partial<World>) => world.setState(change),

    /** Answers whether the app kept the press. */
    offerBack: () => [...backHandlers].reverse().some((handler) => handler()),

    pressKey(button: HardwareButton) {
      world.setState(({ away, volume }) =>
        button === 'power'
          ? { away: away === 'locked' ? null : 'locked' }
          : { volume: clamp(volume + VOLUME_STEPS[button]) },
      );
      keyListeners.forEach((listener) => listener(button));
    },
  };
}

export type Simulator = ReturnType<typeof createSimulator>;
