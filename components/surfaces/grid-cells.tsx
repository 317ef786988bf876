import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { interpolate } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { fills, ON_FILL } from '@/constants/palettes';
import { usePalette } from '@/hooks/use-palette';
import {
  BLANK,
  blankAmong,
  COLUMNS,
  EDGE_CELLS,
  MIDDLE_CELLS,
  placeOf,
  type Point,
  ROWS,
  straysIn,
  type TouchMap,
} from '@/lib/trials/display/edge-grid';

/** `top` and `bottom` are the heights of the two edge rows. The other rows share the rest. */
export interface GridSize {
  width: number;
  height: number;
  top: number;
  bottom: number;
}

const ROW_STOPS = [0, 1, ROWS - 1, ROWS];
const stopsOf = ({ height, top, bottom }: GridSize) => [0, top, height - bottom, height];

export const inCells = ({ x, y }: Point, size: GridSize) => ({
  x: (x / size.width) * COLUMNS,
  y: interpolate(y, stopsOf(size), ROW_STOPS),
});

export const onScreen = ({ x, y }: Point, size: GridSize) => ({
  x: (x / COLUMNS) * size.width,
  y: interpolate(y, ROW_STOPS, stopsOf(size)),
});

/** Pale enough for the words over the middle to be read. */
const MIDDLE_PAINT = 0.4;

type Shape = (width: number, height: number) => string;
const box: Shape = (w, h) => `h${w}v${h}h${-w}z`;
const cross: Shape = (w, h) =>
  `m${w / 4} ${h / 4}l${w / 2} ${h / 2}m0 ${-h / 2}l${-w / 2} ${h / 2}`;
const dot: Shape = (w, h) => {
  const half = `a${0.2 * w} ${0.2 * w} 0 0 0 `;
  return `m${0.3 * w} ${h / 2}${half}${0.4 * w} 0${half}${-0.4 * w} 0`;
};

interface GridCellsProps extends GridSize {
  map: TouchMap;
  dead?: boolean;
}

export const GridCells = memo(function GridCells({ map, dead, ...size }: GridCellsProps) {
  const palette = usePalette();
  const across = size.width / COLUMNS;
  const topOf = (row: number) => Math.round(onScreen({ x: 0, y: row }, size).y);

  const inEach = (cells: number[], shape = box) =>
    cells
      .map(placeOf)
      .map(({ column, row }) => {
        const y = topOf(row);
        return `M${column * across} ${y}${shape(across, topOf(row + 1) - y)}`;
      })
      .join('');
  const felt = (cells: number[]) => inEach(cells.filter((cell) => map[cell] !== BLANK));
  const missed = blankAmong(EDGE_CELLS, map);
  const strays = straysIn(map);
  const strokeWidth = Math.max(1, across / 24);
  const seams = { stroke: palette.ground, strokeWidth };

  return (
    <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill} aria-hidden>
      <Path d={inEach(blankAmong(MIDDLE_CELLS, map))} fill={palette.panel} {...seams} />
      <Path d={felt(MIDDLE_CELLS)} fill={palette.brand} fillOpacity={MIDDLE_PAINT} {...seams} />
      <Path d={inEach(missed)} fill={dead ? fills.red : palette.line} {...seams} />
      <Path d={felt(EDGE_CELLS)} fill={palette.brand} {...seams} />
      {dead && <Path d={inEach(missed, cross)} stroke={ON_FILL} strokeWidth={1.5 * strokeWidth} />}
      <Path d={inEach(strays)} fill={fills.amber} {...seams} />
      <Path d={inEach(strays, dot)} fill={ON_FILL} />
    </Svg>
  );
});
