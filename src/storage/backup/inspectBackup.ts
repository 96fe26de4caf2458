import { discardStagedRestore } from './discardStagedRestore';
import { importRecords } from './importRecords';
import { getPhotoEntryName } from './manifest';
import { openBackupArchive } from './openBackupArchive';
import { createProgressCounter, type ProgressListener } from './progress';
import { runOnStagedDatabase } from './runOnStagedDatabase';
import { countRecords, type RecordCounts } from '../../database/settings/countRecords';
import { getSettings } from '../../database/settings/getSettings';
import { updateSettings } from '../../database/settings/updateSettings';
import type { Timestamp } from '../../domain/clock';
import type { DeviceServices } from '../../services/deviceServices';
import { PICKED_BACKUP_PATH, STAGED_PHOTO_DIRECTORY } from '../paths';
import { finishPendingOperation } from '../pendingOperation';

export type BackupSummary = RecordCounts & { createdAt: Timestamp; businessName: string | null };

async function stageBackup(
  services: DeviceServices,
  onProgress?: ProgressListener,
): Promise<BackupSummary> {
  const archive = await openBackupArchive(services.files, PICKED_BACKUP_PATH);
  const { manifest } = archive;
  const countEntry = createProgressCounter(manifest, onProgress);
  const readEntry = (name: string): Promise<Uint8Array> =>
    archive.readEntry(name).finally(countEntry);

  for (const fileName of manifest.photos) {
    const bytes = await readEntry(getPhotoEntryName(fileName));
    await services.files.write(`${STAGED_PHOTO_DIRECTORY}/${fileName}`, bytes);
  }
  const summary = await runOnStagedDatabase(services, async (staged) => {
    await importRecords(staged.database, { manifest, readEntry });
    await updateSettings(staged, { lastBackupAt: manifest.createdAt });
    const { businessName } = await getSettings(staged);
    return { ...(await countRecords(staged)), businessName };
  });
  await services.files.delete(PICKED_BACKUP_PATH);
  // The manifest omits a referenced photo whose file was missing.
  return { ...summary, createdAt: manifest.createdAt, photoCount: manifest.photos.length };
}

/**
 * Asks the user for a file, then validates and unpacks it beside the current data, which it does
 * not change. Returns null on cancel. Continue with `applyRestore` or `discardStagedRestore`.
 */
export async function inspectBackup(
  services: DeviceServices,
  onProgress?: ProgressListener,
): Promise<BackupSummary | null> {
  // After a failed launch, the staged files can still belong to a committed restore.
  await finishPendingOperation(services);
  await discardStagedRestore(services);
  if ((await services.filePicker.pickFile(PICKED_BACKUP_PATH)) === 'canceled') {
    return null;
  }
  try {
    return await stageBackup(services, onProgress);
  } catch (error) {
    await discardStagedRestore(services);
    throw error;
  }
}
