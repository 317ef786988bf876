import { Text } from '@/components/ui/text';
import { CATEGORIES } from '@/data/categories';
import type { ComparedCategory } from '@/lib/compare/compare-scans';
import { mapPair } from '@/lib/compare/pair';
import { speakArrow } from '@/lib/compare/wording';

import { ArrowMark } from './arrow-mark';
import { Columns, NOTHING, Row, speakPair, Table } from './table';

function CategoryRow({ category, scores, arrow }: ComparedCategory) {
  const { shortTitle } = CATEGORIES[category];
  const spoken = mapPair(scores, (score) => score ?? 'not tested');
  const values = mapPair(scores, (score) => (
    <Text variant="strong" tone={score === null ? 'muted' : 'ink'} centred>
      {score ?? NOTHING}
    </Text>
  ));

  return (
    <Row spoken={speakPair(shortTitle, spoken) + (arrow ? `, ${speakArrow(arrow)}` : '')}>
      <Columns title={shortTitle} values={values} mark={arrow && <ArrowMark arrow={arrow} />} />
    </Row>
  );
}

export const CategoryTable = ({ categories }: { categories: ComparedCategory[] }) => (
  <Table title="By category">
    {categories.map((compared) => (
      <CategoryRow key={compared.category} {...compared} />
    ))}
  </Table>
);
