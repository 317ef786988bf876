import { amount, type Measure } from './measure';

/** Which cells of the grid were felt, as packed by its trial. */
const touchMap: Measure<string> = { label: 'Touch map', unit: '', figure: String, unlisted: true };

export const DISPLAY_MEASURES = {
  screensViewed: amount('Test screens viewed'),
  cellsHit: amount('Edge cells touched'),
  cellsMissed: amount('Edge cells left'),
  touchMap,
  peakTouches: amount('Fingers at once'),
};
