import { pass, runChecks } from '@/test/fakes/running-app';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const CHARGING = 'battery.charging';
const NO_PASS = { pass: false, prefilled: null };

async function charge(options?) {
  const app = await runChecks([CHARGING], options);
  const record = () => app.record(CHARGING);
  return {
    ...app,
    record,
    tried: () => ({ cable: record().parts.cable.tried, pad: record().parts.pad.tried }),
    /** Such as "cable 2, none 0.5", in seconds. */
    async plug(script) {
      for (const [charger, seconds] of script.split(', ').map((move) => move.split(' '))) {
        await app.set({ charger }, 1000 * seconds);
      }
    },
  };
}

test('a cable passes once it has held, and a pad after it', async () => {
  const app = await charge();
  await app.plug('cable 2.5');
  expect(app.step().finding.title).toBe('Wiggle the plug gently');
  expect(app.choices()).toMatchObject(NO_PASS);
  await app.plug('cable 1');
  expect(app.choices().prefilled).toBe('pass');

  await app.plug('none 2, pad 2');
  await app.answer('pass');
  expect(app.record()).toMatchObject({
    source: 'phone',
    parts: { cable: { outcome: 'pass' }, pad: { outcome: 'pass' } },
  });
  app.runner.goBack();
  expect(app.scene()).toMatchObject({ contact: 'idle', caption: 'Power held when tested' });
});

test.each([
  ['none', 'No charger was noticed.'],
  ['cable', 'The charger was never seen to disconnect.'],
  ['pad', 'The charger was never seen to disconnect.'],
])('a plug that is “%s” throughout proves nothing, and is no flaw', async (charger, hindrance) => {
  const app = await charge({ world: { charger, troubles: { notCharging: true } } });
  await pass(60_000);
  expect(app.choices()).toMatchObject(NO_PASS);
  expect(app.record()).toMatchObject({ flaws: [], hindrance });

  await app.set({ troubles: {} });
  await app.plug('none 1, cable 4');
  expect(app.choices().prefilled).toBe('pass');
});

test('a pad passes neither the cable nor the USB connection', async () => {
  const app = await runChecks([CHARGING, 'battery.usb']);
  await app.set({ charger: 'pad' }, 2000);
  await app.answer('pass');
  expect(app.record(CHARGING).parts).toMatchObject({
    cable: { outcome: null },
    pad: { outcome: 'pass' },
  });
  await pass(5000);
  expect(app.choices().pass).toBe(false);
  await app.set({ charger: 'cable' }, 2000);
  expect(app.choices()).toMatchObject({ pass: true, prefilled: null });
});

test('time in the background, where nothing is watched, is no hold', async () => {
  const app = await charge();
  await app.plug('cable 1');
  await app.set({ away: 'home' }, 10_000);
  await app.set({ away: null }, 1000);
  expect(app.choices()).toMatchObject(NO_PASS);
});

