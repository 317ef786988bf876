// The preview keeps its console, which the browser tests watch for warnings.
module.exports = {
  presets: require('../babel.config').presets,
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
