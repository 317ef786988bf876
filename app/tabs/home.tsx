import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { StorageNotice } from '@/components/history/storage-notice';
import { BuildNotice } from '@/components/home/build-notice';
import { LastScan } from '@/components/home/last-scan';
import { Tiles } from '@/components/home/tiles';
import { UnfinishedScan } from '@/components/runner/resume-prompt';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Mark } from '@/components/ui/mark';
import { Screen } from '@/components/ui/screen';
import { ScreenHead } from '@/components/ui/screen-head';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useApp } from '@/contexts/app-context';
import { useStartScan } from '@/hooks/use-start-scan';

export function HomeScreen() {
  const { model, osVersion } = useApp().phone.identity;
  const navigation = useNavigation();
  const startScan = useStartScan();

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
      <Tiles />
      <StorageNotice />
      <LastScan />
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
