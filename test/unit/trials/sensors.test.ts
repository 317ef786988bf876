import { integer, noBias, sample } from 'fast-check';

import { pass, runChecks } from '@/test/fakes/running-app';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const FIELDS = { light: 'lux', proximity: 'distance', barometer: 'hPa' };

/** A signal is a list of values, each with the milliseconds until the next. */
const every = (ms, ...values) => values.map((value) => [value, ms]);
const noise = (count, low, high, seed = 1) =>
  sample(noBias(integer({ min: low, max: high })), { numRuns: count, seed });

async function send(app, sensor, signal) {
  for (const [value, ms] of signal) {
    if (app.held().includes(sensor)) await app.emit(sensor, { [FIELDS[sensor]]: value });
    await pass(ms);
  }
}

async function feed(sensor, signal, options?) {
  const app = await runChecks([`sensors.${sensor}`], options);
  await send(app, sensor, signal);
  return app;
}

test.each([
  ['light', 'covered, told only on a change', every(1000, 120, 3)],
  ['light', 'uncovered, in coarse steps', every(2000, 0, 10)],
  [
    'light',
    'covered after a long wait',
    [
      [160, 60_000],
      [10, 600],
    ],
  ],
  [
    'light',
    'covered, with noise',
    every(50, ...noise(20, 280, 340), 200, 90, 170, 30, ...noise(15, 0, 9)),
  ],
  ['light', 'covered slowly', every(400, 300, 260, 210, 170, 130, 90, 60, 50)],
  [
    'light',
    'covered after a wild sample',
    [
      [300, 900],
      [60_000, 200],
      [300, 900],
      [4, 900],
    ],
  ],
  ['light', 'covered again and again', every(600, ...Array(10).fill([300, 4]).flat())],
  ['proximity', 'far, near and far', every(700, 5, 0, 5)],
  ['proximity', 'near, then far', every(700, 0, 1)],
  ['proximity', 'near at 3 cm of 8', every(700, 8, 3, 8)],
  [
    'proximity',
    'a bounce at the hand’s edge',
    [
      [5, 900],
      [0, 60],
      [5, 60],
      [0, 900],
      [5, 900],
    ],
  ],
  ['barometer', 'a steady pressure', every(50, 990, 990, 990)],
  ['barometer', 'one value that stands', [[1013, 2000]]],
  [
    'barometer',
    'a wild first value, then one that stands',
    [
      [0, 200],
      [1013, 2000],
    ],
  ],
  ['barometer', 'zeros as it wakes', every(50, ...Array(20).fill(0), ...noise(10, 1012, 1013))],
  ['barometer', 'a wild last value', every(1000, ...noise(6, 1012, 1014), 4000)],
])('%s: %s passes', async (sensor, _, signal) => {
  const app = await feed(sensor, signal);
  expect(app.choices()).toMatchObject({ pass: true, prefilled: 'pass' });
});

test.each([
  ['light', 'never covered', [[200, 60_000]]],
  ['light', 'lying face down', [[0, 60_000]]],
  ['light', 'a flicker', every(50, ...noise(200, 90, 130))],
  ['light', 'noise in the dark', every(700, 0, 1, 0, 3, 1)],
  [
    'light',
    'one wild low sample',
    [
      [300, 2000],
      [0, 200],
      [300, 9000],
    ],
  ],
  [
    'light',
    'one wild high sample',
    [
      [300, 2000],
      [40_000, 200],
      [300, 9000],
    ],
  ],
  [
    'light',
    'a stale first sample',
    [
      [0, 100],
      [300, 9000],
    ],
  ],
  [
    'light',
    'one absurd sample',
    [
      [300, 4000],
      [-1, 200],
      [300, 9000],
    ],
  ],
  ...[1, 2, 3, 4].map((seed) => [
    'light',
    `random values (${seed})`,
    every(50 * seed, ...noise(80, 0, 1000, seed)),
  ]),
  [
    'light',
    'covered, and then noise',
    [...every(1000, 300, 3), ...every(100, ...noise(60, 0, 400))],
  ],
  ['light', 'a drop with no calm before it', every(200, 900, 400, 700, 20, 90, 5, 40, 9)],
  ['proximity', 'a lull in chatter', [...every(100, 5, 0, 5, 0, 5), ...every(600, 5, 0, 5)]],
  ['proximity', 'never covered', [[5, 60_000]]],
  ['proximity', 'lying face down', [[0, 60_000]]],
  [
    'proximity',
    'near, and never far again',
    [
      [5, 1000],
      [0, 5000],
    ],
  ],
  [
    'proximity',
    'one stray “near”',
    [
      [5, 2000],
      [0, 200],
      [5, 9000],
    ],
  ],
  [
    'proximity',
    'one wild distance',
    [
      [5, 2000],
      [900, 200],
      [5, 9000],
    ],
  ],
  ['proximity', 'chatter', every(100, ...noise(80, 0, 1))],
  ['barometer', 'one impossible value', [[0, 60_000]]],
  ['barometer', 'one possible value among zeros', every(50, 0, 0, 0, 1013)],
])('%s: %s neither passes nor is blamed', async (sensor, _, signal) => {
  const app = await feed(sensor, signal);
  expect(app.choices()).toMatchObject({ pass: false, prefilled: null });
  expect(app.record()).toMatchObject({ flaws: [], hindrance: expect.any(String) });
});

