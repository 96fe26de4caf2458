import { Camera } from 'expo-camera';

import { moveFromUri } from './files';
import { renderDownscaledJpeg } from './renderDownscaledJpeg';
import type { CameraService } from '../services/camera';

export const camera: CameraService = {
  getPermission: () => Camera.getCameraPermissionsAsync(),
  requestPermission: () => Camera.requestCameraPermissionsAsync(),
  async downscalePhoto(sourceUri, targetPath, maxSidePixels) {
    await moveFromUri(await renderDownscaledJpeg(sourceUri, maxSidePixels), targetPath);
  },
};
