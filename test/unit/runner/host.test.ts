import { PHONES } from '@/dev/phones';
import { pause } from '@/dev/simulator/pause';
import { HELPER_LIMIT_MS, REPLY_LIMIT_MS } from '@/lib/runner/attempt';
import { PAUSE_LIMIT_MS } from '@/lib/runner/check-host';
import { noticesOf } from '@/lib/scan/notices';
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
    expect([app.record('camera.rear'), app.record('camera.torch')]).toMatchObject([DENIED, DENIED]);
    expect(app.checkId()).toBe('battery.charge');
    expect(noticesOf(app.scan())[0].checkIds).toEqual(['camera.rear', 'camera.torch']);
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
    expect(app.record('audio.microphone')).toMatchObject({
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
    expect(app.record('sensors.barometer')).toMatchObject(DENIED);
  });

  test('Face ID that was refused runs, and ends as denied', async () => {
    const app = await runChecks(['controls.face'], {
      on: 'iphone-pro',
      adapt({ probes }) {
        probes.each.device = async () => ({ identifier: 'iPhone17,1', physical: true });
        probes.each.biometry = async () => ({ type: 'touchId', error: -6, prompted: true });
      },
    });
    await pass(2000);
    await app.emit('biometric', 'denied');
    expect(app.record('controls.face')).toMatchObject(DENIED);
  });
});

describe('obstacles', () => {
  test('a set-up step keeps Fail and Skip on, and the check starts by itself once mended', async () => {
    const app = await runChecks(['connectivity.nfc'], { on: 'android-reset' });
    expect(app.step()).toMatchObject({ name: 'setup', setup: { destination: 'nfc' } });
    expect(app.choices()).toMatchObject(NOTHING_PREFILLED);
    expect(app.record()).toMatchObject({ hindrance: 'NFC is switched off.', flaws: [] });
    await app.set({ nfc: true }, 1000);
    expect(app.held()).toEqual(['nfc']);
    expect(app.record().hindrance).not.toBe('NFC is switched off.');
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
        jest.spyOn(probes.each, 'sensors').mockRejectedValue(new Error('Busy')),
    });
    expect(app.scan().plan).toHaveLength(2);
    app.phone.probes.each.sensors.mockRestore();
    await app.detection.getState().refresh();
    await app.answer('pass');
    expect(app.record('sensors.barometer')).toMatchObject({
      outcome: 'unavailable',
      reason: 'This phone has no pressure sensor.',
    });
    expect(app.checkId()).toBeNull();
  });

  test('an unreported part never runs, until a retry finds it', async () => {
    const app = await runChecks(['sensors.compass'], { on: 'android-damaged' });
    await app.start();
    expect(app.step()).toMatchObject({ name: 'missing', retried: true });
    expect(app.choices()).toMatchObject(NOTHING_PREFILLED);
    expect(app.held()).toEqual([]);

    app.phone.probes.each.sensors = async () => PHONES['android-complete'].values.sensors;
    await app.start();
    expect(app.held()).toContain('compass');
  });

  test('a Retry whose probes answer after the check was left starts nothing', async () => {
    const app = await runChecks(['sensors.compass', 'controls.thermal'], { on: 'android-damaged' });
    app.phone.probes.each.sensors = () =>
      pause(100).then(() => PHONES['android-complete'].values.sensors);
    void app.runner.run();
    await app.answer('skipped');
    const before = app.step();
    await pass(500);
    expect(app.held()).toEqual([]);
    expect(app.step()).toBe(before);
  });

  test('a rear camera that answers again clears the flaws that followed from its absence', async () => {
    const app = await runChecks(['camera.rear'], { on: 'android-damaged' });
    expect(app.flaws('camera.torch')).toEqual(['not_reported']);
    app.phone.probes.each.cameras = async () => PHONES['android-complete'].values.cameras;
    await app.start();
    await app.emit('camera', 'ready');
    expect([app.flaws('camera.rear'), app.flaws('camera.torch')]).toEqual([[], []]);
    expect(app.flaws('sensors.compass')).toEqual(['not_reported']);
  });

  test('a scan keeps its plan when a part goes away', async () => {
    const app = await runChecks(['battery.charge', 'controls.sdcard']);
    await app.set({ away: 'home' });
    await app.set({ card: false, away: null });
    await app.answer('pass');
    expect(app.checkId()).toBe('controls.sdcard');
    expect(app.choices()).toMatchObject(NOTHING_PREFILLED);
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
    expect(app.record('sensors.barometer')).toMatchObject({
      outcome: 'unavailable',
      reason: expect.any(String),
    });
  });

  test('a listed part that answers “unsupported” is not called absent', async () => {
    const app = await runChecks(['sensors.barometer'], { adapt: refuseBarometer });
    expect(app.choices()).toMatchObject(NOTHING_PREFILLED);
    await app.answer('skipped');
    expect(app.flaws('sensors.barometer')).toEqual(['no_reading']);
  });

  test('a software error releases the part, offers Retry and pre-fills nothing', async () => {
    const app = await runChecks(['camera.rear']);
    await app.emit('camera', 'ready');
    app.sessions.get('camera').listener.onError(new Error('Camera in use'));
    await pass(60_000);
    expect(app.step().finding).toMatchObject({ stance: 'error', again: 'Retry' });
    expect(app.choices()).toMatchObject(NOTHING_PREFILLED);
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
    expect(app.held()).toContain('gyroscope');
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
    expect(app.step()).toEqual({ name: 'idle', startLabel: 'Record' });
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
  expect(app.held()).toContain('compass');
});

