import { createTestDatabase } from '../../test/support/createTestDatabase';
import { createTestDevice } from '../../test/support/createTestDevice';
import { forEachFault } from '../../test/support/forEachFault';
import { insertShift } from '../../test/support/insertRecords';
import { runWithMigration } from '../../test/support/runWithMigration';
import { createPopulatedDatabase, readAllData, relaunch } from '../../test/support/storage';

const MIGRATION = [
  'ALTER TABLE worker ADD COLUMN badge TEXT',
  'UPDATE rate SET baseRate = baseRate * 10',
];

describe('openDatabase', () => {
  it('enforces foreign keys', async () => {
    const context = await createTestDatabase();

    await expect(insertShift(context, { workerId: 'unknown' })).rejects.toThrow('FOREIGN KEY');
  });

  it('leaves the database as it was when a migration fails', async () => {
    const context = await createPopulatedDatabase();
    const dataBefore = await readAllData(context);

    const launch = runWithMigration([...MIGRATION, 'DROP TABLE missing'], () =>
      relaunch(context.device),
    );

    await expect(launch).rejects.toThrow('no such table: missing');
    expect(await readAllData(await relaunch(context.device))).toEqual(dataBefore);
  });

  it('rejects a database from a newer version of the app', async () => {
    const { device } = await runWithMigration(MIGRATION, createTestDatabase);

    await expect(relaunch(device)).rejects.toMatchObject({ issue: { code: 'databaseNewer' } });
  });

  describe.each(['error', 'kill'])('after a fault of mode %s in any operation', (mode) => {
    it('applies a migration exactly once', () =>
      forEachFault(mode, async (runWithFault) => {
        const { device } = await createPopulatedDatabase();

        const { tables } = await runWithMigration(MIGRATION, async () => {
          await runWithFault(device, () => relaunch(device));
          return readAllData(await relaunch(device));
        });

        expect(tables).toMatchObject({ worker: [{ badge: null }], rate: [{ baseRate: 10_000 }] });
      }));

    it('completes the first launch on the next attempt', () =>
      forEachFault(mode, async (runWithFault) => {
        const device = createTestDevice();
        await runWithFault(device, () => relaunch(device));

        const { tables } = await readAllData(await relaunch(device));

        expect(tables).toMatchObject({
          settings: [{ id: 1 }],
          period: [{ startDate: '2027-01-01' }],
        });
      }));
  });
});
