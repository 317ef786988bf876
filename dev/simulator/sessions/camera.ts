import { pause } from '../pause';
import type { Workbench } from './script';

export const cameraSessions = ({ session, getState, setState }: Workbench) => ({
  camera: session('camera', ({ options: { lens, torch }, emitAt, onRelease }) => {
    const light = (lit: boolean) => setState(({ camera }) => ({ camera: camera && { lens, lit } }));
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
});
