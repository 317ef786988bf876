import { StyleSheet, View } from 'react-native';
import { Circle, G, Path } from 'react-native-svg';

import { stroke } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Figures } from './motion-figures';
import { Stage } from './stage';
import type { SurfaceProps } from './surface-props';

const RIM = 84;
const BUBBLE = 21;

function Glass() {
  const palette = usePalette();
  return (
    <>
      <Circle r={RIM} fill={palette.panel} stroke={palette.ink} strokeWidth={4} />
      <G fill="none" stroke={palette.muted} strokeWidth={1.5}>
        <Circle r={BUBBLE + 5} />
        <Circle r={56} strokeDasharray="3 5" />
        <Path d={`M${-RIM} 0H${RIM}M0 ${-RIM}V${RIM}`} />
      </G>
    </>
  );
}

/** Made once, so that a sample only moves the bubble. */
const GLASS = <Glass />;

export function Level({ tilt, figures }: SurfaceProps<'level'>) {
  const { brand, brandShadow } = usePalette();
  const { x, y } = tilt ?? { x: 0, y: 0 };
  const reach = (RIM - BUBBLE - 3) / Math.max(1, Math.hypot(x, y));
  const transform = [{ translateX: x * reach }, { translateY: -y * reach }];

  return (
    <>
      <Stage drawing={GLASS}>
        {tilt && (
          <View
            style={[styles.bubble, { backgroundColor: brand, borderColor: brandShadow, transform }]}
          />
        )}
      </Stage>
      <Figures {...figures} />
    </>
  );
}

const styles = StyleSheet.create({
  bubble: {
    width: 2 * BUBBLE,
    height: 2 * BUBBLE,
    borderRadius: BUBBLE,
    borderWidth: stroke.button,
  },
});
