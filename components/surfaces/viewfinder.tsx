import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { radius, space, stroke } from '@/constants/tokens';
import { useApp } from '@/contexts/app-context';
import { usePalette } from '@/hooks/use-palette';

import type { SurfaceProps } from './surface-props';

/** The width of a camera's whole frame over its height, with the phone upright. */
const FRAME_SHAPE = 3 / 4;
const LEAST_FRAME_HEIGHT = 168;

/** Nothing crops the picture or is drawn over it, where it could hide a spot. */
export function Viewfinder({ icon }: SurfaceProps<'viewfinder'>) {
  const { phone } = useApp();
  const palette = usePalette();
  const [height, setHeight] = useState(LEAST_FRAME_HEIGHT);
  const frame = { height, width: height * FRAME_SHAPE, backgroundColor: palette.line };

  return (
    <View
      style={[styles.room, { backgroundColor: palette.panel }]}
      onLayout={({ nativeEvent: { layout } }) =>
        setHeight(Math.min(layout.height, layout.width / FRAME_SHAPE))
      }
    >
      <View role="img" aria-label="The camera’s picture" style={[styles.picture, frame]}>
        <Icon name={icon} size={72} tone="muted" />
        <View style={StyleSheet.absoluteFill}>
          <phone.Viewfinder />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    flexGrow: 1,
    minHeight: LEAST_FRAME_HEIGHT,
    // Out to the card's outline.
    margin: stroke.lead - space.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card - stroke.lead,
  },
  picture: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
