import { describeMeasured, type Measured } from '@/lib/model/measures';
import { hasMisbehaved } from '@/lib/model/record';

import { doubtful } from './findings';
import type { Scene } from './scene';
import type { Finding, Rig, Trial } from './trial';
import { showChanges } from './watching';

const REREAD_MS = 500;

export const READ_AGAIN = 'Read again';
export const IF_IT_STAYS = 'Read it again. If it stays like this, that can mean a fault.';

export interface Gauged {
  finding: Finding;
  measured: Measured;
}

export interface Scale {
  /** Where a reading lies on the arc, from 0 to 1. */
  place(measured: Measured): number;
  limit?: number;
}

export const gaugeScene = ({ place, limit }: Scale, measured: Measured, flawed = false) =>
  ({
    surface: 'gauge',
    share: place(measured),
    limit,
    flawed,
    readouts: describeMeasured(measured),
  }) satisfies Scene;

/** What a gauge shows while its trial is not running. */
export const restingGauge = (scale: Scale): Pick<Trial, 'idle' | 'recall'> => ({
  idle: gaugeScene(scale, {}),
  recall: (record) => gaugeScene(scale, record.measured, hasMisbehaved(record)),
});

/**
 * A trial that shows a reading on a gauge and, unless it is taken `once`, keeps it up to date.
 * Null means that the phone has none to give.
 */
export const readOnGauge = (
  { once, ...scale }: Scale & { once?: boolean },
  take: (rig: Rig) => Promise<Gauged | null>,
): Trial => ({
  ...restingGauge(scale),
  async run(rig) {
    const show = showChanges(rig);
    function present({ finding, measured }: Gauged) {
      rig.measure(measured);
      show(gaugeScene(scale, measured, Boolean(finding.flaw)));
      rig.report(finding.stance === 'pass' ? finding : { ...finding, again: READ_AGAIN });
    }

    let latest = await take(rig);
    if (!latest) return rig.end('unsupported');
    present(latest);
    if (once) return;

    for (;;) {
      await rig.wait(REREAD_MS);
      const before: Gauged | null = latest;
      latest = await take(rig);
      // It takes two readings alike to change the finding, and a flaw so confirmed stays on show.
      if (!latest || latest.finding.title !== before?.finding.title) continue;
      present(latest);
      if (latest.finding.flaw) return;
    }
  },
});

/** `figure` is what the phone gave, where that can be put in words. */
export const implausible = (figure?: string) =>
  doubtful('The reading can’t be right', IF_IT_STAYS, {
    again: READ_AGAIN,
    flaw: {
      kind: 'implausible',
      seen: figure
        ? `Read ${figure}, which can’t be right.`
        : 'Gave a reading that can’t be right.',
    },
  });