test.each([
  ['barometer', every(200, ...Array(20).fill(0)), /^Read 0\.0.hPa/],
  ['barometer', every(1000, 1013, 1013, 1013, ...Array(7).fill(2600)), /^Read 2600\.0.hPa/],
  ['barometer', every(200, ...noise(20, 400, 1100)), /^Jumped between \d+.* and \d+/],
  ['barometer', every(200, ...Array(20).fill(NaN)), /can’t be right/],
  ['light', every(200, ...Array(20).fill(-1)), /can’t be right/],
])('%s: nonsense that goes on is a flaw, until a clean run (%#)', async (sensor, signal, seen) => {
  const app = await feed(sensor, signal);
  expect(app.record().flaws).toMatchObject([{ seen: expect.stringMatching(seen) }]);
  expect(app.choices()).toMatchObject({ pass: false, prefilled: null });

  await app.start();
  await send(app, sensor, every(2000, 1000, sensor === 'light' ? 3 : 1000));
  expect(app.flaws()).toEqual([]);
  expect(app.choices().prefilled).toBe('pass');
});

test.each([
  [
    'light',
    [
      [300, 900],
      [60_000, 200],
      [300, 900],
      [4, 900],
    ],
    { minLux: 4, maxLux: 300 },
  ],
  ['barometer', every(200, 1002, 1002, 1002, 1002, 412), { pressureHpa: 1002 }],
])(
  '%s keeps no wild sample, and shows its figures when gone back to',
  async (sensor, signal, measured) => {
    const app = await feed(sensor, signal);
    await app.answer('pass');
    app.runner.goBack();
    expect(app.record().measured).toEqual(measured);
    expect(app.scene().readouts.map(({ figure }) => Number(figure))).toEqual(
      Object.values(measured),
    );
  },
);

test.each(Object.keys(FIELDS))('a silent %s is skipped after 5 s, not failed', async (sensor) => {
  const app = await feed(sensor, []);
  await pass(5000);
  expect(app.record(`sensors.${sensor}`)).toMatchObject({
    outcome: 'skipped',
    skipReason: 'timeout',
    flaws: [{ kind: 'no_reading' }],
  });
});

test.each([[[]], [[[5, 0]]], [[[0, 0]]]])(
  'a virtual proximity sensor giving %j is left to the user, with no word of hands',
  async (signal) => {
    const app = await feed('proximity', signal, { on: 'android-midrange' });
    const findings = [app.step().finding];
    await pass(12_000);
    findings.push(app.step().finding);
    expect(app.choices()).toMatchObject({ pass: true, prefilled: null });
    for (const { title, detail } of findings)
      expect(`${title} ${detail}`).not.toMatch(/hand|cover|lift/i);
  },
);

test('a proximity sensor stuck at “near” gives the screen back, and loses an earlier Pass', async () => {
  const app = await feed('proximity', [...every(700, 5, 0, 5), [0, 10_000]]);
  expect(app.held()).toEqual([]);
  expect(app.step().finding).toMatchObject({ stance: 'doubt', again: 'Retry' });
  expect(app.choices().pass).toBe(false);
});
