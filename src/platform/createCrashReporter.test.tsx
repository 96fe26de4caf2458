import { NativeModules } from 'react-native';

import { createCrashReporter } from './createCrashReporter';
import { createTestDevice } from '../../test/support/createTestDevice';

const DSN = 'https://key@sentry.invalid/1';

// The real JavaScript SDK runs. Only its native module, which queues and uploads, is replaced.
const nativeSentry = {
  initNativeSdk: jest.fn(async () => true),
  closeNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  fetchNativeRelease: async () => ({ id: 'payroll', version: '1.0.0', build: '7' }),
  fetchNativeDeviceContexts: async () => ({
    user: { id: 'installation-id' },
    contexts: { device: { model: 'Pixel 8', name: 'Phone of Amina' } },
  }),
  fetchNativeSdkInfo: async () => null,
  fetchModules: async () => null,
  disableNativeFramesTracking() {},
  addBreadcrumb() {},
  clearBreadcrumbs() {},
};
NativeModules.RNSentry = nativeSentry;
// Unless it detects Hermes, the SDK replaces the global Promise, which stalls Jest.
globalThis.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker() {} };

const flushSdk = () => jest.advanceTimersByTimeAsync(5000);

function getEnvelopes() {
  return nativeSentry.captureEnvelope.mock.calls.map(([base64]) =>
    Buffer.from(base64, 'base64').toString(),
  );
}

describe('createCrashReporter', () => {
  const { files } = createTestDevice();
  const reporter = createCrashReporter(DSN, files);

  beforeAll(() => {
    jest.useFakeTimers();
    // In development the SDK asks Metro to symbolicate each stack.
    jest.replaceProperty(globalThis, '__DEV__', false);
  });

  afterEach(async () => {
    reporter.stop();
    await flushSdk();
    jest.clearAllMocks();
  });

  it('does not initialize Sentry before opt-in', async () => {
    reporter.captureError(new Error('early'));
    await flushSdk();

    expect(nativeSentry.initNativeSdk).not.toHaveBeenCalled();
  });

  it('sends neither a name nor an amount from an error', async () => {
    const message = 'Amina Yusuf is owed 1,650.00\n    at Amina (Yusuf:1650:99)';
    reporter.start();

    reporter.recordScreen('Amina Yusuf');
    reporter.captureError(new RangeError(message, { cause: new Error(message) }));
    reporter.captureError({ name: 'Amina', amount: '1,650.00' });
    await flushSdk();

    expect(getEnvelopes()).toHaveLength(2);
    expect(getEnvelopes().join()).not.toMatch(/Amina|Yusuf|1,650|:1650\b|installation-id/);
  });

  it('sends the error type, stack frames, app version, screen name and device model', async () => {
    reporter.start();

    reporter.recordScreen('Home');
    reporter.recordScreen('Payslip');
    reporter.captureError(new TypeError('message'));
    await flushSdk();

    const frames = expect.arrayContaining([
      expect.objectContaining({ lineno: expect.any(Number) }),
    ]);
    expect(JSON.parse(getEnvelopes()[0].split('\n')[2])).toMatchObject({
      exception: { values: [{ type: 'TypeError', stacktrace: { frames } }] },
      release: 'payroll@1.0.0+7',
      tags: { screen: 'Payslip' },
      contexts: { device: { model: 'Pixel 8' } },
      breadcrumbs: [{ message: 'Home' }, { message: 'Payslip' }],
    });
  });

  it('turns off the native events, which bypass beforeSend', async () => {
    reporter.start();
    await flushSdk();

    expect(nativeSentry.initNativeSdk.mock.calls[0][0]).toMatchObject({
      enableNativeCrashHandling: false,
      enableAppHangTracking: false,
      enableAutoSessionTracking: false,
    });
  });

  it('sends nothing and deletes the queue after opt-out', async () => {
    await files.write('cache/sentry/queued.envelope', Uint8Array.of(1));
    reporter.start();
    reporter.captureError(new Error('in flight'));

    reporter.stop();
    reporter.captureError(new Error('late'));
    await flushSdk();

    expect(getEnvelopes()).toEqual([]);
    expect(files.contents.size).toBe(0);
  });
});
