import type { Flaw } from '@/lib/model/flaw';

import { asking, doubtful, waiting } from '../findings';
import type { Trial } from '../trial';
import { openCamera } from './camera';

/** A phone that holds its flash back does not say so. */
const LIKELY_CAUSE = {
  ios: 'A hot iPhone turns its flash off, so let it cool.',
  android: 'A low or hot battery turns the flash off.',
};

/** Only ever at a press: with a dead camera the capture can end the app, and would again on Resume. */
export const fireFlash: Trial = {
  idle: { surface: 'viewfinder' },
  async run(rig) {
    const cause = LIKELY_CAUSE[rig.platform];
    const button = (label: string) => ({ actions: [{ label, onPress: fire }] });
    const askIfSeen = () =>
      rig.report(
        asking('Did you see it flash?', `If so, choose Pass. ${cause}`, button('Fire again')),
      );
    const hindrance = 'The flash was never fired.';
    let failures = 0;

    async function fire() {
      rig.report(waiting('Firing…', undefined, { hindrance }));
      try {
        await camera.fireFlash();
        failures = 0;
        askIfSeen();
      } catch {
        const flaw: Flaw = { kind: 'wont_open', seen: 'Wouldn’t fire, even on a second try.' };
        const meaning = ++failures > 1 ? { flaw } : { hindrance: 'The flash couldn’t be fired.' };
        rig.report(
          doubtful('The flash didn’t fire', cause, { ...button('Fire again'), ...meaning }),
        );
      }
    }

    const camera = await openCamera(rig, { lens: 'main' });
    await camera.ready;
    if (rig.record().grounds) return askIfSeen();
    const extras = { ...button('Fire the flash'), hindrance };
    rig.report(waiting('Ready to fire', 'Keep it away from eyes.', extras));
  },
};
