import { strToU8 } from 'fflate';

import type { FaultInjector } from './createFaultInjector';
import type { CameraPermission, CameraService } from '../../src/services/camera';
import type { FileService } from '../../src/services/files';

export type FakeCamera = CameraService & {
  permission: CameraPermission;
  /** The permission after the user answers the system prompt. */
  promptResult: CameraPermission;
  promptCount: number;
};

/** A downscaled photo holds its source URI and size limit as text, in place of a JPEG. */
export function createFakeCamera(faults: FaultInjector, files: FileService): FakeCamera {
  const camera: FakeCamera = {
    permission: { status: 'undetermined', canAskAgain: true },
    promptResult: { status: 'granted', canAskAgain: true },
    promptCount: 0,
    async getPermission() {
      faults.checkOperation('camera.getPermission');
      return camera.permission;
    },
    async requestPermission() {
      faults.checkOperation('camera.requestPermission');
      if (camera.permission.status !== 'granted' && camera.permission.canAskAgain) {
        camera.promptCount += 1;
        camera.permission = camera.promptResult;
      }
      return camera.permission;
    },
    async downscalePhoto(sourceUri, targetPath, maxSidePixels) {
      faults.checkOperation('camera.downscalePhoto');
      await files.write(targetPath, strToU8(`${sourceUri} at ${maxSidePixels} px`));
    },
  };
  return camera;
}
