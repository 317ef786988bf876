import { Circle, G, Path } from 'react-native-svg';

import { usePalette } from '@/hooks/use-palette';

import { Figures } from './motion-figures';
import { Stage } from './stage';
import type { SurfaceProps } from './surface-props';

const GLASS = 84;
const BUBBLE = 20;

export function Level({ tilt, figures }: SurfaceProps<'level'>) {
  const palette = usePalette();
  const { x, y } = tilt ?? { x: 0, y: 0 };
  const reach = (GLASS - BUBBLE - 4) / Math.max(1, Math.hypot(x, y));

  return (
    <>
      <Stage
        drawing={
          <>
            <Circle r={GLASS} fill={palette.panel} stroke={palette.ink} strokeWidth={4} />
            <G fill="none" stroke={palette.muted} strokeWidth={1.5}>
              <Circle r={BUBBLE + 6} />
              <Circle r={56} strokeDasharray="3 5" />
              <Path d={`M${-GLASS} 0H${GLASS}M0 ${-GLASS}V${GLASS}`} />
            </G>
            {tilt && (
              <Circle
                cx={x * reach}
                cy={-y * reach}
                r={BUBBLE}
                fill={palette.brand}
                stroke={palette.brandShadow}
                strokeWidth={3}
              />
            )}
          </>
        }
      />
      <Figures {...figures} />
    </>
  );
}
