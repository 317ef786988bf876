import { StyleSheet, View } from 'react-native';
import { G, Path } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { usePalette } from '@/hooks/use-palette';

import { pointAt, Stage } from './stage';
import type { SurfaceProps } from './surface-props';
import { Token } from './token';

const WAVES = [60, 84, 108]
  .map((radius) => {
    const [from, to] = [pointAt(radius, 54), pointAt(radius, 126)];
    return `M${from.x} ${from.y}A${radius} ${radius} 0 0 1 ${to.x} ${to.y}`;
  })
  .join('');

const SIDES = [
  { side: 'left', title: 'Left', turn: 180 },
  { side: 'right', title: 'Right', turn: 0 },
] as const;

export function Sound({ playing, stereo, icon }: SurfaceProps<'sound'>) {
  const palette = usePalette();
  const isPlaying = (side: string) => playing === side || playing === 'both';

  return (
    <>
      <Stage
        drawing={
          <G fill="none" strokeWidth={10}>
            {SIDES.map(({ side, turn }) => (
              <Path
                key={side}
                d={WAVES}
                transform={`rotate(${turn})`}
                stroke={isPlaying(side) ? palette.brand : palette.line}
              />
            ))}
          </G>
        }
      >
        <Token icon={icon} lit />
      </Stage>
      {stereo && (
        <View aria-hidden style={styles.sides}>
          {SIDES.map(({ side, title }) => (
            <Text key={side} variant="label" tone={isPlaying(side) ? 'brand' : 'muted'}>
              {title}
            </Text>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', justifyContent: 'space-around' },
});
