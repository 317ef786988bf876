import type { Destination, Identity } from '@/lib/model/hardware';

const LABELS: Record<Destination, string> = {
  appSettings: 'Open settings',
  wifi: 'Open Wi-Fi settings',
  mobile: 'Open network settings',
  hotspot: 'Open hotspot settings',
  bluetooth: 'Open Bluetooth settings',
  location: 'Open location settings',
  nfc: 'Open NFC settings',
  security: 'Open security settings',
  cameraApp: 'Open the camera',
};

/** An iPhone lets an app open only its own page of Settings. */
export const labelFor = (destination: Destination, platform: Identity['platform']) =>
  LABELS[platform === 'ios' ? 'appSettings' : destination];
