import { BATTERY_GAUGE_TOP_C, BATTERY_MAX_C } from '@/constants/limits';
import { describeMeasure } from '@/lib/model/measures';
import { isPlausibleTemperature, isValidLevel } from '@/lib/phone/plausible';
import type { BatteryReading } from '@/lib/phone/readings';
import { isWithin } from '@/utils/numbers';

import { doubtful, failing, passing } from '../findings';
import { IF_IT_STAYS, implausible, readOnGauge } from '../gauge';

const GAUGE_TOP_CELL_MV = 5_000;
const PACKS = [
  { cells: 1, lowMv: 2_500, highMv: 5_000 },
  { cells: 2, lowMv: 6_000, highMv: 9_500 },
];

const AILMENTS = { dead: 'dead', over_voltage: 'over voltage', failed: 'failed' };

function judgeCharge({ level, state, ailment }: BatteryReading) {
  if (ailment) {
    const advice = 'Unplug and restart the phone. If it stays, have the battery looked at.';
    return doubtful(`Battery reported as ${AILMENTS[ailment]}`, advice, {
      flaw: {
        kind: 'bad_reading',
        seen: `The phone reported its battery as ${AILMENTS[ailment]}.`,
        advice,
      },
    });
  }
  if (isValidLevel(level) && state !== 'unknown') return passing('The battery reports its charge.');
  const unknown = isValidLevel(level) ? 'state' : 'charge';
  return doubtful(`The battery doesn’t report its ${unknown}`, IF_IT_STAYS, {
    flaw: { kind: 'no_reading', seen: `Didn’t report its ${unknown}.` },
  });
}

export const readCharge = readOnGauge(
  { place: ({ chargePercent = 0 }) => chargePercent / 100 },
  async (rig) => {
    const battery = await rig.read('battery');
    const { level, state, cycles = 0 } = battery;
    const measured = {
      chargePercent: isValidLevel(level) ? Math.round(100 * level) : undefined,
      chargeState: state,
      chargeCycles: cycles > 0 ? cycles : undefined,
    };
    return { finding: judgeCharge(battery), measured };
  },
);

function judgeTemperature(tempC: number | undefined) {
  if (tempC === undefined) return implausible();
  const { text } = describeMeasure('tempC', tempC);
  if (!isPlausibleTemperature(tempC)) return implausible(text);
  if (tempC > BATTERY_MAX_C) {
    return failing('The battery is too hot', 'Confirm below, or let it cool and read it again.', {
      kind: 'over_limit',
      seen: `${text}, over the ${BATTERY_MAX_C}\u00A0°C limit.`,
    });
  }
  if (tempC >= 0) return passing('The battery is neither too hot nor too cold.');
  const advice = 'Let the phone warm up indoors. If it stays, it may have been wet.';
  return doubtful('The battery reads below 0\u00A0°C', advice, {
    flaw: { kind: 'bad_reading', seen: `Read ${text}, below freezing.`, advice },
  });
}

export const readTemperature = readOnGauge(
  {
    place: ({ tempC = 0 }) => tempC / BATTERY_GAUGE_TOP_C,
    limit: BATTERY_MAX_C / BATTERY_GAUGE_TOP_C,
  },
  async (rig) => {
    const { temperatureC } = await rig.read('battery');
    if (temperatureC === null) return null;
    const tempC = Number.isFinite(temperatureC) ? temperatureC : undefined;
    return { finding: judgeTemperature(tempC), measured: { tempC } };
  },
);

export const readVoltage = readOnGauge(
  {
    place: ({ coarseVolts = 0, voltageMv = coarseVolts * 1000 }) =>
      voltageMv / GAUGE_TOP_CELL_MV / (voltageMv > GAUGE_TOP_CELL_MV ? 2 : 1),
  },
  async (rig) => {
    const { rawVoltage } = await rig.read('battery');
    if (rawVoltage === null || !(rawVoltage > 0)) return null;

    // Makers report whole volts, millivolts or microvolts, and only the size tells which.
    const coarse = rawVoltage < 100;
    const mv = Math.round(rawVoltage * (coarse ? 1000 : rawVoltage > 100_000 ? 0.001 : 1));
    const [key, value] = coarse
      ? (['coarseVolts', rawVoltage] as const)
      : (['voltageMv', mv] as const);
    // Whole volts are rounded down, so 2 V may be 2.9 V.
    const slackMv = coarse ? 999 : 0;
    const pack = PACKS.find(({ lowMv, highMv }) => isWithin(mv, lowMv - slackMv, highMv));

    return {
      finding: pack
        ? passing(`That is normal for a ${pack.cells === 1 ? 'phone' : 'two-cell'} battery.`)
        : implausible(describeMeasure(key, value).text),
      measured: { coarseVolts: undefined, voltageMv: undefined, [key]: value },
    };
  },
);
