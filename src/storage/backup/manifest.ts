import { strFromU8 } from 'fflate';
import { isMatching, P } from 'ts-pattern';

import { MIGRATIONS } from '../../database/openDatabase';
import { ValidationError } from '../../domain/ValidationError';

export const FORMAT_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'payroll-backup.json';

const MAX_TIMESTAMP = Date.UTC(9999, 0);

export const PHOTO_FILE_NAME_PATTERN = /^[\w-]{1,100}\.\w{1,4}$/;

const COUNT_PATTERN = P.number.int().between(0, 1_000_000_000);

const MANIFEST_PATTERN = {
  formatVersion: FORMAT_VERSION,
  schemaVersion: P.string,
  appVersion: P.string,
  createdAt: P.number.int().between(0, MAX_TIMESTAMP),
  tables: P.array({
    name: P.string,
    columns: P.array(P.string),
    rowCount: COUNT_PATTERN,
    pageCount: COUNT_PATTERN,
  }),
  photos: P.array(P.string.regex(PHOTO_FILE_NAME_PATTERN)),
};

export type Manifest = P.infer<typeof MANIFEST_PATTERN>;
export type TableDescription = Manifest['tables'][number];

export function getPageEntryName(tableName: string, pageIndex: number): string {
  return `tables/${tableName}/${pageIndex}.json`;
}

export function getPhotoEntryName(fileName: string): string {
  return `photos/${fileName}`;
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    throw new ValidationError({ code: 'backupCorrupted' });
  }
}

export function parseManifest(bytes: Uint8Array): Manifest {
  const manifest = parseJson(bytes);
  if (!isMatching(MANIFEST_PATTERN, manifest)) {
    const isNewer = isMatching({ formatVersion: P.number.gt(FORMAT_VERSION) }, manifest);
    throw new ValidationError({ code: isNewer ? 'backupNewer' : 'backupCorrupted' });
  }
  if (!Object.keys(MIGRATIONS).includes(manifest.schemaVersion)) {
    throw new ValidationError({ code: 'backupNewer' });
  }
  return manifest;
}
