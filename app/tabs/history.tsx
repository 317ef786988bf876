import { useNavigation } from '@react-navigation/native';
import { useShallow } from 'zustand/react/shallow';

import { HistoryList } from '@/components/history/history-list';
import { LoadingScans } from '@/components/history/loading-scans';
import { SelectionActions } from '@/components/history/selection-actions';
import { StorageNotice } from '@/components/history/storage-notice';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHead } from '@/components/ui/screen-head';
import { useHistory } from '@/hooks/use-history';
import { useLatestScan } from '@/hooks/use-latest-scan';
import { useStartScan } from '@/hooks/use-start-scan';
import { visibleScans } from '@/lib/history/listing';

const PROMPTS = ['Select two scans to compare', 'Select one more', '2 selected'];

function SavedScans() {
  const navigation = useNavigation();
  const scans = useHistory(useShallow(visibleScans));
  const selected = useHistory((state) => state.selected);
  const clearSelection = useHistory((state) => state.clearSelection);

  function compare() {
    navigation.navigate('Compare', { scanIds: selected as [string, string] });
    clearSelection();
  }

  return (
    <Screen
      scrolls={false}
      head={
        <ScreenHead
          title="History"
          subtitle={PROMPTS[selected.length] ?? `${selected.length} selected. Compare takes two.`}
          trailing={selected.length > 0 && <SelectionActions selected={selected} />}
        />
      }
      foot={
        <Button
          label="Compare"
          icon="compare-horizontal"
          disabled={selected.length !== 2}
          onPress={compare}
        />
      }
    >
      <HistoryList scans={scans} />
    </Screen>
  );
}

export function HistoryScreen() {
  const latest = useLatestScan();
  const hasRows = useHistory((state) => visibleScans(state).length > 0);
  const startScan = useStartScan();

  if (hasRows) return <SavedScans />;
  return (
    <Screen
      head={<ScreenHead title="History" />}
      foot={
        latest !== 'loading' && (
          <Button label="Start a scan" icon="play" onPress={() => startScan()} />
        )
      }
    >
      <StorageNotice />
      {latest === 'loading' && <LoadingScans />}
      {latest === 'none' && (
        <EmptyState
          icon="history"
          title="Run your first scan"
          detail="Save it here to share or compare later."
        />
      )}
    </Screen>
  );
}
