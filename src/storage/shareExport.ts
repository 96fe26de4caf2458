import { createSafeFileName } from './createSafeFileName';
import { EXPORT_DIRECTORY } from './paths';
import { MS_PER_MINUTE } from '../domain/dates';
import type { DeviceServices } from '../services/deviceServices';
import type { ExportDocument } from '../services/exportDocument';
import type { FilePath } from '../services/files';
import type { FileType } from '../services/sharing';

// On Android the receiving app can read the file after the share sheet has closed.
const EXPORT_RETENTION_MS = 60 * MS_PER_MINUTE;

export async function deleteExpiredExports({ files, clock }: DeviceServices): Promise<void> {
  for (const timestamp of await files.list(EXPORT_DIRECTORY)) {
    if (Math.abs(clock.getTime() - Number(timestamp)) > EXPORT_RETENTION_MS) {
      await files.delete(`${EXPORT_DIRECTORY}/${timestamp}`);
    }
  }
}

/** Deletes expired exports and returns the path for a new one. */
export async function prepareExportPath(
  services: DeviceServices,
  title: string,
  fileType: FileType,
): Promise<FilePath> {
  await deleteExpiredExports(services);
  return `${EXPORT_DIRECTORY}/${services.clock.getTime()}/${createSafeFileName(title, fileType)}`;
}

/** Writes `document` to the cache and opens the share sheet. */
export async function shareExport(
  services: DeviceServices,
  document: ExportDocument,
): Promise<void> {
  const path = await prepareExportPath(services, document.title, document.fileType);
  if (document.fileType === 'pdf') {
    await services.printing.printToPdf(document.html, path);
  } else {
    await services.files.write(path, document.bytes);
  }
  await services.sharing.shareFile(path, document.fileType);
}
