import { createStore, type StoreApi } from 'zustand';

import type { Measured } from '@/data/measures';
import type { DetectionState } from '@/lib/availability/create-detection';
import { type CheckVerdict, isAvailable } from '@/lib/availability/verdict';
import type { Phone, Refusal } from '@/lib/phone/phone';
import type { CheckDef, CheckId } from '@/lib/scan/check';

import { type Attempt, startAttempt } from './attempt';
import type { Foreground } from './foreground';
import type { Hardware } from './hardware';
import type { Scene } from './scene';
import { type Interruption, obstacleIn, stanceOf, type Step } from './step';
import type { Finding } from './trial';

/** Quick settings flip a switch without the app leaving the foreground, so switches are polled. */
const SWITCH_POLL_MS = 1_000;
const hasSwitch = (check: CheckDef) => check.category === 'connectivity';

export const STARTING: Finding = { stance: 'waiting', title: 'Starting…' };
const SOFTWARE_ERROR: Finding = {
  stance: 'error',
  title: 'The check couldn’t run',
  detail: 'That may be the software, so it says nothing about the part. Retry, or skip it.',
  again: 'Retry',
};
const STOPPED_ANSWERING =
  'The phone listed this part, but it didn’t answer. That can mean a fault.';

interface Setting {
  phone: Phone;
  hardware: Hardware;
  foreground: Foreground;
  detection: StoreApi<DetectionState>;
  /** Whether detection had any sign of the part when the scan was opened. */
  wasKnown(checkId: CheckId): boolean;
  onInterrupted(interruption: Interruption): void;
}

/** Takes one check at a time through set-up, permission, retries and the background. */
export function createCheckHost({ detection, wasKnown, onInterrupted, ...device }: Setting) {
  const step = createStore<Step>(() => ({ name: 'idle' }));
  /** Apart from `step`, because it changes with every sample. */
  const live = createStore<{ scene: Scene | null; measured: Measured }>(() => ({
    scene: null,
    measured: {},
  }));

  let visit: { check: CheckDef; permitted: boolean } | undefined;
  let attempt: Attempt | undefined;
  let resumeOnReturn = false;
  let switchPoll: ReturnType<typeof setInterval> | undefined;

  const currentVerdict = () => visit && detection.getState().availability?.[visit.check.id];

  function setStep(next: Step) {
    // A trial may report on every sample; the screen hears only of a change.
    if (JSON.stringify(next) !== JSON.stringify(step.getState())) step.setState(next, true);
  }

  function halt() {
    attempt?.stop();
    resumeOnReturn = false;
    clearInterval(switchPoll);
  }

  function end(cause: Refusal | 'timeout', verdict: CheckVerdict) {
    if (cause === 'denied') onInterrupted('permission_denied');
    else if (cause === 'timeout') onInterrupted('timeout');
    else if (verdict.kind === 'could_not_tell') onInterrupted('unavailable');
    else {
      // A part that was there a moment ago may be broken, so it is never called absent.
      measure({ unusable: 'absent' });
      setStep({ name: 'missing', reason: STOPPED_ANSWERING, retried: false });
    }
  }

  function measure(values: Measured) {
    live.setState(({ measured }) => ({ measured: { ...measured, ...values } }));
  }

  /** `pressed` is true when the user asked for this run. */
  function proceed({ pressed }: { pressed: boolean }) {
    const here = visit;
    const verdict = currentVerdict();
    if (!here || !verdict) return;
    const { id, trial, permission } = here.check;
    halt();
    live.setState({ scene: trial.idle });

    if (!isAvailable(verdict) && !wasKnown(id)) return onInterrupted('unavailable');
    const obstacle = obstacleIn(verdict, pressed);
    if (obstacle?.name === 'setup' || hasSwitch(here.check)) {
      switchPoll = setInterval(() => {
        if (device.foreground.getState()) void detection.getState().refresh();
      }, SWITCH_POLL_MS);
    }
    if (obstacle) return setStep(obstacle);
    if (trial.startLabel && !pressed) return setStep({ name: 'idle' });

    const report = (finding: Finding) => setStep({ name: 'running', finding });
    report(STARTING);
    attempt = startAttempt(trial, {
      ...device,
      verdict,
      report,
      measure,
      measured: () => live.getState().measured,
      show: (scene) => live.setState({ scene }),
      end: (cause) => end(cause, verdict),
      async permit() {
        if (!permission || here.permitted) return 'granted';
        const answer = await device.phone.request(permission);
        here.permitted = answer === 'granted';
        return answer;
      },
      onError() {
        live.setState({ scene: trial.idle });
        report(SOFTWARE_ERROR);
      },
    });
  }

  device.foreground.subscribe((inFront) => {
    if (inFront && resumeOnReturn) proceed({ pressed: false });
    if (!inFront && attempt?.mustStopInBackground()) {
      attempt.stop();
      resumeOnReturn = stanceOf(step.getState()) !== 'pass';
    }
  });

  detection.subscribe((_, earlier) => {
    const verdict = currentVerdict();
    const before = visit && earlier.availability?.[visit.check.id];
    if (!verdict || verdict.reason === before?.reason) return;

    const now = step.getState();
    const blocked = now.name === 'setup' || now.name === 'missing';
    if (blocked || (stanceOf(now) === 'waiting' && obstacleIn(verdict)))
      proceed({ pressed: false });
  });

  return {
    step,
    live,

    /** With `earlier` values, the check was answered before and waits. */
    arrive(check: CheckDef, earlier?: Measured, rerun?: Interruption) {
      halt();
      visit = { check, permitted: false };
      live.setState({ scene: check.trial.idle, measured: earlier ?? {} });
      if (earlier) return setStep({ name: 'review', rerun });
      proceed({ pressed: false });
      if (hasSwitch(check)) void detection.getState().refresh();
    },

    /** Runs the check afresh, at the user's press. */
    async start() {
      const here = visit;
      if (step.getState().name === 'missing') await detection.getState().refresh();
      if (visit !== here) return;
      live.setState({ measured: {} });
      proceed({ pressed: true });
    },

    leave() {
      halt();
      visit = undefined;
      live.setState({ scene: null, measured: {} });
      setStep({ name: 'idle' });
    },
  };
}
