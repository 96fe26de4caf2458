import { useEffect, useState } from 'react';

import type { CameraPermission } from '../../services/camera';
import { useServices } from '../../services/ServicesContext';

type CameraAccess = {
  isDenied: boolean;
  /** Returns whether access is granted. Opens the system settings if no prompt can be shown. */
  requestAccess: () => Promise<boolean>;
};

/** Follows the camera permission, which can change while the app is in the background. */
export function useCameraAccess(): CameraAccess {
  const { appState, camera, systemSettings } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    function readPermission(): void {
      // After a failed read, requestAccess determines the permission and reports its own error.
      camera.getPermission().then(setPermission, () => setPermission(null));
    }
    readPermission();
    return appState.subscribe((status) => status === 'active' && readPermission());
  }, [appState, camera]);

  return {
    isDenied: permission?.status === 'denied',
    async requestAccess() {
      const result = await camera.requestPermission();
      setPermission(result);
      if (result.status !== 'granted' && permission?.canAskAgain === false) {
        await systemSettings.open();
      }
      return result.status === 'granted';
    },
  };
}
