// Checks all of the phone builds that can be checked with no native SDK: the Hermes bundles, and
// the projects that prebuild generates.
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';

import permissionTexts from '../plugins/permissionTexts.json';
import { USER_AGENT } from '../src/data/userAgent';
import { PROJECT_ROOT, runTool } from './runTool';

const HERMES_MAGIC = 'c61fbc03c103191f';
const MAPS_KEY = 'key-for-this-check';

const scratch = mkdtempSync(path.join(tmpdir(), 'check-native-'));
process.on('exit', () => rmSync(scratch, { recursive: true }));

const read = (file: string): string => readFileSync(file, 'utf8');

function checkBundles(): void {
  const output = path.join(PROJECT_ROOT, 'dist', 'native');
  runTool('expo/bin/cli', ['export', '-p', 'ios', '-p', 'android', '--output-dir', output]);
  const { fileMetadata } = JSON.parse(read(path.join(output, 'metadata.json')));
  for (const platform of ['ios', 'android']) {
    const bundle = readFileSync(path.join(output, fileMetadata[platform].bundle));
    assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC, `${platform} is not Hermes bytecode`);
    assert(!bundle.includes('maplibre-gl-worker'), `${platform} holds the browser's map`);
  }
}

function prebuild(mapsKey: string): void {
  runTool('expo/bin/cli', ['prebuild', '--no-install'], {
    cwd: scratch,
    env: { ...process.env, CI: '1', GOOGLE_MAPS_ANDROID_KEY: mapsKey },
  });
}

const readGradle = (): string => read(AndroidConfig.Paths.getAppBuildGradleFilePath(scratch));

async function checkAndroid(): Promise<void> {
  const { Manifest, Paths } = AndroidConfig;
  const manifest = await Manifest.readAndroidManifestAsync(
    await Paths.getAndroidManifestAsync(scratch),
  );
  const permissions = (manifest.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), [
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);

  const application = Manifest.getMainApplicationOrThrow(manifest);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.notEqual(application.$['android:usesCleartextTraffic'], 'true');
  assert.equal(
    Manifest.getMainApplicationMetaDataValue(manifest, 'com.google.android.geo.API_KEY'),
    MAPS_KEY,
  );

  const opens = (Manifest.getMainActivityOrThrow(manifest)['intent-filter'] ?? [])
    .flatMap((filter) => filter.data ?? [])
    .map(({ $ }) => $['android:mimeType'] ?? $['android:scheme']);
  for (const expected of [
    'kmlgpx',
    'application/vnd.google-earth.kml+xml',
    'application/vnd.google-earth.kmz',
    'application/gpx+xml',
    'application/octet-stream',
  ]) {
    assert(opens.includes(expected), `Android does not open ${expected}`);
  }

  const { contents } = await Paths.getMainApplicationAsync(scratch);
  assert.equal(contents.split(`System.setProperty("http.agent", "${USER_AGENT}")`).length, 2);
}

function checkIos(): void {
  const info = plist.parse(read(IOSConfig.Paths.getInfoPlistPath(scratch)));
  assert(info.UIBackgroundModes.includes('location'));
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.equal(info.LSSupportsOpeningDocumentsInPlace, false);
  assert.match(JSON.stringify(info.CFBundleURLTypes), /"kmlgpx"/);
  for (const uti of ['com.google.earth.kml', 'com.google.earth.kmz', 'com.topografix.gpx']) {
    assert(JSON.stringify(info.CFBundleDocumentTypes).includes(`"${uti}"`), `${uti} is not opened`);
    assert(JSON.stringify(info.UTImportedTypeDeclarations).includes(`"${uti}"`), `No type ${uti}`);
  }

  // The development client's own build step removes its local network text from release builds.
  const asked = Object.keys(info).filter((key) =>
    /^NS(?!LocalNetwork).*UsageDescription$/.test(key),
  );
  assert.deepEqual(asked.sort(), Object.keys(permissionTexts.en).sort());
  const supporting = path.join(IOSConfig.Paths.getSourceRoot(scratch), 'Supporting');
  for (const [language, texts] of Object.entries<Record<string, string>>(permissionTexts)) {
    const strings = read(path.join(supporting, `${language}.lproj`, 'InfoPlist.strings'));
    for (const key of asked) {
      assert(strings.includes(`${key} = "${texts[key]}";`), `No ${language} text for ${key}`);
    }
  }
  for (const key of asked) assert.equal(info[key], Reflect.get(permissionTexts.en, key));
}

async function main(): Promise<void> {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(scratch, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(scratch, 'node_modules'));

  prebuild('');
  assert.match(readGradle(), /GradleException\('GOOGLE_MAPS_ANDROID_KEY is not set/);
  prebuild(MAPS_KEY);
  assert.doesNotMatch(readGradle(), /GOOGLE_MAPS_ANDROID_KEY/);
  await checkAndroid();
  checkIos();
  checkBundles();
  console.log('The manifest, the plist and both Hermes bundles are in order.');
}

void main();
