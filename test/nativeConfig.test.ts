import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { packages } from '../package-lock.json';
import { LANGUAGES } from '../src/domain/settings';

const PROJECT_ROOT = path.join(__dirname, '..');
const IOS_PERMISSION_KEYS = ['NSCameraUsageDescription', 'NSFaceIDUsageDescription'];

function introspectConfig() {
  const cliArguments = [
    require.resolve('expo/bin/cli'),
    'config',
    '--type',
    'introspect',
    '--json',
  ];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return JSON.parse(execFileSync(process.execPath, cliArguments, { cwd: PROJECT_ROOT, env }));
}

/** Gradle merges these into the app's manifest, and introspection does not show them. */
function readLibraryPermissions() {
  return Object.keys(packages)
    .map((directory) => path.join(PROJECT_ROOT, directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'))
    .flatMap((xml) => [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, name]) => name);
}

function getMergedPermissions(manifest) {
  const permissions = new Set(readLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') {
      permissions.delete(attributes['android:name']);
    } else {
      permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].map((name) => name.replace('android.permission.', '')).sort();
}

describe('the resolved native configuration', () => {
  const config = introspectConfig();
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  it('turns Android cloud backup off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('turns the native ANR reports of Sentry off', () => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'io.sentry.anr.enable', 'android:value': 'false' },
    });
  });

  it('declares only the Android permissions that the app needs', () => {
    expect(getMergedPermissions(manifest)).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  it('declares only the camera and Face ID in an iOS release', () => {
    // A build phase of expo-dev-launcher deletes its local network text from release builds.
    const keys = Object.keys(ios.infoPlist).filter(
      (key) =>
        key.endsWith('UsageDescription') && !ios.infoPlist[key].startsWith('Expo Dev Launcher'),
    );

    expect(keys.sort()).toEqual(IOS_PERMISSION_KEYS);
  });

  it('declares every app language to the system', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  it.each(LANGUAGES)('has both permission texts in %s', (language) => {
    const texts = JSON.parse(readFileSync(path.join(PROJECT_ROOT, config.locales[language])));

    expect(Object.keys(texts.ios)).toEqual(IOS_PERMISSION_KEYS);
  });
});
