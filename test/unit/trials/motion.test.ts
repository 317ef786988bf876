import { isRight, parseCases, sumUp } from '@/dev/replay/cases';
import { parseRecording } from '@/dev/replay/recordings';
import { replay } from '@/dev/replay/replay';
import { LYING_STILL, mapAxes, motionAt, TURNED } from '@/dev/simulator/body';
import { FROZEN } from '@/dev/simulator/motion-faults';
import { jitter, wave } from '@/dev/simulator/wave';
import { MOTION_SENSORS } from '@/lib/trials/sensors/motion-evidence';
import { createMotionWatch } from '@/lib/trials/sensors/motion-watch';
import { pass, runChecks } from '@/test/fakes/running-app';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const [TILT, TURN, FIELD] = MOTION_SENSORS;
/** A full swing of each sensor. */
const SIZE = { [TILT]: 1, [TURN]: 2, [FIELD]: 48 };
const ZERO = { x: 0, y: 0, z: 0 };

// A signal is made from the healthy reading, the time and the sensor's name. Null is no sample.
const atRest = (_, time, name) => motionAt(time, LYING_STILL)[name];
const noise = (share) => (_, time, name) =>
  mapAxes((axis, at) => atRest(_, time, name)[axis] + share * SIZE[name] * jitter(time, at));
const dead =
  (axis) =>
  (good, ...rest) => ({ ...good, [axis]: atRest(good, ...rest)[axis] });
const offset = (axis, by) => (good) => ({ ...good, [axis]: good[axis] + by });
const times = (gain) => (good) => mapAxes((axis) => gain * good[axis]);
const withSpike = (signal) => (good, time, name) =>
  time === 1 ? mapAxes(() => 9 * SIZE[name]) : signal(good, time, name);
const silent = () => null;
const healthy = (good) => good;
const coarse = (good, _, name) =>
  mapAxes((axis) => (Math.round((good[axis] / SIZE[name]) * 24) * SIZE[name]) / 24 || 0);
function onChange() {
  const last = {};
  return (good, time, name) => {
    const [before, now] = [last[name], coarse(good, time, name)];
    last[name] = JSON.stringify(now);
    return last[name] === before ? null : now;
  };
}
const all = (signal) => Object.fromEntries(MOTION_SENSORS.map((name) => [name, signal]));
const alone = (sensor, signal = healthy) => ({ ...all(silent), [sensor]: signal });

async function open(sensor) {
  const app = await runChecks([`sensors.${sensor}`]);
  const stances = [];
  app.runner.step.subscribe(({ finding }) => stances.push(finding?.stance));
  let ms = 0;

  /** `bunch` is how many samples arrive at once. */
  async function play(seconds, signals = {}, { handling = TURNED, everyMs = 50, bunch = 1 } = {}) {
    for (const end = ms + 1000 * seconds; ms < end; ms += everyMs) {
      if ((ms / everyMs) % bunch === 0) jest.advanceTimersByTime(everyMs * bunch);
      for (const [name, good] of Object.entries(motionAt(ms / 1000, handling))) {
        const sample = (signals[name] ?? healthy)(good, ms / 1000, name);
        if (sample) app.sessions.get(name)?.listener.onEvent(sample);
      }
    }
    await pass();
  }
  return { ...app, play, stances };
}

const expectPassed = (app) => {
  expect(app.choices()).toMatchObject({ pass: true, prefilled: 'pass' });
  expect(app.stances).not.toContain('doubt');
};
const expectWaiting = (app) => {
  expect(app.stances.filter((stance) => stance !== 'waiting')).toEqual([]);
  expect(app.record()).toMatchObject({ flaws: [], hindrance: expect.any(String) });
};
const expectFlaw = (app, kind) => {
  expect(app.flaws()).toEqual([kind]);
  expect(app.choices()).toMatchObject({ pass: false, skipped: true, prefilled: null });
};

const swung = (time) => [150 * wave(time, 1.6), 120 * wave(time, 2.3), 300 * time];
const spun = (time) => [40, 0, 60 * time];
const hinged = (time) => (time % 8 < 4 ? [70 * wave(time, 4), 0, 0] : [0, 70 * wave(time, 4), 0]);
const walked = (time) => [30 + 4 * wave(time, 0.55), 3 * wave(time, 1.1), 80 * wave(time, 9)];
const pull = (good, time) => mapAxes((axis, at) => good[axis] + 0.8 + wave(time + at, 0.8));
const strides = (good, time) => ({ ...good, z: good.z + 0.6 * wave(time, 0.55) });
const magnets = (good, time) => mapAxes((axis, at) => good[axis] + 150 * wave(time, 3 + at) ** 3);