describe('drop-outs', () => {
  test('in for 2 s and out for 2 s never offers Pass', async () => {
    const app = await charge();
    const stances = new Set();
    app.runner.step.subscribe(({ finding }) => stances.add(finding.stance));
    for (let turn = 0; turn < 6; turn++) await app.plug('cable 2, none 2');
    expect([...stances]).toEqual(['waiting', 'doubt']);
    expect(app.record().measured).toEqual({ cableDropOuts: 5 });
    expect(app.record().flaws).toMatchObject([
      { kind: 'drops_out', part: 'cable', seen: 'Dropped out 5 times.' },
    ]);
  });

  test.each([
    [
      'flickering as it is wiggled',
      'cable',
      'cable 1.1, none 0.4, cable 0.7, none 0.3, cable 2.6, none 0.5, cable 20',
    ],
    [
      'failing after it first held',
      'cable',
      'cable 4, none 1, cable 5, none 2, cable 7, none 1, cable 20',
    ],
    [
      'never holding, with long gaps',
      'cable',
      'cable 1, none 9, cable 2, none 8, cable 1, none 12, cable 1',
    ],
    ['starting and stopping', 'pad', 'pad 1, none 1, pad 2, none 1, pad 1, none 2, pad 20'],
  ])('%s is a flaw on the %s', async (_, part, script) => {
    const app = await charge();
    await app.plug(script);
    expect(app.record().flaws).toMatchObject([{ kind: 'drops_out', part }]);
    expect(app.tried()[part]).toBeNull();
    expect(app.choices()).toMatchObject(NO_PASS);
  });

  test.each([
    ['unplugging after it held', 'cable 4, none 30', {}],
    ['plugging in a second time', 'cable 4, none 2, cable 4', {}],
    ['trying four chargers', 'cable 4, none 8, cable 4, none 9, cable 4, none 7, cable 4', {}],
    [
      'going between cable and pad',
      'cable 1, none 1, pad 1, none 1, cable 1, none 1, pad 1, none 1, cable 1, pad 1, none 1, cable 4',
      {},
    ],
    [
      'a fumble and a handshake',
      'cable 0.4, none 0.6, cable 1, none 0.8, cable 7',
      { cableDropOuts: 2 },
    ],
  ])('%s is no flaw', async (_, script, measured) => {
    const app = await charge();
    await app.plug(script);
    expect(app.choices().prefilled).toBe('pass');
    expect(app.record().measured).toEqual(measured);
    expect(app.scene().caption).not.toMatch('Not plugged in');
  });

  test('one drop-out takes Pass away until the cable has held for twice as long', async () => {
    const app = await charge();
    await app.plug('cable 4, none 0.4, cable 5, none 20');
    expect(app.choices()).toMatchObject(NO_PASS);
    expect(app.record()).toMatchObject({ flaws: [], hindrance: 'The connection didn’t hold.' });
    await app.plug('cable 7');
    expect(app.choices().prefilled).toBe('pass');
  });

  test('a good pad does not clear a loose port, and a clean run of the cable does', async () => {
    const app = await charge({ world: { troubles: { loosePort: true } } });
    await app.plug('cable 10, pad 3');
    expect(app.tried()).toEqual({ cable: null, pad: 'phone' });
    expect(app.step().finding.title).toBe('The cable keeps dropping');

    await app.start();
    await app.plug('none 1, pad 3');
    expect(app.step().finding.title).toBe('Try the cable again');
    expect(app.flaws()).toEqual(['drops_out']);

    await app.set({ troubles: {} });
    await app.plug('cable 4');
    expect(app.flaws()).toEqual([]);
    expect(app.record().measured).toEqual({});
    expect(app.choices().prefilled).toBe('pass');
  });
});

describe('a cable that is in', () => {
  test.each([
    [{ level: 0.8, state: 'held' }, true, []],
    [{ level: 0.7, state: 'held' }, true, []],
    [{ level: 1, state: 'full' }, true, []],
    [{ level: -1, state: 'unknown' }, true, []],
    [{ level: 0.3, state: 'held' }, false, ['bad_reading']],
    [{ level: 0.3, state: 'unplugged' }, false, ['bad_reading']],
    [{ level: 0.3, state: 'held', temperatureC: 48 }, false, []],
  ])('with %j gives grounds: %s', async (battery, passes, flaws) => {
    const app = await charge({ read: { battery } });
    await app.plug('cable 9');
    expect(app.choices()).toMatchObject({ pass: passes, prefilled: passes ? 'pass' : null });
    expect(app.flaws()).toEqual(flaws);
  });

  test('and not charging advises another charger, which clears the flaw', async () => {
    const app = await charge({ world: { troubles: { notCharging: true } } });
    await app.plug('cable 9, none 3');
    expect(app.record().flaws).toMatchObject([
      {
        part: 'cable',
        seen: 'Connected at 30%, but didn’t charge.',
        advice: expect.stringMatching(/^Try another charger/),
      },
    ]);
    await app.set({ troubles: {} });
    await app.plug('cable 4');
    expect(app.choices().prefilled).toBe('pass');
  });

  test('waits for a state that lags, and goes by no single stray one', async () => {
    const battery = { level: 0.3, state: 'held' };
    const app = await charge({ read: { battery } });
    await app.plug('cable 5');
    for (const [state, ms, passes] of [
      ['charging', 300, false],
      ['held', 1500, false],
      ['charging', 9000, true],
      ['held', 300, true],
      ['held', 1000, false],
    ]) {
      battery.state = state;
      await pass(ms);
      expect([app.choices().pass, app.flaws()]).toEqual([passes, []]);
    }
  });
});

