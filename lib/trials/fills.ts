import { DOUBLE_PRESS_MS } from '@/constants/limits';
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
      let callOff = () => {};
      const wentOn = await new Promise<boolean>((resolve) => {
        const show = (onNext?: () => void) =>
          rig.show({
            surface: 'fills',
            fills,
            cover: { index, onNext, onLeave: () => resolve(false) },
          });
        const goOn = () => resolve(true);
        // A double press on the start button would otherwise skip the first screen.
        if (index === 0) callOff = rig.after(DOUBLE_PRESS_MS, () => show(goOn));
        show(index === 0 ? undefined : goOn);
      });
      callOff();
      if (!wentOn) break;
    }

    await bars?.release();
    rig.show({ surface: 'fills', fills });
    rig.report(asking(question, 'If so, choose Pass.', { again: 'Look again' }));
  },
});
