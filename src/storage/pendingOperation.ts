import { discardStagedRestore } from './backup/discardStagedRestore';
import {
  DATABASE_NAME,
  DELETE_ALL_MARKER_PATH,
  EXPORT_DIRECTORY,
  PHOTO_DIRECTORY,
  RESTORE_MARKER_PATH,
  STAGED_DATABASE_NAME,
  STAGED_PHOTO_DIRECTORY,
} from './paths';
import { getPhotoPath } from './photos';
import type { DatabaseContext } from '../database/transaction';
import type { DeviceServices } from '../services/deviceServices';

// Restore and Delete all span many files, so no transaction covers them. Each commits by creating
// its marker file; every later step is idempotent and is repeated until the marker is gone.

type MarkerPath = typeof RESTORE_MARKER_PATH | typeof DELETE_ALL_MARKER_PATH;

// The replaced photos become unreferenced, and openStorage deletes them.
async function finishRestore({ sqlite, files }: DeviceServices): Promise<void> {
  await sqlite.moveDatabase(STAGED_DATABASE_NAME, DATABASE_NAME);
  for (const fileName of await files.list(STAGED_PHOTO_DIRECTORY)) {
    await files.move(`${STAGED_PHOTO_DIRECTORY}/${fileName}`, getPhotoPath(fileName));
  }
  await files.delete(RESTORE_MARKER_PATH);
}

async function finishDeleteAll(services: DeviceServices): Promise<void> {
  const { sqlite, files, crashReporter } = services;
  crashReporter.stop();
  await sqlite.deleteDatabase(DATABASE_NAME);
  await files.delete(RESTORE_MARKER_PATH);
  await discardStagedRestore(services);
  await files.delete(PHOTO_DIRECTORY);
  await files.delete(EXPORT_DIRECTORY);
  await files.clearModuleCaches();
  await crashReporter.deleteQueuedReports();
  await files.delete(DELETE_ALL_MARKER_PATH);
}

/** Completes a committed Restore or Delete all, if there is one. */
export async function finishPendingOperation(services: DeviceServices): Promise<void> {
  if ((await services.files.getSize(DELETE_ALL_MARKER_PATH)) !== null) {
    await finishDeleteAll(services);
  } else if ((await services.files.getSize(RESTORE_MARKER_PATH)) !== null) {
    await finishRestore(services);
  }
}

/** Closes the database and commits. Rejects only if the data is unchanged. */
export async function commitOperation(
  context: DatabaseContext | null,
  services: DeviceServices,
  markerPath: MarkerPath,
): Promise<void> {
  await context?.database.destroy();
  await services.files.write(markerPath, new Uint8Array());
  // openStorage repeats the steps, and rejects if they fail again.
  await finishPendingOperation(services).catch(services.crashReporter.captureError);
}
