import { strToU8, unzipSync, zipSync } from 'fflate';

import { applyRestore } from './applyRestore';
import { discardStagedRestore } from './discardStagedRestore';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { forEachFault } from '../../../test/support/forEachFault';
import { insertAdjustment, insertWorker } from '../../../test/support/insertRecords';
import { runWithMigration } from '../../../test/support/runWithMigration';
import {
  createPopulatedDatabase,
  exportBackupBytes,
  insertEquipmentWithPhoto,
  inspectBackupBytes,
  readAllData,
  relaunch,
  restoreBackupBytes,
} from '../../../test/support/storage';
import { getSettings } from '../../database/settings/getSettings';
import { updateSettings } from '../../database/settings/updateSettings';

async function restoreOnNewDevice(bytes) {
  return restoreBackupBytes(await createTestDatabase(), bytes);
}

describe('applyRestore', () => {
  it('replaces all records and photos with those of the backup', async () => {
    const source = await createPopulatedDatabase('Amina');
    const target = await createPopulatedDatabase('Bohdan');

    const restored = await restoreBackupBytes(target, await exportBackupBytes(source));

    expect(await readAllData(restored)).toEqual(await readAllData(source));
  });

  it('preserves text and the largest amount exactly', async () => {
    const source = await createTestDatabase();
    for (const name of ['00417', 'null', '[1, {"a": 2}]', "O'Neil \\ \n", 'Олена Nguyễn 👷']) {
      const worker = await insertWorker(source, { name });
      await insertAdjustment(source, { workerId: worker.id, kind: 'bonus', amount: 1e12 });
    }

    const restored = await restoreOnNewDevice(await exportBackupBytes(source));

    expect(await readAllData(restored)).toEqual(await readAllData(source));
  });

  it('restores a table of several pages that has deleted rows', async () => {
    const source = await createTestDatabase();
    const workers = Array.from({ length: 1200 }, (_, index) => ({
      id: source.generateId(),
      number: index + 1,
      name: `Worker ${index}`,
      createdAt: 0,
    }));
    await source.database.insertInto('worker').values(workers).execute();
    await source.database.deleteFrom('worker').where('name', 'like', '%7').execute();

    const restored = await restoreOnNewDevice(await exportBackupBytes(source));

    expect(await readAllData(restored)).toEqual(await readAllData(source));
  });

  it('restores a photo that contains zip signatures', async () => {
    const source = await createTestDatabase();
    const path = `document/photos/${await insertEquipmentWithPhoto(source)}`;
    const content = 'PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06';
    await source.device.files.write(path, strToU8(content));

    const restored = await restoreOnNewDevice(await exportBackupBytes(source));

    expect((await readAllData(restored)).files).toEqual({ [path]: content });
  });

  it.each([true, false])('keeps the lock and crash consent of the device at %s', async (value) => {
    const source = await createTestDatabase();
    await updateSettings(source, { isLockEnabled: !value, isCrashReportingEnabled: !value });
    const target = await createTestDatabase();
    const deviceSettings = { isLockEnabled: value, isCrashReportingEnabled: value };
    await updateSettings(target, deviceSettings);

    const restored = await restoreBackupBytes(target, await exportBackupBytes(source));

    expect(await getSettings(restored)).toMatchObject(deviceSettings);
  });

  it('migrates a backup that has an older schema', async () => {
    const bytes = await exportBackupBytes(await createPopulatedDatabase('Amina'));

    const restored = await runWithMigration(['ALTER TABLE worker RENAME name TO fullName'], () =>
      restoreOnNewDevice(bytes),
    );

    expect((await readAllData(restored)).tables.worker).toMatchObject([{ fullName: 'Amina' }]);
  });

  it('replaces a database that cannot be opened', async () => {
    const source = await createPopulatedDatabase();
    const target = await runWithMigration([], createTestDatabase);
    await inspectBackupBytes(target, await exportBackupBytes(source));

    await applyRestore(null, target.device);

    expect(await readAllData(await relaunch(target.device))).toEqual(await readAllData(source));
  });

  it('changes nothing after the staged backup was discarded', async () => {
    const context = await createPopulatedDatabase();
    const dataBefore = await readAllData(context);
    await inspectBackupBytes(context, await exportBackupBytes(await createTestDatabase()));
    await discardStagedRestore(context.device);

    await expect(applyRestore(context, context.device)).rejects.toThrow('no such table');

    expect(await readAllData(await relaunch(context.device))).toEqual(dataBefore);
  });

  it.each([
    ['macOS', (name) => `Копія 2/${name}`, ['Копія 2/', '__MACOSX/Копія 2/._payroll-backup.json']],
    ['Windows', (name) => `backup\\${name.replaceAll('/', '\\')}`, ['backup\\photos\\Thumbs.db']],
  ])(
    'restores a backup that was zipped again with the layout of %s',
    async (_, renameEntry, extraNames) => {
      const source = await createPopulatedDatabase();
      const entries = Object.entries(unzipSync(await exportBackupBytes(source)));
      const bytes = zipSync(
        Object.fromEntries([
          ...extraNames.map((name) => [name, new Uint8Array()]),
          ...entries.reverse().map(([name, content]) => [renameEntry(name), content]),
        ]),
      );

      expect(await readAllData(await restoreOnNewDevice(bytes))).toEqual(await readAllData(source));
    },
  );

  it.each(['error', 'kill'])(
    'replaces everything or nothing after a fault of mode %s in any operation',
    async (mode) => {
      const source = await createPopulatedDatabase('Amina');
      await insertEquipmentWithPhoto(source, 'DR-02');
      const bytes = await exportBackupBytes(source);
      const dataAfter = await readAllData(source);
      const statuses = new Set();

      await forEachFault(mode, async (runWithFault) => {
        const target = await createPopulatedDatabase('Bohdan');
        const dataBefore = await readAllData(target);

        const { status } = await runWithFault(target.device, async () => {
          await inspectBackupBytes(target, bytes);
          await applyRestore(target, target.device);
        });

        statuses.add(status);
        const expectedData = status === 'fulfilled' ? dataAfter : dataBefore;
        expect(await readAllData(await relaunch(target.device))).toEqual(expectedData);
      });
      expect([...statuses]).toEqual(['rejected', 'fulfilled']);
    },
  );
});
