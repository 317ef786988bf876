import { countOf } from '@/utils/format';

import { asking, doubtful, passing } from '../findings';
import type { Finding } from '../trial';
import {
  BLANK,
  blankAmong,
  COLUMNS,
  EDGE_CELLS,
  MIDDLE_CELLS,
  straysIn,
  type TouchMap,
} from './edge-grid';

/** Up to this share of cells, the blank ones stand out from the rest. */
const FEW = 1 / 4;
/** A gap as long as the shortest side, without its corners, may just not have been traced. */
const UNTRACED_SIDE = BLANK.repeat(COLUMNS - 2);

function hasFewBlank(cells: number[], map: TouchMap) {
  const { length } = blankAmong(cells, map);
  return length > 0 && length <= FEW * cells.length;
}

export const unfinished = (map: TouchMap) => ({
  hindrance: `The grid still had ${countOf(blankAmong(EDGE_CELLS, map).length, 'edge cell')} to trace.`,
});

/** What the blank edge cells come to, if they stay blank. */
export function shortfallIn(map: TouchMap): Pick<Finding, 'flaw' | 'hindrance'> {
  // Twice round, for a gap that spans the first corner.
  const border = [...EDGE_CELLS, ...EDGE_CELLS].map((cell) => map[cell]).join('');
  if (!hasFewBlank(EDGE_CELLS, map) || border.includes(UNTRACED_SIDE)) return unfinished(map);

  const dead = countOf(blankAmong(EDGE_CELLS, map).length, 'edge cell');
  return { flaw: { kind: 'dead_cells', seen: `${dead} felt nothing when the rest were traced.` } };
}

export function judgeMap(map: TouchMap, outOfTime = false): Finding {
  const missed = blankAmong(EDGE_CELLS, map).length;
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

  // Only the user knows where the finger went, so neither of these is a flaw.
  const again = { again: 'Retry' };
  if (straysIn(map).length > 0) {
    const detail = 'If so, choose Pass. Touches that come by themselves are a fault.';
    return asking('Did you tap the dotted cells?', detail, again);
  }
  if (hasFewBlank(MIDDLE_CELLS, map)) {
    const detail = 'If so, choose Pass. If they stayed blank under it, choose Fail.';
    return asking('Did your finger miss the blank cells?', detail, again);
  }
  return passing(`Every ${map.includes(BLANK) ? 'edge ' : ''}cell felt your finger.`);
}
