import type { SetupStep, Verdict } from '@/lib/availability/verdict';

import type { Finding } from './trial';

/** How a check can end without an answer. */
export type Interruption = 'permission_denied' | 'timeout' | 'unavailable';

/** Where the current check stands. */
export type Step =
  /** Gone back to: it shows its outcome and waits. `rerun` is how running it again just ended. */
  | { name: 'review'; rerun?: Interruption }
  | { name: 'setup'; setup: SetupStep }
  /** The part should answer and does not. */
  | { name: 'missing'; reason: string; retried: boolean }
  /** Waiting for its start button. */
  | { name: 'idle' }
  | { name: 'running'; finding: Finding };

/** The step that keeps a check from running, if its verdict calls for one. */
export function obstacleIn(verdict: Verdict, retried = false): Step | undefined {
  if (verdict.setup) return { name: 'setup', setup: verdict.setup };
  if (verdict.kind === 'ready' || verdict.kind === 'could_not_tell') return undefined;
  return { name: 'missing', reason: verdict.reason, retried };
}

export const stanceOf = (step: Step) => (step.name === 'running' ? step.finding.stance : undefined);

export const hasGrounds = (step: Step) => stanceOf(step) === 'pass' || stanceOf(step) === 'judge';
