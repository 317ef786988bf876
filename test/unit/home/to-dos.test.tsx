import { useIsFocused } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { PaperProvider } from 'react-native-paper';

import { ToDoPanel } from '@/components/home/to-do-panel';
import { DOUBLE_PRESS_MS } from '@/constants/limits';
import { themes } from '@/constants/themes';
import { AppContext } from '@/contexts/app-context';
import { PHONES } from '@/dev/phones';
import { PROBE_INTERVAL_MS } from '@/hooks/use-fresh-availability';
import { explain, snagIn, tally } from '@/lib/availability/describe';
import { detect } from '@/lib/availability/detect';
import { partsNotAnswering, setupSteps, tickOff } from '@/lib/availability/to-dos';
import { runChecks } from '@/test/fakes/running-app';

import { android, COMPLETE, factsOf, iphone } from '../availability/support';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
}));

const IPHONE = PHONES['iphone-pro'].values;
const NO_TELEPHOTO = { cameras: IPHONE.cameras.filter(({ type }) => type !== 'telephoto') };
const CAMERA_REFUSED = { access: { ...IPHONE.access, camera: 'denied' } };

const namesIn = (toDos) => toDos.map(({ name }) => name);
const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(Object.keys(PHONES))('what Home has to say on %s', (name) => {
  const availability = detect(factsOf(name));
  expect(namesIn(partsNotAnswering(availability))).toEqual(
    name === 'android-damaged' ? ['rear camera', 'compass'] : [],
  );
  expect(namesIn(setupSteps(availability))).toEqual(
    name === 'android-reset'
      ? ['Bluetooth', 'Wi-Fi', 'a SIM', 'location', 'NFC', 'a fingerprint', 'a face']
      : [],
  );
});

test('a root cause names what went with it, and one missing lens is named alone', () => {
  const [camera] = partsNotAnswering(detect(factsOf('android-damaged')));
  expect(camera.remedy).toMatch(/Also affected: lenses, autofocus, flash and torch\. Restart/);
  expect(namesIn(partsNotAnswering(iphone('iPhone16,1', NO_TELEPHOTO)))).toEqual([
    'telephoto lens',
  ]);
});

test('a refused permission is one step, however many checks need it', () => {
  expect(setupSteps(iphone('iPhone16,1', CAMERA_REFUSED))).toMatchObject([
    { destination: 'appSettings' },
  ]);
});

test.each([
  ['its probe stops answering', { telephony: 'failed' }, []],
  [
    'it gives way to another',
    { telephony: { ...COMPLETE.telephony, simStates: [1] } },
    [['No SIM found', false]],
  ],
  ['it is mended', {}, [['Flight mode is on', true]]],
])('a step is ticked only if its check is ready: %s', (_, facts, expected) => {
  const shown = setupSteps(android({ telephony: { ...COMPLETE.telephony, airplaneMode: true } }));
  const now = android(facts);
  expect(tickOff(shown, setupSteps(now), now).map(({ title, mended }) => [title, mended])).toEqual(
    expected,
  );
});

test.each([
  [
    'connectivity.nfc',
    android({ nfc: { present: true, on: false } }),
    'needs_setup',
    /Switch it on/,
  ],
  ['camera.rear', detect(factsOf('android-damaged')), 'not_reported', /Restart/],
  ['camera.torch', detect(factsOf('android-damaged')), 'not_reported', /rear camera/],
  ['camera.lenses', iphone('iPhone16,1', NO_TELEPHOTO), 'not_reported', /Restart/],
  ['camera.front', iphone('iPhone16,1', CAMERA_REFUSED), 'refused', /settings/i],
  [
    'controls.sdcard',
    android({ volumes: [{ removable: true, state: 'unmountable' }] }),
    'suspect',
    /card/,
  ],
])('Tests marks %s and gives its remedy', (id, availability, kind, remedy) => {
  const { needingSetup, notReported, suspect } = tally([availability[id]]);
  expect(snagIn(availability[id])).toMatchObject({ kind, remedy: expect.stringMatching(remedy) });
  expect(needingSetup + notReported + suspect).toBe(1);
});

