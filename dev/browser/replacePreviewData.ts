import { backupDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { getToday } from '../../src/domain/clock';
import type { DeviceServices } from '../../src/services/deviceServices';
import { deleteAllData } from '../../src/storage/deleteAllData';
import { openStorage } from '../../src/storage/openStorage';
import { DATABASE_NAME } from '../../src/storage/paths';
import { DATA_SETS, type DataSetName } from '../seed/dataSets';

// Seeding takes seconds, so a relaunch in the same page copies the earlier result.
const snapshots = new Map<string, SQLiteDatabase>();

const openConnection = (name: string): Promise<SQLiteDatabase> =>
  openDatabaseAsync(name, { useNewConnection: true });

export async function replacePreviewData(
  services: DeviceServices,
  dataSetName: string,
): Promise<void> {
  if (!(dataSetName in DATA_SETS)) {
    throw new RangeError(`data must be one of ${Object.keys(DATA_SETS)}, got ${dataSetName}`);
  }
  await deleteAllData(null, services);
  const snapshotKey = `${dataSetName} ${getToday(services.clock)}`;
  const snapshot = snapshots.get(snapshotKey);
  if (snapshot) {
    const destDatabase = await openConnection(DATABASE_NAME);
    await backupDatabaseAsync({ sourceDatabase: snapshot, destDatabase });
    await destDatabase.closeAsync();
    return;
  }

  const context = await openStorage(services);
  await DATA_SETS[dataSetName as DataSetName](context);
  await context.database.destroy();
  const sourceDatabase = await openConnection(DATABASE_NAME);
  const destDatabase = await openConnection(':memory:');
  await backupDatabaseAsync({ sourceDatabase, destDatabase });
  await sourceDatabase.closeAsync();
  snapshots.set(snapshotKey, destDatabase);
}
