import { Circle } from 'react-native-svg';

import { usePalette } from '@/hooks/use-palette';

import { Readouts } from './readouts';
import { pointAt, Stage, STAGE_HEIGHT } from './stage';
import type { SurfaceProps } from './surface-props';
import { Token } from './token';

const [INNER, OUTER] = [58, 80];
const MOST_BLIPS = 24;
/** Spreads any number of blips evenly. A blip is a count, not a bearing. */
const GOLDEN_ANGLE = 137.5;

export function Radar({ contact, blips, readouts, icon }: SurfaceProps<'radar'>) {
  const palette = usePalette();
  const places = Array.from({ length: Math.min(blips, MOST_BLIPS) }, (_, index) =>
    pointAt(index % 2 ? INNER : OUTER, 40 + index * GOLDEN_ANGLE),
  );

  return (
    <>
      <Stage
        drawing={
          <>
            {[INNER, OUTER].map((radius) => (
              <Circle key={radius} r={radius} fill="none" stroke={palette.line} strokeWidth={2} />
            ))}
            {places.map(({ x, y }, index) => (
              <Circle key={index} cx={x} cy={y} r={6} fill={palette.brand} />
            ))}
          </>
        }
      >
        <Token
          icon={icon}
          lit={contact === 'found'}
          ripple={contact === 'seeking' && STAGE_HEIGHT}
        />
      </Stage>
      <Readouts readouts={readouts} />
    </>
  );
}
