import { Path } from 'react-native-svg';

import { usePalette } from '@/hooks/use-palette';
import type { Vector } from '@/lib/model/hardware';

import { Chart, CHART_WIDTH } from './chart';
import { AXIS_TONES, Figures } from './motion-figures';
import { STAGE_HEIGHT } from './stage';
import type { SurfaceProps } from './surface-props';

/** The lines grow from the left until they have this many steps, and then close up. */
const FEWEST_STEPS = 30;
/** The scale never closes in further, or a still phone's noise would look like movement. */
const SMALLEST_SCALE = 1.5;

const LINES = [
  { axis: 'x', dashes: undefined },
  { axis: 'y', dashes: '8 5' },
  { axis: 'z', dashes: '2 5' },
] as const;

export function Traces({ samples, figures }: SurfaceProps<'traces'>) {
  const palette = usePalette();
  const peak = Math.max(
    SMALLEST_SCALE,
    ...samples.flatMap(({ x, y, z }) => [x, y, z].map(Math.abs)),
  );
  const step = CHART_WIDTH / Math.max(FEWEST_STEPS, samples.length - 1);
  const heightOf = (value: number) => (-value / peak) * (STAGE_HEIGHT / 2 - 4);
  const traceOf = (axis: keyof Vector) =>
    samples
      .map(
        (each, index) =>
          `${index ? 'L' : 'M'}${(index * step).toFixed(1)} ${heightOf(each[axis]).toFixed(1)}`,
      )
      .join('');

  return (
    <>
      <Chart>
        <Path d={`M0 0H${CHART_WIDTH}`} stroke={palette.line} strokeWidth={2} />
        {LINES.map(({ axis, dashes }, at) => (
          <Path
            key={axis}
            d={traceOf(axis)}
            fill="none"
            stroke={palette[AXIS_TONES[at]!]}
            strokeWidth={3}
            strokeDasharray={dashes}
            strokeLinejoin="round"
          />
        ))}
      </Chart>
      <Figures {...figures} />
    </>
  );
}
