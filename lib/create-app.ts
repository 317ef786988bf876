import { createDetection } from './availability/create-detection';
import { createRecords } from './history/create-records';
import { createRunner } from './runner/create-runner';
import { createCurrentScan } from './runner/current-scan';
import type { Services } from './services';
import { trackForeground } from './system/foreground';

/** Builds the stores on the services that an entry point hands in. */
export function createApp(given: Services) {
  const services = { ...given, foreground: trackForeground(given.system) };
  const records = createRecords(services);
  const availability = createDetection(services);
  const currentScan = createCurrentScan(services.repository, records.history.getState());
  const runner = createRunner(services, availability.detection, currentScan);

  return { ...services, ...records, ...availability, currentScan, runner };
}

export type App = ReturnType<typeof createApp>;
