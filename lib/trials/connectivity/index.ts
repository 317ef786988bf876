import { findPosition } from './gps';
import { discoverBluetooth, findTag } from './nearby';
import { joinNetwork, offerHotspot } from './networks';

export const CONNECTIVITY_TRIALS = {
  gps: () => findPosition,
  bluetooth: () => discoverBluetooth,
  nfc: () => findTag,
  network: joinNetwork,
  hotspot: () => offerHotspot,
};
