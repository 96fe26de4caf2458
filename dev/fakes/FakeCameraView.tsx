import { Image } from 'expo-image';
import { type ReactNode, useEffect, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';

import { SAMPLE_PHOTO_URI } from './samplePhoto';
import type { CameraViewProps } from '../../src/services/cameraView';

export function FakeCameraView({ ref, onReady }: CameraViewProps): ReactNode {
  useImperativeHandle(ref, () => ({ takePhoto: async () => SAMPLE_PHOTO_URI }));
  useEffect(() => onReady(), [onReady]);
  return <Image source={{ uri: SAMPLE_PHOTO_URI }} style={StyleSheet.absoluteFill} />;
}
