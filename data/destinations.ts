import type { Destination } from '@/lib/phone/phone';

export const DESTINATION_LABELS: Record<Destination, string> = {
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
