import type { FakeFiles } from './createFakeFiles';
import type { FaultInjector } from './createFaultInjector';
import type { FileType, SharingService } from '../../src/services/sharing';

export type SharedFile = { fileName: string; fileType: FileType; content: Blob };

export type FakeSharing = SharingService & {
  sharedTexts: string[];
  sharedFiles: SharedFile[];
  /** Returns the function that removes `listener`. */
  subscribeToText: (listener: (text: string) => void) => () => void;
};

export function createFakeSharing(
  faults: FaultInjector,
  files: FakeFiles,
  onShareFile?: (file: SharedFile) => void,
): FakeSharing {
  const sharedTexts: string[] = [];
  const sharedFiles: SharedFile[] = [];
  const textListeners = new Set<(text: string) => void>();
  return {
    sharedTexts,
    sharedFiles,
    subscribeToText(listener) {
      textListeners.add(listener);
      return () => textListeners.delete(listener);
    },
    async shareText(text) {
      faults.checkOperation('sharing.shareText');
      sharedTexts.push(text);
      textListeners.forEach((listener) => listener(text));
    },
    async shareFile(path, fileType) {
      faults.checkOperation('sharing.shareFile');
      const file = { fileName: path.replace(/.*\//, ''), fileType, content: files.getBlob(path) };
      sharedFiles.push(file);
      onShareFile?.(file);
    },
  };
}
