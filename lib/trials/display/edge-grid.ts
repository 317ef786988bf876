import { clamp } from '@/utils/numbers';

export const COLUMNS = 8;
export const ROWS = 17;

export const placeOf = (cell: number) => ({
  column: cell % COLUMNS,
  row: Math.floor(cell / COLUMNS),
});

export const EDGE_CELLS = Array.from({ length: COLUMNS * ROWS }, (_, cell) => cell).filter(
  (cell) => {
    const { column, row } = placeOf(cell);
    return column === 0 || row === 0 || column === COLUMNS - 1 || row === ROWS - 1;
  },
);

const indexAlong = (share: number, count: number) => clamp(Math.floor(share * count), 0, count - 1);

/** `x` and `y` are shares of the screen's width and height. */
export const cellAt = (x: number, y: number) =>
  indexAlong(y, ROWS) * COLUMNS + indexAlong(x, COLUMNS);
