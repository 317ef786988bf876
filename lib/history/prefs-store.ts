import pTimeout from 'p-timeout';
import { createStore } from 'zustand';

import { type Appearance, DEFAULT_PREFS } from '@/lib/model/prefs';
import type { Services } from '@/lib/services';

/** How long the splash may wait for the stored appearance. */
export const PREFS_LIMIT_MS = 3_000;

export interface PrefsState {
  /** Null until the stored choice has been read. */
  appearance: Appearance | null;
  /** The choice is in force, but will be forgotten when the app closes. */
  unsaved: boolean;
  /** Never rejects. */
  choose(appearance: Appearance): Promise<void>;
  /** Stores the appearance in force. Never rejects. */
  save(): Promise<void>;
}

export function createPrefsStore({ repository, system }: Pick<Services, 'repository' | 'system'>) {
  let chosen = false;

  const store = createStore<PrefsState>((set, get) => ({
    appearance: null,
    unsaved: false,
    choose(appearance) {
      chosen = true;
      show(appearance);
      return get().save();
    },
    save: () =>
      repository.writePrefs({ appearance: get().appearance ?? DEFAULT_PREFS.appearance }).then(
        () => set({ unsaved: false }),
        () => set({ unsaved: true }),
      ),
  }));

  function show(appearance: Appearance) {
    system.applyAppearance(appearance);
    store.setState({ appearance });
  }

  // An answer after the limit still applies, unless the user has chosen meanwhile.
  const read = repository.readPrefs().then(({ appearance }) => {
    if (!chosen) show(appearance);
  });
  // History reads the same database, and tells the user when it cannot.
  pTimeout(read, { milliseconds: PREFS_LIMIT_MS }).catch(() =>
    store.setState(({ appearance }) => ({ appearance: appearance ?? DEFAULT_PREFS.appearance })),
  );

  return store;
}
