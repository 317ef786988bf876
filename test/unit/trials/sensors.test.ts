import { pass, runChecks } from '@/test/fakes/running-app';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const vectors = (...rows) => rows.map(([x, y, z]) => ({ x, y, z }));
const times = (count, row) => Array(count).fill(row);

async function feed(sensor, samples, options?) {
  const app = await runChecks([`sensors.${sensor}`], options);
  await app.emit(sensor, ...samples);
  await pass(6000);
  return app;
}

test.each([
  ['a tilt', 'accelerometer', vectors(...times(4, [0, 0, 1]), [0.5, 0.1, 0.86]), true],
  [
    'a still phone’s noise',
    'accelerometer',
    vectors(...times(4, [0, 0, 1]), [0.01, 0.02, 0.99]),
    false,
  ],
  ['three times gravity', 'accelerometer', vectors(...times(4, [0, 0, 3]), [0.5, 0.1, 2.9]), false],
  ['one stuck axis', 'accelerometer', vectors(...times(4, [0, 0, 1]), [0.5, 0, 0.86]), false],
  ['turns on three axes', 'gyroscope', vectors(...times(4, [0, 0, 0]), [1, -1, 0.6]), true],
  ['turns on two axes', 'gyroscope', vectors(...times(4, [0, 0, 0]), [1, -1, 0.01]), false],
  ['a turn', 'compass', vectors(...times(4, [20, 5, -40]), [2, 21, -41]), true],
  [
    'a jump from warm-up zeros',
    'compass',
    vectors(...times(9, [0, 0, 0]), ...times(9, [20, 15, -40])),
    false,
  ],
  [
    'a jump from a stale first value',
    'compass',
    vectors([1, 1, 1], ...times(9, [20, 15, -40])),
    false,
  ],
  ['being covered', 'light', [{ lux: 120 }, { lux: 3 }], true],
  ['a flicker', 'light', [{ lux: 120 }, { lux: 110 }], false],
  ['noise in the dark', 'light', [{ lux: 0 }, { lux: 1 }], false],
  ['a steady pressure', 'barometer', times(3, { hPa: 990 }), true],
  ['no pressure', 'barometer', [{ hPa: 0 }], false],
  [
    'far beyond its declared range, then near',
    'proximity',
    [{ distance: 5 }, { distance: 0 }],
    true,
  ],
  ['near, then far', 'proximity', [{ distance: 0 }, { distance: 1 }], true],
  ['always near', 'proximity', times(2, { distance: 0 }), false],
  ['always far', 'proximity', times(2, { distance: 5 }), false],
])('%s on the %s', async (_, sensor, samples, passes) => {
  const app = await feed(sensor, samples);
  expect(app.choices()).toMatchObject({ pass: passes, prefilled: passes ? 'pass' : null });
});

test.each(['accelerometer', 'gyroscope', 'compass', 'proximity', 'light', 'barometer'])(
  'a silent %s is skipped after 5 s, not failed',
  async (sensor) => {
    const app = await feed(sensor, []);
    expect(app.result(`sensors.${sensor}`)).toMatchObject({
      outcome: 'skipped',
      skipReason: 'timeout',
    });
  },
);

test('a frozen reading is kept with a skip, and forgotten once the sensor moves', async () => {
  const frozen = await feed('accelerometer', vectors(...times(20, [0, 0, 1])));
  await frozen.answer('skipped');
  expect(frozen.result('sensors.accelerometer').measured.unusable).toBe('frozen');

  const atRest = await feed('gyroscope', vectors(...times(20, [0, 0, 0])));
  await atRest.emit('gyroscope', ...vectors([1, 1, -2]));
  await atRest.answer('pass');
  expect(atRest.result('sensors.gyroscope').measured).toStrictEqual({ peakTurn: 2 });
});

test.each([[[{ distance: 5 }]], [[]]])(
  'a virtual proximity sensor giving %j is left to the user',
  async (samples) => {
    const app = await feed('proximity', samples, { on: 'android-midrange' });
    expect(app.choices()).toEqual({ pass: true, fail: true, skipped: true, prefilled: null });
  },
);

test('a proximity sensor stuck at “near” gives the screen back, and is not called a software error', async () => {
  const app = await feed('proximity', [{ distance: 0 }]);
  await pass(4000);
  expect(app.held()).toEqual([]);
  expect(app.step().finding.stance).toBe('doubt');
  expect(app.measured()).toEqual({ unusable: 'frozen' });
});

test.each([
  ['light', { lux: 0 }, { lux: 200 }],
  ['proximity', { distance: 5 }, { distance: 0 }],
])('a %s sensor that never changes is marked so, until it does', async (sensor, stuck, changed) => {
  const app = await feed(sensor, [stuck]);
  await pass(5000);
  expect(app.measured().unusable).toBe('frozen');
  await app.emit(sensor, changed);
  expect(app.measured().unusable).toBeUndefined();
  expect(app.choices().prefilled).toBe('pass');
});
