export type Appearance = 'system' | 'light' | 'dark';

export interface Prefs {
  appearance: Appearance;
}

export const DEFAULT_PREFS: Prefs = { appearance: 'system' };
