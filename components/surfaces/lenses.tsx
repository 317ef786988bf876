import { Circle, G, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/hooks/use-palette';

import { Stage } from './stage';
import type { SurfaceProps } from './surface-props';

const MAIN_LENS = { cx: -52, cy: -34 };
const EXTRA_LENSES = [
  { cx: -52, cy: 20 },
  { cx: -4, cy: -7 },
];

/** The top of the phone's back, where each extra lens lights up once it is tried. */
export function Lenses({ tried }: SurfaceProps<'lenses'>) {
  const palette = usePalette();
  const lenses = [
    { place: MAIN_LENS, fill: palette.muted },
    ...tried.map((done, at) => ({
      place: EXTRA_LENSES[at],
      fill: done ? palette.brand : palette.line,
    })),
  ];

  return (
    <Stage
      drawing={
        <G stroke={palette.ink} strokeWidth={4} strokeLinecap="round">
          <Path d="M-100 84V-46a36 36 0 0 1 36-36H64a36 36 0 0 1 36 36V84" fill={palette.panel} />
          <Rect x={-86} y={-68} width={116} height={122} rx={26} fill={palette.ground} />
          {lenses.map(({ place, fill }, index) => (
            <G key={index}>
              <Circle {...place} r={21} fill={fill} strokeWidth={3} />
              <Circle {...place} r={5} fill={palette.ink} />
            </G>
          ))}
        </G>
      }
    />
  );
}
