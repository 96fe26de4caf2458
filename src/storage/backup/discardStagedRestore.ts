import type { DeviceServices } from '../../services/deviceServices';
import { PICKED_BACKUP_PATH, STAGED_DATABASE_NAME, STAGED_PHOTO_DIRECTORY } from '../paths';

/** Deletes the files of `inspectBackup`. Call it when the user declines the restore. */
export async function discardStagedRestore({ sqlite, files }: DeviceServices): Promise<void> {
  await sqlite.deleteDatabase(STAGED_DATABASE_NAME);
  await files.delete(STAGED_PHOTO_DIRECTORY);
  await files.delete(PICKED_BACKUP_PATH);
}
