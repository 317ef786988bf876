import type { Services } from '@/lib/services';

import { createHistoryStore } from './history-store';
import { createPrefsStore } from './prefs-store';

/** The preferences are read first, because the first frame waits for them. */
export function createRecords(services: Services) {
  return { prefs: createPrefsStore(services), history: createHistoryStore(services) };
}
