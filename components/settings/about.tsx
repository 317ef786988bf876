import { StyleSheet, View } from 'react-native';

import config from '@/app.json';
import { Banner } from '@/components/ui/banner';
import { Mark } from '@/components/ui/mark';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { DISCLAIMER } from '@/constants/wording';

export function About() {
  return (
    <>
      <Banner
        icon="shield-lock"
        tone="brand"
        title="Private and offline"
        detail="No internet, accounts, ads or tracking. Results stay on this phone unless you share them. The camera, microphone, location and Bluetooth are used only during their own checks."
      />
      <Banner icon="information" tone="brand" title="What a result means" detail={DISCLAIMER} />
      <View style={styles.version}>
        <Mark size={28} />
        <Text variant="small" tone="muted" style={styles.words}>
          {`Onceover, version ${config.expo.version}`}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  version: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingTop: space.xs,
  },
  words: { flexShrink: 1 },
});
