import { amount } from './measure';

export const DISPLAY_MEASURES = {
  screensViewed: amount('Test screens viewed'),
  cellsHit: amount('Edge cells touched'),
  cellsMissed: amount('Edge cells left'),
  peakTouches: amount('Fingers at once'),
};
