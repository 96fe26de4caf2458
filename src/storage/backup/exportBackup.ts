import { strToU8 } from 'fflate';

import { createZipWriter } from './createZipWriter';
import {
  FORMAT_VERSION,
  getPageEntryName,
  getPhotoEntryName,
  type Manifest,
  MANIFEST_ENTRY_NAME,
} from './manifest';
import { createProgressCounter, type ProgressListener } from './progress';
import { createPageReader, describeTables, getSchemaVersion } from './tablePages';
import { updateSettings } from '../../database/settings/updateSettings';
import { type DatabaseContext, runTransaction } from '../../database/transaction';
import { getToday } from '../../domain/clock';
import type { DeviceServices } from '../../services/deviceServices';
import type { FilePath } from '../../services/files';
import { PHOTO_DIRECTORY } from '../paths';
import { getPhotoPath, getReferencedPhotos } from '../photos';
import { prepareExportPath } from '../shareExport';

async function createManifest(
  { database, clock }: DatabaseContext,
  { files, appVersion }: DeviceServices,
): Promise<Manifest> {
  const referencedPhotos = await getReferencedPhotos(database);
  return {
    formatVersion: FORMAT_VERSION,
    schemaVersion: await getSchemaVersion(database),
    appVersion,
    createdAt: clock.getTime(),
    tables: await describeTables(database),
    // A missing photo file must not prevent a backup of the records.
    photos: (await files.list(PHOTO_DIRECTORY)).filter((name) => referencedPhotos.has(name)),
  };
}

async function writeArchive(
  context: DatabaseContext,
  services: DeviceServices,
  path: FilePath,
  onProgress?: ProgressListener,
): Promise<void> {
  const manifest = await createManifest(context, services);
  const countEntry = createProgressCounter(manifest, onProgress);
  const writer = createZipWriter(services.files, path);
  await writer.addEntry(MANIFEST_ENTRY_NAME, strToU8(JSON.stringify(manifest)), 'deflate');
  for (const table of manifest.tables) {
    const readPage = createPageReader(context.database, table);
    for (let pageIndex = 0; pageIndex < table.pageCount; pageIndex += 1) {
      await writer.addEntry(getPageEntryName(table.name, pageIndex), await readPage(), 'deflate');
      countEntry();
    }
  }
  for (const fileName of manifest.photos) {
    const bytes = await services.files.read(getPhotoPath(fileName));
    await writer.addEntry(getPhotoEntryName(fileName), bytes, 'store');
    countEntry();
  }
  await writer.finish();
}

/** Writes all records and photos to one file, shares it, and records `lastBackupAt`. */
export async function exportBackup(
  context: DatabaseContext,
  services: DeviceServices,
  onProgress?: ProgressListener,
): Promise<void> {
  const lastBackupAt = context.clock.getTime();
  const path = await prepareExportPath(
    services,
    `payroll-backup-${getToday(context.clock)}`,
    'zip',
  );
  try {
    await runTransaction(
      context,
      (snapshot) => writeArchive(snapshot, services, path, onProgress),
      'read only',
    );
    await services.sharing.shareFile(path, 'zip');
  } catch (error) {
    // A partial archive would keep a full disk full.
    await services.files.delete(path);
    throw error;
  }
  await updateSettings(context, { lastBackupAt });
}
