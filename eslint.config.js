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
const pressables = {
  group: ['react-native', 'react-native-gesture-handler', 'react-native-paper'],
  importNamePattern: '^(Pressable|Touchable.*|.*Button)$',
  message: 'Use the kit’s Target, which takes no press just after it appears.',
};

/** Each folder imports only from those before it. */
const LAYERS = [
  'lib/model',
  'lib/signals',
  'lib/system',
  'lib/phone',
  'lib/trials',
  'data/checks',
  'lib/availability',
  'lib/scan',
  'lib/storage',
  'lib/report',
  'lib/compare',
  'lib/history',
  'lib/runner',
];
const zones = LAYERS.slice(0, -1).map((target, index) => ({
  target,
  from: LAYERS.slice(index + 1),
  message: `The order is: ${LAYERS.join(', ')}.`,
}));
const trials = {
  regex: '^(@/lib/|(\\.\\./)+(lib/)?)trials(/|$)',
  allowTypeImports: true,
  message: 'Only the runner loads trials, so that scoring and reports never do.',
};

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expo,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    ignores: NOT_SHIPPED,
    rules: {
      ...forbid(standIns, network, hardware, pressables),
      'import/no-restricted-paths': ['error', { zones }],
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
  { files: ['components/ui/target.tsx'], rules: forbid(standIns, network, hardware) },
  { files: ['lib/**', 'data/**'], rules: forbid(standIns, network, hardware, views, trials) },
  { files: ['lib/runner/**'], rules: forbid(standIns, network, hardware, views) },
  { files: ADAPTERS, rules: forbid(standIns, network, views) },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
