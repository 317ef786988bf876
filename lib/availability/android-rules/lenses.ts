import type { AndroidCamera } from '@/lib/phone/facts';
import { equivalentMm, focalLength, focuses, megapixels } from '@/lib/phone/optics';
import { isWithin } from '@/utils/numbers';

/** Ratios are to the main lens. The megapixel floors keep out macro and depth cameras. */
const ULTRA_WIDE = { maxRatio: 0.8, minMegapixels: 4, minZoom: 0.2, maxZoom: 0.95 };
const TELEPHOTO = { minRatio: 1.7, minMegapixels: 7 };
const SAME_GLASS_MM = 0.05;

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
    focuses(camera) &&
    !isCrop(camera);

  return {
    ultraWide: rear.some(zoomsOut) || rear.some(isUltraWide),
    telephoto: rear.some(isTelephoto),
  };
}
