import type { Phone } from '@/lib/phone/phone';
import type { BatteryReading } from '@/lib/phone/readings';

import type { PhoneProfile } from '../phones';
import { volumesIn } from './probes';
import type { WorldStore } from './world';

const THERMAL_API_LEVEL = 29;
const CYCLES_API_LEVEL = 34;
const LEVEL = 0.82;

/** A connection with this trouble is up for one second in two. */
const isDroppedOut = (trouble = false) => trouble && performance.now() % 2_000 >= 1_000;

export function simulateReadings(profile: PhoneProfile, { getState }: WorldStore): Phone['read'] {
  const android = profile.platform === 'android' ? profile.values : undefined;
  const tenthsC = android?.battery.temperatureTenthsC ?? null;

  return {
    async battery(): Promise<BatteryReading> {
      const { charger, troubles } = getState();
      const plug = charger === 'cable' && isDroppedOut(troubles.loosePort) ? 'none' : charger;
      const state = plug === 'none' ? 'unplugged' : 'charging';
      if (!android) {
        const power = plug === 'none' ? plug : 'hidden';
        return { level: LEVEL, state, plug: power, temperatureC: null, rawVoltage: null };
      }
      return {
        level: troubles.notCharging ? 0.3 : LEVEL,
        state: troubles.notCharging && state === 'charging' ? 'held' : state,
        plug,
        temperatureC: tenthsC === null ? null : troubles.wetBattery ? -18 : tenthsC / 10,
        rawVoltage: android.battery.voltage,
        ailment: troubles.deadBattery ? 'dead' : undefined,
        cycles: android.build.apiLevel >= CYCLES_API_LEVEL ? 312 : undefined,
      };
    },
    storage: async () => ({ freeBytes: getState().diskFull ? 0 : 61.4e9, totalBytes: 128e9 }),
    testFile: async () => ({ result: getState().diskFull ? 'full' : 'intact' }),
    memory: async () => ({ availableBytes: 3.1e9, totalBytes: 7.6e9 }),
    async thermal() {
      const { overheating } = getState().troubles;
      if (!android) return { level: overheating ? 'serious' : 'nominal' };
      if (android.build.apiLevel < THERMAL_API_LEVEL) return 'unsupported';
      if (overheating) return { level: 'severe' };
      return { level: (tenthsC ?? 0) > 450 ? 'moderate' : 'none' };
    },
    async network() {
      const { wifi, sim, troubles } = getState();
      const emergencyOnly = android && troubles.emergencyOnly;
      return {
        wifi: wifi && !isDroppedOut(troubles.wifiDrops),
        mobile: sim && !emergencyOnly && !isDroppedOut(troubles.signalDrops),
        emergencyOnly,
      };
    },
    async audio() {
      const { headphones, volume } = getState();
      return { outputs: headphones === 'none' ? ['speaker'] : ['speaker', headphones], volume };
    },
    volumes: async () =>
      volumesIn(getState()).map((volume) =>
        volume.removable && getState().troubles.readOnlyCard
          ? { ...volume, state: 'mounted_ro' }
          : volume,
      ),
  };
}
