export const SENSOR_PARTS = {
  accelerometer: 'an accelerometer',
  gyroscope: 'a gyroscope',
  compass: 'a compass',
  proximity: 'a proximity sensor',
  light: 'a light sensor',
  barometer: 'a pressure sensor',
};

export type SensorPart = keyof typeof SENSOR_PARTS;
