import { createContext, use } from 'react';

import type { App } from '@/lib/create-app';

/** Hands down the services and stores. The value never changes; state lives in the stores. */
export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('useApp needs an AppContext above it.');
  return app;
}
