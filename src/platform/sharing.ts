import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Share } from 'react-native';

import { files } from './files';
import type { FileType, SharingService } from '../services/sharing';

const CONTENT_TYPES: Record<FileType, SharingOptions> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export const sharing: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile: (path, fileType) => shareAsync(files.getUri(path), CONTENT_TYPES[fileType]),
};
