import type { PartId } from '@/lib/model/check';
import type { Flaw } from '@/lib/model/flaw';
import type { Destination, Platform } from '@/lib/model/hardware';
import type { Measured } from '@/lib/model/measures';
import type { CheckRecord, Source } from '@/lib/model/record';
import type { CheckVerdict } from '@/lib/model/verdict';
import type { Refusal } from '@/lib/phone/phone';
import type { Readings } from '@/lib/phone/readings';
import type { Hold, SessionName, Sessions } from '@/lib/phone/sessions';

import type { Scene } from './scene';

export interface Action {
  label: string;
  /** The part that it tries. It is withdrawn while the user says that the phone has none. */
  part?: PartId;
  onPress(): void | Promise<void>;
}

/** What a trial makes of the part so far. */
export interface Finding {
  /**
   * "pass" and "fail" pre-fill an outcome, and "judge" leaves it to the user. Only "pass" and
   * "judge" are grounds for a pass, and each clears the flaws against the whole check.
   */
  stance: 'waiting' | 'doubt' | 'error' | 'judge' | 'pass' | 'fail';
  title: string;
  detail?: string;
  actions?: Action[];
  /** The label of a button that starts the trial afresh. */
  again?: string;
  /** The one part that is being tried, against which any error is then held. */
  part?: PartId;
  /** Stored at once, and kept until a good reading. */
  flaw?: Flaw;
  /** What reports give as the reason, if the check is left untested at this point. */
  hindrance?: string;
}

/** The sessions that can serve a check other than their own. */
export type HelperName =
  'fullScreen' | 'brightness' | 'proximity' | 'accelerometer' | 'gyroscope' | 'compass';

/**
 * A trial's only way to the phone and the screen. A refusal, an error or a call that hangs ends the
 * trial, and once it has ended, no call does anything and no promise settles, so a trial needs no
 * clean-up.
 */
export interface Rig {
  platform: Platform;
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
  /** For a session that only helps. Nothing that goes wrong with it reaches the check. */
  openIfAble<Name extends HelperName>(
    name: Name,
    onEvent?: (event: Sessions[Name]['event']) => void,
  ): Promise<Hold<Name> | undefined>;
  visit(destination: Destination): Promise<void>;

  /** Milliseconds on a clock that never goes back. */
  now(): number;
  /** Ends only in the foreground, so a loop that waits pauses with the app. */
  wait(ms: number): Promise<void>;
  /** Settles when the app next comes back to the foreground. */
  nextReturn(): Promise<void>;
  /** Returns a function that calls it off. */
  after(ms: number, task: () => void): () => void;

  show(scene: Scene): void;
  report(finding: Finding): void;
  /** Stored with the next finding that differs, and on leaving the check. */
  measure(values: Measured): void;
  /** A good reading of one part, which clears that part's flaws. Null takes a slip back. */
  markTried(part: PartId, source: Source | null): void;
  /** What is stored of the check, earlier runs included. */
  record(): CheckRecord;
  end(cause: Refusal | 'timeout'): void;
}

/** How a check is carried out. */
export interface Trial {
  /** Shown until the trial shows something else. */
  idle: Scene;
  /** Draws what an earlier run measured, for a check that was gone back to. */
  recall?(record: CheckRecord): Scene | undefined;
  /** A trial that covers the screen or records waits for a press on this. */
  startLabel?: string;
  run(rig: Rig): Promise<void>;
}
