import { PHONES } from '@/dev/phones';
import { pass, runChecks } from '@/test/fakes/running-app';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const NOTHING_PREFILLED = { pass: false, fail: true, skipped: true, prefilled: null };
const DENIED = { outcome: 'skipped', skipReason: 'permission_denied' };

describe('permissions', () => {
  test('are asked for only when their check starts', async () => {
    const app = await runChecks(['display.colours', 'audio.microphone', 'camera.rear']);
    expect(app.simulator.world.getState().asked).toEqual([]);
    await app.answer('skipped');
    expect(app.simulator.world.getState().asked).toEqual(['microphone']);
  });

  test('when denied, skip each check that needs them and leave a notice', async () => {
    const world = { permissions: { camera: 'deny' } };
    const app = await runChecks(['camera.rear', 'camera.torch', 'battery.charge'], { world });
    expect(app.scan().results).toMatchObject([DENIED, DENIED]);
    expect(app.checkId()).toBe('battery.charge');
    expect(app.runner.store.getState().notices.map(({ checkId }) => checkId)).toEqual([
      'camera.rear',
      'camera.torch',
    ]);
  });

  test('are asked for once, though the dialog backgrounds the app, and the 5 s start after it', async () => {
    const adapt = (phone) => jest.spyOn(phone, 'request');
    const app = await runChecks(['audio.microphone'], {
      adapt,
      world: { permissions: { microphone: 'ask' } },
    });
    await pass(30_000);
    app.simulator.world.getState().asking.answer(true);
    await pass(4999);
    expect(app.held()).toEqual(['microphone']);
    await pass(1);
    expect(app.result('audio.microphone')).toMatchObject({
      outcome: 'skipped',
      skipReason: 'timeout',
    });
    expect(app.phone.request).toHaveBeenCalledTimes(1);
  });

  test('an iPhone’s barometer with motion access refused is denied, not timed out', async () => {
    const app = await runChecks(['sensors.barometer'], {
      on: 'iphone-pro',
      world: { permissions: { motion: 'deny' } },
    });
    expect(app.result('sensors.barometer')).toMatchObject(DENIED);
  });

  test('Face ID that was refused runs, and ends as denied', async () => {
    const app = await runChecks(['controls.face'], {
      on: 'iphone-pro',
      adapt({ probes }) {
        probes.each.device = async () => ({ identifier: 'iPhone17,1', physical: true });
        probes.each.biometry = async () => ({ type: 'touchId', error: -6 });
      },
    });
    await pass(2000);
    await app.emit('biometric', 'denied');
    expect(app.result('controls.face')).toMatchObject(DENIED);
  });
});

