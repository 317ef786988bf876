import { BROKEN_SOUNDS, clipOf, hiss, quietRoom, voice } from '@/dev/simulator/voice';
import { PAUSE_LIMIT_MS } from '@/lib/runner/check-host';
import { createEar } from '@/lib/signals/moments';
import { voiceIn } from '@/lib/signals/voice';
import { pass, runChecks } from '@/test/fakes/running-app';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const { abs, floor, max, min, PI, sign, sin } = Math;
const sine = (cycles) => sin(2 * PI * cycles);
const buzz = (cycles) => sine(cycles) + sine(2 * cycles) + sine(3 * cycles);
const silence = () => 0;
/** Swells and fades as syllables do. */
const swelling = (sound) => (t) => 3000 * sine(1.7 * t) ** 2 * sound(t) + quietRoom(t);

const clipsOf = (sound, seconds, rate = 8000, clipS = 0.1) =>
  Array.from({ length: Math.round(seconds / clipS) }, (_, at) =>
    clipOf(sound, at * clipS, rate, clipS),
  );

async function hear(app, sound, seconds) {
  for (const clip of clipsOf(sound, seconds, 8000, 0.25)) {
    await app.emit('microphone', clip);
    await pass(250);
  }
}

const title = (app) => app.step().finding.title;
const finishOn = (app, route) => app.emit('sound', { route, finished: true });
const playing = (app) => app.sessions.get('sound').options.clip.samples;
const channel = (app, side) => playing(app).filter((_, at) => at % 2 === side);
const soundsOn = (app) => [0, 1].map((side) => channel(app, side).some(Boolean));
const peakOf = (samples) => samples.reduce((most, sample) => max(most, abs(sample)), 0);

async function playOut(app, route) {
  while (app.held().includes('sound')) await finishOn(app, route);
}

describe('a voice', () => {
  const amountIn = (sound, ...format) => voiceIn(clipsOf(sound, 3, ...format).flatMap(createEar()));

  test.each([
    [16_000, 0.1],
    [44_100, 0.01],
    [48_000, 0.75],
  ])('is heard at %i Hz in clips of %f s', (rate, clipS) => {
    expect(amountIn(voice, rate, clipS)).toBeGreaterThan(2);
  });

  test.each([
    ['soft', (t) => voice(t) / 50 + 5 * hiss(t)],
    ['in a din', (t) => voice(t) + 2000 * hiss(t)],
    ['over a hum', (t) => voice(t) + 300 * buzz(50 * t)],
    ['on an offset', (t) => voice(t) / 10 + 9000],
    ['clipped', (t) => max(-900, min(900, voice(t)))],
    ['thin, as from a small speaker', (t) => voice(t) - voice(t - 1 / 4000)],
    ['deep', (t) => voice(0.6 * t)],
    ['high', (t) => voice(2 * t)],
  ])('is heard when %s', (_, sound) => {
    expect(amountIn(sound)).toBeGreaterThan(2);
  });

  test.each([
    ...Object.entries(BROKEN_SOUNDS),
    ['a quiet room', quietRoom],
    ['a click', (t) => (abs(t - 1) < 0.001 ? 30_000 : quietRoom(t))],
    ['static that swells', swelling(hiss)],
    ['mains hum that swells', swelling((t) => buzz(60 * t) + buzz(120 * t))],
    ['hum and static that swell together', swelling((t) => buzz(100 * t) + 2 * hiss(t))],
    ['a buzz that comes and goes', (t) => (floor(4 * t) % 2) * 2000 * sign(sine(217 * t))],
    ['a tone that swells', swelling((t) => sine(220 * t))],
    ['a tune of steady notes', swelling((t) => buzz((120 + 13 * floor(5 * t)) * t))],
    ['a whistle', swelling((t) => sine(300 * t + 8 * sin(5 * t)))],
    ['a squeal', swelling((t) => buzz(640 * t + 8 * sin(5 * t)))],
    ['a whine with no gaps', (t) => 2000 * buzz(200 * t + 5 * sin(5 * t))],
    ['one squeak', (t) => (abs(t - 1) < 0.15 ? 3000 * buzz(100 * t * t) : quietRoom(t))],
    ['a scrap of speech stuck in a loop', (t) => voice(0.35 + (t % 0.1))],
  ])('is not heard in %s', (_, sound) => {
    expect(amountIn(sound)).toBeLessThanOrEqual(0.5);
  });
});

