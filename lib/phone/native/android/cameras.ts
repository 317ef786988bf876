import { androidHardware } from '@/modules/hardware';

import type { FindCamera } from '../camera';

const FACING = { front: 0, main: 1 };
const TAKES_PICTURES = 0;

export const findCamera: FindCamera = async ({ lens }) => {
  // expo-camera picks by facing alone, and zooming proves nothing about a lens.
  if (!androidHardware || lens === 'ultraWide' || lens === 'telephoto') return 'unsupported';

  const { list, disabledByPolicy } = await androidHardware.cameras();
  if (disabledByPolicy) return 'denied';
  const camera = list.find(
    ({ parentId, facing, capabilities }) =>
      parentId === null &&
      facing === FACING[lens] &&
      (capabilities.length === 0 || capabilities.includes(TAKES_PICTURES)),
  );
  if (!camera) return 'unsupported';
  const hasFlash = camera.hasFlash === true;
  return { hasFlash, hasTorch: hasFlash };
};
