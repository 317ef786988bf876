import { sweepBrightness } from './brightness';
import { traceEdges } from './edges';
import { showFills } from './fills';
import { countFingers } from './fingers';

export const DISPLAY_TRIALS = {
  brightness: () => sweepBrightness,
  fills: showFills,
  fingers: () => countFingers,
  edges: () => traceEdges,
};
