import { UNDO_WINDOW_MS } from '@/constants/limits';
import { createRecords } from '@/lib/history/create-records';
import { createHistoryStore, PAGE_SIZE } from '@/lib/history/history-store';
import { latestScan, visibleScans } from '@/lib/history/listing';
import { NewerDatabaseError } from '@/lib/storage/errors';
import { createMemoryRepository } from '@/test/fakes/memory-repository';
import { NOON, savedScan } from '@/test/fakes/scans';

const DISK_FULL = new Error('database or disk is full');
const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** Scan "0" is the newest. */
const scanNumber = (n) =>
  savedScan(
    { 'audio.speaker': { outcome: 'fail', note: `Note ${n}` } },
    { id: `${n}`, startedAt: NOON - n },
  );

async function launch(size, repository = createMemoryRepository()) {
  for (let n = 0; n < size; n++) await repository.put(scanNumber(n));
  const exporter = { clear: jest.fn(async () => {}) };
  const { history, prefs } = createRecords({
    repository,
    exporter,
    system: { applyAppearance() {} },
  });
  const state = history.getState;
  await wait();
  return {
    repository,
    exporter,
    prefs,
    state,
    shown: () => visibleScans(state()).map(({ id }) => id),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('reading', () => {
  test('launch reads one page, and hasty scrolling repeats no scan', async () => {
    const size = 2 * PAGE_SIZE + 5;
    const { state, shown } = await launch(size);
    expect(shown()).toHaveLength(PAGE_SIZE);

    const { loadMore, reload } = state();
    await Promise.all([loadMore(), reload(), loadMore(), loadMore()]);
    expect(shown()).toEqual(Array.from({ length: size }, (_, n) => `${n}`));
    expect(state().hasMore).toBe(false);
  });

  test('the latest scan is loading, then none, then the one saved', async () => {
    const repository = createMemoryRepository();
    const state = createHistoryStore({ repository }).getState;
    expect(latestScan(state())).toBe('loading');
    await wait();
    expect(latestScan(state())).toBe('none');

    await repository.put(scanNumber(0));
    await state().reload();
    expect(latestScan(state())).toMatchObject({ id: '0', failedCount: 1 });
  });

  test.each([
    ['unreadable', new Error('file is not a database')],
    ['full', DISK_FULL],
    ['newer', new NewerDatabaseError(99)],
  ])('a database that is %s never passes for an empty one', async (problem, error) => {
    const repository = createMemoryRepository();
    jest.spyOn(repository, 'list').mockRejectedValueOnce(error);
    const { state, shown } = await launch(1, repository);
    expect(state().problem).toBe(problem);
    expect(latestScan(state())).toBe('unreadable');

    await state().reload();
    expect(state().problem).toBeNull();
    expect(shown()).toEqual(['0']);
  });
});

describe('deleting', () => {
  test('Undo at the last moment restores the whole scan, in its place', async () => {
    const { state, shown, repository } = await launch(2);
    state().remove('0');
    state().remove('0');
    await state().reload();
    expect(latestScan(state()).id).toBe('1');

    await wait(UNDO_WINDOW_MS - 1);
    state().undo();
    await wait(UNDO_WINDOW_MS);
    expect(shown()).toEqual(['0', '1']);
    expect(await repository.get('0')).toEqual(scanNumber(0));
  });

  test('each of several deletes has its own five seconds', async () => {
    const { state, shown, repository } = await launch(4);
    state().remove('0');
    await wait(UNDO_WINDOW_MS - 1000);
    state().remove('1');
    state().remove('3');
    await wait(1000);
    expect(shown()).toEqual(['2']);

    state().undo();
    await wait(UNDO_WINDOW_MS);
    expect(shown()).toEqual(['1', '2', '3']);
    expect(await repository.get('0')).toBeNull();
  });

  test('Undo is offered only once the delete is stored, and a kill then brings nothing back', async () => {
    const { state, shown, repository } = await launch(1);
    const removing = state().remove('0');
    expect([shown(), state().undoable]).toEqual([[], []]);
    await removing;
    expect(state().undoable).toEqual(['0']);
    jest.clearAllTimers();

    expect((await launch(0, repository)).shown()).toEqual([]);
  });

  test('a scan is purged when its window ends, and stays deleted if that fails', async () => {
    const { state, shown, repository } = await launch(1);
    const purge = jest.spyOn(repository, 'remove').mockRejectedValue(DISK_FULL);
    state().remove('0');
    await wait(UNDO_WINDOW_MS - 1);
    expect(purge).not.toHaveBeenCalled();
    await wait(1);
    expect(purge).toHaveBeenCalledWith('0');

    await state().reload();
    expect([shown(), state().mishap]).toEqual([[], null]);
  });

  test('Undo is no longer offered while a slow database erases the scan', async () => {
    const { state, shown, repository } = await launch(1);
    jest.spyOn(repository, 'remove').mockReturnValue(new Promise(() => {}));
    state().remove('0');
    await wait(UNDO_WINDOW_MS);
    expect(state().undoable).toEqual([]);
    state().undo();
    expect(shown()).toEqual([]);
  });

  test('a delete that fails says why at once, and later deletes do not hide it', async () => {
    const { state, shown, repository } = await launch(2);
    jest.spyOn(repository, 'markDeleted').mockRejectedValueOnce(DISK_FULL);
    await state().remove('0');
    await state().remove('1');
    expect(shown()).toEqual(['0']);
    expect(state()).toMatchObject({
      undoable: ['1'],
      mishap: { action: 'delete', problem: 'full' },
    });
  });

  test.each([
    ['tried again', 'undo', ['0']],
    ['given up', 'dismissMishap', []],
  ])('an Undo that fails says why, and waits to be %s', async (_how, next, left) => {
    const { state, shown, repository } = await launch(1);
    await state().remove('0');
    jest.spyOn(repository, 'markDeleted').mockRejectedValueOnce(DISK_FULL);
    await state().undo();
    await wait(10 * UNDO_WINDOW_MS);
    expect(state()).toMatchObject({ undoable: ['0'], mishap: { action: 'undo', problem: 'full' } });

    state()[next]();
    await wait(UNDO_WINDOW_MS);
    expect(state()).toMatchObject({ undoable: [], mishap: null });
    expect(shown()).toEqual(left);
  });

  test('a discard that fails says why, unless the database never held the scan', async () => {
    const repository = createMemoryRepository();
    jest.spyOn(repository, 'list').mockRejectedValueOnce(new Error('file is not a database'));
    jest.spyOn(repository, 'remove').mockRejectedValue(new Error('disk I/O error'));
    const { state } = await launch(0, repository);
    await state().discard('unfinished');
    expect(state().mishap).toBeNull();

    await state().reload();
    await state().discard('unfinished');
    expect(state().mishap).toEqual({ action: 'discard', problem: 'unreadable' });
  });

  test('deleting a whole page brings up the next', async () => {
    const { state, shown } = await launch(PAGE_SIZE + 1);
    shown().forEach((id) => state().remove(id));
    await wait(UNDO_WINDOW_MS);
    expect(shown()).toEqual([`${PAGE_SIZE}`]);
  });

  test('a deleted scan leaves the selection', async () => {
    const { state } = await launch(2);
    state().toggleSelected('0');
    state().toggleSelected('1');
    state().remove('0');
    expect(state().selected).toEqual(['1']);
  });
});

describe('renaming', () => {
  test.each([
    ['  Mine ', 'Mine'],
    ['   ', null],
    [null, null],
    ['📱'.repeat(40), '📱'.repeat(40)],
  ])('%j is kept as %j', async (typed, label) => {
    const { state, repository } = await launch(1);
    await state().rename('0', 'Before');
    await state().rename('0', typed);
    expect(latestScan(state()).label).toBe(label);
    expect(await repository.get('0')).toEqual({ ...scanNumber(0), label });
  });

  test('a label that is too long, or cannot be written, changes nothing', async () => {
    const { state, repository } = await launch(1);
    await expect(state().rename('0', 'x'.repeat(41))).rejects.toThrow('at most 40');
    jest.spyOn(repository, 'rename').mockRejectedValue(DISK_FULL);
    await expect(state().rename('0', 'Mine')).rejects.toThrow(DISK_FULL);
    expect(latestScan(state()).label).toBeNull();
  });
});

describe('deleting all history', () => {
  test('removes the scans and the exported files, and leaves nothing to undo', async () => {
    const { state, repository, exporter } = await launch(PAGE_SIZE + 1);
    state().toggleSelected('1');
    state().remove('0');

    expect(await state().removeAll()).toBe('all_gone');
    expect(state()).toMatchObject({ undoable: [], selected: [] });
    expect(latestScan(state())).toBe('none');
    expect(await repository.list(null, 1)).toEqual([]);
    expect(exporter.clear).toHaveBeenCalledTimes(1);
  });

  test('keeps the appearance, even one that the old database would not store', async () => {
    const { state, prefs, repository } = await launch(1);
    jest.spyOn(repository, 'writePrefs').mockRejectedValueOnce(DISK_FULL);
    await prefs.getState().choose('dark');
    await state().removeAll();
    expect(await repository.readPrefs()).toEqual({ appearance: 'dark' });
    expect(prefs.getState().unsaved).toBe(false);
  });

  test('says what is left when either half fails', async () => {
    const { state, shown, repository, exporter } = await launch(1);
    jest.spyOn(repository, 'reset').mockRejectedValueOnce(DISK_FULL);
    expect(await state().removeAll()).toBe('scans_left');
    expect(shown()).toEqual(['0']);

    exporter.clear.mockRejectedValueOnce(new Error('busy'));
    expect(await state().removeAll()).toBe('files_left');
    expect(shown()).toEqual([]);
  });
});
