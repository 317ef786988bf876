import { amount, choice, gigabytes } from './measure';
import { THERMAL_LEVELS } from './thermal-levels';

export const SYSTEM_MEASURES = {
  chargePercent: amount('Charge', '%'),
  chargeState: choice('State', {
    unknown: 'State not reported',
    unplugged: 'On battery',
    charging: 'Charging',
    held: 'Plugged in, not charging',
    full: 'Fully charged',
  }),
  chargeCycles: amount('Cycles'),
  tempC: amount('Temperature', '°C', 1),
  voltageMv: amount('Voltage', 'V', 3, (millivolts) => millivolts / 1000),
  coarseVolts: amount('Voltage, roughly', 'V'),
  cableDropOuts: amount('Cable drop-outs'),
  padDropOuts: amount('Pad drop-outs'),
  dropOuts: amount('Drop-outs'),
  freeBytes: gigabytes('Free'),
  availableBytes: gigabytes('Available'),
  totalBytes: gigabytes('Total'),
  testFile: choice('Test file', {
    intact: 'Read back intact',
    corrupt: 'Read back changed',
    full: 'No room to write it',
  }),
  thermalLevel: {
    label: 'Thermal state',
    unit: '',
    figure: (level: keyof typeof THERMAL_LEVELS) => THERMAL_LEVELS[level].title,
  },
  cardState: choice('Card', {
    mounted: 'Mounted',
    read_only: 'Read-only',
    unreadable: 'Cannot be read',
  }),
};
