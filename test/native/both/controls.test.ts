import { StatusBar } from 'react-native';

import { moveApp } from '../support/app-state';
import { device, onAndroid, stillHeld } from '../support/device';
import { pressVolume, reportLock } from '../support/local-module';
import { open, pass, spyOn } from '../support/sessions';

describe('buttons', () => {
  test('each is reported, the power button from the background', async () => {
    const { events } = await open('buttons');
    pressVolume('up');
    pressVolume('down');
    moveApp('background');
    await pass(onAndroid ? 1000 : 10_000);
    reportLock();
    expect(events).toEqual(['volumeUp', 'volumeDown', 'power']);
  });

  test('neither an app switch nor a timeout in the other app is the power button', async () => {
    const { events } = await open('buttons');
    moveApp('background');
    await pass(onAndroid ? 15_000 : 30_000);
    reportLock();
    moveApp('active');
    expect(events).toEqual([]);
  });
});

describe('biometrics', () => {
  async function unlockWith(offer) {
    device.unlock = offer;
    const opened = await open('biometric', { method: 'face' });
    await pass();
    return opened;
  }

  test.each([
    ['biometric', 'matched'],
    ['passcode', 'cancelled'],
    ['user_cancel', 'cancelled'],
    ['lockout', 'locked_out'],
    ['not_enrolled', 'not_enrolled'],
    [onAndroid ? 'timeout' : 'authentication_failed', 'not_matched'],
  ])('%s gives %s', async (offer, result) => {
    expect((await unlockWith(offer)).events).toEqual([result]);
  });

  test('an unknown error is an error, and no verdict', async () => {
    const { events, errors } = await unlockWith('unknown');
    expect(events).toEqual([]);
    expect(errors).toHaveLength(1);
  });
});

describe('the screen', () => {
  test('brightness is put back, and a late change does nothing', async () => {
    const { hold, release } = await open('brightness');
    await hold.setLevel(1);
    expect(device.brightness).toBe(1);

    await Promise.all([hold.setLevel(0.1), release()]);
    await hold.setLevel(0.9);
    expect(stillHeld()).toEqual([]);
    if (!onAndroid) expect(device.brightness).toBe(0.4);
  });

  test('full screen hides the bars until release', async () => {
    const hide = spyOn(StatusBar, 'pushStackEntry');
    const show = spyOn(StatusBar, 'popStackEntry');
    const { release } = await open('fullScreen');
    expect(hide).toHaveBeenCalledWith({ hidden: true });
    expect(stillHeld()).toEqual(onAndroid ? ['hidden navigation bar', 'edge gestures'] : []);

    await release();
    expect(show).toHaveBeenCalledWith(hide.mock.results[0].value);
  });

  test('it stays awake until the last holder lets go', async () => {
    const first = await open('awake');
    await open('awake');
    await first.release();
    expect(stillHeld()).toEqual([expect.stringMatching(/^awake/)]);
  });
});
