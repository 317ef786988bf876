import type { Destination } from '@/lib/model/hardware';
import type { SetupStep, Verdict } from '@/lib/model/verdict';

/** A part as a sentence names it, with its article if it takes one: "a compass", "NFC". */
export type PartName = string;

const AVAILABLE = 'Available';
export const READY: Verdict = { kind: 'ready', reason: AVAILABLE };

export const readyWith = (remark: string): Verdict => ({
  kind: 'ready',
  reason: `${AVAILABLE}. ${remark}`,
});

export const needsSetup = (setup: SetupStep): Verdict => ({
  kind: 'needs_setup',
  reason: `${setup.title}.`,
  setup,
});

/** A switch that will not stay on is how a dead radio looks. */
export const switchedOff = (label: string, destination: Destination, own?: Partial<SetupStep>) =>
  needsSetup({
    name: label,
    title: `${label} is switched off`,
    remedy: 'Switch it on in settings.',
    ifStuck: 'If it won’t stay on, choose Fail.',
    destination,
    ...own,
  });

export const locationOff = (own?: Partial<SetupStep>) =>
  switchedOff('Location', 'location', { name: 'location', ...own });

export const IF_ENROLMENT_STICKS = 'If that won’t finish, choose Fail.';

/** Where the phone's two witnesses cannot settle whether a part is fitted, the user may. */
export const upToUser = (verdict: Verdict): Verdict => ({ ...verdict, disownable: true });

export const suspect = (finding: string): Verdict => ({
  kind: 'not_reported',
  reason: `${finding} That can mean a fault.`,
});

/** Feature flags are sometimes wrong, so only a sure witness may say that the model has the part. */
export const notReported = (part: PartName, sure = false) =>
  suspect(`This model ${sure ? 'has' : 'should have'} ${part}, but the phone doesn’t report it.`);

export const worthTrying = (doubt: string): Verdict => ({
  kind: 'could_not_tell',
  reason: `${doubt} You can still try the test.`,
});

export const couldNotTell = (part: PartName) => worthTrying(`Couldn’t check for ${part}.`);

export const notFitted = (part: PartName): Verdict => ({
  kind: 'not_fitted',
  reason: `This phone has no ${part.replace(/^an? /, '')}.`,
});

export const notExposed = (reason: string): Verdict => ({ kind: 'not_exposed', reason });

export const notInBuild = (task: string): Verdict => ({
  kind: 'not_in_build',
  reason: `This build of the app can’t ${task}.`,
});
