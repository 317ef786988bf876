import { pass, runChecks } from '@/test/fakes/running-app';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test('a camera can be passed only once it has opened, and is never pre-filled', async () => {
  const app = await runChecks(['camera.front']);
  await pass(10_000);
  expect(app.choices().pass).toBe(false);
  expect(app.measured()).toEqual({ unusable: 'absent' });
  await app.emit('camera', 'ready');
  expect(app.choices()).toMatchObject({ pass: true, prefilled: null });
  expect(app.measured()).toEqual({});
});

test('an iPhone opens each physical lens in turn', async () => {
  const app = await runChecks(['camera.lenses'], { on: 'iphone-pro' });
  expect(app.sessions.get('camera').options.lens).toBe('ultraWide');
  await app.emit('camera', 'ready');
  await app.act('Try telephoto');
  expect(app.sessions.get('camera').options.lens).toBe('telephoto');
  expect(app.measured()).toEqual({ ultraWide: 'tried' });
});

test('on Android a lens counts as tried only after a trip to the camera app', async () => {
  const app = await runChecks(['camera.lenses']);
  await app.act('Try telephoto');
  expect(app.simulator.world.getState()).toMatchObject({ away: 'cameraApp', asked: [] });
  expect(app.choices().pass).toBe(false);
  await app.set({ away: null });
  expect(app.measured()).toEqual({ telephoto: 'tried' });
  expect(app.choices()).toMatchObject({ pass: true, prefilled: null });
});
