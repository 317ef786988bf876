import type { Phone } from './phone/phone';
import type { Exporter } from './report/exporter';
import type { Repository } from './storage/repository';
import type { System } from './system/system';

/** What an entry point hands to the app. */
export interface Services {
  phone: Phone;
  system: System;
  repository: Repository;
  exporter: Exporter;
}
