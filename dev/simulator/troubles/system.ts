export const SYSTEM_TROUBLES = {
  loosePort: 'Loose port',
  notCharging: 'Not charging at 30% (Android)',
  wetBattery: 'Battery at −18 °C (Android)',
  deadBattery: 'Battery reported dead (Android)',
  overheating: 'Overheating',
  readOnlyCard: 'SD card read-only',
  wifiDrops: 'Wi-Fi keeps dropping',
  signalDrops: 'Signal keeps dropping',
  emergencyOnly: 'Emergency calls only (Android)',
  wifiPosition: 'Position from Wi-Fi only',
  stranger: 'A stranger’s finger or face',
};
