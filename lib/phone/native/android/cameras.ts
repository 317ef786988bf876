import { androidHardware } from '@/modules/hardware';

import { camerasFacing, FACING, opensSideLens } from '../../optics';
import type { FindCamera } from '../camera';

export const findCamera: FindCamera = async ({ lens }) => {
  // expo-camera picks by facing alone, and zooming proves nothing about a lens.
  if (!androidHardware || lens === 'ultraWide' || lens === 'telephoto') return 'unsupported';

  const cameras = await androidHardware.cameras();
  if (cameras.disabledByPolicy) return 'denied';
  const isMain = lens === 'main';
  const found = camerasFacing(isMain ? FACING.back : FACING.front, cameras.list);
  if (found.length === 0 || (isMain && opensSideLens(found))) return 'unsupported';
  const hasFlash = isMain && found.some((camera) => camera.hasFlash);
  return { hasFlash, hasTorch: hasFlash };
};
