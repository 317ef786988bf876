import type { Appearance } from '@/lib/model/prefs';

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
