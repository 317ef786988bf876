import type { AndroidCamera } from '@/lib/phone/facts';
import { isWithin } from '@/utils/numbers';

const FULL_FRAME_DIAGONAL_MM = 43.27;
/** In 35 mm terms. Outside these a camera's figures are junk. */
const WIDEST_MM = 8;
const LONGEST_MM = 300;

/** Ratios are to the main lens. The megapixel floors keep out macro and depth cameras. */
const ULTRA_WIDE = { maxRatio: 0.8, minMegapixels: 4, minZoom: 0.2, maxZoom: 0.95 };
const TELEPHOTO = { minRatio: 1.7, minMegapixels: 7 };
const SAME_GLASS_MM = 0.05;

// A figure that the camera withheld becomes NaN, which fails every comparison below.
const focalLength = (camera: AndroidCamera) => camera.focalLengthsMm[0] ?? NaN;
const megapixels = (camera: AndroidCamera) =>
  ((camera.pixelWidth ?? NaN) * (camera.pixelHeight ?? NaN)) / 1e6;

function equivalentMm(camera: AndroidCamera) {
  const diagonal = Math.hypot(camera.sensorWidthMm ?? NaN, camera.sensorHeightMm ?? NaN);
  const equivalent = (focalLength(camera) * FULL_FRAME_DIAGONAL_MM) / diagonal;
  return isWithin(equivalent, WIDEST_MM, LONGEST_MM) ? equivalent : NaN;
}

export const canFocus = (camera: AndroidCamera) => camera.autofocusModes.some((mode) => mode > 0);

/** Judges each lens against the phone's own main one, since main lenses run from 23 to 37 mm. */
export function findLenses(rear: AndroidCamera[]) {
  const main = rear.find((camera) => !camera.parentId && equivalentMm(camera) > 0) ?? rear[0];
  if (!main) return { ultraWide: false, telephoto: false };

  const ratio = (camera: AndroidCamera) => equivalentMm(camera) / equivalentMm(main);
  const zoomsOut = (camera: AndroidCamera) =>
    isWithin(camera.minZoom ?? NaN, ULTRA_WIDE.minZoom, ULTRA_WIDE.maxZoom);
  const isUltraWide = (camera: AndroidCamera) =>
    ratio(camera) <= ULTRA_WIDE.maxRatio && megapixels(camera) >= ULTRA_WIDE.minMegapixels;
  const isCrop = (camera: AndroidCamera) =>
    Math.abs(focalLength(camera) - focalLength(main)) < SAME_GLASS_MM;
  const isTelephoto = (camera: AndroidCamera) =>
    ratio(camera) >= TELEPHOTO.minRatio &&
    megapixels(camera) >= TELEPHOTO.minMegapixels &&
    canFocus(camera) &&
    !isCrop(camera);

  return {
    ultraWide: rear.some(zoomsOut) || rear.some(isUltraWide),
    telephoto: rear.some(isTelephoto),
  };
}
