/** Stored with every record, so an id never changes. */
export type CheckId = string;

export type Category =
  'display' | 'audio' | 'camera' | 'battery_system' | 'connectivity' | 'sensors' | 'controls';

/** The parts that share a check, by their stored ids. */
export const PART_TITLES = {
  ultraWide: 'Ultra-wide lens',
  telephoto: 'Telephoto lens',
  cable: 'Wired charging',
  pad: 'Wireless charging',
  volumeUp: 'Volume up',
  volumeDown: 'Volume down',
  power: 'Power button',
};

export type PartId = keyof typeof PART_TITLES;
