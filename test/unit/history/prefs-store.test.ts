import { createPrefsStore, PREFS_LIMIT_MS } from '@/lib/history/prefs-store';
import { createMemoryRepository } from '@/test/fakes/memory-repository';

function launch(repository) {
  const system = { applyAppearance: jest.fn() };
  const store = createPrefsStore({ repository, system });
  const shown = [store.getState().appearance];
  store.subscribe(({ appearance }) => appearance !== shown.at(-1) && shown.push(appearance));
  return { state: store.getState, shown, system };
}

const slowToSayDark = () => ({
  ...createMemoryRepository(),
  readPrefs: () =>
    new Promise((resolve) => setTimeout(resolve, 2 * PREFS_LIMIT_MS, { appearance: 'dark' })),
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the next launch shows the chosen appearance and no other', async () => {
  const repository = createMemoryRepository();
  await launch(repository).state().choose('dark');

  const { shown, system } = launch(repository);
  await jest.runAllTimersAsync();
  expect(shown).toEqual([null, 'dark']);
  expect(system.applyAppearance.mock.calls).toEqual([['dark']]);
});

test('the app starts at once when the database fails', async () => {
  const { shown } = launch({ readPrefs: () => Promise.reject(new Error('damaged')) });
  await jest.advanceTimersByTimeAsync(0);
  expect(shown).toEqual([null, 'system']);
});

test('the app starts without a slow database, and takes its answer later', async () => {
  const { shown } = launch(slowToSayDark());
  await jest.advanceTimersByTimeAsync(PREFS_LIMIT_MS);
  expect(shown).toEqual([null, 'system']);
  await jest.runAllTimersAsync();
  expect(shown).toEqual([null, 'system', 'dark']);
});

test('a late answer does not overrule a choice made meanwhile', async () => {
  const { state, shown } = launch(slowToSayDark());
  await jest.advanceTimersByTimeAsync(PREFS_LIMIT_MS);
  await state().choose('light');
  await jest.runAllTimersAsync();
  expect(shown).toEqual([null, 'system', 'light']);
});

test('a choice that cannot be stored still applies, and is flagged until it is', async () => {
  const repository = createMemoryRepository();
  jest.spyOn(repository, 'writePrefs').mockRejectedValueOnce(new Error('disk is full'));
  const { state } = launch(repository);

  await state().choose('dark');
  expect(state()).toMatchObject({ appearance: 'dark', unsaved: true });
  await state().choose('dark');
  expect(state().unsaved).toBe(false);
});
