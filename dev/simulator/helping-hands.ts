import type { App } from '@/lib/create-app';
import type { CheckId } from '@/lib/model/check';
import type { Destination, HardwareButton } from '@/lib/model/hardware';

import type { Simulator } from './simulator';
import type { World } from './world';

const BEAT_MS = 500;
const ERRAND_MS = 900;

const MOVES: Record<CheckId, (Partial<World> | HardwareButton)[]> = {
  'audio.wired': [{ headphones: 'wired' }],
  'audio.bluetooth': [{ headphones: 'bluetooth' }],
  'battery.charging': [{ charger: 'cable' }, { charger: 'none' }, { charger: 'pad' }],
  'battery.usb': [{ charger: 'cable' }],
  'controls.buttons': ['volumeUp', 'volumeDown', 'power'],
};

/** What is put right on a trip away from the app. */
const ERRANDS: Partial<Record<Destination | 'locked', Partial<World>>> = {
  appSettings: { permissions: {} },
  wifi: { wifi: true },
  mobile: { sim: true },
  bluetooth: { bluetooth: true },
  location: { location: true },
  nfc: { nfc: true },
  security: { enrolled: true },
};

/** Does with cables, keys and settings what each check's instructions ask of a person. */
export function lendHelpingHands({ world, set, pressKey }: Simulator, app: App) {
  let timers: ReturnType<typeof setTimeout>[] = [];

  app.runner.place.subscribe(({ checkId }, before) => {
    if (checkId === before.checkId) return;
    timers.forEach(clearTimeout);
    if (timers.length > 0) set({ charger: 'none', headphones: 'none' });

    const moves = (world.getState().helpingHands && checkId && MOVES[checkId]) || [];
    timers = moves.map((move, beat) =>
      setTimeout(
        () => (typeof move === 'string' ? pressKey(move) : set(move)),
        (beat + 1) * BEAT_MS,
      ),
    );
  });

  world.subscribe(({ away, helpingHands }, before) => {
    if (!helpingHands || away === before.away || away === null || away === 'home') return;
    setTimeout(() => set({ ...ERRANDS[away], away: null }), ERRAND_MS);
  });
}
