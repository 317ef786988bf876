import { pass, runChecks } from '@/test/fakes/running-app';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** Tenths of a second of a square wave, one for each height. */
const clipsOf = (heights, offset = 0) =>
  heights.map((height) => ({
    samples: Int16Array.from({ length: 100 }, (_, at) => offset + (at % 2 ? height : -height)),
    sampleRate: 1000,
    channels: 1,
  }));

const finishOn = (app, route) => app.emit('sound', { route, finished: true });
const playing = (app) => app.sessions.get('sound').options;
const soundsOn = (app) =>
  [0, 1].map((side) => playing(app).clip.samples.some((value, at) => at % 2 === side && value));

describe('a tone', () => {
  test('plays left, then right, and only then can be passed', async () => {
    const app = await runChecks(['audio.speaker']);
    expect(soundsOn(app)).toEqual([true, false]);
    await finishOn(app, 'speaker');
    expect(soundsOn(app)).toEqual([false, true]);
    expect(app.choices().pass).toBe(false);
    await finishOn(app, 'speaker');
    expect(app.choices()).toMatchObject({ pass: true, prefilled: null });
  });

  test('waits while the volume is zero', async () => {
    const app = await runChecks(['audio.speaker'], { world: { volume: 0 } });
    expect(app.step().finding.title).toBe('The volume is at zero');
    expect(app.held()).toEqual([]);
    await app.set({ volume: 0.5 }, 500);
    expect(app.held()).toEqual(['sound']);
  });

  test.each([
    ['audio.earpiece', 'speaker', 'none'],
    ['audio.earpiece', 'wired', 'wired'],
    ['audio.speaker', 'bluetooth', 'bluetooth'],
    ['audio.wired', 'speaker', 'wired'],
    ['audio.bluetooth', 'speaker', 'bluetooth'],
  ])('for %s that comes out of the %s gives no grounds', async (checkId, route, headphones) => {
    const app = await runChecks([checkId], { world: { headphones } });
    await app.emit('sound', { route, finished: false });
    await finishOn(app, checkId.replace('audio.', ''));
    await pass(20_000);
    expect(app.step().finding.stance).toBe('doubt');
    expect(app.choices().pass).toBe(false);
  });

  test('plays again by itself once the headset that took it is gone', async () => {
    const app = await runChecks(['audio.speaker'], { world: { headphones: 'wired' } });
    await finishOn(app, 'wired');
    await app.set({ headphones: 'none' }, 500);
    expect(app.held()).toEqual(['sound']);
  });

  test('at the ear blanks the screen, and gives it back even if the sensor sticks', async () => {
    const app = await runChecks(['audio.earpiece']);
    expect(app.held()).toEqual(['proximity', 'sound']);
    await finishOn(app, 'earpiece');
    await pass(4000);
    expect(app.held()).toEqual([]);
    expect(app.choices().pass).toBe(true);
  });

  test('that never ends is a software error', async () => {
    const app = await runChecks(['audio.speaker']);
    await pass(10_000);
    expect(app.step().finding.stance).toBe('error');
  });
});

describe('the microphone', () => {
  async function hear(clips) {
    const app = await runChecks(['audio.microphone']);
    await app.emit('microphone', ...clips);
    await pass(6000);
    return app;
  }

  test.each([
    ['quiet, then speech', clipsOf([40, 40, 40, 40, 40, 4000]), true],
    ['a steady hiss after zeros', clipsOf([0, 0, 0, 0, 0, 0, 3000, 3100]), false],
    ['a pop as it opens', clipsOf([20_000, 40, 40, 40, 45]), false],
    ['a pop that dies away', clipsOf([8000, 2000, 500, 100, 2, 2]), false],
    ['its own faint noise', clipsOf([1, 1, 1, 1, 9]), false],
    ['a stuck offset', [...clipsOf([40, 40, 40, 40]), ...clipsOf([0, 0], 9000)], false],
  ])('hearing %s', async (_, clips, passes) => {
    expect((await hear(clips)).choices().pass).toBe(passes);
  });

  test('that gives only zeros is named as giving no reading', async () => {
    expect((await hear(clipsOf(Array(10).fill(0)))).measured()).toEqual({ unusable: 'absent' });
  });

  test('of a headset cannot pass for the phone’s own', async () => {
    const app = await runChecks(['audio.microphone']);
    await app.set({ headphones: 'wired' });
    await app.emit('microphone', ...clipsOf([40, 40, 40, 40, 4000]));
    await pass(10_000);
    expect(app.step().finding.title).toBe('Unplug the headphones');
    expect(app.held()).toEqual([]);
  });
});

test('a recording waits for a press, is played back whole, and is then wiped', async () => {
  const app = await runChecks(['audio.playback']);
  expect(app.held()).toEqual([]);
  await app.start();
  await app.emit('microphone', ...clipsOf(Array(30).fill(500)));
  expect(app.held()).toEqual(['sound']);

  const { samples } = playing(app).clip;
  expect(samples.filter(Boolean)).toHaveLength(3000);
  expect(Math.max(...samples)).toBe(8 * 500);
  await finishOn(app, 'speaker');
  expect(samples.filter(Boolean)).toHaveLength(0);
  expect(app.choices()).toMatchObject({ pass: true, prefilled: null });
});
