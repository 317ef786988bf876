import { COLUMNS, EDGE_CELLS, placeOf, ROWS } from '@/lib/trials/display/edge-grid';
import { pass, runChecks } from '@/test/fakes/running-app';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function touchCells(cells) {
  const app = await runChecks(['display.edges']);
  await app.start();
  for (const { column, row } of cells.map(placeOf)) {
    app.scene().cover.onTouch((column + 0.5) / COLUMNS, (row + 0.5) / ROWS);
  }
  await pass();
  return app;
}

test('touching every edge cell pre-fills Pass and brings back the system bars', async () => {
  const app = await touchCells(EDGE_CELLS);
  expect(app.choices().prefilled).toBe('pass');
  expect(app.held()).toEqual([]);
});

test('one cell missed in 60 s leaves Fail or Retry, with the hits still drawn', async () => {
  const app = await touchCells(EDGE_CELLS.slice(1));
  await pass(59_999);
  expect(app.scene().cover).toBeDefined();
  await pass(1);
  expect(app.scene()).toEqual({ surface: 'edges', hit: EDGE_CELLS.slice(1), ended: true });
  expect(app.measured()).toEqual({ cellsHit: EDGE_CELLS.length - 1, cellsMissed: 1 });
  expect(app.choices()).toMatchObject({ pass: false, fail: true, prefilled: null });
  expect(app.step().finding.again).toBe('Retry');
});

test('a swipe that leaves the app keeps the grid’s progress and stops its clock', async () => {
  const app = await touchCells(EDGE_CELLS.slice(0, 10));
  await app.set({ away: 'home' }, 120_000);
  await app.set({ away: null });
  expect(app.scene().hit).toHaveLength(10);
  expect(app.scene().cover.secondsLeft).toBe(59);
});

test('multi-touch needs two fingers, and keeps its peak when a third cancels them', async () => {
  const app = await runChecks(['display.multitouch']);
  [1, 0, 1].forEach(app.scene().onTouches);
  expect(app.choices().pass).toBe(false);
  [2, 0].forEach(app.scene().onTouches);
  expect(app.choices().prefilled).toBe('pass');
  expect(app.measured()).toEqual({ peakTouches: 2 });
});
