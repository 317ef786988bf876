import { describeMeasured, type Measured } from '@/lib/model/measures';

import { doubtful } from './findings';
import type { Finding, Rig, Trial } from './trial';

export interface Gauged {
  finding: Finding;
  measured: Measured;
  /** Where the reading and its limit lie on the arc, from 0 to 1. */
  share: number;
  limit?: number;
}

/** A trial that takes one reading and shows it on a gauge. Null means the phone has none to give. */
export const readOnGauge = (take: (rig: Rig) => Promise<Gauged | null>): Trial => ({
  idle: { surface: 'gauge', share: 0, readouts: [] },
  async run(rig) {
    const gauged = await take(rig);
    if (!gauged) return rig.end('unsupported');
    showOnGauge(rig, gauged);
  },
});

export function showOnGauge(rig: Rig, { finding, measured, share, limit }: Gauged) {
  rig.measure(measured);
  const readouts = describeMeasured(measured);
  rig.show({ surface: 'gauge', share, limit, readouts });
  const worthRepeating = finding.stance === 'fail' || finding.stance === 'doubt';
  rig.report(worthRepeating ? { ...finding, again: 'Read again' } : finding);
}

export const implausible = (measured: Measured = {}): Gauged => ({
  finding: doubtful(
    'The reading can’t be right',
    'Read it again. If it stays like this, that can mean a fault.',
    { flaw: { kind: 'implausible', seen: 'Gave a reading that can’t be right.' } },
  ),
  measured,
  share: 0,
});
