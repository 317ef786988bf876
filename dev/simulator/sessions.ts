import type { Opener, Phone } from '@/lib/phone/phone';
import type { Clip, HardwareButton, SessionName, Sessions } from '@/lib/phone/sessions';
import { durationS } from '@/lib/sound/clips';
import type { SensorName } from '@/lib/trials/watching';

import type { PhoneProfile } from '../phones';
import { SENSORS } from '../phones/android-parts';
import { pause } from './pause';
import { SAMPLE_MS, SIGNALS } from './signals';
import type { WorldStore } from './world';

export interface Surroundings {
  keyListeners: Set<(button: HardwareButton) => void>;
  /** Sounds a clip, and returns how to stop it. */
  loudspeaker?(clip: Clip, volume: number): () => void;
}

interface Script<Name extends SessionName> {
  options: Sessions[Name]['options'];
  emit(event: Sessions[Name]['event']): void;
  emitAt(ms: number, event: Sessions[Name]['event']): void;
  onRelease(undo: () => void): void;
}

export function simulateSessions(
  profile: PhoneProfile,
  { getState, setState, subscribe }: WorldStore,
  { keyListeners, loudspeaker }: Surroundings,
): Phone['open'] {
  const onAndroid = profile.platform === 'android';

  const session =
    <Name extends SessionName>(
      name: Name,
      perform: (script: Script<Name>) => Sessions[Name]['controls'],
    ): Opener<Name> =>
    async (options, { onEvent }) => {
      if (getState().faults[name] === 'error') throw new Error(`The ${name} driver failed.`);
      const undos = [
        () => setState(({ held }) => ({ held: held.filter((each) => each !== name) })),
      ];
      setState(({ held }) => ({ held: [...held, name] }));

      const emit: Script<Name>['emit'] = (event) => {
        const { faults, nfc, location } = getState();
        const switchedOff = (name === 'nfc' && !nfc) || (name === 'location' && !location);
        if (faults[name] !== 'silent' && !switchedOff) onEvent(event);
      };
      const controls = perform({
        options,
        emit,
        emitAt(ms, event) {
          const timer = setTimeout(() => emit(event), ms);
          undos.push(() => clearTimeout(timer));
        },
        onRelease: (undo) => undos.push(undo),
      });
      return Object.assign({ release: () => undos.forEach((undo) => undo()) }, controls);
    };

  const sensor = <Name extends SensorName>(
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
      stuck: onAndroid && profile.values.sensors.includes(SENSORS.virtualProximity),
    }),
    microphone: sensor('microphone', { everyMs: 100 }),

    sound: session('sound', ({ options: { clip, earpiece }, emitAt, onRelease }) => {
      const { headphones, volume, faults } = getState();
      const route = headphones !== 'none' ? headphones : earpiece ? 'earpiece' : 'speaker';
      if (loudspeaker && !faults.sound) onRelease(loudspeaker(clip, volume));
      emitAt(0, { route, finished: false });
      emitAt(1000 * durationS(clip), { route, finished: true });
    }),

    camera: session('camera', ({ options: { lens, torch }, emitAt, onRelease }) => {
      const light = (lit: boolean) =>
        setState(({ camera }) => ({ camera: camera && { lens, lit } }));
      if (getState().faults.camera !== 'silent') setState({ camera: { lens, lit: torch } });
      onRelease(() => setState({ camera: null }));
      emitAt(250, 'ready');
      return {
        async fireFlash() {
          light(true);
          await pause(200);
          light(false);
        },
      };
    }),

    bluetooth: session('bluetooth', ({ emit, emitAt, onRelease }) => {
      function scan(on: boolean) {
        emit({ type: 'radio', on });
        if (on) [1, 2, 3, 4, 5].forEach((n) => emitAt(400 * n, { type: 'device', key: `${n}` }));
      }
      scan(getState().bluetooth);
      onRelease(
        subscribe((now, before) => now.bluetooth !== before.bluetooth && scan(now.bluetooth)),
      );
    }),

    location: session('location', ({ emitAt }) => {
      if (onAndroid)
        [3, 7, 11].forEach((n) => emitAt(90 * n, { type: 'satellites', inView: n, used: n }));
      emitAt(1200, {
        type: 'fix',
        accuracyM: 6,
        ageMs: 0,
        source: onAndroid ? 'satellites' : 'hidden',
      });
    }),

    nfc: session('nfc', ({ emitAt }) => emitAt(900, 'tag')),
    biometric: session('biometric', ({ emitAt }) => emitAt(300, 'matched')),

    buttons: session('buttons', ({ emit, onRelease }) => {
      keyListeners.add(emit);
      onRelease(() => keyListeners.delete(emit));
    }),

    brightness: session('brightness', ({ onRelease }) => {
      onRelease(() => setState({ brightness: null }));
      return { setLevel: async (brightness) => setState({ brightness }) };
    }),

    vibration: session('vibration', () => {}),
    fullScreen: session('fullScreen', () => {}),
    awake: session('awake', () => {}),
  };
}
