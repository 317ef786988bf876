import pTimeout from 'p-timeout';

import { isRefusal, type Phone, type Refusal } from '@/lib/phone/phone';
import type { Hold, SessionName, Sessions } from '@/lib/phone/sessions';
import type { Foreground } from '@/lib/system/foreground';
import type { Rig, Trial } from '@/lib/trials/trial';

import type { Hardware } from './hardware';

/** How long a reading, an opening or a command may take. A permission dialog has no limit. */
export const REPLY_LIMIT_MS = 10_000;
/** A helper's wait includes the last session's handover. */
export const HELPER_LIMIT_MS = 2_000;

export interface Device {
  phone: Phone;
  hardware: Hardware;
  foreground: Foreground;
}

type Owner = Pick<
  Rig,
  'verdict' | 'show' | 'report' | 'measure' | 'markTried' | 'record' | 'end'
> & {
  permit(): Promise<'granted' | Refusal>;
  /** "settings" is a page that would not open, which says nothing of the part. */
  onError(origin: 'part' | 'settings'): void;
};

const never = () => new Promise<never>(() => {});
const shrug = () => undefined;
const inTime = <Value>(reply: Promise<Value>, milliseconds = REPLY_LIMIT_MS) =>
  pTimeout(reply, { milliseconds });

/** Runs a trial once. Stopping it releases all that it holds, and silences it. */
export function startAttempt(trial: Trial, { phone, hardware, foreground }: Device, owner: Owner) {
  const leases = new Set<{ name: SessionName; release(): void }>();
  const cancels = new Set<() => void>();
  let stopped = false;

  function stop() {
    stopped = true;
    leases.forEach((lease) => lease.release());
    leases.clear();
    cancels.forEach((cancel) => cancel());
  }

  function fail(origin: 'part' | 'settings') {
    if (stopped) return;
    stop();
    owner.onError(origin);
  }

  const guarded =
    <Args extends unknown[]>(task: (...args: Args) => unknown) =>
    async (...args: Args) => {
      try {
        if (!stopped) await task(...args);
      } catch {
        fail('part');
      }
    };

  const unlessStopped = <Value>(value: Value) => (stopped ? never() : value);

  const end = guarded((cause: Refusal | 'timeout') => {
    stop();
    owner.end(cause);
  });

  const endIfRefused = <Value>(reply: Value | Refusal) =>
    isRefusal(reply) ? end(reply).then(never) : reply;

  const dropRefusal = <Value>(reply: Value | Refusal) => (isRefusal(reply) ? undefined : reply);

  function after(ms: number, task: () => void) {
    const timer = setTimeout(() => {
      cancel();
      void guarded(task)();
    }, ms);
    function cancel() {
      clearTimeout(timer);
      cancels.delete(cancel);
    }
    cancels.add(cancel);
    return cancel;
  }

  const nextReturn = () =>
    new Promise<void>((resolve) => {
      if (!stopped) cancels.add(foreground.subscribe((inFront) => inFront && resolve()));
    });

  async function open<Name extends SessionName>(
    role: 'subject' | 'helper',
    name: Name,
    options: Sessions[Name]['options'],
    onEvent?: (event: Sessions[Name]['event']) => void,
  ): Promise<Hold<Name> | Refusal> {
    if (role === 'subject') await owner.permit().then(endIfRefused);
    if (!ridesOutPause(name)) while (!foreground.getState()) await nextReturn();
    if (stopped) return never();

    const lease = hardware.lease(name, options, {
      onEvent: guarded((event): unknown => lease.isReleased() || onEvent?.(event)),
      onError(error) {
        if (lease.isReleased()) return;
        if (role === 'helper') release();
        else if (isRefusal(error)) void end(error);
        else fail('part');
      },
    });
    leases.add(lease);
    function release() {
      leases.delete(lease);
      lease.release();
    }

    const limit = <Value>(reply: Promise<Value>) =>
      role === 'helper' ? inTime(reply, HELPER_LIMIT_MS).catch(shrug) : inTime(reply);
    const hold = await limit(lease.opened).then(unlessStopped);
    if (hold === undefined || isRefusal(hold)) {
      release();
      return hold ?? 'unsupported';
    }

    const commands = Object.entries<(...args: unknown[]) => unknown>(hold).map(([key, command]) => [
      key,
      (...args: unknown[]) => limit((async () => command(...args))()).then(unlessStopped),
    ]);
    return { ...Object.fromEntries(commands), release };
  }

  const held = () => [...leases].map(({ name }) => name);

  /** Some Android phones pause the app when the proximity sensor blanks the screen at the ear. */
  const ridesOutPause = (name: SessionName) =>
    held().includes('proximity') && (name === 'proximity' || name === 'sound');

  const rig: Rig = {
    platform: phone.identity.platform,
    verdict: owner.verdict,
    read: (name) => inTime(phone.read[name]()).then(endIfRefused).then(unlessStopped),
    readIfAble: (name) => inTime(phone.read[name]()).then(dropRefusal).then(unlessStopped),
    open: (name, options, onEvent) => open('subject', name, options, onEvent).then(endIfRefused),
    openIfAble: (name, onEvent) => open('helper', name, null, onEvent).then(dropRefusal),
    visit: guarded((destination) => phone.visit(destination).catch(() => fail('settings'))),
    now: () => performance.now(),
    async wait(ms) {
      await new Promise<void>((resolve) => after(ms, resolve));
      if (!foreground.getState() && !held().some(ridesOutPause)) await nextReturn();
    },
    nextReturn,
    after,
    show: guarded(owner.show),
    report: guarded((finding) => {
      const actions = finding.actions?.map((action) => ({
        ...action,
        onPress: guarded(action.onPress),
      }));
      owner.report({ ...finding, actions });
    }),
    measure: guarded(owner.measure),
    markTried: guarded(owner.markTried),
    record: owner.record,
    end,
  };

  // Deferred, so that the caller holds this attempt before the trial can end it.
  void Promise.resolve(rig).then(guarded(trial.run));

  return { stop, held, ridesOutPause };
}

export type Attempt = ReturnType<typeof startAttempt>;
