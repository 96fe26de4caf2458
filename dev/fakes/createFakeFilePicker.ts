import type { FaultInjector } from './createFaultInjector';
import type { FilePicker, FileService } from '../../src/services/files';

type FakeFilePicker = FilePicker & {
  /** The content of the file that the user selects. Null cancels the picker. */
  selectedBytes: Uint8Array | null;
  openCount: number;
};

export function createFakeFilePicker(faults: FaultInjector, files: FileService): FakeFilePicker {
  const filePicker: FakeFilePicker = {
    selectedBytes: null,
    openCount: 0,
    async pickFile(targetPath) {
      faults.checkOperation('filePicker.pickFile');
      filePicker.openCount += 1;
      if (!filePicker.selectedBytes) {
        return 'canceled';
      }
      await files.write(targetPath, filePicker.selectedBytes);
      return 'picked';
    },
  };
  return filePicker;
}
