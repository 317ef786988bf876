import { describeMeasure } from '@/lib/model/measures';
import { countOf } from '@/utils/format';

import { doubtful, linkTo, passing, waiting } from '../findings';
import { recallLink } from '../link';
import type { Contact, Scene } from '../scene';
import type { Trial } from '../trial';
import { showChanges } from '../watching';

/** After the first device, it listens a little longer to count the rest. */
const COUNTING_LOOKS = 3;
const LOOK_MS = 500;

const radarWith = (count: number, contact: Contact): Scene => ({
  surface: 'radar',
  contact,
  blips: count,
  readouts: [describeMeasure('devicesFound', count)],
});

export const discoverBluetooth: Trial = {
  idle: radarWith(0, 'idle'),
  recall: ({ measured }) => radarWith(measured.devicesFound ?? 0, 'idle'),
  async run(rig) {
    const show = showChanges(rig);
    const seen = new Set<string>();
    const listening = waiting(
      'Listening for devices',
      'Finding none is no fault: there may be none near.',
      { hindrance: 'No device was found nearby.' },
    );
    const switchedOff = waiting(
      'Bluetooth is switched off',
      'Switch it on, and the check goes on by itself.',
      { ...linkTo(rig, 'bluetooth'), hindrance: 'Bluetooth was switched off.' },
    );

    function showRadio(on: boolean) {
      if (seen.size > 0) return;
      show(radarWith(0, on ? 'seeking' : 'idle'));
      rig.report(on ? listening : switchedOff);
    }

    function showCount() {
      rig.measure({ devicesFound: seen.size });
      show(radarWith(seen.size, 'found'));
      rig.report(passing(`The phone heard ${countOf(seen.size, 'other device')}.`));
    }

    showRadio(true);
    let onHeard: () => void;
    const heard = new Promise<void>((resolve) => (onHeard = resolve));
    const radio = await rig.open('bluetooth', null, (event) => {
      if (event.type === 'radio') return showRadio(event.on);
      seen.add(event.key);
      onHeard();
    });

    await heard;
    // A busy street sends hundreds of advertisements a second, so the count is drawn on a clock.
    for (let look = 0; look < COUNTING_LOOKS; look++) {
      showCount();
      await rig.wait(LOOK_MS);
    }
    showCount();
    await radio.release();
  },
};

const cardScene = (contact: Contact): Scene => ({
  surface: 'link',
  contact,
  partner: 'credit-card-wireless',
  caption: contact === 'found' ? 'Card found' : 'No card yet',
});

export const findTag: Trial = {
  idle: cardScene('seeking'),
  recall: recallLink('credit-card-wireless', 'A card was found'),
  async run(rig) {
    const hindrance = 'No card was found.';
    rig.report(
      waiting('Waiting for a card', 'Move it slowly: the aerial is small.', { hindrance }),
    );
    let onEnded: (event: 'tag' | 'closed') => void;
    const ended = new Promise<'tag' | 'closed'>((resolve) => (onEnded = resolve));
    const reader = await rig.open('nfc', null, (event) => onEnded(event));

    if ((await ended) === 'tag') {
      // The reader stays on, or Android would hand the card that is still there to another app.
      rig.show(cardScene('found'));
      return rig.report(passing('The phone noticed the card.'));
    }
    await reader.release();
    rig.show(cardScene('idle'));
    rig.report(
      doubtful('No card was found', 'Bank cards often can’t be read.', {
        again: 'Retry',
        hindrance,
      }),
    );
  },
};
