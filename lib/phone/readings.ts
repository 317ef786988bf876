import type { ThermalLevel } from '@/lib/model/hardware';

import type { StorageVolume } from './facts';

/** "wired" covers the jack and USB headsets. */
export type AudioRoute = 'speaker' | 'earpiece' | 'wired' | 'bluetooth' | 'other';

export interface BatteryReading {
  /** 0 to 1, or -1 when the system does not know. */
  level: number;
  /** "held" is plugged in but not charging, as under a charge limit. */
  state: 'unknown' | 'unplugged' | 'charging' | 'held' | 'full';
  /** "hidden" is powered from a source that the system does not name, as on iOS. */
  plug: 'none' | 'cable' | 'pad' | 'hidden';
  temperatureC: number | null;
  /** In volts, millivolts or microvolts, as the maker chose. */
  rawVoltage: number | null;
  /** Left out where the system does not say, as on iOS, and when it finds nothing lasting wrong. */
  ailment?: 'dead' | 'over_voltage' | 'failed';
  /** Left out where the system gives no count. */
  cycles?: number;
}

/** What can be read at any moment, with no prompt and nothing held afterwards. */
export interface Readings {
  battery: BatteryReading;
  storage: { freeBytes: number; totalBytes: number };
  /** Writes a small file, reads it back and deletes it. */
  testFile: { result: 'intact' | 'corrupt' | 'full' };
  memory: { availableBytes: number; totalBytes: number };
  thermal: { level: ThermalLevel };
  /**
   * Each is true when joined or in service, whichever one carries the traffic. `emergencyOnly` is
   * a mobile network that takes no other call, which only Android tells.
   */
  network: { wifi: boolean; mobile: boolean; emergencyOnly?: boolean };
  /** The connected outputs, and the media volume from 0 to 1. */
  audio: { outputs: AudioRoute[]; volume: number };
  volumes: StorageVolume[];
}