describe('obstacles', () => {
  test('a set-up step keeps Fail and Skip on, and the check starts by itself once mended', async () => {
    const app = await runChecks(['connectivity.nfc'], { on: 'android-reset' });
    expect(app.step()).toMatchObject({ name: 'setup', setup: { destination: 'nfc' } });
    expect(app.choices()).toEqual(NOTHING_PREFILLED);
    await app.set({ nfc: true }, 1000);
    expect(app.held()).toEqual(['nfc']);
  });

  test('a radio switched off during its check brings the set-up step', async () => {
    const app = await runChecks(['connectivity.nfc']);
    await app.set({ away: 'home' });
    await app.set({ nfc: false, away: null });
    expect(app.step().name).toBe('setup');
    expect(app.held()).toEqual([]);
  });

  test('location switched off from quick settings is not taken for a silent receiver', async () => {
    const app = await runChecks(['connectivity.gps']);
    await app.set({ location: false }, 90_000);
    expect(app.step().name).toBe('setup');
  });

  test('a part that turns out not to be fitted cannot be failed', async () => {
    const app = await runChecks(['battery.charge', 'sensors.barometer'], {
      on: 'android-midrange',
      adapt: ({ probes }) =>
        jest.spyOn(probes.each, 'sensors').mockRejectedValueOnce(new Error('Busy')),
    });
    await app.detection.getState().refresh();
    await app.answer('pass');
    expect(app.result('sensors.barometer')).toMatchObject({
      outcome: 'unavailable',
      reason: 'This phone has no pressure sensor.',
    });
    expect(app.checkId()).toBeNull();
  });

  test('an unreported part never runs, until a retry finds it', async () => {
    const app = await runChecks(['sensors.compass'], { on: 'android-damaged' });
    await app.start();
    expect(app.step()).toMatchObject({ name: 'missing', retried: true });
    expect(app.choices()).toEqual(NOTHING_PREFILLED);
    expect(app.held()).toEqual([]);

    app.phone.probes.each.sensors = async () => PHONES['android-complete'].values.sensors;
    await app.start();
    expect(app.held()).toEqual(['compass']);
  });

  test('a scan keeps its plan when a part goes away', async () => {
    const app = await runChecks(['battery.charge', 'controls.sdcard']);
    await app.set({ away: 'home' });
    await app.set({ card: false, away: null });
    await app.answer('pass');
    expect(app.checkId()).toBe('controls.sdcard');
    expect(app.choices()).toEqual(NOTHING_PREFILLED);
  });

  const refuseBarometer = (phone) => (phone.open.barometer = async () => 'unsupported');

  test('“unsupported” makes a check unavailable only when detection could not tell', async () => {
    const app = await runChecks(['sensors.barometer'], {
      on: 'android-midrange',
      adapt(phone) {
        refuseBarometer(phone);
        phone.probes.each.sensors = () => Promise.reject(new Error('No sensor service'));
      },
    });
    expect(app.result('sensors.barometer')).toMatchObject({
      outcome: 'unavailable',
      reason: expect.any(String),
    });
  });

  test('a listed part that answers “unsupported” is not called absent', async () => {
    const app = await runChecks(['sensors.barometer'], { adapt: refuseBarometer });
    expect(app.choices()).toEqual(NOTHING_PREFILLED);
    await app.answer('skipped');
    expect(app.result('sensors.barometer').measured).toEqual({ unusable: 'absent' });
  });

  test('a software error releases the part, offers Retry and pre-fills nothing', async () => {
    const app = await runChecks(['camera.rear']);
    await app.emit('camera', 'ready');
    app.sessions.get('camera').listener.onError(new Error('Camera in use'));
    await pass(60_000);
    expect(app.step().finding).toMatchObject({ stance: 'error', again: 'Retry' });
    expect(app.choices()).toEqual(NOTHING_PREFILLED);
    expect(app.held()).toEqual([]);

    await app.start();
    expect(app.held()).toEqual(['camera']);
  });
});

describe('in the background', () => {
  test('a sensor is released, does not time out, and is taken up again', async () => {
    const app = await runChecks(['sensors.gyroscope']);
    await app.set({ away: 'home' }, 60_000);
    expect(app.held()).toEqual([]);
    await app.set({ away: null });
    expect(app.held()).toEqual(['gyroscope']);
  });

  test('a pre-filled pass is kept', async () => {
    const app = await runChecks(['connectivity.bluetooth']);
    await app.emit('bluetooth', { type: 'device', key: 'a' });
    await app.set({ away: 'home' });
    await app.set({ away: null });
    expect(app.choices().prefilled).toBe('pass');
  });

  test('a recording is dropped, and never starts again by itself', async () => {
    const app = await runChecks(['audio.playback']);
    await app.start();
    await app.set({ away: 'home' });
    await app.set({ away: null }, 1000);
    expect(app.step()).toEqual({ name: 'idle' });
    expect(app.held()).toEqual([]);
  });

  test('the buttons check keeps its ticks across the lock screen', async () => {
    const app = await runChecks(['controls.buttons']);
    await app.emit('buttons', 'volumeUp', 'volumeDown');
    await app.set({ away: 'locked' });
    await app.emit('buttons', 'power');
    await app.set({ away: null });
    expect(app.scene().pressed).toEqual(['volumeUp', 'volumeDown', 'power']);
  });
});

test('the screen is kept awake from the first check until the result', async () => {
  const app = await runChecks(['battery.charge']);
  expect(app.sessions.has('awake')).toBe(true);
  await app.answer('pass');
  expect(app.sessions.has('awake')).toBe(false);
});

test('a part that never opens does not hold up the next check', async () => {
  const adapt = (phone) => (phone.open.camera = () => new Promise(() => {}));
  const app = await runChecks(['camera.rear', 'sensors.compass'], { adapt });
  await app.answer('skipped');
  await pass(2000);
  expect(app.held()).toEqual(['compass']);
});
