import { type Manifest, MANIFEST_ENTRY_NAME, parseManifest } from './manifest';
import { readZipDirectory, type ZipEntry } from './readZipDirectory';
import { readZipEntry } from './readZipEntry';
import { assertBackupSize } from './sizeLimits';
import { sumBy } from '../../domain/money';
import { ValidationError } from '../../domain/ValidationError';
import type { FilePath, FileService } from '../../services/files';

export type BackupArchive = {
  manifest: Manifest;
  /** `name` is relative to the manifest's directory. */
  readEntry: (name: string) => Promise<Uint8Array>;
};

const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

/** Zipping an unzipped backup again puts its entries under the directory's name. */
function findRootPrefix(entries: readonly ZipEntry[]): string {
  const [manifestEntry, ...otherManifests] = entries.filter(({ name }) =>
    `/${name}`.endsWith(`/${MANIFEST_ENTRY_NAME}`),
  );
  if (!manifestEntry) {
    throw new ValidationError({ code: 'backupForeign' });
  }
  if (otherManifests.length > 0) {
    throw new ValidationError({ code: 'backupAmbiguous' });
  }
  return manifestEntry.name.slice(0, -MANIFEST_ENTRY_NAME.length);
}

/** Entries that the manifest does not list, such as `__MACOSX` and `Thumbs.db`, are never read. */
export async function openBackupArchive(
  files: FileService,
  path: FilePath,
): Promise<BackupArchive> {
  const entries = await readZipDirectory(files, path);
  const rootPrefix = findRootPrefix(entries);
  if (entries.some(({ name }) => UNSAFE_PATH_PATTERN.test(name))) {
    throw new ValidationError({ code: 'backupUnsafePath' });
  }
  assertBackupSize(sumBy(entries, ({ size }) => size));

  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  async function readEntry(name: string): Promise<Uint8Array> {
    const entry = entriesByName.get(rootPrefix + name);
    if (!entry) {
      throw new ValidationError({ code: 'backupTruncated' });
    }
    return readZipEntry(files, path, entry);
  }
  return { manifest: parseManifest(await readEntry(MANIFEST_ENTRY_NAME)), readEntry };
}
