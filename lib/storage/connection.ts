import { Mutex } from 'async-mutex';
import pTimeout from 'p-timeout';

import type { Database } from './database';
import { prepareDatabase } from './schema';

export const OPEN_LIMIT_MS = 15_000;

/**
 * Gives each task the database to itself, in the order asked: on one connection, a read would
 * otherwise see half of another task's transaction. The next task retries a failed opening.
 */
export function createConnection(open: () => Promise<Database>, openLimitMs = OPEN_LIMIT_MS) {
  const turns = new Mutex();
  let opened: Database | undefined;
  let ready: Database | undefined;
  let opening: Promise<Database> | undefined;

  async function openAndPrepare() {
    opened ??= await open();
    await prepareDatabase(opened);
    ready = opened;
    return ready;
  }

  // An opening that overruns is left to finish, and tasks fail at once until it has.
  const connect = () =>
    (opening ??= pTimeout(
      openAndPrepare().finally(() => (opening = undefined)),
      { milliseconds: openLimitMs },
    ));

  return <Result>(task: (database: Database) => Promise<Result>) =>
    turns.runExclusive(async () => task(ready ?? (await connect())));
}
