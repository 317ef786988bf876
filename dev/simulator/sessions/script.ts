import type { Clip, HardwareButton } from '@/lib/model/hardware';
import type { Opener } from '@/lib/phone/phone';
import type { SessionName, Sessions } from '@/lib/phone/sessions';

import type { PhoneProfile } from '../../phones';
import type { WorldStore } from '../world';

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

/** What each simulated session is written with. */
export function createWorkbench(
  profile: PhoneProfile,
  world: WorldStore,
  surroundings: Surroundings,
) {
  const { getState, setState } = world;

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

  return { ...world, ...surroundings, profile, session };
}

export type Workbench = ReturnType<typeof createWorkbench>;
