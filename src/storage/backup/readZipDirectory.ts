import { strFromU8 } from 'fflate';

import { assertBackupSize, assertEntrySize } from './sizeLimits';
import { ValidationError } from '../../domain/ValidationError';
import type { FilePath, FileService } from '../../services/files';

// fflate's streaming Unzip ends an entry at the first bytes that resemble a signature, which a
// photo can contain, and checks no CRC. The central directory holds the exact ranges and CRCs.
// The field offsets are those of PKWARE's APPNOTE, sections 4.3.12 and 4.3.16.

export type ZipEntry = {
  name: string;
  flags: number;
  method: number;
  crc: number;
  compressedSize: number;
  size: number;
  headerOffset: number;
};

const FILE_SIGNATURE = 'PK\x03\x04';
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const DIRECTORY_HEADER_SIZE = 46;
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_SIZE = 22;
const MAX_COMMENT_SIZE = 0xffff;
const ZIP64_SENTINEL = 0xffffffff;

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function readSizeField(view: DataView, offset: number): number {
  const value = view.getUint32(offset, true);
  if (value === ZIP64_SENTINEL) {
    throw new ValidationError({ code: 'backupUnsupportedZip' });
  }
  return value;
}

function findEndRecord(tail: Uint8Array): DataView | null {
  const view = createDataView(tail);
  for (let offset = tail.length - END_RECORD_SIZE; offset >= 0; offset -= 1) {
    if (view.getUint32(offset, true) === END_RECORD_SIGNATURE) {
      return createDataView(tail.subarray(offset));
    }
  }
  return null;
}

function parseEntries(directory: Uint8Array, entryCount: number): ZipEntry[] {
  const entries: ZipEntry[] = [];
  let remaining = directory;
  while (entries.length < entryCount) {
    const header = createDataView(remaining);
    if (
      remaining.length < DIRECTORY_HEADER_SIZE ||
      header.getUint32(0, true) !== DIRECTORY_HEADER_SIGNATURE
    ) {
      throw new ValidationError({ code: 'backupCorrupted' });
    }
    const nameEnd = DIRECTORY_HEADER_SIZE + header.getUint16(28, true);
    entries.push({
      // Windows PowerShell writes backslashes as separators.
      name: strFromU8(remaining.subarray(DIRECTORY_HEADER_SIZE, nameEnd), true).replace(/\\/g, '/'),
      flags: header.getUint16(8, true),
      method: header.getUint16(10, true),
      crc: header.getInt32(16, true),
      compressedSize: readSizeField(header, 20),
      size: readSizeField(header, 24),
      headerOffset: readSizeField(header, 42),
    });
    const extraFieldSize = header.getUint16(30, true);
    const commentSize = header.getUint16(32, true);
    remaining = remaining.subarray(nameEnd + extraFieldSize + commentSize);
  }
  return entries;
}

export async function readZipDirectory(files: FileService, path: FilePath): Promise<ZipEntry[]> {
  const fileSize = (await files.getSize(path)) ?? 0;
  assertBackupSize(fileSize);
  const tailSize = Math.min(fileSize, END_RECORD_SIZE + MAX_COMMENT_SIZE);
  const endRecord = findEndRecord(
    await files.read(path, { offset: fileSize - tailSize, length: tailSize }),
  );
  if (!endRecord) {
    const head = await files.read(path, { offset: 0, length: FILE_SIGNATURE.length });
    const startsAsZip = FILE_SIGNATURE.startsWith(strFromU8(head, true));
    throw new ValidationError({ code: startsAsZip ? 'backupTruncated' : 'backupForeign' });
  }
  const range = { length: readSizeField(endRecord, 12), offset: readSizeField(endRecord, 16) };
  if (range.offset + range.length > fileSize) {
    throw new ValidationError({ code: 'backupCorrupted' });
  }
  assertEntrySize(range.length);
  return parseEntries(await files.read(path, range), endRecord.getUint16(10, true));
}
