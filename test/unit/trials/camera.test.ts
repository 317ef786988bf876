import { pass, runChecks } from '@/test/fakes/running-app';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const opened = (app) => app.emit('camera', 'ready');
const liveLens = (app) => app.sessions.get('camera').options.lens;
async function leaveAndReturn(app) {
  await app.set({ away: 'home' });
  await app.set({ away: null });
}

test('an unopened camera is a flaw until it opens, and is never pre-filled', async () => {
  const app = await runChecks(['camera.front']);
  await pass(10_000);
  await app.start();
  expect(app.flaws()).toEqual(['no_reading']);
  expect(app.choices()).toMatchObject({ pass: false, prefilled: null });
  await opened(app);
  await pass(10_000);
  expect(app.choices()).toMatchObject({ pass: true, prefilled: null });
  expect(app.flaws()).toEqual([]);
});

test.each([
  ['android-complete', /camera access/, /^Turn on Camera access/],
  ['iphone-pro', /hasn’t opened/, /^Close any app/],
])('on %s, an unopened camera names the likeliest cause first', async (on, title, advice) => {
  const app = await runChecks(['camera.rear'], { on });
  await pass(10_000);
  expect(app.step().finding.title).toMatch(title);
  expect(app.record().flaws[0].advice).toMatch(advice);
});

describe('the flash', () => {
  function withFlash(fireFlash, picked = ['camera.flash']) {
    function adapt({ open }) {
      const { camera } = open;
      open.camera = async (...args) => ({ ...(await camera(...args)), fireFlash });
    }
    return runChecks(picked, { on: 'iphone-pro', adapt });
  }
  const openedAndLeft = (app) => opened(app).then(() => pass(20_000));

  test('fires at a press, and never on arrival, return or Resume', async () => {
    const fire = jest.fn();
    const app = await withFlash(fire);
    await openedAndLeft(app);
    expect(fire).not.toHaveBeenCalled();
    expect([app.choices().pass, app.flaws()]).toEqual([false, []]);

    await app.act('Fire the flash');
    await leaveAndReturn(app);
    await openedAndLeft(app);
    expect(app.choices()).toMatchObject({ pass: true, prefilled: null });
    expect(app.step().finding.detail).toMatch(/hot iPhone/);

    const resumed = await withFlash(fire, null);
    await resumed.runner.resume(app.scan());
    await pass();
    await openedAndLeft(resumed);
    expect(fire).toHaveBeenCalledTimes(1);
  });

  test('that will not fire names heat first, and is a flaw only the second time', async () => {
    const fire = jest.fn().mockRejectedValue(new Error('No capture'));
    const app = await withFlash(fire);
    await opened(app);
    await app.act('Fire the flash');
    expect(app.step().finding.detail).toMatch(/^A hot iPhone/);
    expect([app.choices().pass, app.flaws()]).toEqual([false, []]);
    await app.act('Fire again');
    expect(app.flaws()).toEqual(['wont_open']);

    fire.mockResolvedValue(undefined);
    await app.act('Fire again');
    expect([app.choices().pass, app.flaws()]).toEqual([true, []]);
  });
});

describe('the extra lenses', () => {
  const onIphone = () => runChecks(['camera.lenses'], { on: 'iphone-pro' });
  async function tryInCameraApp(app, label) {
    await app.act(label);
    await app.set({ away: null });
  }
  async function passAndRunAgain(app) {
    await app.answer('pass');
    app.runner.goBack();
    await app.start();
  }
  async function expectBothToPass(app) {
    await app.answer('pass');
    const passed = { outcome: 'pass' };
    expect(app.record('camera.lenses').parts).toMatchObject({
      ultraWide: passed,
      telephoto: passed,
    });
  }

  test('an iPhone opens each physical lens, and an earlier pass stands', async () => {
    const app = await onIphone();
    expect(liveLens(app)).toBe('ultraWide');
    await opened(app);
    await passAndRunAgain(app);
    await opened(app);
    await app.act('Try telephoto');
    await leaveAndReturn(app);
    expect([liveLens(app), app.record().parts.telephoto.tried]).toEqual(['telephoto', null]);
    await opened(app);
    await expectBothToPass(app);
  });

  test('a lens that never opens has its own flaw, which the other lens does not clear', async () => {
    const app = await onIphone();
    await opened(app);
    await app.act('Try telephoto');
    await pass(10_000);
    await app.act('Try ultra-wide');
    await opened(app);
    expect(app.record().flaws).toMatchObject([{ kind: 'no_reading', part: 'telephoto' }]);
    expect(app.choices().pass).toBe(false);

    await app.start();
    expect(liveLens(app)).toBe('telephoto');
    await opened(app);
    await expectBothToPass(app);
  });

  test('a lens that keeps throwing has its own flaw, and lets the other be tried', async () => {
    const app = await onIphone();
    for (let tries = 0; tries < 2; tries++) {
      app.sessions.get('camera').listener.onError(new Error('No input'));
      await app.start();
    }
    await opened(app);
    expect([liveLens(app), app.choices().pass]).toEqual(['telephoto', false]);
    expect(app.record().flaws).toMatchObject([{ kind: 'wont_open', part: 'ultraWide' }]);
  });

  test('on Android a lens counts only after a trip to the camera app, and an earlier pass stands', async () => {
    const app = await runChecks(['camera.lenses']);
    await app.act('Try ultra-wide');
    expect(app.simulator.world.getState()).toMatchObject({ away: 'cameraApp', asked: [] });
    expect(app.choices().pass).toBe(false);
    await app.set({ away: null });
    expect(app.choices()).toMatchObject({ pass: true, prefilled: null });

    await passAndRunAgain(app);
    expect(app.scene().tried).toEqual([true, false]);
    await tryInCameraApp(app, 'Try telephoto');
    await expectBothToPass(app);
  });

  test('Android offers a hidden lens beside a listed one, and one trip tries one lens', async () => {
    const app = await runChecks(['camera.lenses'], { on: 'android-midrange' });
    expect(app.step().finding.actions.map(({ part }) => part)).toEqual(['ultraWide', 'telephoto']);
    await app.act('Try ultra-wide');
    await tryInCameraApp(app, 'Try telephoto');
    expect(app.record().parts).toMatchObject({
      ultraWide: { tried: null },
      telephoto: { tried: 'user', presence: 'unsure' },
    });
  });
});
