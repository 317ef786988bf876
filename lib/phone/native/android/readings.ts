import { androidHardware } from '@/modules/hardware';

import type { BatteryReading } from '../../readings';
import { through } from '../linked';
import { readCharge, thermalReader } from '../readings';

const PLUGS: Record<number, BatteryReading['plug']> = {
  0: 'none',
  1: 'cable',
  2: 'cable',
  4: 'pad',
};

/** Too hot and too cold are left out: they pass, and the temperature check sees them. */
const AILMENTS: Record<number, BatteryReading['ailment']> = {
  4: 'dead',
  5: 'over_voltage',
  6: 'failed',
};

export async function readBattery(): Promise<BatteryReading> {
  const [charge, extras] = await Promise.all([readCharge(), androidHardware?.battery()]);
  if (!extras) return charge;

  const { plugged, temperatureTenthsC, voltage, health, cycles } = extras;
  const plug = plugged === null ? charge.plug : (PLUGS[plugged] ?? 'hidden');
  return {
    level: charge.level,
    // The library calls a battery "unplugged" whenever it drains, even with a cable in.
    state: plug !== 'none' && charge.state === 'unplugged' ? 'held' : charge.state,
    plug,
    temperatureC: temperatureTenthsC === null ? null : temperatureTenthsC / 10,
    rawVoltage: voltage,
    ailment: health === null ? undefined : AILMENTS[health],
    // A phone that keeps no count gives 0 or -1.
    cycles: cycles !== null && cycles > 0 ? cycles : undefined,
  };
}

export const readThermal = thermalReader([
  'none',
  'light',
  'moderate',
  'severe',
  'critical',
  'emergency',
  'shutdown',
]);

export const readVolumes = through(androidHardware)((hardware) => hardware.volumes());
