import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radius, space, stroke } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { useScrollLock } from '@/hooks/use-scroll-lock';
import { MEASURES } from '@/lib/model/measures';
import type { Finger } from '@/lib/trials/display/edge-grid';

import type { SurfaceProps } from './surface-props';
import { TouchArea } from './touch-area';

/** Wide enough to show round a fingertip. */
const RING = 92;

export function TouchPad({ peak, onTouches, icon }: SurfaceProps<'touchPad'>) {
  const palette = usePalette();
  const [fingers, setFingers] = useState<Finger[]>([]);
  const ring = { borderColor: palette.brand, backgroundColor: palette.brandWash };
  const touched = fingers.length > 0;

  useEffect(() => {
    useScrollLock.setState(touched);
    return () => useScrollLock.setState(false);
  }, [touched]);

  return (
    <>
      <View style={[styles.pad, { backgroundColor: palette.panel, borderColor: palette.muted }]}>
        {!touched && <Icon name={icon} size={72} />}
        {fingers.map(({ id, x, y }) => (
          <View key={id} style={[styles.ring, ring, { left: x - RING / 2, top: y - RING / 2 }]} />
        ))}
        <TouchArea
          testID="touch-pad"
          onFingers={(down) => {
            setFingers(down);
            onTouches?.(down.length);
          }}
        />
      </View>
      <View accessible style={styles.count}>
        <Text variant="label" tone="muted" style={styles.label}>
          {MEASURES.peakTouches.label}
        </Text>
        <Text variant="reading">{peak}</Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pad: {
    flexGrow: 1,
    minHeight: 1.5 * RING,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: stroke.quiet,
    borderStyle: 'dashed',
    borderRadius: radius.control,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
  ring: { position: 'absolute', width: RING, height: RING, borderRadius: RING / 2, borderWidth: 6 },
});
