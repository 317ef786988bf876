import { G, Path, Rect } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import { usePalette } from '@/hooks/use-palette';
import { isHeadphones } from '@/lib/trials/audio/scenes';

import { Caption, pointAt, Stage } from './stage';
import type { SurfaceProps } from './surface-props';
import { Token } from './token';

/** Arcs round the centre, facing `degrees` clockwise from the top. */
const wavesAt = (degrees: number, spread: number, radii: number[]) =>
  radii
    .map((radius) => {
      const [from, to] = [pointAt(radius, degrees - spread), pointAt(radius, degrees + spread)];
      return `M${from.x} ${from.y}A${radius} ${radius} 0 0 1 ${to.x} ${to.y}`;
    })
    .join('');

const LEFT_WAVES = { d: wavesAt(270, 36, [60, 84, 108]), strokeWidth: 10 };
const TOP_WAVES = { d: wavesAt(0, 30, [58, 71, 84]), strokeWidth: 7 };
const PHONE_BODY = { x: -25, y: -43, width: 50, height: 86, rx: 9, strokeWidth: 4 };

export function Sound({ output, playing, caption, icon }: SurfaceProps<'sound'>) {
  const palette = usePalette();
  const worn = isHeadphones(output);
  const waves = worn ? LEFT_WAVES : TOP_WAVES;
  const colourOf = (side: string) =>
    playing === side || playing === 'both' ? palette.brand : palette.line;

  return (
    <>
      <Stage
        drawing={
          <G fill="none">
            <Path {...waves} stroke={colourOf('left')} />
            {output !== 'earpiece' && (
              <Path {...waves} transform="rotate(180)" stroke={colourOf('right')} />
            )}
            {!worn && <Rect {...PHONE_BODY} fill={palette.panel} stroke={palette.ink} />}
          </G>
        }
      >
        {worn ? <Token icon={icon} lit={playing !== undefined} /> : <Icon name={icon} size={30} />}
      </Stage>
      <Caption>{caption}</Caption>
    </>
  );
}
