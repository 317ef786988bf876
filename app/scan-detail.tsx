import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadingScans } from '@/components/history/loading-scans';
import { ExportButtons } from '@/components/report/export-buttons';
import { FullReport } from '@/components/report/full-report';
import { RenameDialog } from '@/components/report/rename-dialog';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHead } from '@/components/ui/screen-head';
import { space } from '@/constants/tokens';
import { useApp } from '@/contexts/app-context';
import { useHistory } from '@/hooks/use-history';
import { useSavedScan } from '@/hooks/use-saved-scan';
import type { CheckId } from '@/lib/model/check';
import { buildReport } from '@/lib/report/report';

import type { StackRoutes } from './routes';

export function ScanDetailScreen({
  navigation,
  route,
}: NativeStackScreenProps<StackRoutes, 'ScanDetail'>) {
  const { scanId } = route.params;
  const { runner } = useApp();
  const { scan, retry, rename } = useSavedScan(scanId);
  const remove = useHistory((history) => history.remove);
  const [renaming, setRenaming] = useState(false);
  const report = scan && typeof scan === 'object' ? buildReport(scan) : null;

  function deleteScan() {
    remove(scanId);
    // Unlike going back, a second press of this leads nowhere further.
    navigation.popTo('Tabs');
  }

  function retest(checkIds: CheckId[]) {
    void runner.start(checkIds, scanId);
    // So that Done leads to the list with the new scan in it, not back to the old one.
    navigation.replace('Scan');
  }

  const actions = (
    <View style={styles.actions}>
      <IconButton icon="pencil" label="Rename scan" onPress={() => setRenaming(true)} />
      <IconButton icon="delete" label="Delete scan" tone="fail" onPress={deleteScan} />
    </View>
  );

  return (
    <Screen
      head={<ScreenHead title="Scan" onBack={navigation.goBack} trailing={report && actions} />}
      foot={report && <ExportButtons report={report} leading />}
    >
      {scan === 'loading' && <LoadingScans />}
      {scan === 'unreadable' && (
        <EmptyState
          icon="database-alert"
          tone="warning"
          title="Couldn’t read this scan"
          detail="Nothing has been changed or deleted."
        >
          <Button label="Try again" onPress={retry} />
        </EmptyState>
      )}
      {scan === null && (
        <EmptyState
          icon="delete-empty"
          title="This scan was deleted"
          detail="Go back to see the scans that are still saved."
        />
      )}
      {scan === 'damaged' && (
        <EmptyState
          icon="file-alert"
          tone="warning"
          title="This scan is damaged"
          detail="What was stored can’t be read. Your other scans are not affected."
        >
          <Button label="Delete scan" kind="danger" onPress={deleteScan} />
        </EmptyState>
      )}
      {report && <FullReport report={report} onRetest={retest} />}
      {report && renaming && (
        <RenameDialog
          title="Rename scan"
          label={report.label}
          rename={rename}
          onClose={() => setRenaming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -space.md },
});
