import '../support/without-modules';

import { boot } from '../support/app';
import { passFullScan } from '../support/healthy-phone';
import { database } from '../support/sqlite-module';

test('a build without the local, NFC and Bluetooth modules scans the rest, and says why', async () => {
  await boot();
  await passFullScan();

  const results = await database.getAllAsync('SELECT check_id, outcome, reason FROM check_results');
  const blamedOnBuild = results.filter(({ reason }) => /This build/.test(reason));
  expect(results).toHaveLength(42);
  expect(new Set(results.map(({ outcome }) => outcome))).toEqual(new Set(['pass', 'unavailable']));
  expect(blamedOnBuild.map((result) => result.check_id)).toEqual(
    expect.arrayContaining(['audio.speaker', 'connectivity.nfc', 'connectivity.bluetooth']),
  );
});
