export const LABEL_MAX_LENGTH = 40;
export const NOTE_MAX_LENGTH = 200;

export const PROBE_LIMIT_MS = 2_000;
export const SENSOR_LIMIT_MS = 5_000;
export const EDGE_GRID_LIMIT_S = 60;
export const GPS_LIMIT_S = 60;
export const TILE_REFRESH_MS = 5_000;
export const UNDO_WINDOW_MS = 5_000;

/** A new screen ignores its buttons this long, so that a double press cannot answer it. */
export const DOUBLE_PRESS_MS = 400;

export const BATTERY_MAX_C = 45;
export const BATTERY_GAUGE_TOP_C = 60;
