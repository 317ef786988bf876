import { countOf } from '@/utils/format';
import { isWithin } from '@/utils/numbers';

import { asking, doubtful, passing } from '../findings';
import type { Finding } from '../trial';
import { BLANK, COLUMNS, EDGE_CELLS, edgesLeftIn, straysIn, type TouchMap } from './edge-grid';

const FEW_CELLS = EDGE_CELLS.length / 4;
/** A gap as long as the shortest side, without its corners, may just not have been traced. */
const UNTRACED_SIDE = BLANK.repeat(COLUMNS - 2);

const GHOSTS = 'Touches that come by themselves are a fault.';

export const unfinished = (map: TouchMap) => ({
  hindrance: `The grid still had ${countOf(edgesLeftIn(map), 'edge cell')} to trace.`,
});

/** What the blank edge cells come to, if they stay blank. */
export function shortfallIn(map: TouchMap): Pick<Finding, 'flaw' | 'hindrance'> {
  // Twice round, for a gap that spans the first corner.
  const border = [...EDGE_CELLS, ...EDGE_CELLS].map((cell) => map[cell]).join('');
  if (!isWithin(edgesLeftIn(map), 1, FEW_CELLS) || border.includes(UNTRACED_SIDE))
    return unfinished(map);

  const dead = countOf(edgesLeftIn(map), 'edge cell');
  return { flaw: { kind: 'dead_cells', seen: `${dead} felt nothing when the rest were traced.` } };
}

export function judgeMap(map: TouchMap, { outOfTime = false, broken = false }): Finding {
  const missed = edgesLeftIn(map);
  if (missed > 0) {
    const extras = { again: 'Retry', ...shortfallIn(map) };
    return doubtful(
      extras.flaw
        ? `${countOf(missed, 'edge cell')} felt nothing`
        : `${outOfTime ? 'Time is up,' : 'Stopped'} with ${countOf(missed, 'cell')} left`,
      'If a cell stayed grey under your finger, choose Fail. If not, retry.',
      extras,
    );
  }

  // Only the user knows where the finger went, so none of these is a flaw.
  const ask = (question: string, fault: string) =>
    asking(question, `If so, choose Pass. ${fault}`, { again: 'Retry' });
  if (straysIn(map).length > 0) return ask('Did you tap where the dots are?', GHOSTS);
  if (broken)
    return ask('Did you miss the blank cells?', 'If they ignored your finger, choose Fail.');
  if (outOfTime) return ask('Were you touching it all along?', GHOSTS);
  return passing(`Every ${map.includes(BLANK) ? 'edge ' : ''}cell felt your finger.`);
}
