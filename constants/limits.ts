export const LABEL_MAX_LENGTH = 40;
export const NOTE_MAX_LENGTH = 200;

export const PROBE_LIMIT_MS = 2_000;
export const SENSOR_LIMIT_MS = 5_000;
export const EDGE_GRID_LIMIT_S = 60;
export const GPS_LIMIT_S = 60;
export const TILE_REFRESH_MS = 5_000;
export const UNDO_WINDOW_MS = 5_000;

/** What has just appeared takes no press for this long, so that a double press cannot reach it. */
export const DOUBLE_PRESS_MS = 400;
/** Time to notice that the runner has moved on by itself. */
export const UNASKED_MOVE_HOLD_MS = 1_500;

export const BATTERY_MAX_C = 45;
export const BATTERY_GAUGE_TOP_C = 60;
