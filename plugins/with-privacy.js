const { cp } = require('node:fs/promises');
const { join } = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

/** Adds the entry, in place of any of the same name. */
const put = (entries = [], attributes) => [
  ...entries.filter(({ $ }) => $['android:name'] !== attributes['android:name']),
  { $: attributes },
];

const withManifestRules = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);

    // The Bluetooth plugin's own option for this would also cap the permission that GPS needs.
    manifest['uses-permission'] = put(manifest['uses-permission'], {
      'android:name': 'android.permission.BLUETOOTH_SCAN',
      'android:usesPermissionFlags': 'neverForLocation',
      'tools:targetApi': '31',
    });
    // expo-camera asks Google Play to download a barcode scanner, even when built without one.
    application['meta-data'] = put(application['meta-data'], {
      'android:name': 'com.google.mlkit.vision.DEPENDENCIES',
      'tools:node': 'remove',
    });
    // From Android 12, `allowBackup` no longer stops a transfer to a new phone.
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

/** Copies in the release manifest, which drops INTERNET, and the backup rules. */
const withSourceSets = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await cp(join(projectRoot, 'plugins/privacy'), join(platformProjectRoot, 'app/src'), {
        recursive: true,
      });
      return mod;
    },
  ]);

module.exports = (config) => withPlugins(config, [withManifestRules, withSourceSets]);
