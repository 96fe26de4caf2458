import { useLingui } from '@lingui/react/macro';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';

import { Banner } from '../../ui/Banner';
import { Sheet } from '../../ui/sheet/Sheet';
import { createThemedStyles, RADII } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { EquipmentPhoto } from '../shared/EquipmentPhoto';

/** A cropped photo that opens uncropped on press. */
export function PhotoPreview({ fileName }: { fileName: string }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const fallback = <Banner tone="neutral" icon={ImageOff} message={t`Could not load the photo`} />;
  return (
    <>
      <Touchable label={t`View photo`} onPress={() => setIsOpen(true)}>
        <EquipmentPhoto fileName={fileName} fallback={fallback} style={styles.cropped} />
      </Touchable>
      {isOpen && (
        <Sheet title={t`Photo`} layout="fixed" onClose={() => setIsOpen(false)}>
          <EquipmentPhoto
            fileName={fileName}
            fallback={fallback}
            contentFit="contain"
            style={styles.uncropped}
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cropped: { height: 208, borderRadius: RADII.card, backgroundColor: colors.surfaceVariant },
  uncropped: { flex: 1 },
}));
