import { type FlawKind, RESTART_ADVICE } from '@/lib/model/flaw';
import { describeMeasure } from '@/lib/model/measures';
import { STRETCHES_A_SECOND } from '@/lib/signals/track';

import { doubtful, passing, waiting } from '../findings';
import type { Finding } from '../trial';
import type { MotionSensor } from './motion-evidence';
import type { Fault } from './motion-judges';
import type { Judgement } from './motion-watch';

const ROLL = { label: 'Roll', icon: 'arrow-left-right', ask: 'Roll it from side to side' } as const;
const TIP = { label: 'Tip', icon: 'arrow-up-down', ask: 'Tip its top up and down' } as const;
const FLIP = { label: 'Flip', icon: 'arrow-u-down-right', ask: 'Flip it over and back' } as const;
const SPIN = { label: 'Spin', icon: 'rotate-right', ask: 'Spin it like a steering wheel' } as const;

/** The move that works each of a sensor's axes. */
export const MOVES = {
  accelerometer: [ROLL, TIP, FLIP],
  gyroscope: [TIP, ROLL, SPIN],
  compass: [ROLL, TIP, FLIP],
};

const SOUND = {
  accelerometer: passing('It felt gravity every way up.'),
  gyroscope: passing('It felt turning in all three directions.'),
  compass: passing('The Earth’s field turned with the phone.'),
};

/** How long a healthy sensor can take once every axis has moved. */
const PATIENCE_S = 5;
const NEARLY = waiting('Keep turning it slowly', 'Nearly there.', {
  hindrance: 'The phone wasn’t turned for long enough.',
});

const UNCLEAR = {
  accelerometer: waiting('Turn it right over, slowly', 'A swing or a shake hides gravity.', {
    hindrance: 'Gravity wasn’t felt clearly enough to tell.',
  }),
  gyroscope: waiting('Now hold it still for a moment', 'The lines should settle in the middle.', {
    hindrance: 'The reading was never seen at rest.',
  }),
  compass: waiting('Keep turning it, away from magnets', 'Take off any case, and avoid steel.', {
    hindrance: 'The field wasn’t steady. Magnets or steel may have been near.',
  }),
};

const LAPSED = doubtful(
  'The reading isn’t changing',
  'If it stays stuck while you move the phone, choose Fail.',
  {
    hindrance: 'The reading stopped changing.',
  },
);

const FAULTS: Record<Fault, [kind: FlawKind, title: string, seen: string]> = {
  frozen: ['frozen', LAPSED.title, 'Its reading never changed.'],
  deadAxis: ['frozen', 'A direction is stuck', 'Didn’t respond in every direction.'],
  astray: ['bad_reading', 'It isn’t following the phone', 'Didn’t follow as the phone turned.'],
  wrongGravity: ['implausible', 'It gets gravity wrong', 'Gravity didn’t stay near 1\u00A0g.'],
  falseTurn: ['implausible', 'It feels a turn that isn’t there', 'Read a turn that wasn’t there.'],
  stopped: ['no_reading', 'The readings have stopped', 'Stopped giving readings.'],
};

function blame(sensor: MotionSensor, fault: Fault, gravityG: number) {
  const [kind, title, sentence] = FAULTS[fault];
  if (sensor === 'compass' && fault !== 'stopped') {
    return doubtful(title, 'Take off any case, move away from magnets and try again.', {
      flaw: { kind, seen: `${sentence} Magnets nearby can cause this.` },
    });
  }
  const seen =
    fault === 'wrongGravity' && gravityG > 1.5
      ? `Read ${describeMeasure('gravityG', gravityG).text}, where gravity is 1\u00A0g.`
      : sentence;
  return doubtful(title, 'Turn it slowly every way once more. If this stays, choose Fail.', {
    flaw: { kind, seen, advice: RESTART_ADVICE },
  });
}

const askFor = (title: string, felt: boolean) =>
  waiting(title, 'If it doesn’t respond, choose Fail.', {
    hindrance: felt ? 'Movement wasn’t felt in every direction.' : 'No movement was felt.',
  });

export const UNMOVED = askFor('Turn the phone slowly every way', false);

export function findingFor(sensor: MotionSensor, { ruling, evidence }: Judgement): Finding {
  if (ruling === 'sound') return SOUND[sensor];
  if (ruling === 'lapsed') return LAPSED;
  if (ruling !== 'unsure') return blame(sensor, ruling, evidence.gravity.size);

  const [next, ...others] = MOVES[sensor].filter(
    (_, axis) => evidence[sensor].axes[axis]!.progress < 1,
  );
  const hasHadTime = evidence[sensor].stretches.length > PATIENCE_S * STRETCHES_A_SECOND;
  if (!next) return hasHadTime ? UNCLEAR[sensor] : NEARLY;
  return others.length === 2 ? UNMOVED : askFor(next.ask, true);
}