test('crackle has no pitch', () => {
  const moments = clipsOf(BROKEN_SOUNDS.crackle, 2).flatMap(createEar());
  expect(moments.filter(({ pitch }) => pitch).length).toBeLessThan(moments.length / 15);
});

describe('the microphone', () => {
  async function listenTo(...stretches) {
    const app = await runChecks(['audio.microphone', 'battery.charge']);
    for (const [sound, seconds] of stretches) await hear(app, sound, seconds);
    return app;
  }

  test('passes within two seconds of a voice, and shows its figure when gone back to', async () => {
    const app = await listenTo([voice, 2]);
    expect(app.choices().prefilled).toBe('pass');
    await app.answer('pass');
    app.runner.goBack();
    expect(app.record().measured.riseDb).toBeGreaterThan(30);
    expect(app.scene().readouts).toMatchObject([{ key: 'riseDb' }]);
  });

  test.each([['a quiet room', quietRoom], ...Object.entries(BROKEN_SOUNDS)])(
    'is neither passed nor blamed for %s',
    async (_, sound) => {
      const app = await listenTo([quietRoom, 1], [sound, 8]);
      expect(title(app)).toBe('No voice heard yet');
      expect(app.choices().pass).toBe(false);
      expect(app.record()).toMatchObject({ flaws: [], hindrance: 'No voice was heard.' });
      expect(app.scene().levels).toHaveLength(30);
    },
  );

  test.each([0, 9000])('stuck at %i has a flaw, until it hears a voice', async (value) => {
    const app = await listenTo([() => value, 6]);
    expect(app.flaws()).toEqual(['no_reading']);
    expect(app.step().finding.detail).toMatch(/^Switch on the phone’s microphone access/);
    expect(app.choices()).toMatchObject({ pass: false, prefilled: null });
    await hear(app, voice, 2);
    expect(app.flaws()).toEqual([]);
  });

  test.each([['silence', silence], ...Object.entries(BROKEN_SOUNDS)])(
    'no longer looks good once it dies into %s',
    async (_, sound) => {
      const app = await listenTo([voice, 2], [sound, 3.5], [quietRoom, 0.5]);
      expect(title(app)).toBe('Say something more');
      expect([app.choices().pass, app.flaws()]).toEqual([false, []]);
      await hear(app, voice, 2);
      expect(app.choices().pass).toBe(true);
    },
  );

  test('still looks good after a sentence that ends in a hiss', async () => {
    const app = await listenTo([voice, 2], [BROKEN_SOUNDS.static, 0.75], [quietRoom, 4]);
    expect(app.choices().pass).toBe(true);
  });

  test('that stays silent after a voice has a flaw', async () => {
    expect((await listenTo([voice, 2], [silence, 9])).flaws()).toEqual(['no_reading']);
  });

  test('no longer looks good once its stream stops', async () => {
    const app = await listenTo([voice, 2]);
    await pass(3500);
    expect([title(app), app.choices().pass]).toEqual(['The microphone stopped', false]);
  });

  test.each([
    ['in a quiet room', quietRoom],
    ['on a phone that mutes the gaps', silence],
  ])('leaves time to answer %s, and then asks again without blame', async (_, gap) => {
    const app = await listenTo([gap, 1], [voice, 2], [gap, 12]);
    expect(app.choices().pass).toBe(true);
    await hear(app, gap, 4);
    expect([title(app), app.flaws()]).toEqual(['Say something more', []]);
  });

  test('of a headset cannot pass for the phone’s own', async () => {
    const app = await listenTo();
    await app.set({ headphones: 'wired' });
    await app.emit('microphone', ...clipsOf(voice, 2));
    await pass(10_000);
    expect([title(app), app.held()]).toEqual(['Unplug the headphones', []]);
    await app.set({ headphones: 'none' }, 500);
    await hear(app, quietRoom, 1);
    expect(app.record()).toMatchObject({ grounds: null, flaws: [] });
    expect(app.record().measured).toEqual({});
  });
});