test('a row tells of a lens that may be hidden, without marking it', () => {
  const lenses = detect(factsOf('android-midrange'))['camera.lenses'];
  expect(explain(lenses)).toMatch(/^Available\. .*telephoto/);
  expect(snagIn(lenses)).toBeUndefined();
});

test('a row names a refusal even where the part could not be looked for', () => {
  const verdicts = iphone('iPhone16,1', { ...CAMERA_REFUSED, cameras: 'failed' });
  expect(explain(verdicts['camera.front'])).toBe('Camera access was refused.');
});

describe('the panel', () => {
  const panel = () => screen.queryByTestId('to-do-panel');
  async function press(name) {
    await pass(DOUBLE_PRESS_MS);
    fireEvent.press(screen.getByRole('button', { name }));
    await pass();
  }

  async function showPanel(world) {
    const app = await runChecks(null, { world });
    const drawn = jest.fn();
    const tree = () => (
      <AppContext value={app}>
        <PaperProvider theme={themes.light.paper}>
          <Profiler id="panel" onRender={drawn}>
            <ToDoPanel />
          </Profiler>
        </PaperProvider>
      </AppContext>
    );
    useIsFocused.mockReturnValue(true);
    render(tree());
    await pass(DOUBLE_PRESS_MS);

    return {
      ...app,
      drawn,
      set: (change) => act(() => app.set(change)),
      setFocused(focused) {
        useIsFocused.mockReturnValue(focused);
        screen.rerender(tree());
      },
    };
  }

  test('ticks off each step as it is mended, and then goes and forgets them', async () => {
    const { set } = await showPanel({ wifi: false, nfc: false });
    expect(panel()).toHaveTextContent(/Wi-Fi and NFC$/);
    await press(/Set up first/);

    await set({ wifi: true });
    await pass(PROBE_INTERVAL_MS);
    expect(panel()).toHaveTextContent(/NFC1 of 2 ready$/);
    expect(screen.queryByText('Open Wi-Fi settings')).toBeNull();

    await set({ nfc: true });
    await pass(PROBE_INTERVAL_MS);
    expect(screen.getByText('2 of 2 ready')).toBeOnTheScreen();
    await press('Close');
    expect(panel()).toBeNull();

    await set({ nfc: false });
    await pass(PROBE_INTERVAL_MS);
    expect(panel()).toHaveTextContent(/NFC$/);
  });

  test('says so when a settings page will not open, until it does', async () => {
    const { phone } = await showPanel({ nfc: false });
    phone.visit = jest.fn().mockRejectedValueOnce(new Error('No such page')).mockResolvedValue();
    await press(/Set up first/);

    await press('Open NFC settings');
    expect(screen.getByText(/wouldn’t open/)).toBeOnTheScreen();
    await press('Open NFC settings');
    expect(screen.queryByText(/wouldn’t open/)).toBeNull();
  });

  test('probes only while it is in view, and is not redrawn when nothing changes', async () => {
    const { phone, drawn, set, setFocused } = await showPanel({ nfc: false });
    const probe = jest.spyOn(phone.probes.each, 'volumes');
    async function probesInThreeRounds() {
      probe.mockClear();
      await pass(3 * PROBE_INTERVAL_MS);
      return probe.mock.calls.length;
    }

    drawn.mockClear();
    expect(await probesInThreeRounds()).toBe(3);
    expect(drawn).not.toHaveBeenCalled();

    setFocused(false);
    expect(await probesInThreeRounds()).toBe(0);
    setFocused(true);
    expect(probe).toHaveBeenCalledTimes(1);

    await set({ away: 'home' });
    expect(await probesInThreeRounds()).toBe(0);
  });
});
