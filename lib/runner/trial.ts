import type { Measured } from '@/data/measures';
import type { CheckVerdict } from '@/lib/availability/verdict';
import type { Destination, Identity, Refusal } from '@/lib/phone/phone';
import type { Readings } from '@/lib/phone/readings';
import type { Hold, SessionName, Sessions } from '@/lib/phone/sessions';
import type { PartId } from '@/lib/scan/check';

import type { Scene } from './scene';

export interface Action {
  label: string;
  /** Puts it on that part's row, as a way to try the part. */
  part?: PartId;
  onPress(): void | Promise<void>;
}

/** What the evidence supports so far. */
export interface Finding {
  /**
   * "pass" and "fail" pre-fill an outcome, and "judge" leaves it to the user.
   * Under the rest there are no grounds for a pass.
   */
  stance: 'waiting' | 'doubt' | 'error' | 'judge' | 'pass' | 'fail';
  title: string;
  detail?: string;
  actions?: Action[];
  /** The label of a button that starts the trial afresh. */
  again?: string;
}

/**
 * A trial's only way to the phone and the screen. A refusal or an error ends the trial, and once
 * it has ended, no call does anything and no promise settles, so a trial needs no clean-up.
 */
export interface Rig {
  platform: Identity['platform'];
  verdict: CheckVerdict;

  read<Name extends keyof Readings>(name: Name): Promise<Readings[Name]>;
  /** For a reading that the trial can do without. */
  readIfAble<Name extends keyof Readings>(name: Name): Promise<Readings[Name] | undefined>;
  /** Asks for the check's permission first. */
  open<Name extends SessionName>(
    name: Name,
    options: Sessions[Name]['options'],
    onEvent?: (event: Sessions[Name]['event']) => void,
  ): Promise<Hold<Name>>;
  /** For a session that only helps, such as hiding the system bars. */
  openIfAble(name: 'fullScreen' | 'proximity'): Promise<Hold | undefined>;
  visit(destination: Destination): Promise<void>;

  /** Ends only in the foreground, so a loop that waits pauses with the app. */
  wait(ms: number): Promise<void>;
  /** Settles when the app next comes back to the foreground. */
  nextReturn(): Promise<void>;
  /** Returns a function that calls it off. */
  after(ms: number, task: () => void): () => void;

  show(scene: Scene): void;
  report(finding: Finding): void;
  measure(values: Measured): void;
  /** All that is measured so far, also before a spell in the background. */
  measured(): Measured;
  end(cause: Refusal | 'timeout'): void;
}

/** How a check is carried out. */
export interface Trial {
  /** Shown until the trial shows something else. */
  idle: Scene;
  /** A trial that covers the screen or records waits for a press on this. */
  startLabel?: string;
  /** A failure that the phone measured cannot be skipped past. */
  failureBinds?: boolean;
  run(rig: Rig): Promise<void>;
}
