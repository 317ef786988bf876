import type { Fill } from '@/lib/runner/scene';
import type { Trial } from '@/lib/runner/trial';

import { asking, waiting } from './findings';

export const plainFill = (name: string, colour: string): Fill => ({
  name,
  colours: [colour, colour],
});

export const showFills = (startLabel: string, question: string, fills: Fill[]): Trial => ({
  idle: { surface: 'fills', fills },
  startLabel,
  async run(rig) {
    const bars = await rig.openIfAble('fullScreen');
    rig.report(waiting('Look closely'));

    for (const index of fills.keys()) {
      rig.measure({ screensViewed: index + 1 });
      const goOn = await new Promise<boolean>((resolve) => {
        const cover = { index, onNext: () => resolve(true), onLeave: () => resolve(false) };
        rig.show({ surface: 'fills', fills, cover });
      });
      if (!goOn) break;
    }

    await bars?.release();
    rig.show({ surface: 'fills', fills });
    rig.report(asking(question, 'If so, choose Pass.', { again: 'Look again' }));
  },
});
