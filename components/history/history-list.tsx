import { FlatList, type ListRenderItem, StyleSheet, View } from 'react-native';

import { screenContentStyle } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { space, TOUCH_TARGET } from '@/constants/tokens';
import { useHistory } from '@/hooks/use-history';
import { isDamaged, type ListedScan } from '@/lib/storage/repository';

import { DamagedRow } from './damaged-row';
import { HistoryRow } from './history-row';
import { LoadingScans } from './loading-scans';
import { StorageNotice } from './storage-notice';

const renderRow: ListRenderItem<ListedScan> = ({ item }) => (
  <View style={styles.cell}>
    {isDamaged(item) ? <DamagedRow scan={item} /> : <HistoryRow summary={item} />}
  </View>
);

function ListEnd() {
  const hasMore = useHistory((state) => state.hasMore);
  const failed = useHistory((state) => state.problem !== null);

  if (failed) return <StorageNotice />;
  if (hasMore) return <LoadingScans />;
  return (
    <Text variant="small" tone="muted" centred>
      Swipe a scan left to delete it.
    </Text>
  );
}

export function HistoryList({ scans }: { scans: ListedScan[] }) {
  const loadMore = useHistory((state) => state.loadMore);

  return (
    <FlatList
      testID="history-list"
      data={scans}
      renderItem={renderRow}
      initialNumToRender={7}
      maxToRenderPerBatch={5}
      windowSize={5}
      onEndReached={() => loadMore()}
      ListFooterComponent={ListEnd}
      ListFooterComponentStyle={styles.end}
      contentContainerStyle={[screenContentStyle, styles.gapless]}
    />
  );
}

const styles = StyleSheet.create({
  // The list estimates unmounted rows from its cells' heights, so the spacing must be inside them.
  gapless: { gap: 0 },
  cell: { paddingBottom: space.md },
  // As tall as the undo toast, so that the last row can be scrolled clear of it.
  end: { minHeight: TOUCH_TARGET },
});
