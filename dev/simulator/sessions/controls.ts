import type { Workbench } from './script';

export const controlSessions = ({ session, getState, setState, keyListeners }: Workbench) => ({
  biometric: session('biometric', ({ emitAt }) =>
    emitAt(300, getState().troubles.stranger ? 'not_matched' : 'matched'),
  ),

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
});
