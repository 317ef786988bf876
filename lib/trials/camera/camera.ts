import type { Lens } from '@/lib/phone/sessions';

import { asking, doubtful, waiting } from '../findings';
import type { Rig, Trial } from '../trial';
import { within } from '../watching';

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
    const flaw = { kind: 'no_reading', seen: 'Never gave a picture.' } as const;
    rig.report(doubtful('The camera hasn’t opened', advice, { again: 'Retry', flaw }));
  });
  await ready;
  callOff();
  return camera;
}

interface PreviewOptions {
  lens: Lens;
  question: string;
  torch?: boolean;
}

export const previewCamera = ({ lens, question, torch }: PreviewOptions): Trial => ({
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
