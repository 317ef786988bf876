import { previewCamera } from './camera';
import { fireFlash } from './flash';
import { tryLenses } from './lenses';

export const CAMERA_TRIALS = {
  flash: () => fireFlash,
  preview: previewCamera,
  lenses: tryLenses,
};
