import { sweepBrightness } from './brightness';
import { showFills } from './fills';
import { countFingers, traceEdges } from './touch';

export const DISPLAY_TRIALS = {
  brightness: () => sweepBrightness,
  fills: showFills,
  fingers: () => countFingers,
  edges: () => traceEdges,
};