describe('a recording', () => {
  async function recordOf(sound, world?) {
    const app = await runChecks(['audio.playback']);
    expect(app.held()).toEqual([]);
    await app.start();
    await app.set({ ...world });
    await app.emit('microphone', ...clipsOf(sound, 3));
    return app;
  }

  test('waits for a press, is played back whole and louder, and is then wiped', async () => {
    const soft = (t) => voice(t) / 10;
    const app = await recordOf(soft);
    expect(app.held()).toEqual(['sound']);

    const samples = playing(app);
    expect(samples).toHaveLength(3 * 8000);
    expect(peakOf(samples)).toBe(8 * peakOf(clipsOf(soft, 3).map((clip) => peakOf(clip.samples))));
    await finishOn(app, 'speaker');
    expect(peakOf(samples)).toBe(0);
    expect(app.choices()).toMatchObject({ pass: true, prefilled: null });
  });

  test.each([
    ['a quiet room', quietRoom, []],
    ['static', BROKEN_SOUNDS.static, []],
    ['silence', silence, ['no_reading']],
  ])('of %s cannot be passed', async (_, sound, flaws) => {
    const app = await recordOf(sound);
    await playOut(app, 'speaker');
    expect(app.step().finding).toMatchObject({ stance: 'doubt', again: expect.any(String) });
    expect([app.choices().pass, app.flaws()]).toEqual([false, flaws]);
  });

  test('made by a headset cannot be passed', async () => {
    const app = await recordOf(voice, { headphones: 'wired' });
    expect([title(app), app.held()]).toEqual(['Headphones took the recording', []]);
  });

  test('is not played too softly to judge', async () => {
    const app = await recordOf(voice, { volume: 0.05 });
    expect([title(app), app.held()]).toEqual(['Turn the volume up to half', []]);
  });
});

describe('the speaker', () => {
  async function startSpeaker(world?) {
    const app = await runChecks(['audio.speaker', 'battery.charge'], { world });
    await pass(2000);
    expect(app.held()).toEqual([]);
    await pass(500);
    return app;
  }
  const crossingsIn = (samples) => samples.filter((each, at) => each * samples[at - 1] < 0).length;

  test('leaves time to read, plays top, bottom and a rising sweep, and keeps the volume', async () => {
    const app = await startSpeaker({ volume: 0.75 });
    expect([app.scene().caption, soundsOn(app)]).toEqual(['Top', [true, false]]);
    await finishOn(app, 'speaker');
    expect([app.scene().caption, soundsOn(app)]).toEqual(['Bottom', [false, true]]);
    await finishOn(app, 'speaker');

    const sweep = channel(app, 0);
    expect(soundsOn(app)).toEqual([true, true]);
    expect(crossingsIn(sweep.slice(-2000))).toBeGreaterThan(16 * crossingsIn(sweep.slice(0, 2000)));
    expect(app.choices().pass).toBe(false);
    await finishOn(app, 'speaker');
    expect(app.choices()).toMatchObject({ pass: true, prefilled: null });

    await app.answer('pass');
    app.runner.goBack();
    expect(app.record().measured).toEqual({ route: 'speaker', volumePercent: 75 });
    expect(app.scene().caption).toBe('Played at 75% volume');
    await app.start();
    expect(app.held()).toEqual(['sound']);
  });

  test.each([0, 0.05, 7 / 15])('waits while the volume is %f', async (volume) => {
    const app = await startSpeaker({ volume });
    expect([title(app), app.held()]).toEqual(['Turn the volume up to half', []]);
    expect(app.record()).toMatchObject({ flaws: [], hindrance: 'The volume was too low.' });
    await app.set({ volume: 0.5 }, 3000);
    expect(app.held()).toEqual(['sound']);
  });

  test('starts over if the volume dips part-way', async () => {
    const app = await startSpeaker();
    await finishOn(app, 'speaker');
    await app.set({ volume: 0.25 }, 400);
    expect(app.held()).toEqual([]);
    await app.set({ volume: 0.5 }, 400);
    expect(app.scene().caption).toBe('Top');
  });

  test('gives no grounds if the volume drops just before the end', async () => {
    const app = await startSpeaker();
    await finishOn(app, 'speaker');
    await finishOn(app, 'speaker');
    await app.set({ volume: 0.25 });
    await finishOn(app, 'speaker');
    expect(app.choices().pass).toBe(false);
  });

  test.each(['wired', 'bluetooth'])('never has %s headphones turned up', async (headphones) => {
    const app = await startSpeaker({ headphones, volume: 0.25 });
    expect([title(app), app.held()]).toEqual([expect.stringMatching(/the sound$/), []]);
    await app.set({ headphones: 'none', volume: 0.5 }, 3000);
    expect(app.held()).toEqual(['sound']);
  });

  test('whose sound never ends is a software error', async () => {
    const app = await startSpeaker();
    await pass(10_000);
    expect(app.step().finding.stance).toBe('error');
  });
});

