import type { Database } from '@/lib/storage/database';
import { deviceFile } from '@/lib/storage/native/device-repository';
import { prepareDatabase } from '@/lib/storage/prepare';
import type { Repository } from '@/lib/storage/repository';
import { createSqlRepository } from '@/lib/storage/sql-repository';

import { seedHistory } from './seed-history';

/** Kept outside the database, so that no reload brings back what Delete all removed. */
const SEEDED = 'onceover-seeded';

interface PreviewStorage {
  historySize: number;
  isDiskFull(): boolean;
}

/** The real repository on real SQLite, with sample scans and a disk that can be filled. */
export function createPreviewRepository({ historySize, isDiskFull }: PreviewStorage): Repository {
  async function open(): Promise<Database> {
    const database = await deviceFile.open();
    // For the browser's console, and for tests that damage a row or write an older format.
    Object.assign(window, { previewDatabase: database });

    return {
      execAsync: (sql) => database.execAsync(sql),
      getAllAsync: (sql, values) => database.getAllAsync(sql, values),
      withTransactionAsync: (task) => database.withTransactionAsync(task),
      closeAsync: () => database.closeAsync(),
      async runAsync(sql, values) {
        if (isDiskFull()) throw new Error('database or disk is full');
        return database.runAsync(sql, values);
      },
    };
  }

  async function prepare(database: Database) {
    if (historySize === 0 || localStorage.getItem(SEEDED)) return prepareDatabase(database);
    await seedHistory(database, historySize, Date.now());
    localStorage.setItem(SEEDED, 'yes');
  }

  return createSqlRepository({ ...deviceFile, open }, prepare);
}
