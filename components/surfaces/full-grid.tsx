import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { space, stroke, TOUCH_TARGET } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { edgesLeftIn, ROWS, STRAY, type TouchMap } from '@/lib/trials/display/edge-grid';
import type { GridCover } from '@/lib/trials/display/scenes';
import { distance, type Line } from '@/lib/trials/display/strokes';

import { GridCells, type GridSize, inCells, onScreen } from './grid-cells';
import { TouchArea } from './touch-area';

/** How much of an edge row lies clear of a camera cut-out or the home bar. */
const FINGER_ROOM = 32;

export function FullGrid(props: GridCover & { map: TouchMap }) {
  const { map, trail, secondsLeft, onFingers, onLeave } = props;
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [{ width, height }, setScreen] = useState<Record<'width' | 'height', number>>(window);
  const edgeRow = (inset: number) => Math.max(height / ROWS, inset + FINGER_ROOM);
  const size = { width, height, top: edgeRow(insets.top), bottom: edgeRow(insets.bottom) };
  const edgesLeft = edgesLeftIn(map);

  return (
    <>
      <GridCells {...size} map={map} />
      <View style={StyleSheet.absoluteFill}>
        {trail.map((line) => (
          <TrailLine key={line.id} line={line} {...size} />
        ))}
      </View>
      <TouchArea
        testID="edge-grid"
        onLayout={({ nativeEvent }) => setScreen(nativeEvent.layout)}
        onFingers={(fingers) =>
          onFingers(fingers.map((finger) => ({ ...finger, ...inCells(finger, size) })))
        }
      />
      <Guide
        edgesLeft={edgesLeft}
        secondsLeft={secondsLeft}
        // A button would be a dead patch in the sweep, which needs one only if ghosts prolong it.
        onLeave={edgesLeft > 0 || map.includes(STRAY) ? onLeave : undefined}
      />
    </>
  );
}

/** A view of its own, because a line in the drawing would repaint the whole screen at each move. */
const TrailLine = memo(function TrailLine({ line, ...size }: GridSize & { line: Line }) {
  const palette = usePalette();
  const [from, to] = [onScreen(line.from, size), onScreen(line.to, size)];
  const width = distance(from, to) + stroke.lead;
  const placing = {
    width,
    left: (from.x + to.x - width) / 2,
    top: (from.y + to.y - stroke.lead) / 2,
    transform: [{ rotate: `${Math.atan2(to.y - from.y, to.x - from.x).toFixed(3)}rad` }],
  };
  return <View style={[styles.line, placing, { backgroundColor: palette.brandShadow }]} />;
});

interface GuideProps {
  edgesLeft: number;
  secondsLeft: number;
  onLeave?(): void;
}

const Guide = memo(function Guide({ edgesLeft, secondsLeft, onLeave }: GuideProps) {
  const [title, hint] =
    edgesLeft > 0
      ? [`Edge cell${edgesLeft === 1 ? '' : 's'} left`, 'Trace the border. Taps count too.']
      : ['Now sweep the middle', 'Then let go. The grid closes by itself.'];

  return (
    <View style={styles.guide}>
      <View style={styles.words}>
        {edgesLeft > 0 ? (
          <Text variant="score">{edgesLeft}</Text>
        ) : (
          <Icon name="gesture" size={84} tone="ink" />
        )}
        <Text variant="button" centred>
          {title}
        </Text>
        <Text variant="caption" centred>
          {hint}
        </Text>
        <Text variant="captionStrong">{`${secondsLeft} s`}</Text>
      </View>
      <View style={styles.exit}>
        {onLeave && <Button slim kind="quiet" label="Leave grid" onPress={onLeave} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { position: 'absolute', height: stroke.lead, borderRadius: stroke.lead / 2 },
  guide: { width: '68%', alignItems: 'center', gap: space.md, pointerEvents: 'box-none' },
  words: { alignItems: 'center', alignSelf: 'stretch', gap: space.xs, pointerEvents: 'none' },
  exit: { width: '66%', minHeight: TOUCH_TARGET, pointerEvents: 'box-none' },
});
