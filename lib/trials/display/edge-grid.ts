import { clamp } from '@/utils/numbers';

// Saved maps are read with these, so they never change.
export const COLUMNS = 8;
export const ROWS = 17;

/** From the top left corner. On the grid, it is measured in cells. */
export interface Point {
  x: number;
  y: number;
}

export interface Finger extends Point {
  id: string | number;
}

export const placeOf = (cell: number) => ({
  column: cell % COLUMNS,
  row: Math.floor(cell / COLUMNS),
});

const indexAlong = (at: number, count: number) => clamp(Math.floor(at), 0, count - 1);

export const cellAt = ({ x, y }: Point) => indexAlong(y, ROWS) * COLUMNS + indexAlong(x, COLUMNS);

const run = (first: number, length: number, step = 1) =>
  Array.from({ length }, (_, index) => first + index * step);

export const CELLS = run(0, COLUMNS * ROWS);

/** Clockwise from the top left corner. */
export const EDGE_CELLS = [
  ...run(0, COLUMNS - 1),
  ...run(COLUMNS - 1, ROWS - 1, COLUMNS),
  ...run(COLUMNS * ROWS - 1, COLUMNS - 1, -1),
  ...run(COLUMNS * (ROWS - 1), ROWS - 1, -COLUMNS),
];

export const MIDDLE_CELLS = CELLS.filter((cell) => !EDGE_CELLS.includes(cell));

export const BLANK = '0';
export const FELT = '1';
/** Felt, as a tap that nobody was asked for. */
export const STRAY = '2';

/** One of the three marks above for each cell, row by row. */
export type TouchMap = string;

export const BLANK_MAP: TouchMap = BLANK.repeat(CELLS.length);

export const blankAmong = (cells: number[], map: TouchMap) =>
  cells.filter((cell) => map[cell] === BLANK);

export const edgesLeftIn = (map: TouchMap) => blankAmong(EDGE_CELLS, map).length;

export const straysIn = (map: TouchMap) => CELLS.filter((cell) => map[cell] === STRAY);

/** A row's eight marks are a number in base 3, which is stored as three digits of base 36. */
export const packMap = (map: TouchMap) =>
  map.replace(/.{8}/g, (row) => parseInt(row, 3).toString(36).padStart(3, '0'));

export const unpackMap = (packed: string): TouchMap =>
  packed.replace(/.{3}/g, (row) => parseInt(row, 36).toString(3).padStart(COLUMNS, BLANK));
