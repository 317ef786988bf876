import type { StoreApi } from 'zustand';

import type { CheckDef } from '@/data/checks/check-def';
import type { DetectionState } from '@/lib/availability/create-detection';
import type { PartId } from '@/lib/model/check';
import type { CheckRecord } from '@/lib/model/record';
import { type CheckVerdict, isAvailable } from '@/lib/model/verdict';
import type { Refusal } from '@/lib/phone/phone';
import type { Interruption } from '@/lib/scan/leave-check';
import { type Observation, withObservation, withVerdict } from '@/lib/scan/observation';
import { markTried } from '@/lib/scan/parts';
import { makeTrial } from '@/lib/trials';
import type { Scene } from '@/lib/trials/scene';
import type { Finding } from '@/lib/trials/trial';
import { isSameData } from '@/utils/same-data';

import { type Attempt, type Device, startAttempt } from './attempt';
import type { Attention } from './attention';
import {
  COULD_NOT_RUN,
  PAGE_WOULD_NOT_OPEN,
  STILL_WILL_NOT_RUN,
  STOPPED_ANSWERING,
} from './mishaps';
import { groundsIn, obstacleIn, stanceOf, STARTING, type Step } from './step';

/** Quick settings flip a switch without the app leaving the foreground, so switches are polled. */
const SWITCH_POLL_MS = 1_000;
/** Heat switches these off. */
const LAMPS = ['flash', 'torch'];
/** How long a check at the ear goes on with the app paused. */
export const PAUSE_LIMIT_MS = 10_000;
/** These take in nothing private, and their checks themselves send the app to the background. */
const KEPT_IN_BACKGROUND = ['buttons', 'biometric', 'fullScreen'];

interface Hosting {
  check: CheckDef;
  device: Device;
  attention: Attention;
  detection: StoreApi<DetectionState>;
  step: StoreApi<Step>;
  scene: StoreApi<Scene | null>;
  record(): CheckRecord;
  amend(change: (record: CheckRecord) => CheckRecord): void;
  onInterrupted(cause: Interruption): void;
}

