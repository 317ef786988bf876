import type { CheckRecord } from '@/lib/model/record';
import { countOf } from '@/utils/format';

import type { Fill } from './scenes';
import { asking, waiting } from '../findings';
import type { Trial } from '../trial';

interface FillsOptions {
  startLabel: string;
  question: string;
  fills: Fill[];
}

const hindrance = 'Some of its screens were never shown.';

const seenIn = ({ measured }: CheckRecord) => measured.screensViewed ?? 0;

export const showFills = ({ startLabel, question, fills }: FillsOptions): Trial => ({
  idle: { surface: 'fills', fills, seen: 0 },
  recall: (record) => ({ surface: 'fills', fills, seen: seenIn(record) }),
  startLabel,
  async run(rig) {
    const [bars, screen] = await Promise.all([
      rig.openIfAble('fullScreen'),
      rig.openIfAble('brightness'),
    ]);
    let seen = seenIn(rig.record());
    rig.report(waiting('Look closely', undefined, { hindrance }));

    for (const [index, { brightness = 1 }] of fills.entries()) {
      void screen?.setLevel(brightness);
      seen = Math.max(seen, index + 1);
      rig.measure({ screensViewed: seen });
      const goesOn = await new Promise<boolean>((resolve) => {
        const cover = { index, onNext: () => resolve(true), onLeave: () => resolve(false) };
        rig.show({ surface: 'fills', fills, seen, cover });
      });
      if (!goesOn) break;
    }

    await Promise.all([screen?.release(), bars?.release()]);
    rig.show({ surface: 'fills', fills, seen });
    rig.report(
      seen < fills.length
        ? waiting(
            `${countOf(fills.length - seen, 'screen')} still to see`,
            'Pass needs them all.',
            {
              again: startLabel,
              hindrance,
            },
          )
        : asking(question, 'If so, choose Pass.', { again: 'Look again' }),
    );
  },
});
