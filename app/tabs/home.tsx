import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { StorageNotice } from '@/components/history/storage-notice';
import { BuildNotice } from '@/components/home/build-notice';
import { LastScan } from '@/components/home/last-scan';
import { Tiles } from '@/components/home/tiles';
import { ToDoPanel } from '@/components/home/to-do-panel';
import { UnfinishedScan } from '@/components/runner/resume-prompt';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Mark } from '@/components/ui/mark';
import { Screen } from '@/components/ui/screen';
import { ScreenHead } from '@/components/ui/screen-head';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useApp } from '@/contexts/app-context';
import { useRoom } from '@/hooks/use-room';
import { useStartScan } from '@/hooks/use-start-scan';

/** As low as the panel can sit and still be seen without scrolling. */
function useBlocksAbovePanel() {
  const room = useRoom().height / useWindowDimensions().fontScale;
  return room >= 830 ? 3 : room >= 610 ? 1 : 0;
}

export function HomeScreen() {
  const { model, osVersion } = useApp().phone.identity;
  const navigation = useNavigation();
  const startScan = useStartScan();
  // Keyed, so that the panel keeps its dialog and its ticks when the window changes size.
  const blocks = [<Tiles key="tiles" />, <StorageNotice key="notice" />, <LastScan key="last" />];
  blocks.splice(useBlocksAbovePanel(), 0, <ToDoPanel key="panel" />);

  return (
    <Screen
      head={<ScreenHead title="Onceover" subtitle={`${model} · ${osVersion}`} leading={<Mark />} />}
      foot={
        <>
          <Button label="Full scan" icon="play" onPress={() => startScan()} />
          <Button
            label="Pick tests"
            kind="outline"
            onPress={() => navigation.navigate('Tabs', { screen: 'Tests' })}
          />
        </>
      }
    >
      <BuildNotice />
      <UnfinishedScan />
      {blocks}
      <View style={styles.promise}>
        <Icon name="shield-lock" size={18} tone="muted" />
        <Text variant="small" tone="muted" style={styles.words}>
          Works offline. Results stay on this phone.
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  promise: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: space.xs },
  words: { flex: 1 },
});
