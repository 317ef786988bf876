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
function usePanelPlace() {
  const room = useRoom().height / useWindowDimensions().fontScale;
  return room >= 830 ? 'bottom' : room >= 630 ? 'middle' : 'top';
}

export function HomeScreen() {
  const { model, osVersion } = useApp().phone.identity;
  const navigation = useNavigation();
  const startScan = useStartScan();
  const panelPlace = usePanelPlace();
  const panelAt = (place: typeof panelPlace) => place === panelPlace && <ToDoPanel />;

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
      {panelAt('top')}
      <Tiles />
      <StorageNotice />
      {panelAt('middle')}
      <LastScan />
      {panelAt('bottom')}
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
