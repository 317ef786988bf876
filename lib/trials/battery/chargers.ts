import type { Source } from '@/lib/model/record';
import type { BatteryReading } from '@/lib/phone/readings';
import { Connection } from '@/lib/signals/connection';
import { timeSpells } from '@/lib/signals/spell';
import { isWithin } from '@/utils/numbers';

import { keepsDropping, recallLink, withDropOuts } from '../link';
import type { Finding, Rig, Trial } from '../trial';
import { onEachReturn, POLL_MS, showChanges } from '../watching';
import {
  CHARGE_NOT_BEGUN,
  type Charger,
  chargingSoFar,
  DROPPING,
  HOLDING,
  notCharging,
  UNPLUG_FIRST,
  WHICH_IS_IT,
} from './charger-findings';
import { askWhichCharger } from './charger-naming';

/** "hidden" is power that neither the system nor the user has named. */
type Supply = Charger | 'hidden';

const SUPPLIES: Supply[] = ['cable', 'pad', 'hidden'];
const DROP_OUT_KEYS = { cable: 'cableDropOuts', pad: 'padDropOuts', hidden: 'dropOuts' };
const CAPTIONS = {
  none: 'Not plugged in',
  cable: 'Power by cable',
  pad: 'Power from a pad',
  hidden: 'Power connected',
};

const WIGGLE_MS = 3_000;
const ON_THE_PAD_MS = 1_500;
/** Changing to another charger takes longer than this. */
const LONGEST_DROP_OUT_MS = 5_000;
/** The battery's state can trail the plug while a fast charger and the phone agree terms. */
const STATE_LAG_MS = 8_000;
const BLIP_MS = 2 * POLL_MS;
/** Charge limits go as low as 70%, and let the level sink a little before they top it up. */
const LOWEST_HELD_LEVEL = 0.65;

const isRefusingCharge = ({ state, level }: BatteryReading) =>
  (state === 'held' || state === 'unplugged') && isWithin(level, 0, LOWEST_HELD_LEVEL);

const connection = (holdMs: number) =>
  new Connection({ holdMs, shortestBreakMs: 0, longestBreakMs: LONGEST_DROP_OUT_MS });

function setTried(rig: Rig, part: Charger, source: Source | null) {
  const { parts, flaws } = rig.record();
  const clearsFlaw = source && flaws.some((flaw) => flaw.part === part);
  if (clearsFlaw || parts[part]?.tried !== source) rig.markTried(part, source);
}

/** Never judged by the level rising, because a full or limited battery takes no charge. */
export const detectChargers: Trial = {
  idle: { surface: 'link', contact: 'seeking', partner: 'power-plug', caption: CAPTIONS.none },
  recall: recallLink('power-plug', 'Power held when tested'),
  async run(rig) {
    const links = {
      cable: connection(WIGGLE_MS),
      pad: connection(ON_THE_PAD_MS),
      hidden: connection(WIGGLE_MS),
    };
    const naming = askWhichCharger(rig, () => {
      links[latest].startOver();
      update();
    });
    const show = showChanges(rig);
    const timeState = timeSpells();
    let battery = await rig.read('battery');
    // What was connected from the start has not been seen to change.
    let unchanged = battery.plug === 'none' ? undefined : battery.plug;
    let latest: Supply = 'cable';
    let holding = false;

    function follow(supply: Supply | undefined) {
      for (const each of SUPPLIES) {
        const link = links[each];
        if (supply && supply !== 'hidden' && supply !== each) link.startOver();
        else link.note(supply === each, rig.now());

        if (link.hasConnected) rig.measure({ [DROP_OUT_KEYS[each]]: link.dropOuts || undefined });
        // After a drop-out, that it held before no longer counts.
        if (each === supply && each !== 'hidden' && link.dropOuts > 0 && !link.isSteady) {
          setTried(rig, each, null);
        }
      }
    }

    /** Undefined once there is nothing more to learn from it. */
    function judgeConnected(supply: Supply, stateLastedMs: number): Finding | undefined {
      if (links[supply].keepsDropping) return undefined;
      if (supply === 'hidden') return { ...WHICH_IS_IT, actions: naming.answers };
      if (!links[supply].isSteady) return HOLDING[supply];

      const refusing = isRefusingCharge(battery);
      if (stateLastedMs >= BLIP_MS) holding = !refusing;
      setTried(rig, supply, !holding ? null : battery.plug === supply ? 'phone' : 'user');
      if (holding) return undefined;
      return stateLastedMs >= STATE_LAG_MS ? notCharging(supply, battery) : CHARGE_NOT_BEGUN;
    }

    function judgeAll() {
      const loose = [latest, ...SUPPLIES].find((each) => links[each].keepsDropping);
      if (loose) {
        const { subject, advice } = DROPPING[loose];
        const part = loose === 'hidden' ? undefined : loose;
        return keepsDropping(subject, links[loose].dropOuts, advice, part);
      }
      return chargingSoFar(rig.record(), { holding, power: links[latest].hasConnected });
    }

    function update() {
      const { plug } = battery;
      if (plug !== unchanged) unchanged = undefined;
      const supply =
        unchanged || plug === 'none' ? undefined : (plug === 'hidden' && naming.name()) || plug;
      const stateLastedMs = timeState(
        supply && `${supply} ${isRefusingCharge(battery)}`,
        rig.now(),
      );
      // What comes next may be the other charger, which must not pass under this one's name.
      if (!supply && (links[latest].isSteady || stateLastedMs >= BLIP_MS)) naming.forget();
      latest = supply ?? latest;

      follow(supply);
      const { held, dropOuts, isSteady } = links[latest];
      holding &&= isSteady;
      const finding = unchanged
        ? UNPLUG_FIRST
        : ((supply && judgeConnected(supply, stateLastedMs)) ?? judgeAll());
      rig.report({ actions: naming.undoing(finding.flaw?.part), ...finding });

      const isDone = plug === 'none' && (finding.stance === 'pass' || finding.stance === 'judge');
      show({
        surface: 'link',
        contact: plug !== 'none' ? 'found' : isDone ? 'idle' : 'seeking',
        partner: (supply ?? plug) === 'pad' ? 'battery-charging-wireless' : 'power-plug',
        caption: withDropOuts(isDone ? 'Disconnected after it held' : CAPTIONS[plug], dropOuts),
        held: isDone ? 1 : supply === 'hidden' ? 0 : held,
        flawed: Boolean(finding.flaw),
      });
    }

    void onEachReturn(rig, () => SUPPLIES.forEach((each) => links[each].startOver()));
    for (;;) {
      update();
      await rig.wait(POLL_MS);
      battery = await rig.read('battery');
    }
  },
};
