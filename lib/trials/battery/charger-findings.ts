import { BATTERY_MAX_C } from '@/constants/limits';
import { type CheckRecord, canTry, wasTried } from '@/lib/model/record';
import type { BatteryReading } from '@/lib/phone/readings';
import { isWithin } from '@/utils/numbers';

import { asking, doubtful, passing, waiting } from '../findings';
import { DID_NOT_HOLD } from '../link';

export type Charger = 'cable' | 'pad';
export const CHARGERS: Charger[] = ['cable', 'pad'];

export const LOOSE_PORT_ADVICE =
  'Clear lint from the port and try another cable. If it still drops, the port is worn.';
const LEFT_EARLY = { hindrance: 'It was left before the charger had held.' };

export const UNPLUG_FIRST = waiting(
  'Disconnect the charger first',
  'Then connect it again, so that the phone can notice the change.',
  { hindrance: 'The charger was never seen to disconnect.' },
);

export const WHICH_IS_IT = waiting(
  'Power is connected. Which is it?',
  'This phone doesn’t tell apps.',
  { hindrance: 'Power came, but wasn’t named as a cable or a pad.' },
);

export const HOLDING = {
  cable: waiting('Wiggle the plug gently', 'The power should hold for a few seconds.', LEFT_EARLY),
  pad: waiting('Leave it on the pad', 'The power should hold for a moment.', LEFT_EARLY),
};

export const DROPPING = {
  cable: { subject: 'The cable', advice: LOOSE_PORT_ADVICE },
  pad: {
    subject: 'The pad',
    advice: 'Take off the case, centre the phone on the pad and leave it still.',
  },
  hidden: {
    subject: 'The power',
    advice: 'Try another charger. If it still drops, it needs repair.',
  },
};

export const CHARGE_NOT_BEGUN = waiting(
  'Waiting for it to charge',
  'Leave it connected. Some phones take a moment to begin.',
  { hindrance: 'It was left before charging began.' },
);

export function notCharging(part: Charger, { level, temperatureC }: BatteryReading) {
  // A healthy phone refuses a charge outside this range.
  if (temperatureC !== null && !isWithin(temperatureC, 0, BATTERY_MAX_C)) {
    const too = `too ${temperatureC < 0 ? 'cold' : 'hot'} to charge`;
    return doubtful(`The battery reads ${too}`, 'Rest the phone at room temperature first.', {
      hindrance: `The battery read ${too}.`,
    });
  }
  const advice = 'Try another charger. If none will charge it, it needs repair.';
  const seen = `Connected at ${Math.round(100 * level)}%, but didn’t charge.`;
  return doubtful('Connected, but not charging', advice, {
    flaw: { kind: 'bad_reading', seen, advice, part },
  });
}

/** What the record supports. `holding` is a charger that is connected and good at this moment. */
export function chargingSoFar(record: CheckRecord, seen: { holding: boolean; power: boolean }) {
  const flaw = record.flaws.find(
    ({ kind, part }) => kind !== 'not_reported' && (part || !seen.holding),
  );
  if (flaw) {
    return doubtful(
      `Try the ${flaw.part ?? 'charger'} again`,
      'It showed a sign of a fault, which only a steady charge clears.',
    );
  }

  const tried = CHARGERS.filter((part) => wasTried(record, part));
  if (tried.length === 0) {
    return waiting(
      seen.power ? 'Connect it again, and leave it' : 'Waiting for a charger',
      'If one is connected and nothing happens, choose Fail.',
      { hindrance: seen.power ? DID_NOT_HOLD : 'No charger was noticed.' },
    );
  }

  const left = CHARGERS.find((part) => !tried.includes(part) && canTry(record.parts[part]));
  const named = tried.join(' and the ');
  return tried.some((part) => record.parts[part]?.tried === 'user')
    ? asking(
        `Was it the ${named} that held?`,
        `If so, choose Pass${left ? `, or try a ${left} too` : ''}.`,
      )
    : passing(`The ${named} held.${left ? ` A ${left} has not been tried.` : ''}`);
}
