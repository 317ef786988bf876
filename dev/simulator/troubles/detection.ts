export const DETECTION_TROUBLES = {
  mainCameraGone: 'Main camera gone',
  lensesHidden: 'Extra lenses hidden (Android)',
  batteryGone: 'Battery not listed (Android)',
  biometricsOff: 'Biometrics off for apps (Android)',
  bluetoothDead: 'Bluetooth radio dead',
  faceIdDead: 'Face ID dead (iPhone)',
  faceIdRefused: 'Face ID refused (iPhone)',
  flashTooHot: 'Too hot for the flash (iPhone)',
};
