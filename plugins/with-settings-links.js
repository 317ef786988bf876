const { withAndroidManifest } = require('expo/config-plugins');

const ACTIONS = new Set(Object.values(require('../lib/phone/native/android/intents.json')));

/** From Android 11 an app can find only the screens of other apps that it lists here. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const intent = [...ACTIONS].map((action) => ({ action: [{ $: { 'android:name': action } }] }));
    mod.modResults.manifest.queries = [{ intent }];
    return mod;
  });
