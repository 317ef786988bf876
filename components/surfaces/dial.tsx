import { Circle, G, Path } from 'react-native-svg';

import { usePalette } from '@/hooks/use-palette';

import { Figures } from './motion-figures';
import { spoke, Stage } from './stage';
import type { SurfaceProps } from './surface-props';

const RIM = 84;

const ticks = (count: number, length: number) =>
  Array.from({ length: count }, (_, at) =>
    spoke(RIM - 6 - length, RIM - 6, (360 * at) / count),
  ).join('');

const FINE_TICKS = ticks(36, 7);
const QUARTER_TICKS = ticks(4, 13);

/** It has no letters: the reading is not calibrated, so the needle does not claim to be north. */
function Face() {
  const palette = usePalette();
  return (
    <>
      <Circle r={RIM} fill={palette.panel} stroke={palette.ink} strokeWidth={4} />
      <Path d={FINE_TICKS} stroke={palette.muted} strokeWidth={2} />
      <Path d={QUARTER_TICKS} stroke={palette.ink} strokeWidth={5} />
      <Path d="M0 -58L15 0H-15z" fill={palette.brand} />
      <Path d="M0 58L15 0H-15z" fill={palette.muted} />
      <Circle r={7} fill={palette.ground} stroke={palette.ink} strokeWidth={3} />
    </>
  );
}

/** Made once, so that a sample only turns it. */
const FACE = <Face />;

export function Dial({ degrees, figures }: SurfaceProps<'dial'>) {
  return (
    <>
      <Stage drawing={<G transform={`rotate(${degrees.toFixed(1)})`}>{FACE}</G>} />
      <Figures {...figures} />
    </>
  );
}
