import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { CategoryTable } from '@/components/compare/category-table';
import { CheckTable } from '@/components/compare/check-table';
import { TotalsCard } from '@/components/compare/totals-card';
import { LoadingScans } from '@/components/history/loading-scans';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHead } from '@/components/ui/screen-head';
import { useComparison } from '@/hooks/use-comparison';

import type { StackRoutes } from './routes';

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
      {comparison === 'loading' && <LoadingScans />}
      {comparison === 'unreadable' && (
        <EmptyState
          icon="database-alert"
          tone="warning"
          title="Couldn’t read these scans"
          detail="Try again, or go back and select two others."
        />
      )}
      {typeof comparison === 'object' && (
        <>
          <TotalsCard comparison={comparison} />
          <CategoryTable categories={comparison.categories} />
          {comparison.checks.length > 0 && <CheckTable checks={comparison.checks} />}
        </>
      )}
    </Screen>
  );
}
