import { judgeCameras } from '@/lib/availability/android-rules/cameras';
import { androidHardware } from '@/modules/hardware';

import type { FindCamera } from '../camera';

export const findCamera: FindCamera = async ({ lens }) => {
  // expo-camera picks by facing alone, and zooming proves nothing about a lens.
  if (!androidHardware || lens === 'ultraWide' || lens === 'telephoto') return 'unsupported';

  const cameras = await androidHardware.cameras();
  if (cameras.disabledByPolicy) return 'denied';
  const { frontCamera, rearCamera, flash } = judgeCameras({ cameras });
  if ((lens === 'front' ? frontCamera : rearCamera).kind !== 'ready') return 'unsupported';
  const hasFlash = lens === 'main' && flash.kind === 'ready';
  return { hasFlash, hasTorch: hasFlash };
};
