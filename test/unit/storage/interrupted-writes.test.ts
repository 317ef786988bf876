import { createCurrentScan } from '@/lib/runner/current-scan';
import { summarise } from '@/lib/scan/summary';
import { amendRecord, concludeScan } from '@/lib/scan/transitions';
import { createSqlRepository } from '@/lib/storage/sql-repository';
import { NOON, savedScan, scanInProgress } from '@/test/fakes/scans';
import { fileHolding, openSqlDatabase } from '@/test/fakes/sql-database';

const EARLIER = savedScan({ 'audio.speaker': 'pass' }, { id: 'earlier', startedAt: NOON - 1 });
const OUTCOMES = ['pass', 'fail', 'skipped', null];

/** The scan as each write holds it: the start, a dozen records, the label, and Save. */
const STAGES = [scanInProgress()];
STAGES[0].plan.slice(0, 12).forEach((checkId, n) => {
  const change = { outcome: OUTCOMES[n % 4], note: '🔊'.repeat(200), at: NOON + n };
  STAGES.push(amendRecord(STAGES.at(-1), checkId, (record) => ({ ...record, ...change })));
});
STAGES.push({ ...STAGES.at(-1), label: 'Seller’s phone' });
const SAVED = concludeScan(STAGES.at(-1));
STAGES.push(SAVED);

/** The runner's writer, on a file that holds the stage before the one to be written. */
async function launch(file, beforeStatement = () => {}) {
  let armed = false;
  const database = await openSqlDatabase(file, () => armed && beforeStatement());
  const repository = createSqlRepository(fileHolding(database));
  const put = jest.spyOn(repository, 'put');
  const current = createCurrentScan(repository, { reload() {} });
  current.store.setState({ scan: await repository.findUnfinished() });
  armed = true;

  async function write(stage) {
    if (stage === SAVED) return current.save();
    current.set({ ...stage });
    await Promise.allSettled([put.mock.results.at(-1).value]);
  }
  return { database, repository, write, state: current.store.getState };
}

async function expectOnReopening(file, scan) {
  const { database, repository } = await launch(file);
  const isSaved = scan === SAVED;
  expect(await repository.findUnfinished()).toEqual(isSaved ? null : scan);
  expect(await repository.get(SAVED.id)).toEqual(scan);
  expect(await repository.get(EARLIER.id)).toEqual(EARLIER);
  expect(await repository.list(null, 10)).toEqual(
    (isSaved ? [SAVED, EARLIER] : [EARLIER]).map(summarise),
  );
  database.kill();
}

/** Tries `interrupt` on each statement of each write of the scan, BEGIN and COMMIT included. */
async function forEachStatement(interrupt) {
  const first = await launch(undefined);
  await first.repository.put(EARLIER);
  let file = first.database.kill();

  for (const [index, stage] of STAGES.entries()) {
    const counter = jest.fn();
    const healthy = await launch(file, counter);
    await healthy.write(stage);
    expect(counter.mock.calls.length).toBeGreaterThan(2);

    for (const target of counter.mock.calls.keys()) {
      let seen = 0;
      const launchWith = (fault) => launch(file, () => seen++ === target && fault());
      await interrupt({ launchWith, stage, stored: STAGES[index - 1] ?? null });
    }
    file = healthy.database.kill();
  }
  await expectOnReopening(file, SAVED);
}

const ioError = () => Promise.reject(new Error('disk I/O error'));

jest.setTimeout(120_000);

test('a kill at any statement leaves the scan exactly as the write before left it', () =>
  forEachStatement(async ({ launchWith, stage, stored }) => {
    let reach;
    const reached = new Promise((resolve) => (reach = resolve));
    const { database, write } = await launchWith(() => new Promise(() => reach()));
    write(stage);
    await reached;
    await expectOnReopening(database.kill(), stored);
  }));

test('a failure at any statement is reported, and harms neither the file nor the scan in hand', () =>
  forEachStatement(async ({ launchWith, stage, stored }) => {
    const { database, write, state } = await launchWith(ioError);
    await write(stage);
    await expectOnReopening(database.kill(), stored);
    expect(state().unwritten).toBe(stage === SAVED ? 'save' : 'progress');
    expect(state().scan.records).toEqual(stage.records);
  }));

test('a retry mends a failure at any statement', () =>
  forEachStatement(async ({ launchWith, stage }) => {
    const { database, write, state } = await launchWith(ioError);
    await write(stage);
    await write(stage);
    await expectOnReopening(database.kill(), stage);
    expect(state().unwritten).toBeNull();
  }));

test('when SQLite itself runs out of room mid-scan, Save works once there is room', async () => {
  const { database, repository, write, state } = await launch(undefined);
  await repository.put(EARLIER);
  await database.execAsync('VACUUM');
  const [{ page_count: pages }] = await database.getAllAsync('PRAGMA page_count');
  await database.execAsync(`PRAGMA max_page_count = ${pages}`);
  for (const stage of STAGES) await write(stage);

  const kept = await repository.findUnfinished();
  expect(state().unwritten).toBe('save');
  expect(STAGES.slice(1, -3)).toContainEqual(kept);

  await database.execAsync(`PRAGMA max_page_count = ${100 * pages}`);
  await write(SAVED);
  await expectOnReopening(database.kill(), SAVED);
});