describe('on an iPhone', () => {
  const onIphone = () => charge({ on: 'iphone-pro' });
  async function name(app, script, label) {
    await app.plug(script);
    await app.act(label);
    await pass(3500);
  }

  test('the user names each connection once, and it is stored as their word', async () => {
    const app = await onIphone();
    await app.plug('cable 10');
    expect(app.choices()).toMatchObject(NO_PASS);
    app.step().finding.actions.forEach(({ onPress }) => onPress());
    await pass(3500);
    expect(app.tried()).toEqual({ cable: 'user', pad: null });

    await name(app, 'none 0.5, pad 0.5', 'It’s a pad');
    await app.answer('pass');
    expect(app.tried()).toEqual({ cable: 'user', pad: 'user' });
    expect(app.record()).toMatchObject({ outcome: 'pass', source: 'user' });
  });

  test('a slip on “It’s a pad” can be undone, also in a later run', async () => {
    const app = await onIphone();
    await name(app, 'cable 1', 'It’s a pad');
    await app.act('It wasn’t a pad');
    expect(app.tried()).toEqual({ cable: null, pad: null });
    expect(app.choices()).toMatchObject(NO_PASS);

    await name(app, 'cable 1', 'It’s a pad');
    await app.answer('pass');
    app.runner.goBack();
    await app.start();
    await app.act('It wasn’t a pad');
    await name(app, 'none 1, cable 1', 'It’s a cable');
    await app.answer('pass');
    expect(app.record().parts).toMatchObject({
      cable: { outcome: 'pass' },
      pad: { outcome: null },
    });
  });

  test('changing one’s mind is no drop-out', async () => {
    const app = await onIphone();
    await app.plug('cable 1');
    for (let slip = 0; slip < 5; slip++) {
      await app.act('It’s a cable');
      await app.act('It wasn’t a cable');
    }
    await name(app, 'cable 1', 'It’s a cable');
    expect(app.record().measured).toEqual({});
    expect(app.choices().pass).toBe(true);
  });

  test('a pad does not pass under the name of a cable that never held', async () => {
    const app = await onIphone();
    await app.plug('cable 1');
    await app.act('It’s a cable');
    await app.plug('cable 1, none 2, pad 20');
    expect(app.tried()).toEqual({ cable: null, pad: null });
  });

  test('a loose port is blamed by name, and an undone slip gives its flaw back', async () => {
    const app = await onIphone();
    await app.plug('cable 1');
    await app.act('It’s a cable');
    await app.plug('cable 1, none 0.4, cable 1, none 0.3, cable 2, none 0.4, cable 1, none 1');
    expect(app.record().flaws).toMatchObject([{ kind: 'drops_out', part: 'cable' }]);
    expect(app.step().finding.actions).toEqual([]);

    await app.start();
    await name(app, 'pad 1', 'It’s a cable');
    expect(app.flaws()).toEqual([]);
    await app.act('It wasn’t a cable');
    expect(app.record().flaws).toMatchObject([{ kind: 'drops_out', part: 'cable' }]);
  });

  test('unnamed power that keeps dropping is a flaw, which an earlier hold does not clear', async () => {
    const app = await onIphone();
    await name(app, 'cable 1', 'It’s a cable');
    for (let turn = 0; turn < 4; turn++) await app.plug('none 2, cable 2');
    await app.plug('none 1');
    await app.start();
    expect(app.flaws()).toEqual(['drops_out']);
    expect(app.choices()).toMatchObject(NO_PASS);

    await name(app, 'cable 1', 'It’s a cable');
    expect(app.choices().pass).toBe(true);
  });
});
