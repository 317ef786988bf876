import { PHONES } from '@/dev/phones';
import { flags } from '@/dev/phones/android-parts';
import { detect } from '@/lib/availability/detect';
import { isAvailable } from '@/lib/availability/verdict';

export const factsOf = (name, changes = {}) => ({
  platform: PHONES[name].platform,
  ...PHONES[name].values,
  ...changes,
});

export const COMPLETE = PHONES['android-complete'].values;

/** The verdicts of a healthy phone, but for the facts given. */
export const android = (changes) => detect(factsOf('android-complete', changes));
export const iphone = (identifier, changes) =>
  detect(factsOf('iphone-pro', { device: { identifier, physical: true }, ...changes }));

export const flagsWithout = (...names) =>
  COMPLETE.features.filter((feature) => !flags(...names).includes(feature));

export const sensorsWithout = (...gone) => COMPLETE.sensors.filter((one) => !gone.includes(one));

export const idsWhere = (availability, test) =>
  Object.keys(availability).filter((id) => test(availability[id], id));

export const idsOfKind = (availability, wanted) =>
  idsWhere(availability, ({ kind }) => kind === wanted);
export const unavailableIds = (availability) => idsWhere(availability, (one) => !isAvailable(one));
