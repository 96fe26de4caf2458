import type { FilePicker, FileService } from '../../src/services/files';

function selectFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export function createBrowserFilePicker(files: FileService): FilePicker {
  return {
    async pickFile(targetPath) {
      const file = await selectFile();
      if (!file) {
        return 'canceled';
      }
      await files.write(targetPath, new Uint8Array(await file.arrayBuffer()));
      return 'picked';
    },
  };
}
