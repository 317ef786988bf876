import type { CheckDef } from '@/lib/scan/check';
import { fireFlash, previewCamera } from '@/lib/trials/camera';
import { tryLenses } from '@/lib/trials/lenses';

export const CAMERA_CHECKS: CheckDef[] = [
  {
    id: 'camera.rear',
    category: 'camera',
    title: 'Rear camera',
    icon: 'camera',
    instructions:
      'Point the back of the phone at something bright. The picture should be sharp, with no spots or haze.',
    advice: 'Clean the lens and restart the phone. Spots that stay are inside the camera.',
    kind: 'hybrid',
    weight: 3,
    requires: ['rearCamera'],
    permission: 'camera',
    trial: previewCamera('main', 'Is the picture sharp and clean?'),
  },
  {
    id: 'camera.front',
    category: 'camera',
    title: 'Front camera',
    icon: 'camera-front-variant',
    instructions: 'Look at the screen. Your face should be sharp, with no spots or haze.',
    advice: 'Clean the top of the screen, and check that no protector covers the lens.',
    kind: 'hybrid',
    weight: 2,
    requires: ['frontCamera'],
    permission: 'camera',
    trial: previewCamera('front', 'Is the picture sharp and clean?'),
  },
  {
    id: 'camera.lenses',
    category: 'camera',
    title: 'Ultra-wide and telephoto',
    icon: 'camera-iris',
    instructions:
      'Try each extra lens, and cover it with a finger to prove that it is the one in use. Each picture should be sharp.',
    advice: 'Clean the lenses and try again in bright light, aimed at something far away.',
    kind: 'hybrid',
    weight: 2,
    requires: [],
    parts: [
      { id: 'ultraWide', requires: 'ultraWide' },
      { id: 'telephoto', requires: 'telephoto' },
    ],
    permission: 'camera',
    trial: tryLenses,
  },
  {
    id: 'camera.autofocus',
    category: 'camera',
    title: 'Autofocus',
    icon: 'image-filter-center-focus',
    instructions:
      'Aim at something a hand’s length away, then across the room. Each should turn sharp by itself.',
    advice: 'Clean the lens and take off any magnetic case, then try in better light.',
    kind: 'hybrid',
    weight: 2,
    requires: ['rearCamera', 'autofocus'],
    permission: 'camera',
    trial: previewCamera('main', 'Did both near and far turn sharp?'),
  },
  {
    id: 'camera.flash',
    category: 'camera',
    title: 'Flash',
    icon: 'flash',
    instructions:
      'Point the back of the phone at a surface, away from eyes. The flash should fire once, and no photo is kept.',
    advice: 'Charge the phone and let it cool: a low or hot battery turns the flash off.',
    kind: 'hybrid',
    weight: 1,
    requires: ['rearCamera', 'flash'],
    permission: 'camera',
    trial: fireFlash,
  },
  {
    id: 'camera.torch',
    category: 'camera',
    title: 'Torch',
    icon: 'flashlight',
    instructions:
      'Point the back of the phone at a surface. The light should be bright and steady.',
    advice: 'Charge the phone and let it cool, then try the torch in quick settings.',
    kind: 'hybrid',
    weight: 1,
    requires: ['rearCamera', 'torch'],
    permission: 'camera',
    trial: previewCamera('main', 'Is the light bright and steady?', { torch: true }),
  },
];
