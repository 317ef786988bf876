const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const NOT_SHIPPED = ['dev/**', 'test/**', 'bench/**', 'scripts/**', 'plugins/**', '*.config.*'];
const ADAPTERS = ['lib/**/native/**', 'modules/**'];
const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const TRANSFERS =
  '/^(openURL|sendBeacon|downloadFileAsync|upload(Async)?|create(Download|Upload).*)$/';
// A namespace at w3.org is a name, and is never fetched.
const ADDRESS = String.raw`/\b(https?|wss?):\W{2}(?!www\.w3\.org)/`;
const OFFLINE = 'Onceover never uses the network.';

const standIns = {
  regex: '^(@/|(\\.\\.?/)+)(dev|test|bench|scripts)(/|$)',
  message: 'Shipping code never imports stand-ins. The dev entry hands them in.',
};
const network = { group: ['expo/fetch'], message: OFFLINE };
const hardware = {
  regex:
    '^((@/|(\\.\\.?/)+)modules/|expo-(audio|battery|brightness|camera|device|file-system|haptics|keep-awake|local-authentication|location|navigation-bar|network|print|sensors|sharing|sqlite)|react-native-(ble-plx|nfc-manager))',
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
      'no-restricted-syntax': [
        'error',
        {
          selector: `Identifier[name=${TRANSFERS}], Literal[value=${ADDRESS}], TemplateElement[value.raw=${ADDRESS}]`,
          message: OFFLINE,
        },
        { selector: 'ImportExpression', message: 'The import rules cannot see through import().' },
      ],
    },
  },
  { files: ['lib/**', 'data/**'], rules: forbid(standIns, network, hardware, views) },
  { files: ADAPTERS, rules: forbid(standIns, network, views) },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
