import type { CheckDef } from './check-def';

export const CONNECTIVITY_CHECKS: CheckDef[] = [
  {
    id: 'connectivity.wifi',
    category: 'connectivity',
    title: 'Wi-Fi',
    icon: 'wifi',
    instructions:
      'Join any Wi-Fi network. The phone should stay connected, and nothing is sent over it.',
    advice:
      'Restart the phone and try another network. A switch that won’t stay on means a faulty radio.',
    skipHint: 'No network nearby?',
    kind: 'auto',
    weight: 3,
    requires: ['wifi'],
    trial: { name: 'network', network: 'wifi' },
  },
  {
    id: 'connectivity.mobile',
    category: 'connectivity',
    title: 'Mobile network',
    icon: 'signal-cellular-3',
    instructions:
      'With a SIM in and flight mode off, the phone should find its mobile network. No call is made.',
    advice: 'Reseat the SIM or try another, somewhere with good signal.',
    skipHint: 'No SIM with you?',
    kind: 'auto',
    weight: 3,
    requires: ['mobileNetwork'],
    trial: { name: 'network', network: 'mobile' },
  },
  {
    id: 'connectivity.hotspot',
    category: 'connectivity',
    title: 'Personal hotspot',
    icon: 'access-point',
    instructions:
      'Switch on the hotspot in settings. A second device should list it among its Wi-Fi networks.',
    advice: 'Check that the SIM’s plan allows a hotspot, and turn off data saver.',
    skipHint: 'No second device with you?',
    kind: 'manual',
    weight: 1,
    requires: ['hotspot'],
    trial: { name: 'hotspot' },
  },
  {
    id: 'connectivity.bluetooth',
    category: 'connectivity',
    title: 'Bluetooth discovery',
    icon: 'bluetooth',
    instructions:
      'The phone listens for Bluetooth devices nearby, and should find at least one. Only their number is kept.',
    advice: 'Switch Bluetooth off and on, then try beside earbuds that are ready to pair.',
    skipHint: 'No devices nearby?',
    kind: 'auto',
    weight: 2,
    requires: ['bluetooth'],
    permission: 'bluetooth',
    trial: { name: 'bluetooth' },
  },
  {
    id: 'connectivity.gps',
    category: 'connectivity',
    title: 'Location and GPS',
    icon: 'crosshairs-gps',
    instructions:
      'Stand outdoors or by a window. The phone should find its position within a minute, and where you are is never kept.',
    advice: 'Try again under open sky, with the case off and battery saver off.',
    skipHint: 'Deep indoors?',
    kind: 'auto',
    weight: 2,
    requires: ['gps'],
    permission: 'location',
    trial: { name: 'gps' },
  },
  {
    id: 'connectivity.nfc',
    category: 'connectivity',
    title: 'NFC',
    icon: 'nfc',
    instructions:
      'Hold a travel card or contactless tag against the top half of the phone’s back. Nothing on it is stored.',
    advice:
      'Take off the case and move the card slowly over the back. Try another card, or restart.',
    skipHint: 'No card with you?',
    kind: 'auto',
    weight: 1,
    requires: ['nfc'],
    trial: { name: 'nfc' },
  },
];