describe.each(MOTION_SENSORS)('the %s', (sensor) => {
  const [first, second] = MOTION_SENSORS.filter((name) => name !== sensor);
  const warmUp = (good, time) => (time < 0.5 ? ZERO : good);

  test.each([
    ['with no witness', alone(sensor)],
    ['beside random witnesses', { [first]: noise(0.3), [second]: noise(0.3) }],
    ['beside witnesses with a dead axis', { [first]: dead('x'), [second]: dead('z') }],
    ['beside a witness with an offset', { [first]: offset('y', SIZE[first]), [second]: silent }],
    ['beside a witness that reads backwards', { [first]: silent, [second]: times(-1) }],
    ['after one wild sample', all(withSpike(healthy))],
    ['after zeros as it warms up', all(warmUp)],
    ['when coarse, and heard only on a change', all(onChange())],
    ['at 5 samples a second', {}, { everyMs: 200 }],
    ['when samples come in bunches', {}, { bunch: 8 }],
  ])('passes %s', async (_, signals, options = undefined) => {
    const app = await open(sensor);
    await app.play(8, signals, options);
    expectPassed(app);
  });

  test.each([
    ['at rest', {}],
    [
      'at rest, when too coarse to show noise',
      all((_, __, name) => coarse(atRest(_, 0, name), 0, name)),
    ],
    [
      'at rest and alone, once it has shown a coarse step',
      alone(sensor, (good, time) =>
        offset('x', time < 1 ? SIZE[sensor] / 24 : 0)(coarse(atRest(good, 0, sensor), 0, sensor)),
      ),
    ],
    [
      'at rest and alone, with one reading and no change to report',
      alone(sensor, (good, time) => (time ? null : good)),
    ],
    ['at rest, when it has no change to report', all(onChange())],
    ['at rest, after a jump from zeros', all(warmUp)],
    ['at rest, after a stale first value', all((good, time) => (time ? good : mapAxes(() => 1)))],
    [
      'at rest, beside a witness that feels turning',
      { [first]: (_, time) => motionAt(time)[first] },
    ],
    ['on a rattling table', { [TILT]: noise(0.2), [TURN]: noise(0.1) }],
  ])('waits %s', async (_, signals) => {
    const app = await open(sensor);
    await app.play(8, signals, { handling: LYING_STILL });
    expectWaiting(app);
  });

  test.each([
    ['whirled', swung, { [TILT]: pull }],
    ['whirled with no witness', swung, alone(sensor, sensor === TILT ? pull : healthy)],
    ['turned on the spot', spun, {}],
    ['tipped on two edges and never spun', hinged, {}],
    ['walked past magnets', walked, { [TILT]: strides, [FIELD]: magnets }],
  ])('is not blamed when %s', async (_, handling, signals) => {
    const app = await open(sensor);
    await app.play(9, signals, { handling });
    expect(app.stances).not.toContain('doubt');
  });

  test.each([
    ['a dead x axis', dead('x'), 'frozen'],
    ['a dead z axis', dead('z'), expect.stringMatching(/frozen|implausible/)],
    ['noise and one wild sample', withSpike(atRest), 'bad_reading'],
    ['random values', noise(0.25), 'bad_reading'],
    ['one likely value', (good) => atRest(good, 0, sensor), 'frozen'],
    ['no numbers', () => mapAxes(() => NaN), 'no_reading'],
  ])('is blamed for %s, and never passes', async (_, signal, kind) => {
    const app = await open(sensor);
    await app.play(7, { [sensor]: signal });
    expectFlaw(app, kind);
    expect(app.stances).not.toContain('pass');
  });

  test('keeps its pass when put down, and loses it when it falls silent', async () => {
    const app = await open(sensor);
    await app.play(12, {}, { handling: (time) => TURNED(Math.min(time, 3.5)) });
    expect(app.stances.slice(app.stances.indexOf('pass'))).toEqual(['pass']);

    await app.play(2.5, all(silent));
    expect([app.choices().pass, app.flaws()]).toEqual([false, []]);
    await app.play(3, all(silent));
    expectFlaw(app, 'no_reading');
  });

  test('loses its pass when it goes wrong, and its flaw when it comes right', async () => {
    const app = await open(sensor);
    await app.play(3);
    expectPassed(app);
    await app.play(8, { [sensor]: atRest });
    expectFlaw(app, 'bad_reading');
    await app.play(8);
    expect([app.choices().pass, app.flaws()]).toEqual([true, []]);
  });

  test('is not held up by witnesses that hang or fail', async () => {
    function adapt(phone) {
      phone.open[first] = () => new Promise(() => {});
      phone.open[second] = () => Promise.reject(new Error('No driver'));
    }
    const app = await runChecks([`sensors.${sensor}`], { live: true, adapt });
    const idle = app.scene();
    await pass(100);
    expect(app.scene()).not.toEqual(idle);
    await pass(6000);
    expect(app.choices().pass).toBe(true);
  });

  test('passes within 3 s on the simulated phone, and is drawn again when gone back to', async () => {
    const app = await runChecks([`sensors.${sensor}`], { live: true });
    await pass(3000);
    await app.answer('pass');
    expect(app.simulator.world.getState().held).toEqual([]);

    app.runner.goBack();
    const { readouts, directions } = app.scene().figures;
    expect(directions.map(({ progress }) => progress)).toEqual([1, 1, 1]);
    expect(readouts).toHaveLength(1);
    expect(Number(readouts[0].figure) / SIZE[sensor]).toBeCloseTo(1, sensor === TURN ? 0 : 1);
  });

  test('times out after 5 s of silence, whatever the witnesses say', async () => {
    const app = await open(sensor);
    await app.play(5.1, { [sensor]: silent });
    expect(app.record(`sensors.${sensor}`)).toMatchObject({
      outcome: 'skipped',
      skipReason: 'timeout',
    });
  });
});

