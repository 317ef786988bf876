import { DOUBLE_PRESS_MS } from '@/constants/limits';

import type { Fill } from './scenes';
import { asking, waiting } from '../findings';
import type { Rig, Trial } from '../trial';

function coverWith(rig: Rig, fills: Fill[], index: number) {
  return new Promise<'next' | 'leave'>((resolve) => {
    const show = (onNext?: () => void) =>
      rig.show({ surface: 'fills', fills, cover: { index, onNext, onLeave } });
    const offerNext = () => show(() => resolve('next'));
    // A double press on the start button would otherwise skip the first screen.
    const callOffOffer = index === 0 ? rig.after(DOUBLE_PRESS_MS, offerNext) : undefined;

    function onLeave() {
      callOffOffer?.();
      resolve('leave');
    }

    if (index === 0) show();
    else offerNext();
  });
}

interface FillsOptions {
  startLabel: string;
  question: string;
  fills: Fill[];
}

export const showFills = ({ startLabel, question, fills }: FillsOptions): Trial => ({
  idle: { surface: 'fills', fills },
  startLabel,
  async run(rig) {
    const bars = await rig.openIfAble('fullScreen');
    rig.report(waiting('Look closely'));

    for (const index of fills.keys()) {
      rig.measure({ screensViewed: index + 1 });
      if ((await coverWith(rig, fills, index)) === 'leave') break;
    }

    await bars?.release();
    rig.show({ surface: 'fills', fills });
    rig.report(asking(question, 'If so, choose Pass.', { again: 'Look again' }));
  },
});
