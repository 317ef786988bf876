import type { Permission } from '@/lib/model/hardware';
import { isAvailable, type Verdict } from '@/lib/model/verdict';

import type { IosEvidence } from '../evidence';
import { needsSetup } from '../reasons';
import { withRefusal } from '../refusal';

/** As the phone's Settings name them. */
const NAMES: Record<Permission, string> = {
  camera: 'Camera',
  microphone: 'Microphone',
  bluetooth: 'Bluetooth',
  motion: 'Motion & Fitness',
  location: 'Location',
};

const SCREEN_TIME =
  'Allow it in Settings, under Screen Time and then Content & Privacy Restrictions, or ask whoever manages this phone.';
const FITNESS_TRACKING =
  'Switch on Fitness Tracking in Settings, under Privacy & Security and then Motion & Fitness.';

/** A part that is missing while access is withheld may only be hidden. */
export const isWithheld = ({ access }: IosEvidence, permission: Permission) =>
  access?.[permission] === 'denied' || access?.[permission] === 'restricted';

/** The app's own settings page cannot lift a restriction, so that step links nowhere. */
export function behindAccess({ access }: IosEvidence, permission: Permission, verdict: Verdict) {
  const name = NAMES[permission];
  if (access?.[permission] === 'restricted' && isAvailable(verdict)) {
    const remedy = permission === 'motion' ? FITNESS_TRACKING : SCREEN_TIME;
    return needsSetup({ name: `${name} access`, title: `${name} access is restricted`, remedy });
  }
  return access?.[permission] === 'denied' ? withRefusal(name, verdict) : verdict;
}
