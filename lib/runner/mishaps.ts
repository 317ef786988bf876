import { type Flaw, RESTART_ADVICE } from '@/lib/model/flaw';
import type { Finding } from '@/lib/trials/trial';

// What the host itself says, when a trial could not do its work.

export const COULD_NOT_RUN: Finding = {
  stance: 'error',
  title: 'The check couldn’t run',
  detail: 'That may be the software, so it says nothing about the part. Retry, or skip it.',
  again: 'Retry',
  hindrance: 'The check couldn’t run.',
};

export const STILL_WILL_NOT_RUN: Finding = {
  ...COULD_NOT_RUN,
  title: 'It still won’t run',
  detail: 'That can mean a fault. Close any app that may be using the part, then retry.',
  flaw: {
    kind: 'wont_open',
    seen: 'Wouldn’t run, even on a second try.',
    advice: RESTART_ADVICE,
  },
};

export const PAGE_WOULD_NOT_OPEN: Finding = {
  stance: 'error',
  title: 'That page wouldn’t open',
  detail: 'Open it from the phone’s home screen, then come back and retry.',
  again: 'Retry',
};

export const STOPPED_ANSWERING: Flaw = {
  kind: 'no_reading',
  seen: 'The phone listed this part, but it didn’t answer.',
  advice: RESTART_ADVICE,
};
