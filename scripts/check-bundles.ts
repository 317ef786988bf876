import assert from 'node:assert/strict';
import { readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { expo, scratchFolder } from '../test/config/support/expo-tools';

const NEVER_SHIPPED = /^\/?(dev|test|bench|scripts|node_modules\/react-native-web)\//;
// The Android build does not link expo-location, so importing it there would crash at launch.
const OF_THE_OTHER = { android: /\/native\/ios\/|\/expo-location\//, ios: /\/native\/android\// };

const folder = scratchFolder();
const readJson = (path: string) => JSON.parse(readFileSync(join(folder, path), 'utf8'));

try {
  // There is no Hermes compiler for Linux on Arm.
  const bytecode =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  expo('export', '--source-maps', '--output-dir', folder, ...bytecode);

  for (const [platform, foreign] of Object.entries(OF_THE_OTHER)) {
    const { bundle } = readJson('metadata.json').fileMetadata[platform];
    const sources: string[] = readJson(`${bundle}.map`).sources;
    const strays = sources.filter((path) => NEVER_SHIPPED.test(path) || foreign.test(path));

    assert.ok(sources.includes('/index.ts'), 'The bundle must start from index.ts.');
    assert.ok(sources.includes(`/lib/phone/native/device-phone.${platform}.ts`));
    assert.deepEqual(strays, []);
    const megabytes = (statSync(join(folder, bundle)).size / 1e6).toFixed(2);
    console.log(`${platform}: ${megabytes} MB from ${sources.length} files, none a stand-in`);
  }
} finally {
  rmSync(folder, { recursive: true });
}
