import { createStore } from 'zustand';

import { PHONES } from '@/dev/phones';
import { flags } from '@/dev/phones/android-parts';
import { createDetection } from '@/lib/availability/create-detection';
import { detect } from '@/lib/availability/detect';
import { isAvailable } from '@/lib/model/verdict';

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

/** Detection on a phone whose `values` a test can change, and whose `probes` it can replace. */
export function launch(name, probes = {}) {
  const { platform, ...values } = factsOf(name);
  const each = {
    ...Object.fromEntries(Object.keys(values).map((fact) => [fact, async () => values[fact]])),
    ...probes,
  };
  const asked = new Set();
  const phone = new Proxy(
    { probes: { platform, each } },
    {
      get(target, member) {
        asked.add(member);
        return target[member];
      },
    },
  );
  const foreground = createStore(() => true);
  const { detection, selection } = createDetection({ phone, foreground });

  return {
    detection,
    selection,
    values,
    probes: each,
    /** The members of the phone that detection has touched. */
    asked,
    setForeground: foreground.setState,
    leaveAndReturn: () => [false, true].forEach((inFront) => foreground.setState(inFront)),
    refresh: detection.getState().refresh,
    verdicts: () => detection.getState().availability,
  };
}
