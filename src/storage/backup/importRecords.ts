import { sql } from 'kysely';

import { getPageEntryName, PHOTO_FILE_NAME_PATTERN, type TableDescription } from './manifest';
import type { BackupArchive } from './openBackupArchive';
import { describeTables, insertPage } from './tablePages';
import { migrateDatabase } from '../../database/openDatabase';
import type { Database } from '../../database/schema';
import { ValidationError } from '../../domain/ValidationError';
import { getReferencedPhotos } from '../photos';

// expo-sqlite reports the cause only in the message. Other errors mean full or failing storage.
const INVALID_DATA_PATTERN = /constraint failed|cannot store|malformed JSON/;
// Random ids spread inserts over whole indexes, which do not fit in the default 2 MB cache.
const CACHE_SIZE_KIB = 65_536;

async function assertTablesMatch(
  database: Database,
  expectedTables: readonly TableDescription[],
  fields: (keyof TableDescription)[],
): Promise<void> {
  const actualTables = await describeTables(database);
  if (JSON.stringify(actualTables, fields) !== JSON.stringify(expectedTables, fields)) {
    throw new ValidationError({ code: 'backupCorrupted' });
  }
}

async function insertTables(database: Database, archive: BackupArchive): Promise<void> {
  try {
    for (const table of archive.manifest.tables) {
      for (let pageIndex = 0; pageIndex < table.pageCount; pageIndex += 1) {
        const page = await archive.readEntry(getPageEntryName(table.name, pageIndex));
        await insertPage(database, table, page);
      }
    }
  } catch (error) {
    throw INVALID_DATA_PATTERN.test(String(error))
      ? new ValidationError({ code: 'backupCorrupted' })
      : error;
  }
}

async function assertRecordsConsistent(database: Database): Promise<void> {
  const violations = await sql`SELECT 1 FROM pragma_foreign_key_check LIMIT 1`.execute(database);
  const settings = await database.selectFrom('settings').select('id').executeTakeFirst();
  if (violations.rows.length > 0 || !settings) {
    throw new ValidationError({ code: 'backupCorrupted' });
  }
  const photoFileNames = [...(await getReferencedPhotos(database))];
  if (!photoFileNames.every((fileName) => PHOTO_FILE_NAME_PATTERN.test(fileName))) {
    throw new ValidationError({ code: 'backupUnsafePath' });
  }
}

/**
 * Fills the empty `database` from `archive`. The schema comes from the app's own migrations, so
 * its constraints check every row, and an older backup upgrades as an older install would.
 */
export async function importRecords(database: Database, archive: BackupArchive): Promise<void> {
  const { schemaVersion, tables } = archive.manifest;
  await migrateDatabase(database, schemaVersion);
  await assertTablesMatch(database, tables, ['name', 'columns']);

  await sql`PRAGMA cache_size = ${sql.lit(-CACHE_SIZE_KIB)}`.execute(database);
  // Tables arrive in name order, not dependency order.
  await sql`PRAGMA foreign_keys = OFF`.execute(database);
  await database.transaction().execute((transaction) => insertTables(transaction, archive));
  await sql`PRAGMA foreign_keys = ON`.execute(database);
  await assertTablesMatch(database, tables, ['name', 'rowCount']);

  await migrateDatabase(database);
  await assertRecordsConsistent(database);
}
