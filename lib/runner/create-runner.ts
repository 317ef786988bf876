import { createStore, type StoreApi } from 'zustand';

import { checkById } from '@/data/checks';
import type { DetectionState } from '@/lib/availability/create-detection';
import type { CheckId, PartId } from '@/lib/model/check';
import type { CheckRecord } from '@/lib/model/record';
import { recordOf, type Scan } from '@/lib/model/scan';
import { isAvailable } from '@/lib/model/verdict';
import { type Exit, type Interruption, leaveCheck, withstands } from '@/lib/scan/leave-check';
import { partsToTry, setDisowned } from '@/lib/scan/parts';
import {
  amendRecord,
  beginScan,
  extendPlan,
  firstDue,
  isDue,
  requeue,
  withLateVerdicts,
} from '@/lib/scan/transitions';
import type { Services } from '@/lib/services';
import type { Foreground } from '@/lib/system/foreground';
import type { Scene } from '@/lib/trials/scene';

import { trackAttention } from './attention';
import { type CheckHost, hostCheck } from './check-host';
import { canDisownPart, type Choice, choicesFor } from './choices';
import type { CurrentScan } from './current-scan';
import { createHardware } from './hardware';
import type { Step } from './step';

const NOT_OFFERED = 'The phone didn’t offer this part when the check ran.';

/** A new object at each move, even one that lands on the same check. */
export interface Place {
  /** Null on the result. */
  checkId: CheckId | null;
  /** The runner came here by itself, so a press may have been meant for the check before. */
  unasked: boolean;
}

