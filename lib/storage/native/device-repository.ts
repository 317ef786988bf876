import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFile } from '../database';
import type { Repository } from '../repository';
import { createSqlRepository } from '../sql-repository';

const FILE_NAME = 'onceover.db';

export const deviceFile: DatabaseFile = {
  open: () => openDatabaseAsync(FILE_NAME),
  erase: () => deleteDatabaseAsync(FILE_NAME),
};

export const createDeviceRepository = (): Repository => createSqlRepository(deviceFile);
