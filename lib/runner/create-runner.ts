import { createStore, type StoreApi } from 'zustand';

import { DOUBLE_PRESS_MS } from '@/constants/limits';
import { checkById } from '@/data/checks';
import type { DetectionState } from '@/lib/availability/create-detection';
import { type Availability, isAvailable } from '@/lib/availability/verdict';
import type { CheckId, PartId } from '@/lib/scan/check';
import { isEvaluated, resultOf, type Scan } from '@/lib/scan/scan';
import { beginScan, firstUnanswered, withResult } from '@/lib/scan/transitions';
import type { Services } from '@/lib/services';

import { createCheckHost } from './check-host';
import { type Choice, choicesFor, type Ending, endingOf } from './choices';
import type { CurrentScan } from './current-scan';
import { trackForeground } from './foreground';
import { createHardware } from './hardware';
import { settleParts } from './parts';
import { coversScreen } from './scene';
import { type Interruption, stanceOf } from './step';

const NOT_OFFERED = 'The phone didn’t offer this part when the check ran.';

interface RunnerState {
  /** Null on the result. */
  checkId: CheckId | null;
  /** True just after a move, when a press is more likely a double press than an answer. */
  resting: boolean;
  /** The checks that ended by themselves since the user last answered one. */
  notices: { checkId: CheckId; interruption: Interruption }[];
  /** Notes on checks that have no result to hold them yet. */
  drafts: Partial<Record<CheckId, string | null>>;
}

const FRESH: RunnerState = { checkId: null, resting: false, notices: [], drafts: {} };

