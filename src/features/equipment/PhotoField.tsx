import { useLingui } from '@lingui/react/macro';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { PhotoPreview } from './PhotoPreview';
import { useCameraAccess } from './useCameraAccess';
import { Viewfinder } from './Viewfinder';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { Columns } from '../../ui/Columns';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/list/ListRow';
import { Sheet } from '../../ui/sheet/Sheet';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADII, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useFeedback } from '../shared/useFeedback';

type PhotoFieldProps = {
  fileName: string | null;
  onChange: (fileName: string | null) => void;
  /** Shrinks the placeholder to the height of its content. */
  isCompact?: boolean;
};

export function PhotoField({ fileName, onChange, isCompact }: PhotoFieldProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { systemSettings } = useServices();
  const { runAction } = useFeedback();
  const { isDenied, requestAccess } = useCameraAccess();
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  function openCamera(): Promise<void> {
    Keyboard.dismiss();
    return runAction(
      async () => setIsCameraOpen(await requestAccess()),
      t`Could not open the camera`,
    );
  }

  return (
    <View style={styles.field}>
      {fileName === null ? (
        <Touchable
          label={t`Take a photo`}
          onPress={openCamera}
          style={[styles.placeholder, !isCompact && styles.fullHeight]}
        >
          <Icon icon={Camera} color="primary" size={28} />
          <Text variant="bodyStrong" color="primary" align="center">{t`Take a photo`}</Text>
        </Touchable>
      ) : (
        <>
          <PhotoPreview fileName={fileName} />
          <Columns>
            <Button
              label={t({ message: 'Retake', context: 'photo' })}
              icon={Camera}
              variant="secondary"
              isCompact
              onPress={openCamera}
            />
            <Button
              label={t({ message: 'Remove', context: 'photo' })}
              icon={Trash}
              variant="secondary"
              isCompact
              onPress={() => onChange(null)}
            />
          </Columns>
        </>
      )}
      {isDenied && (
        <RowCard>
          <ListRow
            leading={<IconTile icon={CameraOff} tone="warning" />}
            title={t`Camera access is off`}
            subtitle={t`Open the phone’s settings`}
            subtitleColor="primary"
            hasChevron
            onPress={() => runAction(systemSettings.open, t`Could not open the phone’s settings`)}
          />
        </RowCard>
      )}
      {isCameraOpen && (
        <Sheet title={t`Camera`} layout="fixed" onClose={() => setIsCameraOpen(false)}>
          <Viewfinder
            onCapture={(capturedFileName) => {
              setIsCameraOpen(false);
              onChange(capturedFileName);
            }}
          />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.sm },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceVariant,
  },
  fullHeight: { minHeight: 168 },
}));
