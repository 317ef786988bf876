import { screen } from '@testing-library/react-native';

import { IOS_CAMERAS } from '@/dev/phones/iphones';

import { boot, canPass, happen, press, shownCheck, startPicked } from '../support/app';
import { device, onAndroid } from '../support/device';
import { sendFix, sensors } from '../support/expo-modules';
import { repeat } from '../support/healthy-phone';
import { pass } from '../support/sessions';

const { main, front } = IOS_CAMERAS;
const routeTo = (type, port) => () => (device.output = onAndroid ? type : port);

describe('Pass is not offered', () => {
  let discard;

  // Each fault comes after detection has seen a healthy phone, so only the check can catch it.
  beforeEach(boot);
  afterEach(() => discard());

  test.each([
    {
      fault: 'a passcode in place of a face',
      checkId: 'controls.face',
      before: () => (device.unlock = 'passcode'),
      shows: 'The prompt was closed',
    },
    {
      fault: 'the main lens in place of the others',
      checkId: 'camera.lenses',
      before: () => onAndroid || (device.facts.cameras = [main, front]),
      shows: onAndroid ? '“Try” opens the camera app' : /didn’t answer/,
    },
    {
      fault: '"camera ready" with no camera',
      checkId: 'camera.rear',
      before: () => (device.facts.cameras = onAndroid ? { list: [], disabledByPolicy: false } : []),
      shows: /didn’t answer/,
    },
    {
      fault: '"camera ready" from a camera that would not start',
      checkId: 'camera.front',
      before: () => (device.camera.mountError = 'Camera could not be started'),
      shows: 'The check couldn’t run',
    },
    {
      fault: 'a Wi-Fi fix, or an old one, in place of satellites',
      checkId: 'connectivity.gps',
      async during() {
        await happen(() => sendFix(onAndroid ? { provider: 'network' } : { accuracyM: 35 }));
        await happen(() => sendFix({ ageMs: 600_000 }));
      },
      shows: 'Looking for satellites',
    },
    {
      fault: 'the loudspeaker in place of the earpiece',
      checkId: 'audio.earpiece',
      before: routeTo(2, 'builtInSpeaker'),
      shows: 'The loudspeaker had the sound',
    },
    {
      fault: 'a headset in place of the earpiece',
      checkId: 'audio.earpiece',
      before: routeTo(3, 'headphones'),
      shows: 'Wired headphones have the sound',
    },
    {
      fault: 'a frozen sensor',
      checkId: 'sensors.accelerometer',
      during: () => repeat(120, () => sensors.accelerometer.send({ x: 0.02, y: 0.1, z: 0.99 })),
      shows: 'The reading isn’t changing',
    },
  ])('for $fault', async ({ checkId, before, during, shows }) => {
    discard = await startPicked('display.colours', checkId);
    before?.();
    await press('Skip');
    await during?.();
    await pass(10_000);

    expect(shownCheck().id).toBe(checkId);
    expect(screen.getByText(shows)).toBeOnTheScreen();
    expect(canPass()).toBe(false);
  });
});
