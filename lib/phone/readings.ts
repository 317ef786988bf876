import type { StorageVolume } from './facts';

/** "wired" covers the jack and USB headsets. */
export type AudioRoute = 'speaker' | 'earpiece' | 'wired' | 'bluetooth' | 'other';

type AndroidThermal = 'none' | 'light' | 'moderate' | 'severe' | 'emergency' | 'shutdown';
type IosThermal = 'nominal' | 'fair' | 'serious';
export type ThermalLevel = AndroidThermal | IosThermal | 'critical';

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
}

/** What can be read at any moment, with no prompt and nothing held afterwards. */
export interface Readings {
  battery: BatteryReading;
  storage: { freeBytes: number; totalBytes: number };
  /** Writes a small file, reads it back and deletes it. */
  storageTrial: { result: 'intact' | 'corrupt' | 'full' };
  memory: { availableBytes: number; totalBytes: number };
  thermal: { level: ThermalLevel };
  /** Each is true when joined or registered, whichever one carries the traffic. */
  network: { wifi: boolean; mobile: boolean };
  /** The connected outputs, and the media volume from 0 to 1. */
  audio: { outputs: AudioRoute[]; volume: number };
  volumes: StorageVolume[];
}
