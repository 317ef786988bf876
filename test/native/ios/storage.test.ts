import { createDeviceRepository } from '@/lib/storage/native/device-repository';
import { keepScansOutOfBackups } from '@/lib/system/native/backups';
import { savedScan } from '@/test/fakes/scans';

import { localModule } from '../support/local-module';
import { spyOn } from '../support/sessions';
import { openPath } from '../support/sqlite-module';

// In development, expo-sqlite looks for Metro.
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: () => new Promise(() => {}) }));

test('the file that Delete all makes is empty, and in the folder kept out of backups', async () => {
  jest.useRealTimers();
  const exclude = spyOn(localModule, 'excludeFromBackup');
  await keepScansOutOfBackups();
  const repository = createDeviceRepository();
  await repository.put(savedScan());
  expect(await repository.get('scan')).toEqual(savedScan());

  await repository.reset();
  expect(await repository.list(null, 10)).toEqual([]);
  expect(openPath).toBe(`${exclude.mock.calls[0][0]}/onceover.db`);
});
