import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { XML } from 'expo/config-plugins';

import { palettes } from '@/constants/palettes';
import INTENTS from '@/lib/phone/native/android/intents.json';

import { autolinking, prebuild, ROOT } from './support/expo-tools';

const folder = prebuild('android');
const linked = autolinking('resolve', 'android');
const source = (path) => join(folder, 'android/app/src', path);
const text = (path) => readFileSync(path, 'utf8');
const nameOf = (entry) => entry.$['android:name'];
const readManifest = async (path) => (await XML.readXMLAsync({ path })).manifest || {};

let main;
let release;
let debug;

beforeAll(async () => {
  const libraryFolders = [
    ...linked.modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(autolinking('react-native-config', 'android').dependencies).map(
      ({ platforms }) => platforms.android,
    ),
  ].map(({ sourceDir }) => join(sourceDir, 'src/main'));
  // Today's Gradle plugin takes the "New" manifest from a library that has two.
  const libraries = libraryFolders.flatMap(
    (path) =>
      [join(path, 'AndroidManifestNew.xml'), join(path, 'AndroidManifest.xml')].find(existsSync) ??
      [],
  );
  const build = (type) =>
    Promise.all(
      [source(`${type}/AndroidManifest.xml`), source('main/AndroidManifest.xml'), ...libraries].map(
        readManifest,
      ),
    );
  [release, debug] = await Promise.all([build('release'), build('debug')]);
  main = release[1];
});

afterAll(() => rmSync(folder, { recursive: true }));

/** As Gradle merges them: the first manifest to name an entry decides whether it stays. */
function merged(manifests, entriesOf) {
  const entries = manifests.flatMap((manifest) => entriesOf(manifest) ?? []);
  return entries
    .filter((entry) => entry === entries.find((other) => nameOf(other) === nameOf(entry)))
    .filter((entry) => entry.$['tools:node'] !== 'remove');
}

const permissionsOf = (manifest) =>
  ['uses-permission', 'uses-permission-sdk-23'].flatMap((tag) => manifest[tag] ?? []);
const permissions = (manifests) =>
  merged(manifests, permissionsOf)
    .map((entry) => nameOf(entry).replace('android.permission.', ''))
    .sort();

test('only debug builds can reach the network', () => {
  expect(permissions(release)).not.toContain('INTERNET');
  expect(permissions(debug)).toContain('INTERNET');
});

test('a release has just the permissions that the manual gives a reason for', () => {
  const rows = text(join(ROOT, 'docs/privacy.md')).matchAll(/^\| `([A-Z_]+)` +\| \w.*\|$/gm);
  expect(permissions(release)).toEqual([...rows].map(([, name]) => name).sort());
});

test('the libraries’ own manifests are counted', () => {
  expect(permissions(release.slice(2))).toEqual(
    expect.arrayContaining(['ACTIVITY_RECOGNITION', 'INTERNET', 'NFC']),
  );
});

test('Bluetooth scans are not for location, and nothing caps the location that GPS needs', () => {
  const entries = release.flatMap(permissionsOf);
  const scan = entries.find((entry) => nameOf(entry).endsWith('BLUETOOTH_SCAN'));
  const location = entries.filter((entry) => nameOf(entry).endsWith('_LOCATION'));

  expect(scan.$['android:usesPermissionFlags']).toBe('neverForLocation');
  expect(location.map(nameOf)).toContain('android.permission.ACCESS_FINE_LOCATION');
  expect(location.filter((entry) => entry.$['android:maxSdkVersion'])).toEqual([]);
});

test('no hardware is required to install the app', () => {
  const features = release.flatMap((manifest) => manifest['uses-feature'] ?? []);
  const implied = 'bluetooth camera camera.autofocus location location.gps microphone nfc wifi';

  expect(features.filter((entry) => entry.$['android:required'] !== 'false')).toEqual([]);
  expect(features.map(nameOf)).toEqual(
    expect.arrayContaining(implied.split(' ').map((name) => `android.hardware.${name}`)),
  );
});

test('neither ML Kit nor Play services is built in', () => {
  const metaData = merged(release, (manifest) => manifest.application?.[0]['meta-data']);
  const withGoogle = linked.modules.filter(({ projects = [] }) =>
    projects.some(({ sourceDir }) =>
      ['build.gradle', 'build.gradle.kts']
        .map((file) => join(sourceDir, file))
        .filter(existsSync)
        .some((file) => /com\.google\.(android\.gms|mlkit|firebase)/.test(text(file))),
    ),
  );

  expect(metaData.map(nameOf).join()).not.toMatch(/mlkit/);
  // expo-camera names them, but leaves them out when built from source with its scanner off.
  expect(withGoogle.map(({ packageName }) => packageName)).toEqual([
    'expo-camera',
    'expo-dev-launcher',
  ]);
  expect(linked.configuration.buildFromSource).toContain('expo-camera');
  expect(text(join(folder, 'android/gradle.properties'))).toContain(
    'expo.camera.barcode-scanner-enabled=false',
  );
});

test('no service runs in the background', () => {
  expect(merged(release, (manifest) => manifest.application?.[0].service)).toEqual([]);
});

test('scans are left out of cloud backups and of transfers to a new phone', async () => {
  const rules = await XML.readXMLAsync({ path: source('main/res/xml/data_extraction_rules.xml') });

  expect(main.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  for (const way of ['cloud-backup', 'device-transfer']) {
    // expo-sqlite keeps its databases in the app's files folder.
    expect(rules['data-extraction-rules'][way][0].exclude).toContainEqual({
      $: { domain: 'file', path: '.' },
    });
  }
});

test('every screen that the app links to can be found', () => {
  const listed = main.queries[0].intent.map(({ action }) => nameOf(action[0]));
  expect(new Set(listed)).toEqual(new Set(Object.values(INTENTS)));
});

test('autolinking finds the local module and its key handler', () => {
  const { projects } = linked.modules.find(({ packageName }) => packageName === 'hardware');
  expect(projects).toMatchObject([
    {
      modules: [{ classifier: 'app.onceover.hardware.HardwareModule' }],
      packages: ['app.onceover.hardware.HardwarePackage'],
    },
  ]);
});

test('the splash has the ground of each theme, and the icon can be tinted', () => {
  const splash = (ground) => `<color name="splashscreen_background">${ground}</color>`;

  expect(text(source('main/res/values/colors.xml'))).toContain(splash(palettes.light.ground));
  expect(text(source('main/res/values-night/colors.xml'))).toContain(splash(palettes.dark.ground));
  expect(text(source('main/res/mipmap-anydpi-v26/ic_launcher.xml'))).toContain('<monochrome');
});
