export type Platform = 'android' | 'ios';

export interface Identity {
  platform: Platform;
  /** Such as "iPhone 15 Pro". */
  model: string;
  /** Such as "Android 15". */
  osVersion: string;
}

export type Permission = 'camera' | 'microphone' | 'location' | 'bluetooth' | 'motion';

/** A page of the system's settings, or the phone's own camera app. */
export type Destination =
  | 'appSettings'
  | 'wifi'
  | 'mobile'
  | 'hotspot'
  | 'bluetooth'
  | 'location'
  | 'nfc'
  | 'security'
  | 'cameraApp';

export type HardwareButton = 'volumeUp' | 'volumeDown' | 'power';

type AndroidThermal = 'none' | 'light' | 'moderate' | 'severe' | 'emergency' | 'shutdown';
type IosThermal = 'nominal' | 'fair' | 'serious';
export type ThermalLevel = AndroidThermal | IosThermal | 'critical';

export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** 16-bit sound in memory. Stereo samples alternate left and right. */
export interface Clip {
  samples: Int16Array;
  sampleRate: number;
  channels: 1 | 2;
}
