import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { CATEGORIES } from '@/data/categories';
import { type ComparedCategory, mapPair } from '@/lib/compare/compare-scans';
import { speakChange } from '@/lib/compare/wording';
import { NOT_TESTED } from '@/lib/report/report';

import { ChangeMark } from './change-mark';
import { Columns, Row, speakPair, Table } from './table';

function CategoryRow({ category, scores, change }: ComparedCategory) {
  const { shortTitle } = CATEGORIES[category];
  const shown = mapPair(scores, (score) => score ?? NOT_TESTED);
  const values = mapPair(shown, (value) => {
    const scored = typeof value === 'number';
    return (
      <Text variant={scored ? 'strong' : 'small'} tone={scored ? 'ink' : 'muted'} centred>
        {value}
      </Text>
    );
  });

  return (
    <Row spoken={speakPair(shortTitle, shown) + (change ? `, ${speakChange(change)}` : '')}>
      <Columns
        title={<Text variant="smallStrong">{shortTitle}</Text>}
        values={values}
        mark={change && <ChangeMark change={change} />}
      />
    </Row>
  );
}

export function CategoryTable({ categories }: { categories: ComparedCategory[] }) {
  return (
    <Section title="By category">
      <Table label="Categories">
        {categories.map((compared) => (
          <CategoryRow key={compared.category} {...compared} />
        ))}
      </Table>
      {categories.some(({ change }) => change?.fromCoverage) && (
        <Text variant="small" tone="muted">
          A grey arrow means that the score moved only because different checks were tested.
        </Text>
      )}
    </Section>
  );
}
