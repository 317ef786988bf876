import type { Source } from '@/lib/model/record';
import type { SetupStep, Verdict } from '@/lib/model/verdict';
import type { Interruption } from '@/lib/scan/leave-check';
import type { Finding } from '@/lib/trials/trial';

/** Where the current check stands. */
export type Step =
  /** Answered: it shows its outcome and waits. `rerun` is how running it again just ended. */
  | { name: 'review'; rerun?: Interruption }
  | { name: 'setup'; setup: SetupStep }
  /** The part should answer and does not. */
  | { name: 'missing'; reason: string; retried: boolean }
  /** Waiting for its start button, or for a dialog to close. */
  | { name: 'idle'; startLabel?: string }
  | { name: 'running'; finding: Finding };

export const STARTING: Finding = { stance: 'waiting', title: 'Starting…' };

/** The step that keeps a check from running, if its verdict calls for one. */
export function obstacleIn(verdict: Verdict, retried = false): Step | undefined {
  if (verdict.setup) return { name: 'setup', setup: verdict.setup };
  if (verdict.kind === 'ready' || verdict.kind === 'could_not_tell') return undefined;
  return { name: 'missing', reason: verdict.reason, retried };
}

export const stanceOf = (step: Step) => (step.name === 'running' ? step.finding.stance : undefined);

export const groundsIn = ({ stance }: Finding): Source | null =>
  stance === 'pass' ? 'phone' : stance === 'judge' ? 'user' : null;
