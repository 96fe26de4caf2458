import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createTestDatabase } from './createTestDatabase';
import { insertShift, insertWorker } from './insertRecords';
import { applyRestore } from '../../src/storage/backup/applyRestore';
import { exportBackup } from '../../src/storage/backup/exportBackup';
import { inspectBackup } from '../../src/storage/backup/inspectBackup';
import { openStorage } from '../../src/storage/openStorage';
import { storePhoto } from '../../src/storage/photos';

/** Opens the storage of `device` again, and waits for the cleanup that launch starts. */
export async function relaunch(device) {
  const context = await openStorage(device);
  await new Promise(setImmediate);
  return { ...context, device };
}

export async function insertEquipmentWithPhoto(context, code = 'DR-01') {
  const photoFileName = await storePhoto(context.device, `file:///camera/${code}.jpg`);
  await context.database
    .insertInto('equipment')
    .values({
      id: context.generateId(),
      name: 'Drill',
      code,
      codeKey: code,
      photoFileName,
      location: 'Site 1',
      status: 'in_use',
      createdAt: context.clock.getTime(),
    })
    .execute();
  return photoFileName;
}

/** One worker with one shift, and one item of equipment with a photo. */
export async function createPopulatedDatabase(workerName = 'Amina Yusuf') {
  const context = await createTestDatabase();
  const worker = await insertWorker(context, { name: workerName });
  await insertShift(context, { workerId: worker.id });
  await insertEquipmentWithPhoto(context);
  return context;
}

/** Returns every row, and every file of the document directory. */
export async function readAllData({ database, device }) {
  const tables = {};
  const tableNames = await database
    .selectFrom('sqlite_schema')
    .select('name')
    .where('type', '=', 'table')
    .where('name', 'not like', 'kysely%')
    .execute();
  for (const { name } of tableNames) {
    tables[name] = await database.selectFrom(name).selectAll().execute();
  }
  const files = {};
  for (const [path, content] of device.files.contents) {
    if (path.startsWith('document/')) {
      files[path] = await content.text();
    }
  }
  return { tables, files };
}

export async function exportBackupBytes(context) {
  await exportBackup(context, context.device);
  return new Uint8Array(await context.device.sharing.sharedFiles.at(-1).content.arrayBuffer());
}

export function inspectBackupBytes({ device }, bytes, onProgress) {
  device.filePicker.selectedBytes = bytes;
  return inspectBackup(device, onProgress);
}

/** Returns the context of the launch that follows the restore. */
export async function restoreBackupBytes(context, bytes) {
  await inspectBackupBytes(context, bytes);
  await applyRestore(context, context.device);
  return relaunch(context.device);
}

/** Returns a copy of the archive `bytes` in which `mutate` has changed one JSON entry. */
export function editBackupEntry(bytes, entryName, mutate) {
  const entries = unzipSync(bytes);
  const value = JSON.parse(strFromU8(entries[entryName]));
  mutate(value);
  return zipSync({ ...entries, [entryName]: strToU8(JSON.stringify(value)) });
}
