import { createStore } from 'zustand';

import type { Services } from '@/lib/services';
import type { Appearance } from '@/lib/storage/repository';

export function createRecords(_services: Services) {
  return {
    /** `appearance` is null until the stored choice has been read. */
    prefs: createStore<{ appearance: Appearance | null }>(() => ({ appearance: 'system' })),
    history: createStore(() => ({ reload: async () => {} })),
  };
}
