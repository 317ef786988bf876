import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Root } from '@/app/root';
import { pass, runChecks } from '@/test/fakes/running-app';

jest.useFakeTimers();
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true],
  isLoaded: () => true,
}));

async function press(name) {
  await act(() => pass(500));
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => pass(500));
}

test('when Android mounts the screens afresh in mid-scan, they open on the scan', async () => {
  const app = await runChecks(['audio.microphone']);
  render(<Root app={app} />);
  expect(screen.getByTestId('check-title')).toHaveTextContent('Microphone');

  await press('Stop scan');
  await press('Discard');
  expect(screen.getByRole('button', { name: 'Full scan' })).toBeOnTheScreen();
  expect(app.held()).toEqual([]);
});

test('a screen that breaks lets go of the hardware, and leads home to the scan as it was', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await runChecks(['battery.charge', 'controls.buttons']);
  await app.answer('fail');
  render(<Root app={app} />);
  await act(async () => app.runner.scene.setState({ surface: 'unheard of' }, true));
  expect(logged).toHaveBeenCalled();
  expect(screen.getByText('That screen broke')).toBeOnTheScreen();
  expect(app.held()).toEqual([]);

  await press('Go to Home');
  await press('Resume');
  expect(screen.getByTestId('progress')).toHaveTextContent('2 of 2');
  expect(app.record('battery.charge').outcome).toBe('fail');
});
