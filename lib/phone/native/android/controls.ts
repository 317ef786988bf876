import { cancelAuthenticate } from 'expo-local-authentication';

import type { HardwareButton } from '@/lib/model/hardware';
import { androidHardware } from '@/modules/hardware';

import { promptBiometric } from '../biometric';
import { watchLeaving } from '../leaving';
import { session } from '../session';

const KEYS: Record<number, HardwareButton> = { 24: 'volumeUp', 25: 'volumeDown' };
/** The broadcast trails the pause by a moment. The shortest screen timeout is 15 s. */
const SCREEN_OFF_GRACE_MS = 5000;
const NONE_ENROLLED = 11;

export const openButtons = session<'buttons'>(async (scope) => {
  const hardware = androidHardware;
  if (!hardware) return 'unsupported';
  const { emit, keep, onRelease } = scope;
  const { wasJustInFront } = watchLeaving(scope, SCREEN_OFF_GRACE_MS);

  keep(hardware.addListener('onKey', ({ keyCode }) => KEYS[keyCode] && emit(KEYS[keyCode])));
  keep(hardware.addListener('onScreenOff', () => wasJustInFront() && emit('power')));
  onRelease(() => hardware.stopButtons());
  await hardware.startButtons();
});

export const openVibration = session<'vibration'>(async ({ options, onRelease }) => {
  const hardware = androidHardware;
  if (!hardware || !(await hardware.hasVibrator())) return 'unsupported';
  onRelease(() => hardware.stopVibration());
  await hardware.startVibration(options.pattern);
});

export const openBiometric = session<'biometric'>(async ({ options, emit, fail, onRelease }) => {
  const whyUnavailable = async () => {
    const codes = await androidHardware?.biometrics();
    const code = options.method === 'fingerprint' ? codes?.strong : codes?.weak;
    return code === NONE_ENROLLED ? 'not_enrolled' : undefined;
  };
  onRelease(cancelAuthenticate);
  promptBiometric(options.method, whyUnavailable).then(emit, fail);
});
