import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '../database';
import type { Repository } from '../repository';
import { createSqlRepository } from '../sql-repository';

export const openDeviceDatabase = (): Promise<Database> => openDatabaseAsync('onceover.db');

export const createDeviceRepository = (): Repository => createSqlRepository(openDeviceDatabase);
