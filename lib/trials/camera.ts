import type { Lens } from '@/lib/phone/sessions';
import type { Rig, Trial } from '@/lib/runner/trial';

import { asking, doubtful, waiting } from './findings';
import { within } from './watching';

const CAMERA_LIMIT_MS = 8_000;
/** Time to read the warning about eyes, and for the exposure to settle. */
const FLASH_DELAY_MS = 1_500;

/** Settles once that very lens is open. A slow camera is still waited for. */
export async function openCamera(rig: Rig, lens: Lens, torch = false) {
  rig.report(waiting('Opening the camera…'));
  let onReady = () => {};
  const ready = new Promise<void>((resolve) => (onReady = resolve));
  const camera = await rig.open('camera', { lens, torch }, () => onReady());

  const callOff = rig.after(CAMERA_LIMIT_MS, () => {
    const advice = 'Close any app that is using it and retry. If it never opens, choose Fail.';
    rig.measure({ unusable: 'absent' });
    rig.report(doubtful('The camera hasn’t opened', advice, { again: 'Retry' }));
  });
  await ready;
  callOff();
  rig.measure({ unusable: undefined });
  return camera;
}

export const previewCamera = (lens: Lens, question: string, { torch = false } = {}): Trial => ({
  idle: { surface: 'viewfinder' },
  async run(rig) {
    await openCamera(rig, lens, torch);
    rig.report(asking(question, 'If so, choose Pass. Nothing is saved.'));
  },
});

export const fireFlash: Trial = {
  idle: { surface: 'viewfinder' },
  async run(rig) {
    const camera = await openCamera(rig, 'main');
    rig.report(waiting('The flash is about to fire'));
    await rig.wait(FLASH_DELAY_MS);
    await within(rig, CAMERA_LIMIT_MS, camera.fireFlash());
    rig.report(asking('Did you see it flash?', 'If so, choose Pass.', { again: 'Fire again' }));
  },
};
