import { openBluetooth } from './bluetooth';
import { openMicrophone } from './microphone';
import { readMemory, readStorage, writeTestFile } from './readings';
import { openAwake } from './screen';
import { openBarometer, openGyroscope } from './sensors';

/** The part of a phone that is the same on both platforms. */
export const shared = {
  read: { storage: readStorage, testFile: writeTestFile, memory: readMemory },
  open: {
    gyroscope: openGyroscope,
    barometer: openBarometer,
    microphone: openMicrophone,
    bluetooth: openBluetooth,
    awake: openAwake,
  },
};
