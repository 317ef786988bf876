import type { HardwareButton } from '@/lib/model/hardware';
import { wasTried } from '@/lib/model/record';

import { asking, waiting } from '../findings';
import type { Trial } from '../trial';

const THREE_PULSES_MS = [0, 500, 250, 500, 250, 500];
const BUTTONS: HardwareButton[] = ['volumeUp', 'volumeDown', 'power'];

export const pulseMotor: Trial = {
  idle: { surface: 'handset', buzzing: false, caption: 'Still' },
  async run(rig) {
    const motor = await rig.open('vibration', { pattern: THREE_PULSES_MS });
    rig.show({ surface: 'handset', buzzing: true, caption: 'Sending three pulses' });
    rig.report(waiting('Feel the phone'));
    await rig.wait(THREE_PULSES_MS.reduce((sum, ms) => sum + ms));
    await motor.release();

    rig.show({ surface: 'handset', buzzing: false, caption: 'Three pulses sent' });
    rig.report(
      asking('Did you feel all three?', 'If so, choose Pass.', { again: 'Vibrate again' }),
    );
  },
};

export const watchButtons: Trial = {
  idle: { surface: 'handset', pressed: [] },
  async run(rig) {
    // An iPhone with no passcode never tells apps that it locked.
    const ifDead = `${rig.platform === 'ios' ? 'No tick for power? Take a screenshot. ' : ''}If a button never ticks, choose Fail.`;
    rig.report(waiting('Waiting for a button', ifDead));

    await rig.open('buttons', null, (button) => {
      rig.markTried(button, 'phone');
      const pressed = BUTTONS.filter((each) => wasTried(rig.record(), each));
      rig.show({ surface: 'handset', pressed });
      rig.report(
        pressed.length === BUTTONS.length
          ? asking('Did each one click cleanly?', 'The phone noticed all three.')
          : asking(`${pressed.length} of ${BUTTONS.length} noticed so far`, ifDead),
      );
    });
  },
};
