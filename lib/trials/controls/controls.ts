import type { HardwareButton } from '@/lib/model/hardware';
import { type CheckRecord, wasTried } from '@/lib/model/record';

import { asking, waiting } from '../findings';
import type { Scene } from '../scene';
import type { Trial } from '../trial';

const THREE_PULSES_MS = [0, 500, 250, 500, 250, 500];
const PULSES_SENT: Scene = { surface: 'handset', buzzing: false, caption: 'Three pulses sent' };
const BUTTONS: HardwareButton[] = ['volumeUp', 'volumeDown', 'power'];

export const pulseMotor: Trial = {
  idle: { surface: 'handset', buzzing: false, caption: 'Still' },
  recall: ({ grounds }) => (grounds ? PULSES_SENT : undefined),
  async run(rig) {
    const motor = await rig.open('vibration', { pattern: THREE_PULSES_MS });
    rig.show({ surface: 'handset', buzzing: true, caption: 'Sending three pulses' });
    rig.report(waiting('Feel the phone'));
    await rig.wait(THREE_PULSES_MS.reduce((sum, ms) => sum + ms));
    await motor.release();

    rig.show(PULSES_SENT);
    rig.report(
      asking('Did you feel all three?', 'If so, choose Pass.', { again: 'Vibrate again' }),
    );
  },
};

const pressedIn = (record: CheckRecord) => BUTTONS.filter((button) => wasTried(record, button));

export const watchButtons: Trial = {
  idle: { surface: 'handset', pressed: [] },
  recall: (record) => ({ surface: 'handset', pressed: pressedIn(record) }),
  async run(rig) {
    // An iPhone with no passcode never tells apps that it locked.
    const ifDead = `${rig.platform === 'ios' ? 'No tick for power? Take a screenshot. ' : ''}If a button never ticks, choose Fail.`;

    function judge({ length }: HardwareButton[]) {
      if (length === 0) {
        return waiting('Waiting for a button', ifDead, { hindrance: 'No press was noticed.' });
      }
      return length === BUTTONS.length
        ? asking('Did each one click cleanly?', 'The phone noticed all three.')
        : asking(`${length} of ${BUTTONS.length} noticed so far`, ifDead);
    }

    function update() {
      const pressed = pressedIn(rig.record());
      rig.show({ surface: 'handset', pressed });
      rig.report(judge(pressed));
    }

    await rig.open('buttons', null, (button) => {
      // A key that is held down repeats.
      if (!wasTried(rig.record(), button)) rig.markTried(button, 'phone');
      update();
    });
    update();
  },
};
