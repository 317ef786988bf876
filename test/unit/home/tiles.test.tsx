import { useIsFocused } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'react-native-paper';
import { createStore } from 'zustand';

import { Tiles } from '@/components/home/tiles';
import { TILE_REFRESH_MS } from '@/constants/limits';
import { themes } from '@/constants/themes';
import { AppContext } from '@/contexts/app-context';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
}));

// The first render compiles much of React Native, which is slow with a cold cache.
jest.setTimeout(120_000);

const battery = (level) => ({ level, state: 'unplugged', plug: 'none', temperatureC: 31.2 });
const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
const tile = (label) => screen.getByLabelText(label);

/** The app that the tiles get has neither detection nor History, so they cannot wait for either. */
async function showTiles(reads = {}, platform = 'android') {
  const foreground = createStore(() => true);
  const read = {
    battery: jest.fn(async () => battery(0.82)),
    thermal: jest.fn(async () => ({ level: 'fair' })),
    storage: jest.fn(async () => ({ freeBytes: 32e9, totalBytes: 128e9 })),
    memory: jest.fn(async () => ({ availableBytes: 3e9, totalBytes: 8e9 })),
    ...reads,
  };
  const app = { phone: { identity: { platform }, read }, foreground };
  const wrapper = ({ children }) => (
    <AppContext value={app}>
      <ThemeProvider theme={themes.light.paper}>{children}</ThemeProvider>
    </AppContext>
  );

  useIsFocused.mockReturnValue(true);
  render(<Tiles />, { wrapper });
  await pass();

  return {
    read,
    setForeground: (inForeground) => act(() => foreground.setState(inForeground)),
    setFocused(focused) {
      useIsFocused.mockReturnValue(focused);
      screen.rerender(<Tiles />);
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a battery level of -1 reads "Not reported", never -100%', async () => {
  await showTiles({ battery: async () => battery(-1) });
  expect(tile(/^Battery,/)).toHaveTextContent(/Not reported/);
  expect(tile(/^Battery,/)).not.toHaveTextContent(/100|%/);
  expect(tile(/^Battery temp/)).toHaveTextContent(/31\.2°C/);
});

test.each([
  ['is refused', async () => 'denied'],
  ['is unsupported', async () => 'unsupported'],
  ['rejects', () => Promise.reject(new Error('No memory service'))],
  [
    'throws at once',
    () => {
      throw new Error('No module');
    },
  ],
])('a read that %s shows "Not reported" on its own tile alone', async (_, memory) => {
  await showTiles({ memory });
  expect(tile(/^Free memory/)).toHaveTextContent(/Not reported/);
  expect(screen.getAllByText('Not reported')).toHaveLength(1);
});

test('a read that hangs holds up no other tile, and recovers on a later refresh', async () => {
  const { read } = await showTiles({ storage: () => new Promise(() => {}) });
  expect(tile(/^Free storage/)).toBeBusy();
  expect(tile(/^Free memory/)).toHaveTextContent(/3\.0GB/);

  await pass(TILE_REFRESH_MS);
  expect(tile(/^Free storage/)).toHaveTextContent(/Not reported/);

  read.storage = async () => ({ freeBytes: 1e9, totalBytes: 4e9 });
  await pass(TILE_REFRESH_MS);
  expect(tile(/^Free storage/)).toHaveTextContent(/1\.0GB25% of/);
});

test('the tiles refresh every five seconds', async () => {
  const { read } = await showTiles();
  read.battery.mockResolvedValue(battery(0.81));

  await pass(4999);
  expect(tile(/^Battery,/)).toHaveTextContent(/82%/);
  await pass(1);
  expect(tile(/^Battery,/)).toHaveTextContent(/81%/);
});

test.each([
  ['on another screen', 'setFocused'],
  ['in the background', 'setForeground'],
])('nothing is read %s, and coming back reads at once', async (_, control) => {
  const { read, [control]: setVisible } = await showTiles();
  setVisible(false);
  await pass(4 * TILE_REFRESH_MS);
  expect(read.memory).toHaveBeenCalledTimes(1);

  setVisible(true);
  await pass();
  expect(read.memory).toHaveBeenCalledTimes(2);
});

test('on iOS the thermal state takes the temperature’s place, under its own name', async () => {
  await showTiles({}, 'ios');
  expect(tile(/^Thermal state/)).toHaveTextContent(/Fair/);
  expect(screen.queryByText('Battery temp')).toBeNull();
});
