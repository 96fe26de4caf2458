import { version } from '../package.json';
import { browserSqlite } from './browser/browserSqlite';
import { createBrowserFilePicker } from './browser/createBrowserFilePicker';
import { downloadFile } from './browser/downloadFile';
import { filePersistence } from './browser/filePersistence';
import { getObjectUrl } from './browser/getObjectUrl';
import { createFakeAppSwitcherCover } from './fakes/createFakeAppSwitcherCover';
import {
  createFakeAuthentication,
  type FakeAuthentication,
} from './fakes/createFakeAuthentication';
import { createFakeCamera, type FakeCamera } from './fakes/createFakeCamera';
import { createFakeCrashReporter } from './fakes/createFakeCrashReporter';
import { createFakeFiles, type FakeFiles } from './fakes/createFakeFiles';
import { createFakePrinting } from './fakes/createFakePrinting';
import { createFakeSharing, type FakeSharing } from './fakes/createFakeSharing';
import { createFakeSystemSettings } from './fakes/createFakeSystemSettings';
import { createFaultInjector, type FaultInjector } from './fakes/createFaultInjector';
import { injectSqliteFaults } from './fakes/injectSqliteFaults';
import { appState } from '../src/platform/appState';
import { clock } from '../src/platform/clock';
import { getDeviceLocale } from '../src/platform/getDeviceLocale';
import { renderDownscaledJpeg } from '../src/platform/renderDownscaledJpeg';
import type { DeviceServices } from '../src/services/deviceServices';

export type PreviewDevice = DeviceServices & {
  faults: FaultInjector;
  files: FakeFiles;
  sharing: FakeSharing;
  camera: FakeCamera;
  authentication: FakeAuthentication;
};

const MISSING_FILE = new Blob();

export function createPreviewDevice(): PreviewDevice {
  const faults = createFaultInjector();

  const files = createFakeFiles(faults, filePersistence);
  files.getUri = (path) => getObjectUrl(files.contents.get(path) ?? MISSING_FILE);

  const camera = createFakeCamera(faults, files);
  camera.downscalePhoto = async (sourceUri, targetPath, maxSidePixels) => {
    const response = await fetch(await renderDownscaledJpeg(sourceUri, maxSidePixels));
    await files.write(targetPath, new Uint8Array(await response.arrayBuffer()));
  };

  return {
    faults,
    sqlite: injectSqliteFaults(faults, browserSqlite),
    files,
    filePicker: createBrowserFilePicker(files),
    sharing: createFakeSharing(faults, files, downloadFile),
    printing: createFakePrinting(faults, files),
    camera,
    systemSettings: createFakeSystemSettings(faults),
    authentication: createFakeAuthentication(faults),
    appSwitcherCover: createFakeAppSwitcherCover(faults),
    crashReporter: createFakeCrashReporter(faults),
    clock,
    generateId: () => crypto.randomUUID(),
    appState,
    getDeviceLocale,
    appVersion: version,
  };
}
