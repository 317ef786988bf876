import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { UNASKED_MOVE_HOLD_MS } from '@/constants/limits';
import { CATEGORIES } from '@/data/categories';
import { checkById, CHECKS } from '@/data/checks';

import { device } from './device';
import { pass } from './sessions';

// A release has neither of Expo's debug helpers, which keep the screen awake and look for Metro.
jest.mock('expo/src/launch/withDevTools', () => ({ withDevTools: (root) => root }));
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener() {} }),
}));

const realSetTimeout = setTimeout;
const register = jest.spyOn(AppRegistry, 'registerComponent');

export const canPass = () =>
  screen.queryByRole('button', { name: 'Pass', disabled: false }) !== null;

export const shownCheck = () => {
  const title = screen.queryByTestId('check-title')?.props.children;
  return CHECKS.find((check) => check.title === title);
};

export async function press(name) {
  if (screen.queryByRole('button', { name, disabled: true })) await pass(UNASKED_MOVE_HOLD_MS);
  fireEvent.press(screen.getByRole('button', { name }));
  await pass(500);
}

/** Something that the phone does, and the tenth of a second after it. */
export async function happen(event) {
  await act(async () => event());
  await pass(100);
}

/** Starts the shipping entry as the system does. Its stores last as long as the test file. */
export async function boot() {
  jest.requireActual('@/index');
  const Main = register.mock.calls.find(([name]) => name === 'main')[1]();
  render(<Main />);
  // SQLite loads in real time.
  do await act(() => new Promise((resolve) => realSetTimeout(resolve, 10)));
  while (device.held.has('splash'));
  await pass(3000);
}

async function pick(checkId) {
  if (!screen.queryByTestId(`check-${checkId}`)) {
    await press(new RegExp(`^${CATEGORIES[checkById(checkId).category].title}`));
  }
  fireEvent.press(screen.getByTestId(`check-${checkId}`));
}

/** Answers how to discard the scan. */
export async function startPicked(...checkIds) {
  await pass(500);
  fireEvent.press(screen.getByRole('tab', { name: 'Tests' }));
  await pass(500);
  for (const checkId of checkIds) await pick(checkId);
  await press(`Run selected (${checkIds.length})`);

  return async function discard() {
    await press('Stop scan');
    await press('Discard');
  };
}