/** Moves through a scan's plan. All that it learns goes into the scan, by pure transitions. */
export function createRunner(
  { phone, system, foreground }: Services & { foreground: Foreground },
  detection: StoreApi<DetectionState>,
  current: CurrentScan,
) {
  const place = createStore<Place>(() => ({ checkId: null, unasked: false }));
  const step = createStore<Step>(() => ({ name: 'idle' }));
  /** Apart from `step`, because it changes with every sample. */
  const scene = createStore<Scene | null>(() => null);

  const device = { phone, hardware: createHardware(phone), foreground };
  const attention = trackAttention(device.foreground);
  let host: CheckHost | undefined;

  const verdictOn = (checkId: CheckId) => detection.getState().availability?.[checkId];
  const recordOn = (checkId: CheckId) => recordOf(current.scan(), checkId);
  const amend = (checkId: CheckId, change: (record: CheckRecord) => CheckRecord) =>
    current.set(amendRecord(current.scan(), checkId, change));

  /** Presses can outlive their screen, and a saved scan is never changed. */
  const whileOpen =
    <Args extends unknown[]>(task: (...args: Args) => unknown) =>
    (...args: Args) => {
      if (current.isOpen()) task(...args);
    };

  function leave(exit: Exit) {
    const { checkId } = place.getState();
    const observation = host?.leave();
    host = undefined;
    if (checkId)
      current.set(leaveCheck(current.scan(), { checkId, exit, observation, at: Date.now() }));
  }

  function arrive(checkId: CheckId | null = null, unasked = false, rerun?: Interruption) {
    place.setState({ checkId, unasked }, true);
    device.hardware.keepAwake(checkId !== null);
    if (checkId === null) return scene.setState(null);

    host = hostCheck({
      check: checkById(checkId),
      device,
      attention,
      detection,
      step,
      scene,
      record: () => recordOn(checkId),
      amend: (change) => amend(checkId, change),
      onInterrupted: (cause) => interrupt(checkId, cause),
    });
    if (isDue(current.scan(), checkId)) host.begin();
    else host.review(rerun);
  }

  const carryOn = (unasked = false) => arrive(firstDue(current.scan()), unasked);

  function interrupt(checkId: CheckId, cause: Interruption) {
    const verdict = verdictOn(checkId);
    const answerStands = withstands(recordOn(checkId), cause);
    leave({
      by: 'interruption',
      cause,
      reason: isAvailable(verdict) ? NOT_OFFERED : verdict?.reason,
    });
    if (answerStands) return arrive(checkId, true, cause);

    // An open dialog belongs to this check, so the runner stays on it until that closes.
    if (!attention.isOnScan()) arrive(checkId);
    attention.whenOnScan(() => {
      host?.leave();
      carryOn(true);
    });
  }

  function open(scan: Scan) {
    current.set(scan);
    carryOn();
  }

  const choicesOn = (checkId: CheckId) =>
    choicesFor(step.getState(), recordOn(checkId), verdictOn(checkId));

  /** `failedParts` is which of a check's parts the user names in failing it. */
  function answer(checkId: CheckId, choice: Choice, failedParts?: PartId[]) {
    if (checkId !== place.getState().checkId || !choicesOn(checkId)[choice]) return;
    const reason = verdictOn(checkId)?.reason;
    leave(
      choice === 'keep' ? { by: choice } : { by: 'answer', outcome: choice, failedParts, reason },
    );
    carryOn();
  }

  /** Shows a check's answer, or runs it if it has none. */
  function goTo(checkId: CheckId) {
    leave({ by: 'move' });
    if (!current.scan().plan.includes(checkId)) current.set(extendPlan(current.scan(), [checkId]));
    arrive(checkId);
  }

  detection.subscribe(
    whileOpen(
      ({ availability }) =>
        availability && current.set(withLateVerdicts(current.scan(), availability)),
    ),
  );

  return {
    place,
    step,
    scene,
    answer,
    goTo: whileOpen(goTo),
    setInDialog: attention.setInDialog,

    /** With nothing picked, a full scan. It takes the place of a saved scan that is still in hand. */
    async start(picked?: CheckId[], retestOf?: string) {
      const availability = await detection.getState().freshen();
      if (current.isUnsaved()) return;
      const { identity } = phone;
      open(
        beginScan({
          id: system.newId(),
          now: Date.now(),
          identity,
          availability,
          picked,
          retestOf,
        }),
      );
    },

    async resume(scan: Scan) {
      await detection.getState().freshen();
      if (!current.isUnsaved()) open(scan);
    },

    /** Starts the current check, or runs it again. */
    run: async () => host?.start(),

    /** With its last part gone, the check as a whole is one that the phone doesn't have. */
    disownPart(checkId: CheckId, part: PartId, disowned: boolean) {
      if (checkId !== place.getState().checkId) return;
      if (!canDisownPart(recordOn(checkId), part, verdictOn(checkId))) return;
      amend(checkId, (record) => setDisowned(record, part, disowned));
      if (partsToTry(recordOn(checkId)).length === 0) answer(checkId, 'unavailable');
    },

    setNote: whileOpen((checkId: CheckId, note: string | null) =>
      amend(checkId, (record) => ({ ...record, note })),
    ),

    /** From the result of a stopped scan, this returns to where it stopped. */
    goBack: whileOpen(() => {
      const scan = current.scan();
      const { checkId } = place.getState();
      const previous = checkId
        ? scan.plan[scan.plan.indexOf(checkId) - 1]
        : (firstDue(scan) ?? scan.plan.at(-1));
      if (previous) goTo(previous);
    }),

    /** Runs these checks, in the plan or not. Each keeps its answer until it gets a new one. */
    tryAgain: whileOpen((checkIds: CheckId[]) => {
      leave({ by: 'move' });
      current.set(requeue(current.scan(), checkIds));
      carryOn();
    }),

    /** Saves the scan in hand as it stands, or an `unfinished` one, and shows its result. */
    savePartial(unfinished?: Scan) {
      if (unfinished && !current.isUnsaved()) current.set(unfinished);
      leave({ by: 'move' });
      arrive();
      return current.save();
    },

    /** Discards an unsaved scan, unless it is `kept` to be resumed. */
    close(options?: { kept: boolean }) {
      leave({ by: 'move' });
      arrive();
      current.close(options);
    },
  };
}
