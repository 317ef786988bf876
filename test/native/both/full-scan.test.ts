import { boot } from '../support/app';
import { device, onAndroid, stillHeld } from '../support/device';
import { passFullScan } from '../support/healthy-phone';
import { localModule } from '../support/local-module';
import { spyOn } from '../support/sessions';
import { database } from '../support/sqlite-module';

test('the shipping entry takes a healthy phone through a full scan, for 100', async () => {
  const exclude = onAndroid ? null : spyOn(localModule, 'excludeFromBackup');
  await boot();
  expect(device.prompts).toEqual([]);
  expect(stillHeld()).toEqual([]);
  if (exclude) expect(exclude).toHaveBeenCalledWith('/app/Documents/SQLite');

  await passFullScan();

  const results = await database.getAllAsync('SELECT * FROM check_results');
  expect(await database.getAllAsync('SELECT status, score FROM scans')).toEqual([
    { status: 'complete', score: 100 },
  ]);
  expect(results.filter(({ outcome }) => outcome === 'pass')).toHaveLength(onAndroid ? 42 : 37);
  expect(JSON.stringify(results)).not.toMatch(/latitude|AA:01|Kitchen|04A2/);
  expect(stillHeld()).toEqual([]);
  if (!onAndroid) expect(device.brightness).toBe(0.4);
});
