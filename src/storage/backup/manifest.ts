import { strFromU8 } from 'fflate';
import { z } from 'zod';

import { MIGRATIONS } from '../../database/openDatabase';
import { ValidationError } from '../../domain/ValidationError';

export const FORMAT_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'payroll-backup.json';

const MAX_TIMESTAMP = Date.UTC(9999, 0);

export const photoFileNameSchema = z.string().regex(/^[\w-]{1,100}\.\w{1,4}$/);

// Every format version has this field.
const headerSchema = z.object({ formatVersion: z.int().positive() });

const manifestSchema = headerSchema.extend({
  schemaVersion: z.string(),
  appVersion: z.string(),
  createdAt: z.int().min(0).max(MAX_TIMESTAMP),
  tables: z.array(
    z.object({
      name: z.string(),
      columns: z.array(z.string()),
      rowCount: z.int().min(0),
      pageCount: z.int().min(0),
    }),
  ),
  photos: z.array(photoFileNameSchema),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type TableDescription = Manifest['tables'][number];

export function getPageEntryName(tableName: string, pageIndex: number): string {
  return `tables/${tableName}/${pageIndex}.json`;
}

export function getPhotoEntryName(fileName: string): string {
  return `photos/${fileName}`;
}

function parseJson<Value>(bytes: Uint8Array, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(strFromU8(bytes)));
  } catch {
    throw new ValidationError({ code: 'backupCorrupted' });
  }
}

export function parseManifest(bytes: Uint8Array): Manifest {
  if (parseJson(bytes, headerSchema).formatVersion > FORMAT_VERSION) {
    throw new ValidationError({ code: 'backupNewer' });
  }
  const manifest = parseJson(bytes, manifestSchema);
  if (!Object.keys(MIGRATIONS).includes(manifest.schemaVersion)) {
    throw new ValidationError({ code: 'backupNewer' });
  }
  return manifest;
}
