import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { getPhotoUri } from '../../storage/photos';

type EquipmentPhotoProps = Pick<ImageProps, 'style' | 'contentFit'> & {
  fileName: string | null;
  /** Shown when `fileName` is null or its file fails to load. */
  fallback: ReactNode;
};

export function EquipmentPhoto({
  fileName,
  fallback,
  ...imageProps
}: EquipmentPhotoProps): ReactNode {
  const services = useServices();
  // A file name rather than a flag, since a list recycles this component for other items.
  const [failedFileName, setFailedFileName] = useState<string | null>(null);
  if (fileName === null || fileName === failedFileName) {
    return fallback;
  }
  return (
    <Image
      {...imageProps}
      source={{ uri: getPhotoUri(services, fileName) }}
      recyclingKey={fileName}
      // A disk cache would keep copies of deleted photos.
      cachePolicy="memory"
      onError={() => setFailedFileName(fileName)}
    />
  );
}
