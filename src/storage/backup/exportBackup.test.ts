import { strFromU8, unzipSync } from 'fflate';

import { exportBackup } from './exportBackup';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertWorker } from '../../../test/support/insertRecords';
import {
  createPopulatedDatabase,
  exportBackupBytes,
  insertEquipmentWithPhoto,
  inspectBackupBytes,
} from '../../../test/support/storage';
import { getSettings } from '../../database/settings/getSettings';
import { storePhoto } from '../photos';

describe('exportBackup', () => {
  it('shares one zip file named after the date', async () => {
    const context = await createPopulatedDatabase();

    await exportBackup(context, context.device);

    expect(context.device.sharing.sharedFiles).toMatchObject([
      { fileName: 'payroll-backup-2027-01-15.zip', fileType: 'zip' },
    ]);
  });

  it('records the time of the export', async () => {
    const context = await createTestDatabase();

    await exportBackup(context, context.device);

    expect((await getSettings(context)).lastBackupAt).toBe(Date.parse('2027-01-15T12:00:00Z'));
  });

  it('leaves no partial file and records no time when a write fails', async () => {
    const context = await createTestDatabase();
    context.device.faults.failWhen((operation) => operation.startsWith('files.append'));

    await expect(exportBackup(context, context.device)).rejects.toThrow('files.append');

    expect(context.device.files.contents.size).toBe(0);
    expect((await getSettings(context)).lastBackupAt).toBeNull();
  });

  it('reports progress after each table page and photo', async () => {
    const context = await createTestDatabase();
    await insertEquipmentWithPhoto(context);
    const fractions = [];

    await exportBackup(context, context.device, (fraction) => fractions.push(fraction));

    expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
  });

  it('excludes a write that starts during the export', async () => {
    const context = await createPopulatedDatabase();
    let concurrentWrite;

    await exportBackup(context, context.device, () => {
      concurrentWrite ??= insertWorker(context, { name: 'Bohdan' });
    });

    await concurrentWrite;
    const bytes = await context.device.sharing.sharedFiles[0].content.arrayBuffer();
    const page = unzipSync(new Uint8Array(bytes))['tables/worker/0.json'];
    expect(JSON.parse(strFromU8(page))).toHaveLength(1);
  });

  it('writes each photo before it reads the next', async () => {
    const context = await createTestDatabase();
    await insertEquipmentWithPhoto(context, 'A');
    await insertEquipmentWithPhoto(context, 'B');
    const read = jest.spyOn(context.device.files, 'read').mock;
    const append = jest.spyOn(context.device.files, 'append').mock;

    await exportBackup(context, context.device);

    const appendIndex = append.calls.findIndex(([, bytes]) => strFromU8(bytes).includes('/A.jpg'));
    expect(append.invocationCallOrder[appendIndex]).toBeLessThan(read.invocationCallOrder[1]);
  });

  it('omits missing and unreferenced photo files', async () => {
    const context = await createPopulatedDatabase();
    await context.device.files.delete('document/photos');
    await storePhoto(context.device, 'file:///camera/discarded.jpg');

    const summary = await inspectBackupBytes(context, await exportBackupBytes(context));

    expect(summary).toMatchObject({ equipmentCount: 1, photoCount: 0 });
  });
});
