import { deleteAllData } from './deleteAllData';
import { forEachFault } from '../../test/support/forEachFault';
import {
  createPopulatedDatabase,
  exportBackupBytes,
  inspectBackupBytes,
  readAllData,
  relaunch,
} from '../../test/support/storage';

const NO_DATA = { databaseNames: [], paths: [], queuedErrors: [] };

/** Adds a cached export, a staged restore, a camera file and a queued crash report. */
async function createDatabaseWithCopies() {
  const context = await createPopulatedDatabase('Amina Yusuf');
  await inspectBackupBytes(context, await exportBackupBytes(context));
  await context.device.files.write('cache/Camera/1.jpg', Uint8Array.of(1));
  context.device.crashReporter.start();
  context.device.crashReporter.captureError(new Error('queued'));
  return context;
}

function listStoredData({ sqlite, files, crashReporter }) {
  return {
    databaseNames: [...sqlite.databases.keys()],
    paths: [...files.contents.keys()],
    queuedErrors: crashReporter.queuedErrors,
  };
}

describe('deleteAllData', () => {
  it('leaves no database, file or queued crash report', async () => {
    const context = await createDatabaseWithCopies();

    await deleteAllData(context, context.device);

    expect(listStoredData(context.device)).toEqual(NO_DATA);
  });

  it('stops crash reporting', async () => {
    const context = await createDatabaseWithCopies();

    await deleteAllData(context, context.device);

    expect(context.device.crashReporter.isStarted).toBe(false);
  });

  it('needs no open database', async () => {
    const { database, device } = await createPopulatedDatabase();
    await database.destroy();

    await deleteAllData(null, device);

    expect(listStoredData(device)).toEqual(NO_DATA);
  });

  it.each(['error', 'kill'])(
    'deletes everything or nothing after a fault of mode %s in any operation',
    async (mode) => {
      const statuses = new Set();
      await forEachFault(mode, async (runWithFault) => {
        const context = await createDatabaseWithCopies();
        const { device } = context;
        const { tables: tablesBefore } = await readAllData(context);

        const { status } = await runWithFault(device, () => deleteAllData(context, device));

        statuses.add(status);
        const { tables, files } = await readAllData(await relaunch(device));
        if (status === 'fulfilled') {
          expect(listStoredData(device)).toEqual({ ...NO_DATA, databaseNames: ['payroll.db'] });
          const databaseFile = Buffer.from(device.sqlite.databases.get('payroll.db').export());
          expect(databaseFile.includes('Amina Yusuf')).toBe(false);
        } else {
          expect(tables).toEqual(tablesBefore);
          expect(Object.values(files)).toEqual(['file:///camera/DR-01.jpg at 1280 px']);
        }
      });
      expect([...statuses]).toEqual(['rejected', 'fulfilled']);
    },
  );
});
