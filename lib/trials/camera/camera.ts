import { type Flaw, RESTART_ADVICE } from '@/lib/model/flaw';
import type { Lens } from '@/lib/phone/sessions';

import { asking, doubtful, waiting } from '../findings';
import type { Action, Rig, Trial } from '../trial';

const CAMERA_LIMIT_MS = 8_000;

/** Android's switch stops the camera or blacks it out, and no app can read it. */
const UNOPENED = {
  android: {
    title: 'No picture. Is camera access on?',
    remedy: 'Turn on Camera access in quick settings, and close other camera apps.',
  },
  ios: { title: 'The camera hasn’t opened', remedy: 'Close any app that is using the camera.' },
};

const WHILE_OPEN = {
  android: 'All black? Turn on Camera access.',
  ios: 'If so, choose Pass. Nothing is saved.',
};

interface Opening {
  lens: Lens;
  torch?: boolean;
  /** What else the user can do while it does not open. */
  actions?: Action[];
}

/** `ready` settles once that very lens is open. A slow camera is still waited for. */
export async function openCamera(rig: Rig, { lens, torch = false, actions }: Opening) {
  const part = lens === 'main' || lens === 'front' ? undefined : lens;
  const hindrance = 'The camera was still opening.';
  rig.report(waiting('Opening the camera…', undefined, { hindrance, part }));
  let onReady = () => {};
  const ready = new Promise<void>((resolve) => (onReady = resolve));
  const camera = await rig.open('camera', { lens, torch }, () => onReady());

  const callOff = rig.after(CAMERA_LIMIT_MS, () => {
    const { title, remedy } = UNOPENED[rig.platform];
    const advice = `${remedy} ${RESTART_ADVICE}`;
    const flaw: Flaw = { kind: 'no_reading', seen: 'Never gave a picture.', advice };
    rig.report(doubtful(title, remedy, { actions, again: 'Retry', flaw, part }));
  });
  return { ...camera, ready: ready.then(callOff) };
}

interface PreviewOptions extends Pick<Opening, 'lens' | 'torch'> {
  question: string;
}

export const previewCamera = ({ lens, question, torch }: PreviewOptions): Trial => ({
  idle: { surface: 'viewfinder' },
  async run(rig) {
    const camera = await openCamera(rig, { lens, torch });
    await camera.ready;
    rig.report(asking(question, WHILE_OPEN[rig.platform]));
  },
});
