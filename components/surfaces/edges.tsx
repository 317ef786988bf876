import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, stroke } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import {
  blankAmong,
  COLUMNS,
  EDGE_CELLS,
  MIDDLE_CELLS,
  ROWS,
} from '@/lib/trials/display/edge-grid';

import { Cover } from './cover';
import { FullGrid } from './full-grid';
import { GridCells } from './grid-cells';
import { Figure } from './readouts';
import type { SurfaceProps } from './surface-props';

const LEAST_CELL = 8;
/** The phone's outline, and the gap inside it. */
const BEZEL = stroke.lead + stroke.quiet;
const AREAS = Object.entries({ Edges: EDGE_CELLS, Middle: MIDDLE_CELLS });

/** A swipe in from the side is the system's Back, and here it is just part of the test. */
const ignoreBack = () => {};

export function Edges({ map, dead, cover }: SurfaceProps<'edges'>) {
  const palette = usePalette();
  const [cell, setCell] = useState(LEAST_CELL);
  const screen = { width: cell * COLUMNS, height: cell * ROWS };

  if (cover) {
    return (
      <Cover onBack={ignoreBack}>
        <FullGrid map={map} {...cover} />
      </Cover>
    );
  }

  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) =>
        setCell(
          Math.floor(Math.min((layout.height - 2 * BEZEL) / ROWS, layout.width / 2 / COLUMNS)),
        )
      }
    >
      <View testID="touch-map" style={[styles.place, { width: screen.width + 2 * BEZEL }]}>
        <View style={[styles.phone, { borderColor: palette.ink }]}>
          <View style={screen}>
            <GridCells {...screen} top={cell} bottom={cell} map={map} dead={dead} />
          </View>
        </View>
      </View>
      <View style={styles.counts}>
        {AREAS.map(([label, cells]) => {
          const figure = String(cells.length - blankAmong(cells, map).length);
          return <Figure key={label} readout={{ label, figure, unit: `of ${cells.length}` }} />;
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    flexGrow: 1,
    minHeight: LEAST_CELL * ROWS + 2 * BEZEL,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
  },
  place: { justifyContent: 'center' },
  // Out of the flow, so that the map's size follows the room and never holds it open.
  phone: {
    position: 'absolute',
    padding: stroke.quiet,
    borderWidth: stroke.lead,
    borderRadius: radius.card,
  },
  counts: { flexShrink: 1, justifyContent: 'center', gap: space.lg },
});
