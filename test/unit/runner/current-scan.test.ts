import { createMemoryRepository } from '@/test/fakes/memory-repository';
import { pass, runChecks } from '@/test/fakes/running-app';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const PLAN = ['display.colours', 'battery.charge', 'controls.thermal'];
const saved = (app) => app.repository.list(null, 10);

async function reopen({ repository }, options?) {
  const app = await runChecks(null, { repository, ...options });
  await app.runner.resume(await repository.findUnfinished());
  return app;
}

test('after a kill, the same plan resumes at the same check', async () => {
  const app = await runChecks(PLAN);
  await app.answer('fail');
  const reopened = await reopen(app);
  expect(reopened.scan()).toEqual(app.scan());
  expect(reopened.checkId()).toBe('battery.charge');
});

test('a finished scan stays in progress until Save, and resumes on its result', async () => {
  const app = await runChecks(['display.colours']);
  await app.answer('pass');
  expect(await saved(app)).toEqual([]);
  expect((await reopen(app)).checkId()).toBeNull();
});

test('a partial scan is scored on what was answered', async () => {
  const app = await runChecks(PLAN);
  await app.answer('pass');
  await app.answer('fail');
  await app.runner.savePartial(app.scan());
  expect(await saved(app)).toMatchObject([
    { status: 'partial', score: 60, grade: 'fair', testedCount: 2 },
  ]);
});

test('Save twice, with a label given meanwhile, makes one saved scan', async () => {
  const app = await runChecks(['display.colours']);
  await app.answer('pass');
  void app.currentScan.save();
  void app.currentScan.save();
  app.currentScan.set({ ...app.scan(), label: 'Mine' });
  await pass();
  app.runner.close();
  await pass();
  expect(await saved(app)).toMatchObject([{ status: 'complete', label: 'Mine' }]);
  expect(await app.repository.findUnfinished()).toBeNull();
});

test('Discard leaves nothing to resume', async () => {
  const app = await runChecks(PLAN);
  await app.answer('pass');
  app.runner.close();
  await pass();
  expect(await app.repository.findUnfinished()).toBeNull();
});

test('failed writes are shown, lose nothing, and are mended by the next that works', async () => {
  const repository = createMemoryRepository();
  const put = jest.spyOn(repository, 'put').mockRejectedValue(new Error('disk full'));
  const app = await runChecks(['display.colours'], { repository });
  await app.answer('pass');
  expect(app.currentScan.store.getState().unwritten).toBe('progress');
  expect(await app.currentScan.save()).toBe(false);
  expect(app.currentScan.store.getState()).toMatchObject({ unwritten: 'save', saving: false });

  put.mockRestore();
  expect(await app.currentScan.save()).toBe(true);
  expect(app.currentScan.store.getState().unwritten).toBeNull();
  expect(await saved(app)).toMatchObject([{ score: 100 }]);
});

test('two presses on Full scan begin one scan', async () => {
  const app = await runChecks(null);
  const put = jest.spyOn(app.repository, 'put');
  await Promise.all([app.runner.start(), app.runner.start()]);
  expect(put).toHaveBeenCalledTimes(1);
});

test('a scan stores what is unavailable or unreported when it starts, picked or not', async () => {
  const midrange = (await runChecks(['display.colours'], { on: 'android-midrange' })).scan();
  expect(midrange.plan).toEqual(['display.colours']);
  expect(midrange.results).toMatchObject([
    {
      checkId: 'sensors.barometer',
      outcome: 'unavailable',
      reason: expect.stringContaining('pressure'),
    },
    { checkId: 'controls.face', outcome: 'unavailable' },
  ]);

  const damaged = (await runChecks(['display.colours'], { on: 'android-damaged' })).scan();
  expect(damaged.unreported.map(({ checkId }) => checkId)).toEqual(
    expect.arrayContaining(['camera.rear', 'sensors.compass']),
  );
});

test('a resumed scan offers its denied checks again', async () => {
  const app = await runChecks(['camera.rear', 'battery.charge'], {
    world: { permissions: { camera: 'deny' } },
  });
  const { notices } = (await reopen(app)).runner.store.getState();
  expect(notices).toEqual([{ checkId: 'camera.rear', interruption: 'permission_denied' }]);
});
