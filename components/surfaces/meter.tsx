import { Path } from 'react-native-svg';

import { usePalette } from '@/hooks/use-palette';
import { METER_BARS } from '@/lib/trials/audio/scenes';

import { Chart, CHART_WIDTH } from './chart';
import { Caption, STAGE_HEIGHT } from './stage';
import type { SurfaceProps } from './surface-props';

const PITCH = CHART_WIDTH / METER_BARS;

function barAt(level: number, index: number) {
  // Squared, so that speech stands well clear of a room's hum.
  const height = Math.max(6, Math.round(level ** 2 * STAGE_HEIGHT));
  return `M${(index + 0.5) * PITCH} ${-height / 2}v${height}`;
}

const RESTING = Array.from({ length: METER_BARS }, (_, index) => barAt(0, index)).join('');

export function Meter({ levels, caption }: SurfaceProps<'meter'>) {
  const palette = usePalette();
  return (
    <>
      <Chart>
        <Path d={RESTING} stroke={palette.line} strokeWidth={PITCH * 0.65} />
        <Path d={levels.map(barAt).join('')} stroke={palette.brand} strokeWidth={PITCH * 0.65} />
      </Chart>
      <Caption>{caption}</Caption>
    </>
  );
}
