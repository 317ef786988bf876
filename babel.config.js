/** Drawn once from a scan that never changes, so memoising them would only add to the bundle. */
const DRAWN_ONCE = /components[\\/](compare|report|score|settings)[\\/]/;

module.exports = {
  presets: [
    ['babel-preset-expo', { 'react-compiler': { sources: (file) => !DRAWN_ONCE.test(file) } }],
  ],
  env: {
    // Paper's plugin bundles only the components that are used.
    production: { plugins: ['react-native-paper/babel', 'transform-remove-console'] },
  },
};
