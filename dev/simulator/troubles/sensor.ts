export const SENSOR_TROUBLES = {
  lyingStill: 'The phone lies untouched',
  tiltAxisDead: 'Accelerometer: a dead axis',
  tiltAxisOffset: 'Accelerometer: an axis out by 1 g',
  tiltAxisPinned: 'Accelerometer: an axis pinned at 17 g',
  tiltWild: 'Accelerometer: dead, with wild samples',
  turnAxisDead: 'Gyroscope: a dead axis',
  turnAxisOffset: 'Gyroscope: turning at rest',
  turnRandom: 'Gyroscope: random values',
  compassAxisDead: 'Compass: a dead axis',
  compassSaturated: 'Compass: saturated',
  compassDrifting: 'Compass: drifting',
};
