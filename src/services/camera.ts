import type { FilePath } from './files';

export type CameraPermission = {
  status: 'undetermined' | 'granted' | 'denied';
  /** When false, only the system settings can grant the permission. */
  canAskAgain: boolean;
};

export type CameraService = {
  getPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<CameraPermission>;
  /** Writes a JPEG whose longer side is at most `maxSidePixels`. The source file remains. */
  downscalePhoto: (sourceUri: string, targetPath: FilePath, maxSidePixels: number) => Promise<void>;
};
