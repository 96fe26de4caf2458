import { Inflate } from 'fflate';

import { calculateCrc } from './calculateCrc';
import { createDataView, type ZipEntry } from './readZipDirectory';
import { assertEntrySize } from './sizeLimits';
import { ValidationError } from '../../domain/ValidationError';
import type { FilePath, FileService } from '../../services/files';

export const ZIP_METHODS = { store: 0, deflate: 8 };

const LOCAL_HEADER_SIZE = 30;
const ENCRYPTED_FLAG = 1;
// Deflate expands at most about 1,000 times, which bounds the output of one chunk.
const INFLATE_CHUNK_SIZE = 32_768;

/** Returns null if `compressed` is invalid or expands beyond `size`. */
function inflateToSize(compressed: Uint8Array, size: number): Uint8Array | null {
  const output = new Uint8Array(size);
  let outputOffset = 0;
  const inflate = new Inflate((chunk) => {
    output.set(chunk, outputOffset);
    outputOffset += chunk.length;
  });
  try {
    for (let offset = 0; offset < compressed.length; offset += INFLATE_CHUNK_SIZE) {
      const end = offset + INFLATE_CHUNK_SIZE;
      inflate.push(compressed.subarray(offset, end), end >= compressed.length);
    }
    return output;
  } catch {
    return null;
  }
}

export async function readZipEntry(
  files: FileService,
  path: FilePath,
  entry: ZipEntry,
): Promise<Uint8Array> {
  if (entry.flags & ENCRYPTED_FLAG || !Object.values(ZIP_METHODS).includes(entry.method)) {
    throw new ValidationError({ code: 'backupUnsupportedZip' });
  }
  assertEntrySize(Math.max(entry.size, entry.compressedSize));
  const header = createDataView(
    await files.read(path, { offset: entry.headerOffset, length: LOCAL_HEADER_SIZE }),
  );
  if (header.byteLength < LOCAL_HEADER_SIZE) {
    throw new ValidationError({ code: 'backupCorrupted' });
  }
  const nameSize = header.getUint16(26, true);
  const extraFieldSize = header.getUint16(28, true);
  const data = await files.read(path, {
    offset: entry.headerOffset + LOCAL_HEADER_SIZE + nameSize + extraFieldSize,
    length: entry.compressedSize,
  });
  const bytes = entry.method === ZIP_METHODS.deflate ? inflateToSize(data, entry.size) : data;
  if (!bytes || calculateCrc(bytes) !== entry.crc) {
    throw new ValidationError({ code: 'backupCorrupted' });
  }
  return bytes;
}
