import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

import englishTexts from './assets/locales/en.json';
import packageJson from './package.json';

const APPLICATION_ID = 'com.payrolltracking.app';
const BRAND_COLOR = '#0C3B2E';
const LANGUAGES = ['en', 'es', 'pt', 'fr', 'de', 'ru', 'uk', 'hi'];

// DETECT_SCREEN_CAPTURE must stay: expo-screen-capture calls registerScreenCaptureCallback at
// launch, which requires it on Android 14 and later.
const BLOCKED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

// enableNativeCrashHandling: false leaves Sentry's AnrV2Integration, which bypasses beforeSend.
const withoutSentryAnrReports: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(manifestConfig.modResults);
    addMetaDataItemToMainApplication(application, 'io.sentry.anr.enable', 'false');
    return manifestConfig;
  });

const config: ExpoConfig = {
  name: 'Payroll Tracking',
  slug: 'payroll-tracking',
  version: packageJson.version,
  // The web platform serves only the browser preview.
  platforms: ['ios', 'android', 'web'],
  // In landscape, the keyboard and the footer would leave no height for a form's fields.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: '#0B6B4F',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./assets/locales/${language}.json`]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: englishTexts.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: englishTexts.ios.NSFaceIDUsageDescription }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 180,
        backgroundColor: '#F4F6F3',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0D1311' },
      },
    ],
  ],
};

export default withoutSentryAnrReports(config);
