import { BATTERY_GAUGE_TOP_C, BATTERY_MAX_C } from '@/constants/limits';
import { describeMeasure } from '@/lib/model/measures';
import { isPlausibleTemperature, isValidLevel } from '@/lib/phone/plausible';
import { isWithin } from '@/utils/numbers';

import { doubtful, failing, passing } from '../findings';
import { implausible, readOnGauge } from '../gauge';

const GAUGE_TOP_CELL_MV = 5_000;
const PACKS = [
  { cells: 1, lowMv: 2_500, highMv: 5_000 },
  { cells: 2, lowMv: 6_000, highMv: 9_500 },
];

export const readCharge = readOnGauge(async (rig) => {
  const { level, state } = await rig.read('battery');
  const known = isValidLevel(level);
  const measured = {
    chargePercent: known ? Math.round(100 * level) : undefined,
    chargeState: state,
  };
  const share = known ? level : 0;

  if (known && state !== 'unknown') {
    return { finding: passing('The battery reports its charge.'), measured, share };
  }
  const finding = doubtful(
    `The battery doesn’t report its ${known ? 'state' : 'charge'}`,
    'Read it again. If it stays like this, that can mean a fault.',
    { flaw: { kind: 'no_reading', seen: 'Didn’t report its charge.' } },
  );
  return { finding, measured, share };
});

export const readTemperature = readOnGauge(async (rig) => {
  const { temperatureC: tempC } = await rig.read('battery');
  if (tempC === null) return null;
  if (!isPlausibleTemperature(tempC)) return implausible(Number.isFinite(tempC) ? { tempC } : {});

  const finding =
    tempC > BATTERY_MAX_C
      ? failing('The battery is too hot', 'Confirm below, or let it cool and read it again.', {
          kind: 'over_limit',
          seen: `${describeMeasure('tempC', tempC).text}, over the ${BATTERY_MAX_C}\u00A0°C limit.`,
        })
      : passing('The battery is not too hot.');
  const limit = BATTERY_MAX_C / BATTERY_GAUGE_TOP_C;
  return { finding, measured: { tempC }, share: tempC / BATTERY_GAUGE_TOP_C, limit };
});

export const readVoltage = readOnGauge(async (rig) => {
  const { rawVoltage } = await rig.read('battery');
  if (rawVoltage === null || !(rawVoltage > 0)) return null;

  // Makers report whole volts, millivolts or microvolts, and only the size tells which.
  const coarse = rawVoltage < 100;
  const voltageMv = Math.round(rawVoltage * (coarse ? 1000 : rawVoltage > 100_000 ? 0.001 : 1));
  const reading = coarse ? { coarseVolts: rawVoltage } : { voltageMv };
  // Whole volts are rounded down, so 2 V may be 2.9 V.
  const slackMv = coarse ? 999 : 0;
  const pack = PACKS.find(({ lowMv, highMv }) => isWithin(voltageMv, lowMv - slackMv, highMv));
  if (!pack) return implausible(reading);

  return {
    finding: passing(`That is normal for a ${pack.cells === 1 ? 'phone' : 'two-cell'} battery.`),
    measured: reading,
    share: voltageMv / pack.cells / GAUGE_TOP_CELL_MV,
  };
});
