import { androidHardware } from '@/modules/hardware';

import type { BatteryReading } from '../../readings';
import { through } from '../linked';
import { readCharge, thermalReader } from '../readings';

const SIM_READY = 5;
/** A country and network code. A phone with no service gives none, or zeros. */
const OPERATOR_CODE = /^[1-9]\d{4,5}$/;

const PLUGS: Record<number, BatteryReading['plug']> = {
  0: 'none',
  1: 'cable',
  2: 'cable',
  4: 'pad',
};

export async function readBattery(): Promise<BatteryReading> {
  const [charge, extras] = await Promise.all([readCharge(), androidHardware?.battery()]);
  if (!extras) return charge;

  const { plugged, temperatureTenthsC, voltage } = extras;
  const plug = plugged === null ? charge.plug : (PLUGS[plugged] ?? 'hidden');
  return {
    level: charge.level,
    // The library calls a battery "unplugged" whenever it drains, even with a cable in.
    state: plug !== 'none' && charge.state === 'unplugged' ? 'held' : charge.state,
    plug,
    temperatureC: temperatureTenthsC === null ? null : temperatureTenthsC / 10,
    rawVoltage: voltage,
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

export const readNetwork = through(androidHardware)(async (hardware) => {
  const [networks, telephony] = await Promise.all([hardware.networks(), hardware.telephony()]);
  // A VPN also claims the transport that it runs over.
  const direct = networks.filter(({ vpn }) => !vpn);
  // Mobile data may be off, or resting while Wi-Fi carries the traffic.
  const registered =
    !telephony.airplaneMode &&
    telephony.simStates.includes(SIM_READY) &&
    OPERATOR_CODE.test(telephony.operatorCode);
  return {
    wifi: direct.some(({ wifi }) => wifi),
    mobile: registered || direct.some(({ cellular }) => cellular),
  };
});
