import { amount, choice } from './measure';

export const RADIO_MEASURES = {
  devicesFound: amount('Devices found'),
  accuracyM: amount('Accuracy', 'm'),
  timeToFixS: amount('Time to fix', 's', 1),
  fixSource: choice('Fix from', { satellites: 'Satellites', hidden: 'Not named by the system' }),
};
