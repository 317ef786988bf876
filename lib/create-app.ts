import { createDetection } from './availability/create-detection';
import { createRecords } from './history/create-records';
import type { Services } from './services';

/** Builds the stores on the services that an entry point hands in. */
export function createApp(services: Services) {
  return { ...services, ...createRecords(services), ...createDetection(services) };
}

export type App = ReturnType<typeof createApp>;
