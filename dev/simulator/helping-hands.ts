import type { App } from '@/lib/create-app';
import type { CheckId } from '@/lib/model/check';
import type { Destination, HardwareButton } from '@/lib/model/hardware';
import { recordOf } from '@/lib/model/scan';
import { STARTING } from '@/lib/runner/step';

import type { Simulator } from './simulator';
import type { World } from './world';

const BEAT_MS = 250;
const GLANCE_MS = 100;
const ERRAND_MS = 900;

/** A change to make, a key to press, or something to wait for. */
type Move = Partial<World> | HardwareButton | ((app: App) => boolean);

/** On an iPhone this never comes, and the pad is left to the panel, since naming it is a press. */
function hasCableHeld({ runner, currentScan }: App) {
  const scene = runner.scene.getState();
  const { cable } = recordOf(currentScan.scan(), 'battery.charging').parts;
  return (
    scene?.surface === 'link' &&
    scene.contact === 'found' &&
    scene.held === 1 &&
    cable?.tried === 'phone'
  );
}

const MOVES: Record<CheckId, Move[]> = {
  'audio.wired': [{ headphones: 'wired' }],
  'audio.bluetooth': [{ headphones: 'bluetooth' }],
  'battery.charging': [{ charger: 'cable' }, hasCableHeld, { charger: 'pad' }],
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
  let timer: ReturnType<typeof setTimeout> | undefined;

  function putEverythingDown() {
    if (timer === undefined) return;
    clearTimeout(timer);
    timer = undefined;
    set({ charger: 'none', headphones: 'none' });
  }

  function play([move, ...rest]: Move[], afterMs = BEAT_MS) {
    if (!move) return;
    timer = setTimeout(() => {
      if (!world.getState().helpingHands) return;
      if (typeof move === 'function') return play(move(app) ? rest : [move, ...rest], GLANCE_MS);
      if (typeof move === 'string') pressKey(move);
      else set(move);
      play(rest);
    }, afterMs);
  }

  app.runner.place.subscribe(putEverythingDown);
  app.runner.step.subscribe((step) => {
    const { checkId } = app.runner.place.getState();
    const isStarting = step.name === 'running' && step.finding === STARTING;
    if (!isStarting || !checkId || !world.getState().helpingHands) return;
    putEverythingDown();
    play(MOVES[checkId] ?? []);
  });

  world.subscribe(({ away, helpingHands }, before) => {
    if (!helpingHands || away === before.away || away === null || away === 'home') return;
    setTimeout(() => set({ ...ERRANDS[away], away: null }), ERRAND_MS);
  });
}
