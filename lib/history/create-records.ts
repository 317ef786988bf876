import type { Services } from '@/lib/services';

import { createHistoryStore } from './history-store';
import { createPrefsStore } from './prefs-store';

export function createRecords(services: Services) {
  // The preferences are read first, ahead of any migration, because the first frame waits for them.
  const prefs = createPrefsStore(services);
  return { prefs, history: createHistoryStore({ ...services, keepPrefs: prefs.getState().save }) };
}
