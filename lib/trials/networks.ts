import type { IconName } from '@/constants/icons';
import type { Trial } from '@/lib/runner/trial';

import { asking, linkTo, passing, waiting } from './findings';
import { pollUntil } from './watching';

interface NetworkWords {
  partner: IconName;
  /** Such as "a Wi-Fi network". */
  name: string;
}

export const joinNetwork = (
  network: 'wifi' | 'mobile',
  { partner, name }: NetworkWords,
): Trial => ({
  idle: { surface: 'link', contact: 'seeking', partner, caption: 'Not connected' },
  async run(rig) {
    await pollUntil(rig, 'network', (joined) => {
      if (joined[network]) return true;
      const detail = 'The check goes on by itself once the phone has joined one.';
      rig.report(waiting(`Waiting for ${name}`, detail, linkTo(rig, network)));
      return false;
    });
    rig.show({ surface: 'link', contact: 'found', partner, caption: 'Connected' });
    rig.report(passing(`The phone is on ${name}.`));
  },
});

export const offerHotspot: Trial = {
  idle: {
    surface: 'link',
    contact: 'idle',
    partner: 'tablet',
    caption: 'Look on the second device',
  },
  async run(rig) {
    const detail = 'Only you can tell. Switch the hotspot off again afterwards.';
    rig.report(asking('Does the second device list it?', detail, linkTo(rig, 'hotspot')));
  },
};
