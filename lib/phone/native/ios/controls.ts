import {
  AuthenticationType,
  hasHardwareAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { AppState, Vibration } from 'react-native';

import { iosHardware } from '@/modules/hardware';

import { promptBiometric, type Method } from '../biometric';
import { watchLeaving } from '../leaving';
import { session } from '../session';
import { faceIdPrompted } from './probes';

/** Word of a lock can trail it by 10 s. The shortest auto-lock is 30 s. */
const LOCK_GRACE_MS = 15_000;
/** A press moves the volume by a sixteenth, which some versions round to as much as a tenth. */
const LARGEST_PRESS = 0.11;
/** Far enough from the end that the move cannot be taken for a press. */
const HEADROOM = 0.25;

const OTHER_TYPE: Record<Method, AuthenticationType> = {
  fingerprint: AuthenticationType.FACIAL_RECOGNITION,
  face: AuthenticationType.FINGERPRINT,
};

export const openButtons = session<'buttons'>(async (scope) => {
  const hardware = iosHardware;
  if (!hardware) return 'unsupported';
  const { emit, fail, keep, onRelease } = scope;
  const { wasJustInFront } = watchLeaving(scope, LOCK_GRACE_MS);

  keep(
    hardware.addListener('onVolume', ({ before, after }) => {
      const size = Math.abs(after - before);
      // The slider in Control Centre moves the volume too, while the app is inactive.
      if (AppState.currentState !== 'active' || size === 0 || size > LARGEST_PRESS) return;
      emit(after > before ? 'volumeUp' : 'volumeDown');
    }),
  );
  keep(hardware.addListener('onLock', () => wasJustInFront() && emit('power')));
  // A screenshot takes the power button, and is the only sign of it on a phone with no passcode.
  keep(hardware.addListener('onScreenshot', () => emit('power')));
  // Locking puts the audio session to sleep, and reading it wakes it.
  keep(
    AppState.addEventListener('change', (state) => {
      if (state === 'active') hardware.audio().catch(fail);
    }),
  );

  // At either end of the range a press changes nothing, and so cannot be seen.
  const { volume } = await hardware.audio();
  if (volume <= 0 || volume >= 1) {
    onRelease(() => hardware.setVolume(volume));
    await hardware.setVolume(volume <= 0 ? HEADROOM : 1 - HEADROOM);
  }
  onRelease(() => hardware.stopButtons());
  await hardware.startButtons();
});

/** The system's buzz has one length, so only the start of each pulse is kept. */
export const openVibration = session<'vibration'>(async ({ options, onRelease }) => {
  let at = 0;
  options.pattern.forEach((span, index) => {
    if (index % 2 === 1) {
      const timer = setTimeout(() => Vibration.vibrate(), at);
      onRelease(() => clearTimeout(timer));
    }
    at += span;
  });
});

export const openBiometric = session<'biometric'>(async ({ options: { method }, emit, fail }) => {
  const [usable, types] = await Promise.all([
    hasHardwareAsync(),
    supportedAuthenticationTypesAsync(),
  ]);
  // A face must not pass the fingerprint check. After a refusal, though, the type can be wrong.
  if (usable && types.includes(OTHER_TYPE[method])) return 'unsupported';

  // Only Face ID has a permission to refuse, and iOS asks for it only while Face ID works.
  const isFace = method === 'face';
  if (isFace && usable) faceIdPrompted.set(true);
  const whyUnavailable = async () =>
    isFace && faceIdPrompted.isSet() && !(await hasHardwareAsync()) ? 'denied' : undefined;
  promptBiometric(method, whyUnavailable).then(emit, fail);
});
