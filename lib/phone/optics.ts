import { isWithin } from '@/utils/numbers';

import type { AndroidCamera } from './facts';

export const FACING = { front: 0, back: 1, external: 2 };
const BACKWARD_COMPATIBLE = 0;
const MONOCHROME = 5;
const INFRARED = 6;

const FULL_FRAME_DIAGONAL_MM = 43.27;
/** In 35 mm terms. Outside these a camera's figures are junk. */
const WIDEST_MM = 8;
const LONGEST_MM = 300;

/** Main lenses run from 23 to 37 mm, ultra-wides to 18 mm, and macro cameras to 5 MP. */
const MAIN = { widestMm: 20, longestMm: 45, longestIfMisreportedMm: 60, minMegapixels: 6, id: '0' };

/** Leaves out depth sensors, which take no ordinary picture. */
export const camerasFacing = (side: number, all: AndroidCamera[]) =>
  all.filter(
    ({ facing, capabilities, colourFilter }) =>
      facing === side &&
      (capabilities.length === 0 || capabilities.includes(BACKWARD_COMPATIBLE)) &&
      colourFilter !== MONOCHROME &&
      colourFilter !== INFRARED,
  );

/** Undefined when the camera would not say. */
export const focuses = ({ autofocusModes }: AndroidCamera) =>
  autofocusModes.length === 0 ? undefined : autofocusModes.some((mode) => mode > 0);

// A figure that the camera withheld becomes NaN, which fails every comparison.
export const focalLength = (camera: AndroidCamera) => camera.focalLengthsMm[0] ?? NaN;
export const megapixels = (camera: AndroidCamera) =>
  ((camera.pixelWidth ?? NaN) * (camera.pixelHeight ?? NaN)) / 1e6;

export function equivalentMm(camera: AndroidCamera, focalLengthMm = focalLength(camera)) {
  const diagonal = Math.hypot(camera.sensorWidthMm ?? NaN, camera.sensorHeightMm ?? NaN);
  const equivalent = (focalLengthMm * FULL_FRAME_DIAGONAL_MM) / diagonal;
  return isWithin(equivalent, WIDEST_MM, LONGEST_MM) ? equivalent : NaN;
}

/** The preview opens the first rear camera, so with the main one gone another takes its place. */
export function opensSideLens(rear: AndroidCamera[], { shouldFocus = false } = {}) {
  const opened = rear.find(({ parentId }) => !parentId);
  if (!opened) return false;

  // A logical camera may give the figures of any lens inside it.
  const views = rear
    .filter((camera) => camera === opened || camera.parentId === opened.id)
    .flatMap((camera) => camera.focalLengthsMm.map((mm) => equivalentMm(camera, mm)));
  // A main camera that halves its sensor's size looks like a 2x lens, and only its id differs.
  const hasMainId = opened.id === MAIN.id;
  const longestMm = hasMainId ? MAIN.longestIfMisreportedMm : MAIN.longestMm;
  if (views.length > 0 && views.every((mm) => mm < MAIN.widestMm || mm > longestMm)) return true;

  const isMinor = !hasMainId || megapixels(opened) < MAIN.minMegapixels;
  return shouldFocus && focuses(opened) === false && isMinor;
}
