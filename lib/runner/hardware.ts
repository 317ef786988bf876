import pTimeout from 'p-timeout';

import { isRefusal, type Phone } from '@/lib/phone/phone';
import type { SessionListener, SessionName, Sessions } from '@/lib/phone/sessions';

const HANDOVER_LIMIT_MS = 1_500;

/** Opens sessions so that each can be released at any moment, even while it is still opening. */
export function createHardware(phone: Phone) {
  let handover: Promise<unknown> = Promise.resolve();
  let awake: { opened: Promise<unknown>; release(): void } | undefined;

  function lease<Name extends SessionName>(
    name: Name,
    options: Sessions[Name]['options'],
    listener: SessionListener<Name>,
  ) {
    let released = false;
    // A late release would undo the next session's audio mode or brightness, so it goes first.
    const opened = handover.then(() =>
      released ? undefined : phone.open[name](options, listener),
    );

    function release() {
      if (released) return;
      released = true;
      const closed = opened.then((hold) => (isRefusal(hold) ? undefined : hold?.release()));
      // Hardware that will not open or close must not hold up every later check.
      const inTime = pTimeout(closed, { milliseconds: HANDOVER_LIMIT_MS });
      handover = Promise.allSettled([handover, inTime]).then(() => undefined);
    }

    return { name, opened, release, isReleased: () => released };
  }

  function keepAwake(wanted: boolean) {
    if (wanted) awake ??= lease('awake', null, { onEvent() {}, onError() {} });
    else awake = void awake?.release();
    // A screen that dims is no reason to stop a scan.
    awake?.opened.catch(() => {});
  }

  return { lease, keepAwake };
}

export type Hardware = ReturnType<typeof createHardware>;
