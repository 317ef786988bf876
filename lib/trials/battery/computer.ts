import { asking, waiting } from '../findings';
import { followLink } from '../link';
import { LOOSE_PORT_ADVICE } from './charger-findings';

const NO_CABLE = waiting('Waiting for the cable', 'If it is in and nothing happens, choose Fail.', {
  hindrance: 'No cable was noticed.',
});

export const connectComputer = () =>
  followLink({
    subject: 'The cable',
    partner: 'laptop',
    captions: { off: 'Not plugged in', on: 'Power connected' },
    ifSteady: asking(
      'Does the computer show the phone?',
      'Power alone doesn’t prove that data flows.',
    ),
    ifDropping: LOOSE_PORT_ADVICE,
    async whyOff(rig) {
      const { plug } = await rig.read('battery');
      return plug === 'cable' || plug === 'hidden' ? null : NO_CABLE;
    },
  });
