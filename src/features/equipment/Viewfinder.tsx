import { useLingui } from '@lingui/react/macro';
import Camera from 'lucide-react-native/icons/camera';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import type { CameraViewHandle } from '../../services/cameraView';
import { useServices } from '../../services/ServicesContext';
import { storePhoto } from '../../storage/photos';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { createThemedStyles, RADII } from '../../ui/theme';

/** The live camera with its shutter. `onCapture` receives the stored photo's file name. */
export function Viewfinder({ onCapture }: { onCapture: (fileName: string) => void }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const services = useServices();
  const cameraRef = useRef<CameraViewHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function capturePhoto(camera: CameraViewHandle): Promise<void> {
    setIsCapturing(true);
    setErrorMessage(null);
    try {
      onCapture(await storePhoto(services, await camera.takePhoto()));
    } catch {
      services.playHaptic('error');
      setErrorMessage(t`Could not take the photo. Check the phone’s free storage and try again.`);
    } finally {
      setIsCapturing(false);
    }
  }

  return (
    <>
      <View style={styles.preview}>
        <services.CameraView
          ref={cameraRef}
          onReady={() => setIsReady(true)}
          onError={() => setErrorMessage(t`The camera did not start. Another app may be using it.`)}
        />
      </View>
      {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
      <Button
        label={t`Take a photo`}
        icon={Camera}
        isDisabled={!isReady}
        isBusy={isCapturing}
        onPress={() => cameraRef.current && capturePhoto(cameraRef.current)}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { flex: 1, overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.toast },
}));
