import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { radius, stroke } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { describeMeasure } from '@/lib/model/measures';

import { Readouts } from './readouts';
import type { SurfaceProps } from './surface-props';
import { type Finger, TouchArea } from './touch-area';

/** Wide enough to show round a fingertip. */
const RING = 92;

export function TouchPad({ peak, onTouches, icon }: SurfaceProps<'touchPad'>) {
  const palette = usePalette();
  const [fingers, setFingers] = useState<Finger[]>([]);
  const ring = { borderColor: palette.brand, backgroundColor: palette.brandWash };

  return (
    <>
      <View style={[styles.pad, { backgroundColor: palette.panel, borderColor: palette.muted }]}>
        {fingers.length === 0 && <Icon name={icon} size={72} />}
        {fingers.map(({ x, y }, index) => (
          <View
            key={index}
            style={[styles.ring, ring, { left: x - RING / 2, top: y - RING / 2 }]}
          />
        ))}
        <TouchArea
          testID="touch-pad"
          onFingers={(down) => {
            setFingers(down);
            onTouches?.(down.length);
          }}
        />
      </View>
      <Readouts readouts={[describeMeasure('peakTouches', peak)]} />
    </>
  );
}

const styles = StyleSheet.create({
  pad: {
    height: 200,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: stroke.quiet,
    borderStyle: 'dashed',
    borderRadius: radius.control,
  },
  ring: { position: 'absolute', width: RING, height: RING, borderRadius: RING / 2, borderWidth: 6 },
});
