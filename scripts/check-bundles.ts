import assert from 'node:assert/strict';

import { exportBundle } from '../test/config/support/expo-tools';

const NEVER_SHIPPED = /^\/?(dev|test|bench|scripts|node_modules\/react-native-web)\//;
// The Android build does not link expo-location, so importing it there would crash at launch.
const OF_THE_OTHER = { android: /\/native\/ios\/|\/expo-location\//, ios: /\/native\/android\// };

// There is no Hermes compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

for (const [platform, foreign] of Object.entries(OF_THE_OTHER)) {
  const { sources, megabytes } = exportBundle(platform, ...bytecode);
  const strays = sources.filter((path) => NEVER_SHIPPED.test(path) || foreign.test(path));

  assert.ok(sources.includes('/index.ts'), 'The bundle must start from index.ts.');
  assert.ok(sources.includes(`/lib/phone/native/device-phone.${platform}.ts`));
  assert.deepEqual(strays, []);
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB from ${sources.length} files, none a stand-in`,
  );
}
