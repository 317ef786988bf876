import { asking, linkTo, passing, waiting } from '../findings';
import { followLink } from '../link';
import type { Trial } from '../trial';

const NETWORKS = {
  wifi: {
    subject: 'Wi-Fi',
    kind: 'Wi-Fi network',
    partner: 'router-wireless',
    ifNotJoined: 'The check goes on by itself once the phone has joined one.',
    ifDropping: 'Try beside the router, or on another network. If it still drops, it needs repair.',
  },
  mobile: {
    subject: 'The signal',
    kind: 'mobile network',
    partner: 'radio-tower',
    ifNotJoined: 'If Wi-Fi is on, switch it off for now: Wi-Fi calling can hide the network.',
    ifDropping: 'Reseat the SIM and try where signal is good. If it still drops, it needs repair.',
  },
} as const;

/** A place with no signal does this to a healthy phone, so it is no flaw. */
const EMERGENCY_ONLY = waiting(
  'Emergency calls only',
  'The phone may be barred or locked, the SIM inactive, or the signal poor.',
  {
    hindrance:
      'It had emergency calls only: a barred or locked phone, an inactive SIM or poor signal.',
  },
);

export function joinNetwork({ network }: { network: keyof typeof NETWORKS }) {
  const { kind, ifNotJoined, ...link } = NETWORKS[network];
  const notJoined = waiting(`Waiting for a ${kind}`, ifNotJoined, {
    hindrance: `No ${kind} was joined.`,
  });

  return followLink({
    ...link,
    captions: { off: 'Not connected', on: 'Connected' },
    ifSteady: passing(`The phone is on a ${kind}.`),
    async whyOff(rig) {
      const joined = await rig.read('network');
      const barred = network === 'mobile' && joined.emergencyOnly;
      if (joined[network] && !barred) return null;
      return { ...(barred ? EMERGENCY_ONLY : notJoined), ...linkTo(rig, network) };
    },
  });
}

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
