import type { Phone } from '@/lib/phone/phone';
import type { BatteryReading } from '@/lib/phone/readings';

import type { PhoneProfile } from '../phones';
import { volumesIn } from './probes';
import type { WorldStore } from './world';

const THERMAL_API_LEVEL = 29;

export function simulateReadings(profile: PhoneProfile, { getState }: WorldStore): Phone['read'] {
  const android = profile.platform === 'android' ? profile.values : undefined;
  const tenthsC = android?.battery.temperatureTenthsC ?? null;

  return {
    async battery(): Promise<BatteryReading> {
      const { charger } = getState();
      return {
        level: 0.82,
        state: charger === 'none' ? 'unplugged' : 'charging',
        plug: android || charger === 'none' ? charger : 'hidden',
        temperatureC: tenthsC === null ? null : tenthsC / 10,
        rawVoltage: android?.battery.voltage ?? null,
      };
    },
    storage: async () => ({ freeBytes: getState().diskFull ? 0 : 61.4e9, totalBytes: 128e9 }),
    testFile: async () => ({ result: getState().diskFull ? 'full' : 'intact' }),
    memory: async () => ({ availableBytes: 3.1e9, totalBytes: 7.6e9 }),
    async thermal() {
      if (!android) return { level: 'nominal' };
      if (android.build.apiLevel < THERMAL_API_LEVEL) return 'unsupported';
      return { level: (tenthsC ?? 0) > 450 ? 'moderate' : 'none' };
    },
    network: async () => ({ wifi: getState().wifi, mobile: getState().sim }),
    async audio() {
      const { headphones, volume } = getState();
      return { outputs: headphones === 'none' ? ['speaker'] : ['speaker', headphones], volume };
    },
    volumes: async () => volumesIn(getState()),
  };
}
