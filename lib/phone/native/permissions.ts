import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';

import type { Reply } from '../phone';

type Ask = () => Promise<{ granted: boolean }>;

/** Looks first: on Android even a request for a granted permission pauses the app. */
export const requester = (look: Ask, ask: Ask) => async (): Reply<'granted'> =>
  (await look()).granted || (await ask()).granted ? 'granted' : 'denied';

export const requestCamera = requester(
  Camera.getCameraPermissionsAsync,
  Camera.requestCameraPermissionsAsync,
);

export const requestMicrophone = requester(
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
);
