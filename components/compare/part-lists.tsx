import { Text } from '@/components/ui/text';
import { hasMoved } from '@/lib/compare/compare-parts';
import type { Comparison, RootCause } from '@/lib/compare/compare-scans';
import { listsOf, notesOn, titleOf } from '@/lib/compare/wording';

import { OutcomeLine, speakOutcomes } from './outcome-line';
import { Row, Table } from './table';

function PartRow({ cause }: { cause: RootCause }) {
  const { sides, trend } = cause;
  const [title, notes] = [titleOf(cause), notesOn(cause)];

  return (
    <Row
      spoken={[`${speakOutcomes(title, sides)}.`, ...notes].join(' ')}
      highlighted={hasMoved(trend)}
    >
      <OutcomeLine title={title} sides={sides} trend={trend} />
      {notes.map((note) => (
        <Text key={note} variant="small" tone="muted">
          {note}
        </Text>
      ))}
    </Row>
  );
}

export const PartLists = ({ comparison }: { comparison: Comparison }) =>
  listsOf(comparison).map(({ title, rows }) => (
    <Table key={title} title={title}>
      {rows.map((cause) => (
        <PartRow key={titleOf(cause)} cause={cause} />
      ))}
    </Table>
  ));
