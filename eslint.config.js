const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const NOT_SHIPPED = ['dev/**', 'test/**', 'bench/**', 'scripts/**', 'plugins/**', '*.config.*'];
const ADAPTERS = ['lib/**/native/**', 'modules/**'];
const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const OFFLINE = 'Onceover never uses the network.';

const standIns = {
  regex: '^(@/|(\\.\\.?/)+)(dev|test|bench|scripts)(/|$)',
  message: 'Shipping code never imports stand-ins. The dev entry hands them in.',
};
const network = { group: ['expo/fetch'], message: OFFLINE };
const hardware = {
  regex:
    '^(@/modules/|expo-(audio|battery|brightness|camera|device|file-system|haptics|keep-awake|local-authentication|location|navigation-bar|network|print|sensors|sharing|sqlite)|react-native-(ble-plx|nfc-manager))',
  message: 'Only an adapter in a native/ folder imports a hardware library.',
};
const views = {
  regex: '^(@/|(\\.\\./)+)(app|components|contexts|hooks)/',
  message: 'lib/ and data/ know nothing of the screens.',
};
const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expo,
  {
    ignores: NOT_SHIPPED,
    rules: {
      ...forbid(standIns, network, hardware),
      'no-restricted-globals': ['error', ...NETWORK.map((name) => ({ name, message: OFFLINE }))],
      'no-restricted-properties': [
        'error',
        ...NETWORK.map((property) => ({ property, message: OFFLINE })),
      ],
    },
  },
  { files: ['lib/**', 'data/**'], rules: forbid(standIns, network, hardware, views) },
  { files: ADAPTERS, rules: forbid(standIns, network, views) },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