/** Moves through a scan's plan and records what each check comes to. */
export function createRunner(
  { phone, system }: Services,
  detection: StoreApi<DetectionState>,
  current: CurrentScan,
) {
  const store = createStore(() => FRESH);
  const hardware = createHardware(phone);
  const foreground = trackForeground(system);
  const host = createCheckHost({ phone, hardware, foreground, detection, wasKnown, onInterrupted });

  let restTimer: ReturnType<typeof setTimeout> | undefined;
  let atOpening: Availability | null = null;
  let awake: { release(): void } | undefined;

  const scanInHand = () => current.store.getState().scan;
  const verdictOn = (checkId: CheckId) => detection.getState().availability?.[checkId];
  const detected = async () => detection.getState().availability ?? detection.getState().refresh();

  function wasKnown(checkId: CheckId) {
    const verdict = atOpening?.[checkId];
    return isAvailable(verdict) && verdict?.kind !== 'could_not_tell';
  }

  function keepAwake(wanted: boolean) {
    if (wanted) awake ??= hardware.lease('awake', null, { onEvent() {}, onError() {} });
    else {
      awake?.release();
      awake = undefined;
    }
  }

  function rest() {
    clearTimeout(restTimer);
    restTimer = setTimeout(() => store.setState({ resting: false }), DOUBLE_PRESS_MS);
    store.setState({ resting: true });
  }

  // One tap too many on a full-screen test would land on the buttons beneath it.
  host.live.subscribe(({ scene }, before) => {
    if (coversScreen(before.scene) && !coversScreen(scene)) rest();
  });

  function moveTo(checkId: CheckId | null, rerun?: Interruption) {
    const scan = scanInHand();
    rest();
    store.setState({ checkId });
    keepAwake(checkId !== null);
    if (!scan || checkId === null) return host.leave();

    const earlier = resultOf(scan, checkId);
    host.arrive(checkById(checkId), earlier && (earlier.measured ?? {}), rerun);
  }

  function carryOn(scan: Scan) {
    current.set(scan);
    moveTo(firstUnanswered(scan) ?? null);
  }

  function record(ending: Ending, failedParts: PartId[] = []) {
    const scan = scanInHand();
    const { checkId } = store.getState();
    if (!scan || checkId === null) return;

    const { measured } = host.live.getState();
    const verdict = verdictOn(checkId);
    const parts = settleParts(checkById(checkId), verdict, { ...ending, measured, failedParts });
    const entries = Object.entries({ ...measured, ...ending.measured, ...parts }).filter(
      ([, v]) => v !== undefined,
    );

    carryOn(
      withResult(scan, {
        ...ending,
        checkId,
        at: Date.now(),
        note: noteOn(checkId),
        measured: entries.length > 0 ? Object.fromEntries(entries) : null,
      }),
    );
  }

  function settle(choice: Choice, failedParts?: PartId[]) {
    const scan = scanInHand();
    const { checkId } = store.getState();
    if (!scan || checkId === null) return;

    const step = host.step.getState();
    const earlier = resultOf(scan, checkId);
    const choices = choicesFor(checkById(checkId), step, earlier);
    if (!choices[choice]) return;

    store.setState({ notices: [] });
    if (step.name === 'review' && earlier?.outcome === choice && !failedParts) carryOn(scan);
    else record(endingOf(choice, choices), failedParts);
  }

  function onInterrupted(interruption: Interruption) {
    const scan = scanInHand();
    const { checkId, notices } = store.getState();
    if (!scan || checkId === null) return;
    // Only the user may take back a pass or a fail.
    const earlier = resultOf(scan, checkId);
    if (earlier && isEvaluated(earlier)) return moveTo(checkId, interruption);

    const verdict = verdictOn(checkId);
    const others = notices.filter((notice) => notice.checkId !== checkId);
    store.setState({ notices: [...others, { checkId, interruption }] });
    record(
      interruption === 'unavailable'
        ? { outcome: 'unavailable', reason: isAvailable(verdict) ? NOT_OFFERED : verdict?.reason }
        : { outcome: 'skipped', skipReason: interruption },
    );
  }

  function noteOn(checkId: CheckId) {
    const scan = scanInHand();
    return scan && noteOf(scan, store.getState().drafts, checkId);
  }

  function open(scan: Scan) {
    // Allowing a permission in settings can kill the app, so a resumed scan names its denials again.
    const notices = scan.results.flatMap(({ checkId, skipReason }) =>
      skipReason === 'permission_denied' ? [{ checkId, interruption: skipReason }] : [],
    );
    atOpening = detection.getState().availability;
    store.setState({ ...FRESH, notices });
    carryOn(scan);
  }

  return {
    store,
    host,

    /** With nothing picked, a full scan. */
    async start(picked?: CheckId[]) {
      const availability = await detected();
      if (scanInHand()) return;
      const { identity } = phone;
      open(beginScan({ id: system.newId(), now: Date.now(), identity, availability, picked }));
    },

    async resume(scan: Scan) {
      await detected();
      if (!scanInHand()) open(scan);
    },

    /** `failedParts` is which of a check's parts the user names in failing it. */
    answer(choice: Choice, failedParts?: PartId[]) {
      if (!store.getState().resting) settle(choice, failedParts);
    },

    setNote(checkId: CheckId, note: string | null) {
      const scan = scanInHand();
      const result = scan && resultOf(scan, checkId);
      store.setState(({ drafts }) => ({ drafts: { ...drafts, [checkId]: note } }));
      if (result) current.set(withResult(scan, { ...result, note }));
    },

    /** From the result of a stopped scan, this returns to where it stopped. */
    goBack() {
      const scan = scanInHand();
      const { checkId } = store.getState();
      if (!scan) return;
      const previous =
        checkId === null
          ? (firstUnanswered(scan) ?? scan.plan.at(-1))
          : scan.plan[scan.plan.indexOf(checkId) - 1];
      if (previous) moveTo(previous);
    },

    /** Runs again the checks that a notice names. */
    tryAgain(checkIds: CheckId[]) {
      const scan = scanInHand();
      if (!scan) return;
      const isOther = ({ checkId }: { checkId: CheckId }) => !checkIds.includes(checkId);
      store.setState(({ notices }) => ({ notices: notices.filter(isOther) }));
      carryOn({ ...scan, results: scan.results.filter(isOther) });
    },

    /** Shows the result of the scan as it stands, and saves it. */
    savePartial(scan: Scan) {
      const { checkId } = store.getState();
      current.set(scan);
      // Stopping must not drop a failure that is on the screen.
      if (checkId && stanceOf(host.step.getState()) === 'fail') {
        settle(checkById(checkId).trial.failureBinds ? 'fail' : 'skipped');
      }
      store.setState({ notices: [] });
      moveTo(null);
      return current.save();
    },

    close() {
      moveTo(null);
      current.close();
    },
  };
}

export function noteOf(scan: Scan, drafts: RunnerState['drafts'], checkId: CheckId) {
  return resultOf(scan, checkId)?.note ?? drafts[checkId] ?? null;
}
