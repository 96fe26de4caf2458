import type { FilePath } from './files';

export type FileType = 'pdf' | 'xlsx' | 'zip';

/** Both functions also resolve when the user cancels, so neither proves delivery. */
export type SharingService = {
  shareText: (text: string) => Promise<void>;
  shareFile: (path: FilePath, fileType: FileType) => Promise<void>;
};
