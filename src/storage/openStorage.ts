import { discardStagedRestore } from './backup/discardStagedRestore';
import { DATABASE_NAME } from './paths';
import { finishPendingOperation } from './pendingOperation';
import { deleteUnreferencedPhotos } from './photos';
import { deleteExpiredExports } from './shareExport';
import { openDatabase } from '../database/openDatabase';
import { ensureCurrentPeriod } from '../database/periods/ensurePeriods';
import { initializeSettings } from '../database/settings/initializeSettings';
import type { DatabaseContext } from '../database/transaction';
import type { DeviceServices } from '../services/deviceServices';

/** Opens and migrates the app's database. Runs at launch, and after Restore or Delete all. */
export async function openStorage(services: DeviceServices): Promise<DatabaseContext> {
  const { sqlite, files, crashReporter, clock, generateId } = services;
  await finishPendingOperation(services);
  await discardStagedRestore(services).catch(crashReporter.captureError);

  const database = await openDatabase(await sqlite.openDatabase(DATABASE_NAME));
  const context = { database, clock, generateId };
  try {
    await initializeSettings(context, services.getDeviceLocale().currency);
    await ensureCurrentPeriod(context);
  } catch (error) {
    await database.destroy();
    throw error;
  }

  // No form or Undo can hold a file yet. Launch does not wait, and the next one retries a failure.
  Promise.all([
    deleteUnreferencedPhotos(context, services),
    deleteExpiredExports(services),
    files.clearModuleCaches(),
  ]).catch(crashReporter.captureError);
  return context;
}