const pinned = (good, time) => ({ ...good, x: 17 + 0.5 * jitter(time, 1) });

test.each([
  ['an axis pinned at 17 g, at rest', TILT, alone(TILT, pinned), LYING_STILL, /^Read 17\.\d\d.g/],
  ['an axis pinned at 17 g', TILT, { [TILT]: pinned }, TURNED, /^Read 17\.\d\d.g/],
  ['an axis out by 1 g', TILT, alone(TILT, offset('y', -1)), TURNED, /gravity/i],
  ['three times gravity', TILT, alone(TILT, times(3)), LYING_STILL, /^Read 3\.0\d.g/],
  ['a fast turn at rest', TURN, { [TURN]: offset('z', 3) }, LYING_STILL, /wasn’t there/],
  ['an added turn', TURN, { [TURN]: offset('x', -1.5) }, TURNED, /wasn’t there/],
  [
    'a saturated compass',
    FIELD,
    { [FIELD]: (_, time) => mapAxes((__, at) => 4900 + 12 * jitter(time, at)) },
    TURNED,
    /Magnets/,
  ],
  [
    'a drifting compass',
    FIELD,
    { [FIELD]: (_, time) => mapAxes(() => 9 + 4 * time) },
    TURNED,
    /Magnets/,
  ],
])('%s is a flaw, which a skip keeps', async (_, sensor, signals, handling, seen) => {
  const app = await open(sensor);
  await app.play(8, signals, { handling });
  expect(app.stances).not.toContain('pass');
  await app.answer('skipped');
  expect(app.record(`sensors.${sensor}`).flaws).toMatchObject([
    { seen: expect.stringMatching(seen) },
  ]);
});

test.each([
  [
    'swung on an arm, which hides its tilt',
    (time) => [40 * wave(time, 1.2), 9 * wave(time, 1.3), 40 * time],
    { [TILT]: noise(0.2) },
  ],
  ['held out in a steady spin', (time) => [0, 0, 300 * time], { [TILT]: offset('y', -1.5) }],
  [
    'held out in a shaky spin, with no witness',
    LYING_STILL,
    alone(TILT, (...given) => offset('y', -1.2)(noise(0.15)(...given))),
  ],
])('an accelerometer is not blamed when %s', async (_, handling, signals) => {
  const app = await open(TILT);
  await app.play(9, signals, { handling });
  expectWaiting(app);
});

test.each(MOTION_SENSORS)('a %s that reads backwards is outvoted', async (sensor) => {
  const app = await open(sensor);
  await app.play(8, { [sensor]: (good) => ({ ...good, x: -good.x }) });
  expect(app.stances).not.toContain('pass');
});

test('a compass passes whatever its offset, and measures the Earth’s share', async () => {
  const app = await open(FIELD);
  await app.play(3, { [FIELD]: offset('z', -2500) });
  expectPassed(app);
  expect(app.record().measured.fieldMicrotesla).toBeCloseTo(48, -1);
});

test('zeros as a compass warms up do not hold up its pass', async () => {
  const app = await open(FIELD);
  await app.play(4, { [FIELD]: (good, time) => (time < 1 ? ZERO : offset('z', -600)(good)) });
  expectPassed(app);
});

test('samples that arrive in bunches are judged as they were taken', () => {
  const watch = createMotionWatch(TURN);
  for (let ms = 0; ms <= 6000; ms += 50) {
    for (const [name, sample] of Object.entries(motionAt(ms / 1000)))
      watch.hear(name, Object.values(sample), 600 * Math.ceil(ms / 600));
  }
  expect(watch.weigh(6000).evidence.gravity.mismatch).toBeLessThan(0.1);
});

