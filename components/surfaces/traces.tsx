import { Path } from 'react-native-svg';

import { usePalette } from '@/hooks/use-palette';
import type { Vector } from '@/lib/model/hardware';
import { TRACE_SAMPLES } from '@/lib/trials/sensors/motion';

import { Chart, CHART_WIDTH } from './chart';
import { AXES, axisReadouts, Readouts } from './readouts';
import { STAGE_HEIGHT } from './stage';
import type { SurfaceProps } from './surface-props';

const STEP = CHART_WIDTH / (TRACE_SAMPLES - 1);
/** The scale never closes in further, or a still phone's noise would look like movement. */
const SMALLEST_SCALE = 1.5;

export function Traces({ samples }: SurfaceProps<'traces'>) {
  const palette = usePalette();
  const peak = Math.max(
    SMALLEST_SCALE,
    ...samples.flatMap(({ x, y, z }) => [x, y, z].map(Math.abs)),
  );
  const heightOf = (value: number) => (-value / peak) * (STAGE_HEIGHT / 2 - 4);
  const traceOf = (axis: keyof Vector) =>
    samples
      .map((each, index) => `${index ? 'L' : 'M'}${index * STEP} ${heightOf(each[axis])}`)
      .join('');

  return (
    <>
      <Chart>
        <Path d={`M0 0H${CHART_WIDTH}`} stroke={palette.line} strokeWidth={2} />
        {AXES.map(({ axis, tone, dashes }) => (
          <Path
            key={axis}
            d={traceOf(axis)}
            fill="none"
            stroke={palette[tone]}
            strokeWidth={3}
            strokeDasharray={dashes}
            strokeLinejoin="round"
          />
        ))}
      </Chart>
      <Readouts readouts={axisReadouts(samples.at(-1), 'rad/s')} />
    </>
  );
}
