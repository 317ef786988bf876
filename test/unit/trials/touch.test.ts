import * as fc from 'fast-check';

import { describeMeasured } from '@/lib/model/measures';
import {
  BLANK_MAP,
  blankAmong,
  cellAt,
  CELLS,
  EDGE_CELLS,
  MIDDLE_CELLS,
  packMap,
  placeOf,
  straysIn,
  unpackMap,
} from '@/lib/trials/display/edge-grid';
import { between, distance, trackStrokes } from '@/lib/trials/display/strokes';
import { createMemoryRepository } from '@/test/fakes/memory-repository';
import { pass, runChecks } from '@/test/fakes/running-app';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const SEEDED = { seed: 46 };
const at = (x, y) => ({ x, y });
const centreOf = (cell) => at(placeOf(cell).column + 0.5, placeOf(cell).row + 0.5);

/** Samples a tenth of a cell apart, along straight lines through the corners. */
const through = (...corners) =>
  corners.flatMap((from, index) => {
    const to = corners[index + 1] ?? from;
    const length = Math.round(10 * distance(from, to)) || 1;
    return Array.from({ length }, (_, step) => between(from, to, step / length));
  });

const CORNERS = [at(0.4, 0.4), at(7.6, 0.4), at(7.6, 16.6), at(0.4, 16.6), at(0.4, 0.4)];
const LAP = through(...CORNERS);
const SWEEP = through(
  ...[1.5, 3.5, 5.5].flatMap((x) => [at(x, 1.5), at(x, 15.5), at(x + 1, 15.5), at(x + 1, 1.5)]),
);
const inBand = ({ y }) => y >= 5 && y < 7;

/** The screen loses the finger wherever it is dead. */
function drag(feel, points, isDead = (_) => false) {
  points.forEach((point) => feel(isDead(point) ? [] : [{ id: 0, ...point }]));
  feel([]);
}

describe('a stroke', () => {
  function mapOf(points, isDead?) {
    const strokes = trackStrokes(() => false);
    drag(strokes.feel, points, isDead);
    return strokes.map();
  }
  const painted = (map) => CELLS.length - blankAmong(CELLS, map).length;

  test('fills the whole border from shaky samples up to 250 ms apart on a 2 s lap', () => {
    const shake = fc.double({ min: -0.15, max: 0.15, noNaN: true });
    const gaps = fc.infiniteStream(fc.tuple(fc.integer({ min: 4, max: 58 }), shake, shake));
    const lapIsWhole = fc.property(gaps, (stream) => {
      const samples = [];
      for (let index = 0; index < LAP.length;) {
        const [gap, dx, dy] = stream.next().value;
        samples.push(at(LAP[index].x + dx, LAP[index].y + dy));
        index += gap;
      }
      expect(blankAmong(EDGE_CELLS, mapOf([...samples, LAP[0]]))).toEqual([]);
    });
    fc.assert(lapIsWhole, { ...SEEDED, numRuns: 500 });
  });

  test('leaves a dead band blank', () => {
    expect(blankAmong(EDGE_CELLS, mapOf(LAP, inBand))).toEqual([47, 55, 48, 40]);
  });

  test.each([
    ['was really cut', through(at(3, 0.5), at(6.5, 0.5), at(7.45, 1.55), at(7.5, 4))],
    ['the finger was not heading for', [at(4.5, 3), at(4.5, 0.5), at(7.5, 4.5)]],
    ['lies on the way to one wild sample', [at(1, 0.5), at(2, 0.5), at(7.5, 9), at(2.4, 0.5)]],
  ])('does not fill a corner that %s', (_, points) => {
    expect(blankAmong(EDGE_CELLS, mapOf(points))).toContain(7);
  });

  test('never joins two fingers, or two taps', () => {
    const strokes = trackStrokes(() => false);
    const [one, other] = [at(0.5, 0.5), at(0.5, 9.5)].map((point, id) => ({ id, ...point }));
    [[one], [one, other], [other], [], [one], []].forEach(strokes.feel);
    expect(painted(strokes.map())).toBe(2);
  });

  test('leaves a trail that does not grow without end', () => {
    const strokes = trackStrokes(() => false);
    drag(strokes.feel, SWEEP);
    expect(strokes.trail()).toHaveLength(40);
    expect(distance(strokes.trail().at(-1).to, SWEEP.at(-1))).toBeLessThan(0.5);
  });
});

test('any map is stored in 51 characters, and comes back the same', () => {
  const maps = fc.string({ unit: fc.constantFrom(...'012'), minLength: 136, maxLength: 136 });
  const comesBack = (map) => packMap(map).length === 51 && unpackMap(packMap(map)) === map;
  fc.assert(fc.property(maps, comesBack), SEEDED);
});

