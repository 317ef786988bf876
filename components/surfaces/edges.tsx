import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { fills, ON_FILL } from '@/constants/palettes';
import { space } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { COLUMNS, EDGE_CELLS, placeOf, ROWS } from '@/lib/trials/display/edge-grid';

import { Cover } from './cover';
import { Stage, STAGE_HEIGHT } from './stage';
import type { SurfaceProps } from './surface-props';
import { TouchArea } from './touch-area';

const MAP_HEIGHT = STAGE_HEIGHT - 16;
const MAP_WIDTH = (MAP_HEIGHT * COLUMNS) / ROWS;

/** A swipe in from the side is the system's Back, and here it is just part of the test. */
const ignoreBack = () => {};

export function Edges({ hit, ended, cover }: SurfaceProps<'edges'>) {
  const palette = usePalette();
  const [screen, setScreen] = useState({ width: 0, height: 0 });
  const cellsLeft = EDGE_CELLS.length - hit.length;
  const frame = { width: MAP_WIDTH + 10, height: MAP_HEIGHT + 10 };

  return (
    <Stage
      drawing={
        <Rect
          {...frame}
          x={-frame.width / 2}
          y={-frame.height / 2}
          rx={8}
          fill="none"
          stroke={palette.ink}
          strokeWidth={4}
        />
      }
    >
      {!cover && <Grid width={MAP_WIDTH} height={MAP_HEIGHT} hit={hit} markMisses={ended} />}
      {cover && (
        <Cover onBack={ignoreBack}>
          <View style={StyleSheet.absoluteFill}>
            {screen.width > 0 && <Grid {...screen} hit={hit} />}
          </View>
          <TouchArea
            testID="edge-grid"
            onLayout={({ nativeEvent: { layout } }) =>
              setScreen({ width: layout.width, height: layout.height })
            }
            onFingers={(fingers) =>
              fingers.forEach(({ x, y }) => cover.onTouch(x / screen.width, y / screen.height))
            }
          />
          <View style={styles.middle}>
            <Text variant="score" centred>
              {cellsLeft}
            </Text>
            <Text variant="button" centred>
              {cellsLeft === 1 ? 'Edge cell left' : 'Edge cells left'}
            </Text>
            <Text variant="caption" tone="muted" centred>
              Trace the border with one finger
            </Text>
            <Text variant="smallStrong" tone="muted" centred>
              {`${cover.secondsLeft} s`}
            </Text>
            <Button kind="link" label="Leave grid" onPress={cover.onLeave} />
          </View>
        </Cover>
      )}
    </Stage>
  );
}

interface GridProps {
  width: number;
  height: number;
  hit: number[];
  markMisses?: boolean;
}

function Grid({ width, height, hit, markMisses }: GridProps) {
  const palette = usePalette();
  const [across, down] = [width / COLUMNS, height / ROWS];
  const missed = EDGE_CELLS.filter((cell) => !hit.includes(cell));

  const inEach = (cells: number[], shape: string) =>
    cells
      .map(placeOf)
      .map(({ column, row }) => `M${column * across} ${row * down}${shape}`)
      .join('');
  const box = `h${across}v${down}h${-across}z`;
  const cross = `m${across / 4} ${down / 4}l${across / 2} ${down / 2}m0 ${-down / 2}l${-across / 2} ${down / 2}`;
  const seams = { stroke: palette.ground, strokeWidth: Math.max(1, across / 24) };

  return (
    <Svg width={width} height={height} aria-hidden>
      <Path d={inEach(missed, box)} fill={markMisses ? fills.red : palette.line} {...seams} />
      <Path d={inEach(hit, box)} fill={palette.brand} {...seams} />
      {markMisses && <Path d={inEach(missed, cross)} stroke={ON_FILL} strokeWidth={1.2} />}
    </Svg>
  );
}

const styles = StyleSheet.create({
  middle: { width: '68%', alignItems: 'center', gap: space.xs },
});
