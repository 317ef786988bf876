import { fireFlash, previewCamera } from './camera';
import { tryLenses } from './lenses';

export const CAMERA_TRIALS = {
  flash: () => fireFlash,
  preview: previewCamera,
  lenses: () => tryLenses,
};