describe('the grid', () => {
  async function openGrid() {
    const repository = createMemoryRepository();
    const app = await runChecks(['display.edges', 'display.multitouch'], { repository });
    await app.start();
    const feel = (fingers) => app.scene().cover.onFingers(fingers);
    async function afterKill() {
      await pass();
      jest.clearAllTimers();
      const next = await runChecks(null, { repository });
      await next.runner.resume(await repository.findUnfinished());
      return next;
    }
    return { ...app, feel, afterKill, drag: (points, isDead?) => drag(feel, points, isDead) };
  }
  async function leave(app) {
    const { cover } = app.scene();
    cover.onLeave();
    await pass(100);
    // A finger that lifts as the grid closes must not bring it back.
    cover.onFingers([]);
    expect(app.scene().cover).toBeUndefined();
  }

  test('stays open for a sweep, closes after 2 s untouched, and pre-fills Pass', async () => {
    const app = await openGrid();
    app.drag(LAP);
    await pass(1_900);
    app.feel([{ id: 0, ...SWEEP[0] }]);
    await pass(3_000);
    app.drag(SWEEP);
    await pass(1_900);
    expect(app.scene().cover).toBeDefined();
    await pass(100);
    expect(app.scene()).toEqual({ surface: 'edges', map: '1'.repeat(136), dead: false });
    expect(app.choices().prefilled).toBe('pass');
    expect(app.held()).toEqual([]);
    expect(describeMeasured(app.record().measured).map(({ text }) => text)).toEqual(['46', '0']);
  });

  test('takes neither a double press nor taps on the edges for ghosts', async () => {
    const app = await openGrid();
    await pass(200);
    app.drag([at(4, 13)]);
    await pass(1_000);
    EDGE_CELLS.forEach((cell) => app.drag([centreOf(cell)]));
    await pass(2_000);
    expect(app.choices().prefilled).toBe('pass');
  });

  test('asks nothing about a middle that was only partly swept', async () => {
    const app = await openGrid();
    const beside = through(at(5.5, 1.5), at(5.5, 9));
    [LAP, SWEEP.slice(0, 100), SWEEP.slice(104, 290), beside].forEach((points) => app.drag(points));
    await pass(2_000);
    expect(app.choices().prefilled).toBe('pass');
    expect(unpackMap(app.record().measured.touchMap)).toBe(app.scene().map);
  });

  test('asks about a patch in the middle that broke the stroke', async () => {
    const app = await openGrid();
    app.drag(LAP);
    app.drag(SWEEP, (point) => inBand(point) && point.x < 3);
    await pass(2_000);
    expect(blankAmong(MIDDLE_CELLS, app.scene().map)).toEqual([41, 42, 49, 50]);
    expect(app.choices()).toMatchObject({ pass: true, prefilled: null });
    expect(app.flaws()).toEqual([]);
  });

  test('marks ghost touches, and closes even if they keep coming', async () => {
    const app = await openGrid();
    app.drag(LAP);
    for (let second = 0; second < 29; second++) {
      await pass(1_000);
      app.drag([at(5.5, 0.5)]);
    }
    await pass(1_000);
    expect(app.scene().cover).toBeUndefined();
    expect(straysIn(app.scene().map)).toEqual([cellAt(at(5.5, 0.5))]);
    expect(app.choices()).toMatchObject({ pass: true, prefilled: null });
  });

  test('closes under a touch that never lifts', async () => {
    const app = await openGrid();
    app.drag(LAP);
    app.feel([{ id: 3, ...at(3, 3) }]);
    await pass(30_000);
    expect(app.scene().cover).toBeUndefined();
    expect(app.choices()).toMatchObject({ pass: true, prefilled: null });
  });

  test('does not fill in where a finger went silent without lifting', async () => {
    const app = await openGrid();
    app.feel([{ id: 0, ...at(0.5, 4.9) }]);
    await pass(600);
    app.drag(through(at(0.5, 7), at(0.5, 9)));
    expect(blankAmong([32, 40, 48, 56], app.scene().map)).toEqual([40, 48]);
  });

  test('after 60 s, calls a few dead cells a flaw, which only a whole lap clears', async () => {
    const app = await openGrid();
    app.drag(LAP, inBand);
    await pass(59_999);
    expect(app.scene().cover.secondsLeft).toBe(1);
    await pass(1);
    expect(app.scene()).toMatchObject({ dead: true });
    expect(app.record().measured).toMatchObject({ cellsHit: 42, cellsMissed: 4 });
    expect(app.choices()).toMatchObject({ pass: false, fail: true, prefilled: null });
    expect(app.step().finding.again).toBe('Retry');

    await app.start();
    await leave(app);
    expect(app.flaws()).toEqual(['dead_cells']);
    await app.start();
    app.drag(LAP);
    await pass(2_000);
    expect(app.flaws()).toEqual([]);
  });

  test.each([
    ['never touched', []],
    ['barely begun', LAP.slice(0, 40)],
    ['with a long side to go', through(...CORNERS.slice(0, 4))],
    ['with a short side to go', through(...CORNERS.slice(1))],
    ['with the first corner to go', LAP.slice(40, -40)],
  ])('blames nothing when it is left %s', async (_, points) => {
    const app = await openGrid();
    app.drag(points);
    await pass(60_000);
    expect(app.record()).toMatchObject({ flaws: [], hindrance: expect.stringMatching(/to trace/) });
    expect(app.choices().pass).toBe(false);
  });

  test('blames nothing for cells tapped here and there', async () => {
    const app = await openGrid();
    EDGE_CELLS.forEach((cell, index) => index % 2 || app.drag([centreOf(cell)]));
    await leave(app);
    expect(app.step().finding.title).toBe('Stopped with 23 cells left');
    expect(app.flaws()).toEqual([]);
  });

  test('keeps its progress and stops its clock in the background', async () => {
    const app = await openGrid();
    app.drag(through(...CORNERS.slice(0, 2)));
    await app.set({ away: 'home' }, 120_000);
    await app.set({ away: null });
    expect(blankAmong(EDGE_CELLS, app.scene().map)).toHaveLength(38);
    expect(app.scene().cover.secondsLeft).toBe(60);
  });

  test.each([
    ['cells that stayed dead', inBand, 5_000, ['dead_cells'], false],
    ['cells only just missed', inBand, 1_000, [], false],
    ['a whole lap', undefined, 0, [], true],
  ])('killed while it is open, keeps %s', async (_, isDead, ms, flaws, canPass) => {
    const app = await openGrid();
    app.drag(LAP, isDead);
    await pass(ms);
    const resumed = await app.afterKill();
    expect(resumed.scene().map).toBe(app.scene().map);
    expect([resumed.flaws(), resumed.choices().pass]).toEqual([flaws, canPass]);
  });

  test('failed by mistake and gone back to, shows its map and allows Pass', async () => {
    const app = await openGrid();
    app.drag(LAP);
    await pass(2_000);
    const { map } = app.scene();
    await app.answer('fail');
    app.runner.goBack();
    expect(map).not.toBe(BLANK_MAP);
    expect(app.scene().map).toBe(map);
    expect(app.choices()).toMatchObject({ pass: true, keep: true });
  });

  test('keeps the earlier map when a retry is left untouched and failed', async () => {
    const app = await openGrid();
    app.drag(LAP, inBand);
    await leave(app);
    await app.start();
    await leave(app);
    await app.answer('fail');
    expect(app.record('display.edges').measured.cellsMissed).toBe(4);
  });
});

