import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

import { address } from './address';
import { Apology } from './frame/preview';
import { launch } from './launch';
import { PHONES } from './phones';

const OTHER_TAB_MS = 1_000;

const page = createStore<{ content: ReactNode }>(() => ({ content: null }));
const apologise = (words: string) => page.setState({ content: <Apology>{words}</Apology> });
const { phone } = address;

if (phone) {
  const waiting = setTimeout(
    apologise,
    OTHER_TAB_MS,
    'The preview is open in another tab, and only one can use its database. Close that tab to go on here.',
  );
  // Held for as long as this tab lives.
  void navigator.locks.request('onceover-preview', () => {
    clearTimeout(waiting);
    page.setState({ content: launch(phone) });
    return new Promise(() => {});
  });
} else {
  apologise(`There is no such simulated phone. Use one of: ${Object.keys(PHONES).join(', ')}.`);
}

registerRootComponent(function Page() {
  return useStore(page).content;
});
