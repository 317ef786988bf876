import type { IconName } from '@/constants/icons';
import type { PartId } from '@/lib/model/check';
import { type CheckRecord, hasFlaw } from '@/lib/model/record';
import { Connection, type ConnectionTiming } from '@/lib/signals/connection';
import { countOf } from '@/utils/format';

import { doubtful, waiting } from './findings';
import type { Scene } from './scene';
import type { Finding, Rig, Trial } from './trial';
import { onEachReturn, POLL_MS, showChanges } from './watching';

/** A break that only one reading shows is a handover between masts, or a change of USB mode. */
const TIMING: ConnectionTiming = {
  holdMs: 1_200,
  shortestBreakMs: 1.5 * POLL_MS,
  longestBreakMs: 60_000,
};

export const DID_NOT_HOLD = 'The connection didn’t hold.';

export const keepsDropping = (subject: string, dropOuts: number, advice: string, part?: PartId) =>
  doubtful(`${subject} keeps dropping`, advice, {
    again: 'Try again',
    flaw: { kind: 'drops_out', seen: `Dropped out ${dropOuts} times.`, advice, part },
  });

export const withDropOuts = (caption: string, dropOuts: number) =>
  dropOuts > 0 ? `${caption} · ${countOf(dropOuts, 'drop‑out').replace(' ', '\u00A0')}` : caption;

/** In the past tense and unlit, because nothing is being watched. */
export function recallLink(partner: IconName, ifGood: string) {
  return (record: CheckRecord): Scene => {
    const flawed = hasFlaw(record, 'drops_out', 'bad_reading');
    const good = record.grounds !== null && !flawed;
    const caption = flawed ? 'A sign of a fault was seen' : good ? ifGood : 'Not being tested now';
    return { surface: 'link', contact: 'idle', partner, caption, flawed, held: good ? 1 : 0 };
  };
}

interface Link {
  /** Such as "Wi-Fi". */
  subject: string;
  partner: IconName;
  captions: { off: string; on: string };
  /** What to say while it is not connected, or null when it is. */
  whyOff(rig: Rig): Promise<Finding | null>;
  ifSteady: Finding;
  ifDropping: string;
}

/** A trial that follows one connection for as long as its check is shown. */
export function followLink({ subject, partner, captions, whyOff, ...said }: Link): Trial {
  // A radio that switches itself off restarts the trial each time, so the count outlives a run.
  let connection = new Connection(TIMING);

  function judge(off: Finding | null) {
    if (connection.keepsDropping)
      return keepsDropping(subject, connection.dropOuts, said.ifDropping);
    if (connection.isSteady) return said.ifSteady;
    if (!off) return waiting('Seeing that it holds', 'This takes a moment.');
    return connection.hasConnected ? { ...off, hindrance: DID_NOT_HOLD } : off;
  }

  return {
    idle: { surface: 'link', contact: 'seeking', partner, caption: captions.off },
    recall: recallLink(partner, 'It held when tested'),
    async run(rig) {
      const show = showChanges(rig);
      if (connection.keepsDropping) connection = new Connection(TIMING);
      connection.note(false, rig.now());
      void onEachReturn(rig, () => connection.startOver());

      for (;;) {
        const off = await whyOff(rig);
        connection.note(!off, rig.now());
        const { held, dropOuts, keepsDropping: flawed } = connection;
        if (connection.hasConnected) rig.measure({ dropOuts: dropOuts || undefined });
        const caption = withDropOuts(
          off ? captions.off : flawed ? 'Unsteady' : captions.on,
          dropOuts,
        );
        show({
          surface: 'link',
          contact: off ? 'seeking' : 'found',
          partner,
          caption,
          held,
          flawed,
        });
        rig.report(judge(off));
        await rig.wait(POLL_MS);
      }
    },
  };
}