test('a session opens only once the one before it has let go', async () => {
  const order = [];
  const app = await runChecks(['camera.rear', 'camera.front'], {
    adapt({ open }) {
      open.camera = async ({ lens }) => {
        order.push(`open ${lens}`);
        return { release: () => pause(500).then(() => order.push(`closed ${lens}`)) };
      };
    },
  });
  await app.answer('skipped');
  await pass(1000);
  expect(order).toEqual(['open main', 'closed main', 'open front']);
});

const hang = () => new Promise(() => {});
const crash = () => Promise.reject(new Error('The driver failed.'));

describe.each([
  ['reading that hangs', 'battery.memory', ({ read }) => (read.memory = hang)],
  ['opening that hangs', 'connectivity.nfc', ({ open }) => (open.nfc = hang)],
  ['opening that fails', 'camera.front', ({ open }) => (open.camera = crash)],
  [
    'command that hangs',
    'display.brightness',
    ({ open }) => (open.brightness = async () => ({ release() {}, setLevel: hang })),
  ],
])('a %s', (_, checkId, adapt) => {
  test('offers Retry, and is a flaw only if that does not mend it', async () => {
    const app = await runChecks([checkId], { adapt });
    await pass(REPLY_LIMIT_MS + 2000);
    expect(app.step().finding).toMatchObject({ stance: 'error', again: 'Retry' });
    expect(app.record()).toMatchObject({ flaws: [], hindrance: 'The check couldn’t run.' });

    await app.start();
    await pass(REPLY_LIMIT_MS + 2000);
    expect(app.flaws()).toEqual(['wont_open']);
    expect(app.choices()).toMatchObject(NOTHING_PREFILLED);
  });
});

test('a settings page that will not open is never held against the part', async () => {
  const app = await runChecks(['connectivity.hotspot'], {
    adapt: (phone) => (phone.visit = crash),
  });
  for (let tries = 0; tries < 3; tries++) {
    await app.start();
    await app.act('Open hotspot settings');
  }
  expect(app.step().finding.title).toBe('That page wouldn’t open');
  expect(app.flaws()).toEqual([]);
});

test.each([
  ['fail', crash],
  ['hang', hang],
])('helper sessions that %s block no check', async (_, broken) => {
  const app = await runChecks(['display.colours', 'audio.earpiece'], {
    live: true,
    adapt: ({ open }) =>
      Object.assign(open, {
        fullScreen: broken,
        brightness: broken,
        proximity: broken,
        awake: broken,
      }),
  });
  await app.start();
  await pass(2 * HELPER_LIMIT_MS);
  expect(app.scene().cover).toBeDefined();

  await app.answer('skipped');
  await pass(15_000);
  expect(app.choices().pass).toBe(true);
});

describe('an open dialog', () => {
  test('keeps the runner on a check that times out, and the next starts only once it closes', async () => {
    const app = await runChecks(['sensors.barometer', 'controls.vibration']);
    app.runner.setInDialog(true);
    await pass(20_000);
    expect(app.record()).toMatchObject({ checkId: 'sensors.barometer', skipReason: 'timeout' });
    expect(app.held()).toEqual([]);

    app.runner.setInDialog(false);
    await pass();
    expect(app.runner.place.getState()).toEqual({ checkId: 'controls.vibration', unasked: true });
    expect(app.step().name).toBe('running');
  });

  test('still answers its own check, though that was denied behind it', async () => {
    const app = await runChecks(['camera.lenses', 'controls.buttons'], {
      on: 'iphone-pro',
      world: { permissions: { camera: 'ask' } },
    });
    app.runner.setInDialog(true);
    app.simulator.world.getState().asking.answer(false);
    await pass();
    app.runner.answer('camera.lenses', 'fail', ['telephoto']);
    await pass();
    expect(app.record('camera.lenses').parts.telephoto.outcome).toBe('fail');
    expect(app.held()).toEqual([]);

    app.runner.setInDialog(false);
    await pass();
    expect(app.held()).toEqual(['buttons']);
  });
});

test('the proximity check rides out a short pause at the ear, but not a long one', async () => {
  const app = await runChecks(['sensors.proximity']);
  await app.emit('proximity', { distance: 5 });
  await app.set({ away: 'locked' }, PAUSE_LIMIT_MS - 1);
  expect(app.held()).toEqual(['proximity']);
  await pass(1);
  expect(app.held()).toEqual([]);
  await app.set({ away: null });
  expect(app.held()).toEqual(['proximity']);
});
