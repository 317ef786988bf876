import type { IconName } from '@/constants/icons';

import { asking, linkTo, passing, waiting } from '../findings';
import type { Trial } from '../trial';
import { pollUntil } from '../watching';

interface NetworkOptions {
  network: 'wifi' | 'mobile';
  partner: IconName;
  /** Such as "a Wi-Fi network". */
  sought: string;
}

export const joinNetwork = ({ network, partner, sought }: NetworkOptions): Trial => ({
  idle: { surface: 'link', contact: 'seeking', partner, caption: 'Not connected' },
  async run(rig) {
    await pollUntil(rig, 'network', (joined) => {
      if (joined[network]) return true;
      const detail = 'The check goes on by itself once the phone has joined one.';
      rig.report(waiting(`Waiting for ${sought}`, detail, linkTo(rig, network)));
      return false;
    });
    rig.show({ surface: 'link', contact: 'found', partner, caption: 'Connected' });
    rig.report(passing(`The phone is on ${sought}.`));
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
