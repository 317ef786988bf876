import { Circle, Path, Rect } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import { usePalette } from '@/hooks/use-palette';

import { Caption, Stage } from './stage';
import type { SurfaceProps } from './surface-props';

const PHONE_BODY = { x: -44, y: -84, width: 88, height: 168, rx: 14, strokeWidth: 4 };

const KEYS = [
  { button: 'volumeUp', x: -58, y: -52, height: 30 },
  { button: 'volumeDown', x: -58, y: -16, height: 30 },
  { button: 'power', x: 48, y: -40, height: 40 },
] as const;

const SHAKES = [-96, -72, 64, 88].map((x) => `M${x} -40l8 16l-8 16l8 16l-8 16l8 16`).join('');

export function Handset({ pressed, covered, buzzing, caption, icon }: SurfaceProps<'handset'>) {
  const palette = usePalette();
  const colourOf = (active: boolean | undefined) => (active ? palette.brand : palette.line);

  return (
    <>
      <Stage
        drawing={
          <>
            {pressed &&
              KEYS.map(({ button, ...place }) => (
                <Rect
                  key={button}
                  {...place}
                  width={10}
                  rx={3}
                  fill={colourOf(pressed.includes(button))}
                />
              ))}
            {buzzing !== undefined && (
              <Path
                d={SHAKES}
                fill="none"
                stroke={colourOf(buzzing)}
                strokeWidth={5}
                strokeLinejoin="round"
              />
            )}
            <Rect
              {...PHONE_BODY}
              fill={covered ? palette.brand : palette.panel}
              stroke={palette.ink}
            />
            <Circle cy={-70} r={4} fill={palette.ink} />
          </>
        }
      >
        <Icon name={icon} size={48} tone={covered ? 'onBrand' : 'brand'} />
      </Stage>
      {caption !== undefined && <Caption>{caption}</Caption>}
    </>
  );
}
