import { Linking } from 'react-native';

import type { Destination } from '@/lib/model/hardware';

import INTENTS from './intents.json';

export async function visit(destination: Destination) {
  if (destination === 'appSettings') return Linking.openSettings();
  const opening = Linking.sendIntent(INTENTS[destination]);
  if (destination === 'cameraApp') return opening;
  // Makers leave pages out, and a phone with a dead part may hide its page.
  return opening.catch(() => Linking.sendIntent(INTENTS.allSettings));
}
