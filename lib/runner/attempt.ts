import { isRefusal, type Phone, type Refusal } from '@/lib/phone/phone';
import type { Hold, SessionName, Sessions } from '@/lib/phone/sessions';

import type { Foreground } from './foreground';
import type { Hardware } from './hardware';
import type { Rig, Trial } from './trial';

/** These take in nothing private, and their checks themselves send the app to the background. */
const KEPT_IN_BACKGROUND: SessionName[] = ['buttons', 'biometric', 'fullScreen'];

interface Setting extends Pick<
  Rig,
  'verdict' | 'show' | 'report' | 'measure' | 'measured' | 'end'
> {
  phone: Phone;
  hardware: Hardware;
  foreground: Foreground;
  permit(): Promise<'granted' | Refusal>;
  onError(error: unknown): void;
}

const never = () => new Promise<never>(() => {});

/** Runs a trial once. Stopping it releases all that it holds, and silences it. */
export function startAttempt(trial: Trial, setting: Setting) {
  const { phone, hardware, foreground } = setting;
  const leases = new Set<{ name: SessionName; release(): void }>();
  const cancels = new Set<() => void>();
  let stopped = false;

  function stop() {
    stopped = true;
    leases.forEach((lease) => lease.release());
    leases.clear();
    cancels.forEach((cancel) => cancel());
  }

  function fail(error: unknown) {
    if (stopped) return;
    stop();
    setting.onError(error);
  }

  const guarded =
    <Args extends unknown[]>(task: (...args: Args) => unknown) =>
    async (...args: Args) => {
      try {
        if (!stopped) await task(...args);
      } catch (error) {
        fail(error);
      }
    };

  const unlessStopped = <Value>(value: Value) => (stopped ? never() : value);

  const end = guarded((cause: Refusal | 'timeout') => {
    stop();
    setting.end(cause);
  });

  const endIfRefused = <Value>(answer: Value | Refusal) =>
    isRefusal(answer) ? end(answer).then(never) : answer;

  const dropRefusal = <Value>(answer: Value | Refusal) => (isRefusal(answer) ? undefined : answer);

  function after(ms: number, task: () => void) {
    const timer = setTimeout(() => {
      cancels.delete(cancel);
      void guarded(task)();
    }, ms);
    const cancel = () => clearTimeout(timer);
    cancels.add(cancel);
    return cancel;
  }

  const nextReturn = () =>
    new Promise<void>((resolve) => {
      if (!stopped) cancels.add(foreground.subscribe((inFront) => inFront && resolve()));
    });

  async function open<Name extends SessionName>(
    name: Name,
    options: Sessions[Name]['options'],
    onEvent?: (event: Sessions[Name]['event']) => void,
  ): Promise<Hold<Name> | Refusal> {
    await setting.permit().then(endIfRefused);
    while (!foreground.getState()) await nextReturn();
    if (stopped) return never();

    const lease = hardware.lease(name, options, {
      onEvent: guarded((event): unknown => lease.isReleased() || onEvent?.(event)),
      onError: (error): unknown => lease.isReleased() || fail(error),
    });
    leases.add(lease);
    const release = () => {
      leases.delete(lease);
      lease.release();
    };

    const hold = await lease.opened;
    if (stopped || hold === undefined) return never();
    if (!isRefusal(hold)) return { ...hold, release };
    release();
    return hold;
  }

  const rig: Rig = {
    platform: phone.identity.platform,
    verdict: setting.verdict,
    read: (name) => phone.read[name]().then(endIfRefused).then(unlessStopped),
    readIfAble: (name) => phone.read[name]().then(dropRefusal).then(unlessStopped),
    open: (name, options, onEvent) => open(name, options, onEvent).then(endIfRefused),
    openIfAble: (name) => open(name, null).then(dropRefusal),
    visit: guarded((destination) => phone.visit(destination)),
    async wait(ms) {
      await new Promise<void>((resolve) => after(ms, resolve));
      if (!foreground.getState()) await nextReturn();
    },
    nextReturn,
    after,
    show: guarded(setting.show),
    report: guarded((finding) => {
      const actions = finding.actions?.map((action) => ({
        ...action,
        onPress: guarded(action.onPress),
      }));
      setting.report({ ...finding, actions });
    }),
    measure: guarded(setting.measure),
    measured: setting.measured,
    end,
  };

  // Deferred, so that the caller holds this attempt before the trial can end it.
  void Promise.resolve(rig).then(guarded(trial.run));

  return {
    stop,
    mustStopInBackground: () => [...leases].some(({ name }) => !KEPT_IN_BACKGROUND.includes(name)),
  };
}

export type Attempt = ReturnType<typeof startAttempt>;
