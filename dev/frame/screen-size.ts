import { Dimensions } from 'react-native';

import type { WorldStore } from '../simulator/world';

const FRAMED_FROM_WIDTH = 800;
const FRAME_MARGIN = 56;

export const isFramed = () => window.innerWidth >= FRAMED_FROM_WIDTH;

/** Makes the app see the phone's screen and text size, not the browser window's. */
export function simulateScreenSize(world: WorldStore) {
  function resize() {
    const framed = { width: 390, height: Math.min(844, window.innerHeight - FRAME_MARGIN) };
    const { fontScale } = world.getState();
    Object.assign(Dimensions.get('window'), { fontScale }, isFramed() && framed);
  }

  resize();
  // The first listener, so the app's own ones read the corrected size.
  Dimensions.addEventListener('change', resize);
  world.subscribe(({ fontScale }, before) => {
    if (fontScale !== before.fontScale) window.visualViewport?.dispatchEvent(new Event('resize'));
  });
}
