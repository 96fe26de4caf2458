import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { createTestDatabase } from '../../../test/support/createTestDatabase';
import {
  createPopulatedDatabase,
  editBackupEntry,
  exportBackupBytes,
  inspectBackupBytes,
  readAllData,
  restoreBackupBytes,
} from '../../../test/support/storage';
import { updateSettings } from '../../database/settings/updateSettings';
import { ValidationError } from '../../domain/ValidationError';

const MANIFEST = 'payroll-backup.json';

const editManifest = (mutate) => (bytes) => editBackupEntry(bytes, MANIFEST, mutate);

const setEntry = (name, text) => (bytes) => zipSync({ ...unzipSync(bytes), [name]: strToU8(text) });

const setColumn = (table, columnIndex, value) => (bytes) =>
  editBackupEntry(bytes, `tables/${table}/0.json`, ([row]) => row.splice(columnIndex, 1, value));

/** Overwrites four bytes of the first central directory header. */
const setHeaderField = (fieldOffset, value) => (bytes) => {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(value, buffer.indexOf('PK\x01\x02') + fieldOffset);
  return buffer;
};
const setFlags = (flags) => setHeaderField(8, flags);
const setDeclaredSize = (size) => setHeaderField(24, size);

function corruptPhoto(bytes) {
  const buffer = Buffer.from(bytes);
  buffer.write('9', buffer.indexOf('1280 px'));
  return buffer;
}

function removePhotos(bytes) {
  return zipSync(unzipSync(bytes, { filter: ({ name }) => !name.startsWith('photos/') }));
}

describe('inspectBackup', () => {
  it('returns what the backup holds', async () => {
    const source = await createPopulatedDatabase();
    await updateSettings(source, { businessName: 'Koval Build' });
    const bytes = await exportBackupBytes(source);

    expect(await inspectBackupBytes(await createTestDatabase(), bytes)).toEqual({
      createdAt: Date.parse('2027-01-15T12:00:00Z'),
      businessName: 'Koval Build',
      workerCount: 1,
      periodCount: 1,
      shiftCount: 1,
      pieceEntryCount: 0,
      adjustmentCount: 0,
      equipmentCount: 1,
      photoCount: 1,
    });
  });

  it('returns null when the user cancels the picker', async () => {
    expect(await inspectBackupBytes(await createTestDatabase(), null)).toBeNull();
  });

  it('reports progress after each entry', async () => {
    const context = await createTestDatabase();
    const fractions = [];

    await inspectBackupBytes(context, await exportBackupBytes(context), (fraction) =>
      fractions.push(fraction),
    );

    expect(fractions).toEqual([0.5, 1]);
  });

  it.each([
    ['a PDF', 'backupForeign', () => strToU8('%PDF-1.7')],
    ['another zip file', 'backupForeign', () => zipSync({ 'xl/workbook.xml': strToU8('<a/>') })],
    ['an empty file', 'backupTruncated', () => new Uint8Array()],
    ['half a file', 'backupTruncated', (bytes) => bytes.slice(0, bytes.length / 2)],
    ['a missing last byte', 'backupTruncated', (bytes) => bytes.slice(0, -1)],
    ['a missing photo', 'backupTruncated', removePhotos],
    ['a changed byte in a photo', 'backupCorrupted', corruptPhoto],
    ['an entry above its declared size', 'backupCorrupted', setDeclaredSize(10)],
    ['a malformed manifest', 'backupCorrupted', setEntry(MANIFEST, '{')],
    ['a malformed page', 'backupCorrupted', setEntry('tables/shift/0.json', '[[')],
    ['a missing row', 'backupCorrupted', setEntry('tables/shift/0.json', '[]')],
    ['a missing table', 'backupCorrupted', editManifest(({ tables }) => tables.pop())],
    ['a broken reference', 'backupCorrupted', setColumn('shift', 1, 'unknown')],
    ['a negative rate', 'backupCorrupted', setColumn('rate', 3, -1)],
    ['text as a rate', 'backupCorrupted', setColumn('rate', 3, 'ten')],
    ['a newer format', 'backupNewer', setEntry(MANIFEST, '{"formatVersion":2}')],
    ['a newer schema', 'backupNewer', editManifest((value) => (value.schemaVersion = '9999'))],
    ['a parent path', 'backupUnsafePath', setEntry('photos/../../payroll.db', '')],
    ['a parent path with backslashes', 'backupUnsafePath', setEntry('..\\payroll.db', '')],
    ['an absolute path', 'backupUnsafePath', setEntry('/payroll.db', '')],
    ['a path as a photo name', 'backupUnsafePath', setColumn('equipment', 5, '../a.jpg')],
    ['two backups in one file', 'backupAmbiguous', setEntry(`old/${MANIFEST}`, '{}')],
    ['an encrypted entry', 'backupUnsupportedZip', setFlags(1)],
    ['an entry above 50 MB', 'backupEntryTooLarge', setDeclaredSize(50_000_001)],
    ['content above 2 GB', 'backupTooLarge', setDeclaredSize(2_000_000_001)],
  ])('rejects %s with %s and changes nothing', async (_, code, transform) => {
    const context = await createPopulatedDatabase();
    const bytes = transform(await exportBackupBytes(context));
    const dataBefore = await readAllData(context);

    await expect(inspectBackupBytes(context, bytes)).rejects.toMatchObject({ issue: { code } });

    expect(await readAllData(context)).toEqual(dataBefore);
    expect([...context.device.sqlite.databases.keys()]).toEqual(['payroll.db']);
  });

  it('gives the same data or a ValidationError when any one byte is changed', async () => {
    const source = await createPopulatedDatabase();
    const bytes = await exportBackupBytes(source);
    const expectedData = await readAllData(source);
    const byteIndexes = fc.nat(bytes.length - 1);

    await fc.assert(
      fc.asyncProperty(byteIndexes, fc.nat(255), async (byteIndex, value) => {
        await restoreBackupBytes(await createTestDatabase(), bytes.with(byteIndex, value)).then(
          async (restored) => expect(await readAllData(restored)).toEqual(expectedData),
          (error) => expect(error).toBeInstanceOf(ValidationError),
        );
      }),
      { seed: 1 },
    );
  });
});
