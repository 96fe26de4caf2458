import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { moveFromUri } from './files';
import type { FilePicker } from '../services/files';

export const filePicker: FilePicker = {
  async pickFile(targetPath) {
    // There is no type filter, because mail and chat apps save files under varying MIME types.
    // iOS already returns a temporary copy; copying again would leave that one behind.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'ios' });
    const asset = assets?.[0];
    if (!asset) {
      return 'canceled';
    }
    await moveFromUri(asset.uri, targetPath);
    return 'picked';
  },
};
