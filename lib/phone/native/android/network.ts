import { androidHardware } from '@/modules/hardware';
import type { AndroidHardware } from '@/modules/hardware/types';

import { through } from '../linked';

const SIM_READY = 5;
const STATE = { inService: 0, emergencyOnly: 2 };

/** Of the SIM for calls and the SIM for data. A modem that fails must not spoil Wi-Fi's reading. */
async function readServices(hardware: AndroidHardware) {
  try {
    const { airplaneMode, simStates } = await hardware.telephony();
    if (airplaneMode || !simStates.includes(SIM_READY)) return [];
    const services = await Promise.all([hardware.serviceState(false), hardware.serviceState(true)]);
    return services.filter((service) => service !== null);
  } catch {
    return [];
  }
}

export const readNetwork = through(androidHardware)(async (hardware) => {
  const [networks, services] = await Promise.all([hardware.networks(), readServices(hardware)]);
  const isIn = (wanted: number) => services.some(({ state }) => state === wanted);
  // A VPN also claims the transport that it runs over.
  const direct = networks.filter(({ vpn }) => !vpn);
  const wifi = direct.some((network) => network.wifi);

  // Wi-Fi calling counts as in service too, and shows as a cellular network with no internet.
  const cellular = direct.filter((network) => network.cellular);
  const carriesData = cellular.some(({ internet }) => internet);
  const mayBeWifiCalling = wifi && cellular.length > 0 && !carriesData;
  // From Android 11 the phone says outright whether a mast has taken it on.
  const masts = services.flatMap(({ registrations }) =>
    registrations.filter((one) => one.cellular),
  );

  // The state is that of calls, which a modem for data alone never has.
  const seemsInService = isIn(STATE.inService)
    ? !mayBeWifiCalling
    : carriesData && !isIn(STATE.emergencyOnly);
  const mobile = masts.length > 0 ? masts.some(({ registered }) => registered) : seemsInService;
  const reachesEmergency = isIn(STATE.emergencyOnly) || masts.some(({ emergency }) => emergency);
  return { wifi, mobile, emergencyOnly: !mobile && reachesEmergency };
});
