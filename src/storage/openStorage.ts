import { openDatabase } from '../database/openDatabase';
import { ensureCurrentPeriod } from '../database/periods/ensurePeriods';
import { initializeSettings } from '../database/settings/initializeSettings';
import type { DatabaseContext } from '../database/transaction';
import type { DeviceServices } from '../services/deviceServices';

const DATABASE_NAME = 'payroll.db';

/** Opens and migrates the app's database. Runs at launch, and after Restore or Delete all. */
export async function openStorage(services: DeviceServices): Promise<DatabaseContext> {
  const database = await openDatabase(await services.sqlite.openDatabase(DATABASE_NAME));
  const context = { database, clock: services.clock, generateId: services.generateId };
  await initializeSettings(context, services.getDeviceLocale().currency);
  await ensureCurrentPeriod(context);
  return context;
}
