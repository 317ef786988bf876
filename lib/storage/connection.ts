import pLimit from 'p-limit';
import pTimeout from 'p-timeout';

import type { Database, DatabaseFile } from './database';

export const OPEN_LIMIT_MS = 15_000;

type Task<Result> = (database: Database) => Promise<Result>;

/**
 * Gives each task the database to itself, in the order asked: on one connection, a read would
 * otherwise see half of another task's transaction. The next task retries a failed opening.
 */
export function createConnection(file: DatabaseFile, prepare: Task<void>) {
  const alone = pLimit(1);
  let opened: Database | undefined;
  let opening: Promise<Database> | undefined;
  let prepared = false;

  // An opening that overruns is left to finish, and tasks fail at once until it has.
  const open = async () =>
    opened ??
    (opening ??= pTimeout(
      file
        .open()
        .then((database) => (opened = database))
        .finally(() => (opening = undefined)),
      { milliseconds: OPEN_LIMIT_MS },
    ));

  /** Runs the task on the file in whatever format it has. */
  const asFound = <Result>(task: Task<Result>) => alone(async () => task(await open()));

  return {
    asFound,

    /** Preparing has no time limit, since a migration takes as long as the history is. */
    inTurn: <Result>(task: Task<Result>) =>
      asFound(async (database) => {
        if (!prepared) await prepare(database);
        prepared = true;
        return task(database);
      }),

    /** Reads nothing, so it works on any file. The next task makes a new one. */
    erase: () =>
      alone(async () => {
        await opening;
        const database = opened;
        opened = undefined;
        prepared = false;
        await database?.closeAsync();
        await pTimeout(file.erase(), { milliseconds: OPEN_LIMIT_MS });
      }),
  };
}
