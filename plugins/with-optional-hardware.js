const { withAndroidManifest } = require('expo/config-plugins');

/** A store takes each of these as required once the manifest has a permission or setting for it. */
const FEATURES = [
  'bluetooth',
  'bluetooth_le',
  'camera',
  'camera.autofocus',
  'location',
  'location.gps',
  'location.network',
  'microphone',
  'nfc',
  'screen.portrait',
  'wifi',
];

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    mod.modResults.manifest['uses-feature'] = FEATURES.map((feature) => ({
      $: { 'android:name': `android.hardware.${feature}`, 'android:required': 'false' },
    }));
    return mod;
  });
