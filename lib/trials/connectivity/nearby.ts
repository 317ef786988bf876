import { describeMeasure } from '@/lib/model/measures';

import { doubtful, linkTo, passing, waiting } from '../findings';
import type { Contact, Scene } from '../scene';
import type { Trial } from '../trial';

const radarWith = (count: number, contact: Contact): Scene => ({
  surface: 'radar',
  contact,
  blips: count,
  readouts: [describeMeasure('devicesFound', count)],
});

export const discoverBluetooth: Trial = {
  idle: radarWith(0, 'idle'),
  async run(rig) {
    const seen = new Set<string>();
    const listening = waiting(
      'Listening for devices',
      'Finding none is no fault: there may be none near.',
    );
    const switchedOff = waiting(
      'Bluetooth is switched off',
      'Switch it on, and the check goes on by itself.',
      linkTo(rig, 'bluetooth'),
    );

    function update(radioOn: boolean) {
      const found = seen.size > 0;
      rig.show(radarWith(seen.size, found ? 'found' : radioOn ? 'seeking' : 'idle'));
      if (!found) return rig.report(radioOn ? listening : switchedOff);
      rig.measure({ devicesFound: seen.size });
      rig.report(passing('The phone can hear other devices.'));
    }

    update(true);
    await rig.open('bluetooth', null, (event) => {
      if (event.type === 'device') seen.add(event.key);
      update(event.type === 'device' || event.on);
    });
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
  async run(rig) {
    rig.report(waiting('Waiting for a card', 'Move it slowly: the aerial is small.'));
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
      doubtful('No card was found', 'Bank cards often can’t be read.', { again: 'Retry' }),
    );
  },
};
