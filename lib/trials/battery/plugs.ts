import { wasTried } from '@/lib/model/record';
import type { BatteryReading } from '@/lib/phone/readings';

import { asking, passing, waiting } from '../findings';
import type { Scene } from '../scene';
import type { Rig, Trial } from '../trial';
import { POLL_MS, pollUntil } from '../watching';

type Plug = BatteryReading['plug'];

const PLUG_CAPTIONS: Record<Plug, string> = {
  none: 'Not plugged in',
  cable: 'Power by cable',
  pad: 'Power from a pad',
  hidden: 'Power connected',
};

const chargerScene = (plug: Plug): Scene => ({
  surface: 'link',
  contact: plug === 'none' ? 'seeking' : 'found',
  partner: plug === 'pad' ? 'battery-charging-wireless' : 'power-plug',
  caption: PLUG_CAPTIONS[plug],
});

function chargingSoFar(rig: Rig) {
  const cable = wasTried(rig.record(), 'cable');
  const pad = wasTried(rig.record(), 'pad');
  if (cable && pad) return passing('The phone noticed both the cable and the pad.');
  if (cable) return passing('The phone noticed the cable. A pad has not been tried.');
  if (pad) return passing('The phone noticed the pad. A cable has not been tried.');
  return waiting('Waiting for a charger', 'If one is connected and nothing happens, choose Fail.');
}

/** Judged by the plug, because a full or limited battery takes no charge. */
export const detectChargers: Trial = {
  idle: chargerScene('none'),
  async run(rig) {
    // One connection can be named once, so it never stands for both parts.
    let named = false;
    const naming = (part: 'cable' | 'pad', label: string) => ({
      label,
      onPress() {
        if (named) return;
        named = true;
        rig.markTried(part, 'user');
        rig.report(chargingSoFar(rig));
      },
    });
    const whichIsIt = waiting('Power is connected. Which is it?', 'This phone doesn’t tell apps.', {
      actions: [naming('cable', 'It’s a cable'), naming('pad', 'It’s a pad')],
    });

    for (;;) {
      const { plug } = await rig.read('battery');
      if (plug === 'none') named = false;
      if (plug === 'cable' || plug === 'pad') rig.markTried(plug, 'phone');
      rig.show(chargerScene(plug));
      rig.report(plug === 'hidden' && !named ? whichIsIt : chargingSoFar(rig));
      await rig.wait(POLL_MS);
    }
  },
};

export const connectComputer: Trial = {
  idle: { surface: 'link', contact: 'seeking', partner: 'laptop', caption: PLUG_CAPTIONS.none },
  async run(rig) {
    rig.report(waiting('Waiting for the cable', 'If it is in and nothing happens, choose Fail.'));
    await pollUntil(rig, 'battery', ({ plug }) => plug === 'cable' || plug === 'hidden');
    rig.show({
      surface: 'link',
      contact: 'found',
      partner: 'laptop',
      caption: PLUG_CAPTIONS.hidden,
    });
    rig.report(
      asking('Does the computer show the phone?', 'Power alone doesn’t prove that data flows.'),
    );
  },
};
