export const SENSOR_TROUBLES = {};
