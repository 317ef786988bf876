import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Target } from '@/components/ui/target';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { space, stroke } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { useTypeStyle } from '@/hooks/use-type-style';

import type { TabRoutes } from '../routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home-variant',
  Tests: 'format-list-checks',
  History: 'history',
  Settings: 'cog',
};

/** "Settings", with a margin, is this many times as wide as its font size. */
const WIDEST_LABEL = 6.8;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const labelStyle = useTypeStyle('label', width / state.routes.length / WIDEST_LABEL);
  const bar = { borderColor: palette.brand, backgroundColor: palette.ground };

  return (
    <View role="tablist" style={[styles.bar, bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const selected = index === state.index;
        const tone = selected ? 'brand' : 'muted';
        return (
          <Target
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={({ pressed }) => [styles.tab, pressed && { backgroundColor: palette.brandWash }]}
          >
            {selected && <View style={[styles.notch, { backgroundColor: palette.brand }]} />}
            <Icon name={ICONS[name as keyof TabRoutes]} size={26} tone={tone} />
            <Text tone={tone} style={labelStyle}>
              {name}
            </Text>
          </Target>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: stroke.lead },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: space.sm },
  notch: { position: 'absolute', top: 0, width: 32, height: stroke.lead },
});
