import { iosHardware } from '@/modules/hardware';

import type { IosCamera } from '../../facts';
import type { Lens } from '../../sessions';
import type { FindCamera } from '../camera';

const LENSES: Record<Lens, (camera: IosCamera) => boolean> = {
  // Models differ in which type they give their one front camera.
  front: ({ position }) => position === 'front',
  main: ({ position, type }) => position === 'back' && type === 'wide',
  ultraWide: ({ position, type }) => position === 'back' && type === 'ultraWide',
  telephoto: ({ position, type }) => position === 'back' && type === 'telephoto',
};

export const findCamera: FindCamera = async ({ lens, torch }) => {
  const matches = (await iosHardware?.cameras())?.filter(LENSES[lens]) ?? [];
  // The depth camera also needs the Face ID sensors, which may be what is broken.
  const camera = matches.find(({ type }) => type !== 'trueDepth') ?? matches[0];
  if (!camera) return 'unsupported';
  if (torch && camera.hasTorch && !camera.torchAvailable) {
    throw new Error('The torch is resting. Let the phone cool, then try again.');
  }
  return camera;
};
