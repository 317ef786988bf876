import { execFileSync } from 'node:child_process';

import { ROOT } from './support/expo-tools';

const SCREEN = 'app/example.tsx';
const RULE = 'lib/scan/example.ts';
const ADAPTER = 'lib/phone/native/example.ts';
const SHIPPING = ['index.ts', SCREEN, RULE, ADAPTER, 'modules/hardware/example.ts'];

const NETWORK = [
  'fetch(address);',
  'globalThis.fetch(address);',
  'const { fetch: get } = globalThis;',
  'new XMLHttpRequest();',
  'new WebSocket(address);',
  'new EventSource(address);',
  'navigator.sendBeacon(address);',
  "import { fetch as get } from 'expo/fetch';",
  'File.downloadFileAsync(address, folder);',
  'file.createUploadTask(address);',
  'Linking.openURL(address);',
  "const source = { uri: 'https://example.com/a.png' };",
  'const html = `<img src="http://example.com/${name}">`;',
];
const STAND_INS = [
  "import '@/dev/phones';",
  "import '../../test/fakes/scans';",
  "export * from './dev/phones';",
  "import('@/dev/phones');",
];
const HARDWARE = [
  "import 'expo-camera';",
  "import 'expo-file-system/legacy';",
  "import 'react-native-ble-plx';",
  "import '@/modules/hardware';",
  "import '../modules/hardware';",
];

const pairs = (files, lines) => files.flatMap((file) => lines.map((line) => [file, line]));
const REFUSED = [
  ['lib/model/example.ts', "import type { Phone } from '@/lib/phone/phone';"],
  ['lib/trials/example.ts', "import '../runner/step';"],
  [ADAPTER, "import '@/lib/availability/detect';"],
  ...pairs([RULE, 'data/checks/example.ts'], ["import { makeTrial } from '@/lib/trials';"]),
  [SCREEN, "import { Pressable } from 'react-native';"],
  ...pairs(SHIPPING, [...NETWORK, ...STAND_INS]),
  ...pairs([SCREEN, RULE], HARDWARE),
  ...pairs([RULE, ADAPTER], ["import '@/components/ui/text';", "import '../../app/root';"]),
];
const ALLOWED = [
  [RULE, "import '@/lib/model/scan';"],
  ['data/checks/example.ts', "import type { TrialChoice } from '@/lib/trials';"],
  ...pairs([ADAPTER], HARDWARE),
  ...pairs(['dev/example.ts'], STAND_INS),
  [RULE, 'const svg = \'<svg xmlns="http://www.w3.org/2000/svg">\';'],
];

// In a process of its own, because ESLint loads its config in a way that Jest does not allow.
const LINT_ALL = `
  const eslint = new (require('eslint').ESLint)({
    ruleFilter: ({ ruleId }) => ruleId.includes('no-restricted-'),
  });
  const cases = JSON.parse(require('fs').readFileSync(0));
  Promise.all(cases.map(([filePath, line]) => eslint.lintText(line, { filePath }))).then((all) =>
    console.log(JSON.stringify(all.map(([{ messages }]) => messages.map(({ ruleId }) => ruleId)))),
  );`;
const cases = [...REFUSED, ...ALLOWED];
const results = JSON.parse(
  execFileSync(process.execPath, ['-e', LINT_ALL], { cwd: ROOT, input: JSON.stringify(cases) }),
);
const brokenRules = (file, line) =>
  results[cases.findIndex((each) => each[0] === file && each[1] === line)];

test.each(REFUSED)('%s may not have %s', (file, line) => {
  expect(brokenRules(file, line)).toContainEqual(expect.stringMatching(/no-restricted-/));
});

test.each(ALLOWED)('%s may have %s', (file, line) => {
  expect(brokenRules(file, line)).toEqual([]);
});
