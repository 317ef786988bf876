import { formatNumber } from '@/utils/format';

import { asking, waiting } from '../findings';
import type { Scene } from '../scene';
import type { Trial } from '../trial';

const STEPS = 20;
const STEP_MS = 110;

const gaugeAt = (level: number): Scene => ({
  surface: 'gauge',
  share: level,
  readouts: [{ label: 'Sweep', figure: formatNumber(100 * level), unit: '%' }],
});

export const sweepBrightness: Trial = {
  idle: gaugeAt(0),
  recall: ({ grounds }) => gaugeAt(grounds ? 1 : 0),
  async run(rig) {
    const screen = await rig.open('brightness', null);
    rig.report(waiting('Watch the screen', undefined, { hindrance: 'The sweep didn’t finish.' }));

    // From the first step up, because zero turns some screens off.
    for (let step = 1; step <= STEPS; step++) {
      await screen.setLevel(step / STEPS);
      rig.show(gaugeAt(step / STEPS));
      await rig.wait(STEP_MS);
    }

    await screen.release();
    rig.report(
      asking('Did it brighten steadily?', 'Your own brightness is back.', { again: 'Sweep again' }),
    );
  },
};
