import type { Database } from '@/lib/storage/database';
import { openDeviceDatabase } from '@/lib/storage/native/device-repository';
import type { Repository } from '@/lib/storage/repository';
import { createSqlRepository } from '@/lib/storage/sql-repository';

import { seedHistory } from './seed-history';

interface PreviewStorage {
  historySize: number;
  isDiskFull(): boolean;
}

/** The real repository on real SQLite, with sample scans and a disk that can be filled. */
export function createPreviewRepository({ historySize, isDiskFull }: PreviewStorage): Repository {
  const seeds = historySize > 0;

  async function open(): Promise<Database> {
    const database = await openDeviceDatabase();
    if (seeds) await seedHistory(database, historySize, Date.now());

    return {
      execAsync: (sql) => database.execAsync(sql),
      getAllAsync: (sql, values) => database.getAllAsync(sql, values),
      withTransactionAsync: (task) => database.withTransactionAsync(task),
      async runAsync(sql, values) {
        if (isDiskFull()) throw new Error('database or disk is full');
        return database.runAsync(sql, values);
      },
    };
  }

  // Seeding a long history must not count as a database that will not open.
  return createSqlRepository(open, seeds ? Infinity : undefined);
}
