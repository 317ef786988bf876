import type { Phone } from './phone/phone';
import type { Exporter } from './report/exporter';
import type { Appearance, Repository } from './storage/repository';

type Unsubscribe = () => void;

/** The parts of the operating system that are not hardware under test. */
export interface System {
  /** A system sheet over the app, which iOS calls "inactive", still counts as the foreground. */
  onForegroundChange(listener: (inForeground: boolean) => void): Unsubscribe;
  /** The newest handler is asked first, and returns true to keep the press. */
  onBack(handler: () => boolean): Unsubscribe;
  /** Makes the system's own sheets and keyboard match the app. */
  applyAppearance(appearance: Appearance): void;
  /** Speaks through the screen reader. */
  announce(message: string): void;
  hideSplash(): void;
  newId(): string;
}

/** What an entry point hands to the app. */
export interface Services {
  phone: Phone;
  system: System;
  repository: Repository;
  exporter: Exporter;
}
