import type { CheckRecord } from '@/lib/model/record';

import { doubtful } from '../findings';
import type { Action, Rig } from '../trial';
import { type Charger, CHARGERS } from './charger-findings';

/** Takes the user's word for a charger that the system does not name, and lets a slip be undone. */
export function askWhichCharger(rig: Rig, onChange: () => void) {
  const earlier = CHARGERS.findLast((part) => rig.record().parts[part]?.tried === 'user');
  let lastWord: { part: Charger; before?: CheckRecord } | undefined = earlier && { part: earlier };
  let name: Charger | undefined;

  function say(part: Charger) {
    // One connection has one name, so it never stands for both parts.
    if (name) return;
    name = part;
    lastWord = { part, before: rig.record() };
    onChange();
  }

  function undo() {
    if (!lastWord) return;
    const { part, before } = lastWord;
    name = lastWord = undefined;
    rig.markTried(part, before?.parts[part]?.tried ?? null);
    // The wrong name may have cleared a flaw that the other charger had earned.
    for (const flaw of before?.flaws ?? []) {
      if (flaw.part === part) rig.report(doubtful(flaw.seen, undefined, { flaw }));
    }
    onChange();
  }

  return {
    name: () => name,
    forget: () => (name = undefined),
    answers: CHARGERS.map((part): Action => ({
      label: `It’s a ${part}`,
      part,
      onPress: () => say(part),
    })),
    /** Not for a part that is being blamed, or a flaw could be talked away. */
    undoing: (blamed?: string): Action[] =>
      lastWord && lastWord.part !== blamed
        ? [{ label: `It wasn’t a ${lastWord.part}`, onPress: undo }]
        : [],
  };
}
