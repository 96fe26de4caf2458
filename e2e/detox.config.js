module.exports = {
  testRunner: { args: { $0: 'jest', config: 'jest.config.js' } },
  apps: {
    ios: {
      type: 'ios.app',
      binaryPath: '../ios/build/Build/Products/Release-iphonesimulator/PayrollTracking.app',
      build:
        'xcodebuild -workspace ../ios/PayrollTracking.xcworkspace -scheme PayrollTracking ' +
        '-configuration Release -sdk iphonesimulator -derivedDataPath ../ios/build',
    },
    android: {
      type: 'android.apk',
      binaryPath: '../android/app/build/outputs/apk/release/app-release.apk',
      build:
        'cd ../android && ./gradlew :app:assembleRelease :app:assembleAndroidTest -DtestBuildType=release',
    },
  },
  devices: {
    simulator: { type: 'ios.simulator', device: { type: process.env.IOS_DEVICE ?? 'iPhone 17' } },
    emulator: {
      type: 'android.emulator',
      device: { avdName: process.env.ANDROID_AVD ?? 'Pixel_9' },
    },
  },
  configurations: {
    ios: { device: 'simulator', app: 'ios' },
    android: { device: 'emulator', app: 'android' },
  },
};