/** Takes one check through set-up, permission, retries and the background, until it is left. */
export function hostCheck(hosting: Hosting) {
  const { check, device, attention, detection, step, record, amend, onInterrupted } = hosting;
  const trial = makeTrial(check.trial);
  const hasSwitch =
    check.category === 'connectivity' || check.requires.some((need) => LAMPS.includes(need));
  const wasKnown = !record().unsure && record().outcome !== 'unavailable';

  let attempt: Attempt | undefined;
  let observation: Observation | undefined;
  let timers: (() => void)[] = [];
  let permitted = false;
  let erredLastTime = record().hindrance === COULD_NOT_RUN.hindrance;
  let partInHand: PartId | undefined;
  let left = false;

  const currentVerdict = () => detection.getState().availability?.[check.id];
  const show = (scene: Scene) => hosting.scene.setState(scene, true);

  function halt() {
    attempt?.stop();
    timers.forEach((cancel) => cancel());
    timers = [];
  }

  function rest(next: Step) {
    halt();
    show(trial.recall?.(record()) ?? trial.idle);
    step.setState(next, true);
  }

  /** Shows a step, and stores at once what it means for the part. */
  function advance(next: Step, { grounds = null, flaw, hindrance }: Partial<Observation>) {
    const telling = Boolean(observation?.telling || grounds || flaw);
    const seen = {
      measured: observation?.measured ?? {},
      grounds,
      flaw: flaw && { part: partInHand, ...flaw },
      hindrance,
      telling,
    };
    observation = seen;
    amend((before) => withObservation(before, seen));
    step.setState(next, true);
  }

  function report(finding: Finding) {
    const next: Step = { name: 'running', finding };
    // A trial may report on every sample; the scan and the screen hear only of a change.
    if (observation && isSameData(next, step.getState())) return;
    const grounds = groundsIn(finding);
    if (grounds) erredLastTime = false;
    advance(next, { ...finding, grounds });
    reconsider({ verdictChanged: false });
  }

  function end(cause: Refusal | 'timeout', verdict: CheckVerdict) {
    if (cause === 'denied') onInterrupted('permission_denied');
    else if (cause === 'timeout') onInterrupted('timeout');
    else if (verdict.kind === 'could_not_tell' && !wasKnown) onInterrupted('unavailable');
    else {
      // A part that was there a moment ago may be broken, so it is never called absent.
      const reason = `${STOPPED_ANSWERING.seen} That can mean a fault.`;
      advance({ name: 'missing', reason, retried: false }, { flaw: STOPPED_ANSWERING });
    }
  }

  function run(verdict: CheckVerdict) {
    show(trial.idle);
    report(STARTING);
    attempt = startAttempt(trial, device, {
      verdict,
      report(finding) {
        partInHand = finding.part;
        report(finding);
      },
      show,
      record,
      measure(values) {
        observation &&= { ...observation, measured: { ...observation.measured, ...values } };
      },
      markTried: (part, source) => amend((before) => markTried(before, part, source)),
      end: (cause) => end(cause, verdict),
      async permit() {
        if (!check.permission || permitted) return 'granted';
        const reply = await device.phone.request(check.permission);
        permitted = reply === 'granted';
        return reply;
      },
      onError(origin) {
        show(trial.idle);
        if (origin === 'settings') return report(PAGE_WOULD_NOT_OPEN);
        // A part that may not be fitted cannot be blamed for not opening.
        const blamed = erredLastTime && verdict.kind !== 'could_not_tell';
        report({ ...(blamed ? STILL_WILL_NOT_RUN : COULD_NOT_RUN), part: partInHand });
        erredLastTime = true;
      },
    });
  }

  function pollSwitches() {
    const poll = setInterval(() => {
      if (device.foreground.getState()) void detection.getState().refresh();
    }, SWITCH_POLL_MS);
    timers.push(() => clearInterval(poll));
  }

  /** `pressed` is true when the user asked for this run. */
  function proceed({ pressed }: { pressed: boolean }) {
    const verdict = currentVerdict();
    if (!verdict) return;
    halt();
    observation = undefined;
    if (!isAvailable(verdict) && !wasKnown) return onInterrupted('unavailable');

    amend((before) => withVerdict(before, verdict));
    const obstacle = obstacleIn(verdict, pressed);
    if (obstacle?.name === 'setup' || hasSwitch) pollSwitches();

    if (obstacle)
      advance(obstacle, verdict.kind === 'not_reported' ? {} : { hindrance: verdict.reason });
    else if (trial.startLabel && !pressed) rest({ name: 'idle', startLabel: trial.startLabel });
    else run(verdict);
  }

  function proceedWhenWatched() {
    if (!attention.isOnScan()) rest({ name: 'idle' });
    attention.whenOnScan(() => proceed({ pressed: false }));
  }

  /** An obstacle may have gone, or one may have come while the check waits. */
  function reconsider({ verdictChanged }: { verdictChanged: boolean }) {
    const [now, verdict] = [step.getState(), currentVerdict()];
    const blocked = now.name === 'setup' || now.name === 'missing';
    const stalled = stanceOf(now) === 'waiting' || stanceOf(now) === 'error';
    const obstructed = stalled && verdict && obstacleIn(verdict);
    if ((blocked && verdictChanged) || obstructed) proceedWhenWatched();
  }

  function release() {
    if (stanceOf(step.getState()) === 'pass') attempt?.stop();
    else proceedWhenWatched();
  }

  let pause: ReturnType<typeof setTimeout> | undefined;
  const subscriptions = [
    device.foreground.subscribe((inFront) => {
      clearTimeout(pause);
      const toRelease = attempt?.held().filter((name) => !KEPT_IN_BACKGROUND.includes(name));
      if (inFront || !attempt || !toRelease?.length) return;
      if (!toRelease.every(attempt.ridesOutPause)) return release();
      pause = setTimeout(release, PAUSE_LIMIT_MS);
      timers.push(() => clearTimeout(pause));
    }),
    detection.subscribe((_, earlier) =>
      reconsider({
        verdictChanged: currentVerdict()?.reason !== earlier.availability?.[check.id]?.reason,
      }),
    ),
  ];

  return {
    begin() {
      proceedWhenWatched();
      if (hasSwitch) void detection.getState().refresh();
    },

    review: (rerun?: Interruption) => rest({ name: 'review', rerun }),

    /** Runs the check afresh, at the user's press. */
    async start() {
      if (step.getState().name === 'missing') await detection.getState().refresh();
      if (!left) proceed({ pressed: true });
    },

    /** Answers what the last run saw, if there was one. */
    leave() {
      left = true;
      halt();
      attention.callOff();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return observation;
    },
  };
}

export type CheckHost = ReturnType<typeof hostCheck>;
