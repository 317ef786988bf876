import type { AndroidCamera, AndroidSensor, StorageVolume } from '@/lib/phone/facts';

export const flags = (...names: string[]) => names.map((name) => `android.hardware.${name}`);

const sensor = (type: number, name: string): AndroidSensor => ({ type, name, vendor: 'Generic' });

export const SENSORS = {
  accelerometer: sensor(1, 'Accelerometer'),
  compass: sensor(2, 'Magnetometer'),
  gyroscope: sensor(4, 'Gyroscope'),
  light: sensor(5, 'Ambient Light Sensor'),
  barometer: sensor(6, 'Pressure Sensor'),
  proximity: sensor(8, 'Proximity Sensor'),
  virtualProximity: sensor(8, 'Virtual Proximity Sensor'),
};

const FIXED_FOCUS = [0];

/** 24 mm equivalent, 12 MP. */
const main: AndroidCamera = {
  id: '0',
  parentId: null,
  facing: 1,
  focalLengthsMm: [5.6],
  sensorWidthMm: 8,
  sensorHeightMm: 6,
  pixelWidth: 4000,
  pixelHeight: 3000,
  autofocusModes: [0, 1, 3, 4],
  hasFlash: true,
  minZoom: 1,
  capabilities: [0],
  colourFilter: 0,
};

const optics = (focalLengthMm: number, sensorWidthMm: number, pixelWidth: number) => ({
  focalLengthsMm: [focalLengthMm],
  sensorWidthMm,
  sensorHeightMm: sensorWidthMm * 0.75,
  pixelWidth,
  pixelHeight: pixelWidth * 0.75,
});

export const CAMERAS = {
  main,
  front: {
    ...main,
    ...optics(3.3, 4.6, 3264),
    id: '1',
    facing: 0,
    autofocusModes: FIXED_FOCUS,
    hasFlash: false,
  },
  ultraWide: { ...main, ...optics(1.8, 4.6, 4000), id: '2', autofocusModes: FIXED_FOCUS },
  telephoto: { ...main, ...optics(7.9, 4, 3648), id: '3' },
  macro: { ...main, ...optics(1.9, 2.8, 1600), id: '4', autofocusModes: FIXED_FOCUS },
  depth: {
    ...main,
    ...optics(2.4, 2.8, 1600),
    id: '5',
    autofocusModes: FIXED_FOCUS,
    hasFlash: false,
    colourFilter: 5,
  },
} satisfies Record<string, AndroidCamera>;

export const INTERNAL_STORAGE: StorageVolume = { removable: false, state: 'mounted' };
export const SD_CARD: StorageVolume = { removable: true, state: 'mounted' };
