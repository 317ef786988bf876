import { StyleSheet, type ViewProps } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/card';
import { ChoiceRow } from '@/components/ui/choice-row';
import { Text } from '@/components/ui/text';
import { stroke } from '@/constants/tokens';
import { useApp } from '@/contexts/app-context';
import { CATEGORIES } from '@/data/categories';
import { CHECKS } from '@/data/checks';
import { usePalette } from '@/hooks/use-palette';
import type { Category } from '@/lib/model/check';
import { type Availability, isAvailable } from '@/lib/model/verdict';

import { CategoryHead } from './category-head';
import { CheckChoice } from './check-choice';

interface CategoryCardProps extends Pick<ViewProps, 'onLayout'> {
  category: Category;
  availability: Availability;
  expanded: boolean;
  lead: boolean;
  onToggle(): void;
}

export function CategoryCard({
  category,
  availability,
  expanded,
  onToggle,
  ...card
}: CategoryCardProps) {
  const palette = usePalette();
  const { picked, pick, drop } = useStore(useApp().selection);

  const rows = CHECKS.flatMap((check) => {
    const verdict = availability[check.id];
    return check.category === category && verdict
      ? [{ check, verdict, checked: picked.includes(check.id) }]
      : [];
  });
  const selectable = rows.filter((row) => isAvailable(row.verdict)).map((row) => row.check.id);
  const selected = rows.filter((row) => row.checked).length;
  const allSelected = selected === selectable.length;

  return (
    <Card style={{ paddingVertical: 0 }} {...card}>
      <CategoryHead
        category={category}
        verdicts={rows.map((row) => row.verdict)}
        selected={selected}
        expanded={expanded}
        onPress={onToggle}
      />
      {expanded && selectable.length > 0 && (
        <ChoiceRow
          label={`Select all in ${CATEGORIES[category].title}`}
          checked={allSelected || (selected > 0 && 'mixed')}
          onPress={() => (allSelected ? drop : pick)(selectable)}
          style={[styles.all, { borderColor: palette.line }]}
        >
          <Text variant="label" tone="brand">
            Select all
          </Text>
        </ChoiceRow>
      )}
      {expanded &&
        rows.map((row) => (
          <CheckChoice
            key={row.check.id}
            {...row}
            onPress={() => (row.checked ? drop : pick)([row.check.id])}
          />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  all: { borderTopWidth: stroke.quiet },
});
