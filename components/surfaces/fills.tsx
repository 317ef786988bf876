import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { HoldPresses, Target } from '@/components/ui/target';
import { Text } from '@/components/ui/text';
import { radius, space, stroke } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Cover } from './cover';
import { LEAST_HEIGHT } from './stage';
import type { SurfaceProps } from './surface-props';

const HINT_MS = 1_200;
const SEEN = { name: 'eye-check', tone: 'brand' } as const;
const UNSEEN = { name: 'circle-outline', tone: 'muted' } as const;

export function Fills({ fills, seen, cover }: SurfaceProps<'fills'>) {
  const palette = usePalette();
  const showing = cover && fills[cover.index];

  return (
    <View aria-hidden style={styles.swatches}>
      {fills.map(({ name, colours }, index) => (
        <View key={name} style={styles.column}>
          <LinearGradient colors={colours} style={[styles.swatch, { borderColor: palette.ink }]} />
          <Icon {...(index < seen ? SEEN : UNSEEN)} size={20} />
        </View>
      ))}
      {showing && (
        <Cover onBack={cover.onLeave}>
          <LinearGradient colors={showing.colours} style={StyleSheet.absoluteFill} />
          <Hint
            key={cover.index}
            title={`${showing.name} · ${cover.index + 1} of ${fills.length}`}
          />
          {/* A double tap would count a screen as seen. */}
          <HoldPresses since={cover.index}>
            <Target
              testID="fill"
              role="button"
              aria-label={`${showing.name} screen. Next`}
              onPress={cover.onNext}
              style={StyleSheet.absoluteFill}
            />
          </HoldPresses>
        </Cover>
      )}
    </View>
  );
}

/** Soon gone, so that it hides no dead pixel. */
function Hint({ title }: { title: string }) {
  const [shown, setShown] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setShown(false), HINT_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!shown) return null;
  return (
    <Card aria-hidden style={styles.hint}>
      <Text variant="button" centred>
        {title}
      </Text>
      <Text variant="small" tone="muted" centred>
        Tap to go on
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  swatches: { flexGrow: 1, minHeight: LEAST_HEIGHT, flexDirection: 'row', gap: space.sm },
  column: { flex: 1, alignItems: 'center', gap: space.sm },
  swatch: { flex: 1, width: '100%', borderWidth: stroke.button, borderRadius: radius.card },
  hint: { margin: space.page },
});
