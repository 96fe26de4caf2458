import type { FilePath } from './files';

export type PrintingService = {
  printToPdf: (html: string, targetPath: FilePath) => Promise<void>;
};
