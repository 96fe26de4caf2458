import { PHOTO_DIRECTORY } from './paths';
import type { Database } from '../database/schema';
import type { DatabaseContext } from '../database/transaction';
import type { DeviceServices } from '../services/deviceServices';
import type { FilePath } from '../services/files';

const MAX_PHOTO_SIDE_PIXELS = 1280;

export function getPhotoPath(fileName: string): FilePath {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

export function getPhotoUri({ files }: DeviceServices, fileName: string): string {
  return files.getUri(getPhotoPath(fileName));
}

/** Stores a downscaled copy of a camera photo and returns its `photoFileName`. */
export async function storePhoto(
  { camera, generateId }: DeviceServices,
  sourceUri: string,
): Promise<string> {
  const fileName = `${generateId()}.jpg`;
  await camera.downscalePhoto(sourceUri, getPhotoPath(fileName), MAX_PHOTO_SIDE_PIXELS);
  return fileName;
}

export async function getReferencedPhotos(database: Database): Promise<Set<string>> {
  const rows = await database.selectFrom('equipment').select('photoFileName').execute();
  return new Set(rows.flatMap(({ photoFileName }) => photoFileName ?? []));
}

/** Safe only at launch: later, an open form or a pending Undo can hold an unreferenced photo. */
export async function deleteUnreferencedPhotos(
  { database }: DatabaseContext,
  { files }: DeviceServices,
): Promise<void> {
  const fileNames = await files.list(PHOTO_DIRECTORY);
  if (fileNames.length === 0) {
    return;
  }
  const referencedPhotos = await getReferencedPhotos(database);
  await Promise.all(
    fileNames
      .filter((fileName) => !referencedPhotos.has(fileName))
      .map((fileName) => files.delete(getPhotoPath(fileName))),
  );
}
