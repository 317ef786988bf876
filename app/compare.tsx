import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { CategoryTable } from '@/components/compare/category-table';
import { CheckTable } from '@/components/compare/check-table';
import { PartLists } from '@/components/compare/part-lists';
import { TotalsCard } from '@/components/compare/totals-card';
import { LoadingScans } from '@/components/history/loading-scans';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHead } from '@/components/ui/screen-head';
import { useComparison } from '@/hooks/use-comparison';

import type { StackRoutes } from './routes';

const SETBACKS = {
  unreadable: {
    icon: 'database-alert',
    title: 'Couldn’t read these scans',
    detail: 'Try again, or go back and select two others.',
  },
  damaged: {
    icon: 'file-alert',
    title: 'One of these scans is damaged',
    detail:
      'What was stored can’t be read. Open each in History to see which, or select two others.',
  },
  deleted: {
    icon: 'delete-empty',
    title: 'One of these scans was deleted',
    detail: 'Select two others in History.',
  },
} as const;

export function CompareScreen({
  navigation,
  route,
}: NativeStackScreenProps<StackRoutes, 'Compare'>) {
  const { comparison, retry } = useComparison(route.params.scanIds);

  return (
    <Screen
      head={<ScreenHead title="Compare" onBack={navigation.goBack} />}
      foot={comparison === 'unreadable' && <Button label="Try again" onPress={retry} />}
    >
      {comparison === 'loading' ? (
        <LoadingScans />
      ) : typeof comparison === 'string' ? (
        <EmptyState tone="warning" {...SETBACKS[comparison]} />
      ) : (
        <>
          <TotalsCard comparison={comparison} />
          <PartLists comparison={comparison} />
          {comparison.categories.length > 0 && <CategoryTable categories={comparison.categories} />}
          {comparison.checks.length > 0 && <CheckTable checks={comparison.checks} />}
        </>
      )}
    </Screen>
  );
}
