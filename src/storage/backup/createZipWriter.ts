import { deflateSync, Zip, type ZipInputFile } from 'fflate';

import { calculateCrc } from './calculateCrc';
import { ZIP_METHODS } from './readZipEntry';
import { assertBackupSize, assertEntrySize } from './sizeLimits';
import type { FilePath, FileService } from '../../services/files';

type ZipWriter = {
  addEntry: (name: string, bytes: Uint8Array, method: 'store' | 'deflate') => Promise<void>;
  finish: () => Promise<void>;
};

/** Streams an archive to `path`. It enforces the reader's limits, so every export is restorable. */
export function createZipWriter(files: FileService, path: FilePath): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  let archiveSize = 0;
  let contentSize = 0;
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      await (archiveSize === 0 ? files.write(path, chunk) : files.append(path, chunk));
      archiveSize += chunk.length;
    }
    assertBackupSize(Math.max(archiveSize, contentSize));
  }

  return {
    async addEntry(name, bytes, method) {
      assertEntrySize(bytes.length);
      contentSize += bytes.length;
      // Zip retains each entry until the end, and a ZipDeflate would retain its buffers with it.
      const entry: ZipInputFile = {
        filename: name,
        size: bytes.length,
        crc: calculateCrc(bytes),
        compression: ZIP_METHODS[method],
      };
      zip.add(entry);
      const data = method === 'deflate' ? deflateSync(bytes, { level: 1 }) : bytes.slice();
      entry.ondata?.(null, data, true);
      await flushChunks();
    },
    async finish() {
      zip.end();
      await flushChunks();
    },
  };
}