test('a magnet waved over a phone at rest proves nothing', async () => {
  const app = await open(FIELD);
  await app.play(9, { [FIELD]: magnets }, { handling: LYING_STILL });
  expectWaiting(app);
});

test('the directions that are still wanted are shown, and asked for', async () => {
  const app = await open(TURN);
  await app.play(3, {}, { handling: hinged });
  expect(app.scene().figures.directions).toMatchObject([
    { label: 'Tip', progress: 1 },
    { label: 'Roll', progress: 0 },
    { label: 'Spin', progress: 0 },
  ]);
  expect(app.step().finding.title).toBe('Roll it from side to side');
});

test('a pass does not outlast a reading that freezes, with no witness to blame it', async () => {
  const app = await open(TILT);
  await app.play(3, alone(TILT));
  await app.play(
    3,
    alone(TILT, () => motionAt(3)[TILT]),
  );
  expect([app.choices().pass, app.flaws()]).toEqual([false, []]);
});

test('a stream of one value is frozen, with no witness to show a rest', async () => {
  const app = await open(TILT);
  await app.play(
    6,
    alone(TILT, () => FROZEN[TILT]),
  );
  expectFlaw(app, 'frozen');
});

test('a gyroscope that rounds a rest to zero is not frozen', async () => {
  const app = await open(TURN);
  await app.play(
    7,
    alone(TURN, () => ZERO),
  );
  expectWaiting(app);
});

test('a check that is left open judges no more than its last 20 s', () => {
  const watch = createMotionWatch(TILT);
  for (let ms = 0; ms < 120_000; ms += 50) watch.hear(TILT, [0, 0, 1], ms);
  expect(watch.weigh(120_000).evidence[TILT].stretches.length).toBeLessThanOrEqual(100);
});

test.each([
  ['android-budget', null, TILT, []],
  ['android-damaged', null, TILT, ['frozen']],
  ['iphone-pro', 'tiltAxisDead', TILT, ['frozen']],
  ['iphone-pro', 'tiltAxisOffset', TILT, ['implausible']],
  ['iphone-pro', 'tiltAxisPinned', TILT, ['implausible']],
  ['iphone-pro', 'tiltWild', TILT, ['bad_reading']],
  ['iphone-pro', 'turnAxisDead', TURN, ['frozen']],
  ['iphone-pro', 'turnAxisOffset', TURN, ['implausible']],
  ['iphone-pro', 'turnRandom', TURN, ['bad_reading']],
  ['iphone-pro', 'compassAxisDead', FIELD, ['frozen']],
  ['iphone-pro', 'compassSaturated', FIELD, ['bad_reading']],
  ['iphone-pro', 'compassDrifting', FIELD, ['bad_reading']],
])(
  'on a simulated %s with the trouble %s, the %s has the flaws %j',
  async (on, trouble, sensor, flaws) => {
    const world = { troubles: { [trouble]: true } };
    const app = await runChecks([`sensors.${sensor}`], { on, world, live: true });
    jest.advanceTimersByTime(8000);
    expect([app.flaws(), app.choices().pass]).toEqual([flaws, flaws.length === 0]);
  },
);

describe('replay', () => {
  const HEADER = 'ms,ax,ay,az,gx,gy,gz,mx,my,mz';
  const rowAt = (ms) => [ms, ...Object.values(motionAt(ms / 1000)).flatMap(Object.values)].join();
  const csv = (...rows) => parseRecording('made-up.csv', Buffer.from(rows.join('\n')));

  test('holds a recording to each expectation, and sums up', async () => {
    const moments = csv(HEADER, ...Array.from({ length: 60 }, (_, row) => rowAt(50 * row)));
    const end = await replay({ phone: 'iphone-pro', check: 'sensors.compass' }, moments, pass);
    const results = ['pass', 'no-blame', 'wait', 'fault', 'no-pass'].map((kind) => ({
      ...end,
      expect: kind,
    }));
    expect(results.map(isRight)).toEqual([true, true, false, false, false]);
    expect(sumUp([...results, { expect: 'wait', flaws: ['Stuck.'] }])).toBe(
      '2 of 6 right, 2 broken passed, 1 healthy blamed',
    );
  });

  test.each([
    [() => csv('time,x'), 'first line'],
    [() => csv(HEADER), 'no samples'],
    [() => csv(HEADER, rowAt(0), '50,1,2'), 'Line 3 is not ten numbers'],
    [() => csv(HEADER, rowAt(50), rowAt(0)), 'Line 3 goes back'],
    [() => parseRecording('voice.wav', Buffer.from('RIFF')), '16-bit mono'],
    [() => parseCases('[{"file":"a.csv","phone":"nokia"}]'), 'phone'],
  ])('refuses bad input %#', (read, words) => expect(read).toThrow(words));
});