test.each([
  ['audio.earpiece', 'speaker', 'none'],
  ['audio.earpiece', 'wired', 'wired'],
  ['audio.speaker', 'other', 'none'],
  ['audio.wired', 'speaker', 'wired'],
  ['audio.bluetooth', 'speaker', 'bluetooth'],
])('%s stops, with no grounds, if its route becomes "%s"', async (checkId, route, headphones) => {
  const app = await runChecks([checkId], { world: { headphones } });
  await pass(2500);
  await app.emit('sound', { route: checkId.replace('audio.', ''), finished: false });
  await app.emit('sound', { route, finished: false });
  expect(app.held()).toEqual([]);
  await pass(20_000);
  expect(app.step().finding.stance).toBe('doubt');
  expect([app.choices().pass, app.flaws()]).toEqual([false, []]);
});

describe.each(['wired', 'bluetooth'])('%s headphones', (headphones) => {
  const connect = (volume) => runChecks([`audio.${headphones}`], { world: { headphones, volume } });

  test('play left and then right at a low volume, and are not shown once gone', async () => {
    const app = await connect(0.1);
    expect(soundsOn(app)).toEqual([true, false]);
    await finishOn(app, headphones);
    expect([soundsOn(app), app.choices().pass]).toEqual([[false, true], false]);
    await finishOn(app, headphones);
    expect(app.choices().pass).toBe(true);

    await app.set({ headphones: 'none' }, 400);
    expect(app.scene().caption).toBe('Not connected');
    expect([app.choices().pass, app.flaws()]).toEqual([false, []]);
  });

  test('get a softer tone when the volume was left high', async () => {
    const atHalf = peakOf(playing(await connect(0.5)));
    expect(peakOf(playing(await connect(1))) / atHalf).toBeCloseTo(0.1);
  });

  test('are turned up only a little from zero', async () => {
    const app = await connect(0);
    expect([app.step().finding.detail, app.held()]).toEqual([
      expect.stringMatching('a little'),
      [],
    ]);
  });
});

describe('the earpiece', () => {
  test('blanks the screen, and gives it back even if the sensor sticks', async () => {
    const app = await runChecks(['audio.earpiece'], { world: { volume: 0 } });
    expect(app.held()).toEqual(['proximity', 'sound']);
    await finishOn(app, 'earpiece');
    await pass(4000);
    expect([app.held(), app.choices().pass]).toEqual([[], true]);
  });

  test('can be passed although the app was paused at the ear', async () => {
    const app = await runChecks(['audio.earpiece']);
    await app.set({ away: 'home' }, 3600);
    expect(app.held()).toEqual(['proximity', 'sound']);
    await finishOn(app, 'earpiece');
    await pass(2000);
    await app.set({ away: null }, PAUSE_LIMIT_MS);
    expect([app.held(), app.choices().pass]).toEqual([[], true]);
  });
});