test('multi-touch needs two fingers that stay, and keeps its peak when they are cancelled', async () => {
  const app = await runChecks(['display.multitouch']);
  async function touch(count, ms) {
    app.scene().onTouches(count);
    await pass(ms);
  }
  await touch(1, 500);
  await touch(2, 16);
  await touch(1, 60_000);
  expect([app.choices().pass, app.flaws()]).toEqual([false, []]);
  await touch(2, 60);
  await touch(0, 500);
  expect(app.choices().prefilled).toBe('pass');
  expect(app.record().measured).toEqual({ peakTouches: 2 });
});

describe('the full-screen fills', () => {
  async function show(checkId, setLevel = async (_) => {}) {
    function adapt({ open }) {
      const { brightness } = open;
      open.brightness = async (...args) => ({ ...(await brightness(...args)), setLevel });
    }
    const app = await runChecks([checkId], { adapt });
    expect(app.choices().pass).toBe(false);
    await app.start();
    return app;
  }
  async function tap(app, ...presses) {
    for (const press of presses) {
      app.scene().cover[press]();
      await pass();
    }
  }
  const onwards = (times) => Array(times).fill('onNext');

  test.each([
    ['display.colours', [1, 1, 1, 1, 1]],
    ['display.uniformity', [1, 1, 0.3, 1]],
  ])('%s can be passed once each screen has been seen at its brightness', async (id, levels) => {
    const setLevel = jest.fn();
    const app = await show(id, setLevel);
    await tap(app, ...onwards(levels.length));
    expect(setLevel.mock.calls.flat()).toEqual(levels);
    expect(app.choices()).toMatchObject({ pass: true, prefilled: null });
    expect(app.held()).toEqual([]);

    await app.start();
    await tap(app, 'onLeave');
    expect(app.choices().pass).toBe(true);
  });

  test.each([
    ['Back', (app) => tap(app, 'onLeave')],
    ['the background', (app) => app.set({ away: 'home' }).then(() => app.set({ away: null }))],
  ])('left early by %s, they give no grounds and restore the brightness', async (_, exit) => {
    const app = await show('display.colours');
    await tap(app, ...onwards(3));
    await exit(app);
    expect([app.choices().pass, app.held()]).toEqual([false, []]);
    expect(app.record()).toMatchObject({ flaws: [], hindrance: expect.stringMatching(/screens/) });
  });

  test('a brightness that cannot be set holds nothing up', async () => {
    const app = await show('display.colours', () => Promise.reject(new Error('No')));
    await tap(app, ...onwards(5));
    expect(app.choices().pass).toBe(true);
  });
});
