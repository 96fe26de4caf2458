import { CameraView as ExpoCameraView } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraViewProps } from '../services/cameraView';

export function CameraView({ ref, onReady, onError }: CameraViewProps): ReactNode {
  const cameraRef = useRef<ExpoCameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      // Despite its type, takePictureAsync resolves to undefined once the native view is detached.
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) {
        throw new Error('takePhoto requires a mounted CameraView');
      }
      return picture.uri;
    },
  }));

  return (
    <ExpoCameraView
      ref={cameraRef}
      flash="auto"
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
