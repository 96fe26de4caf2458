import { EXPORT_DIRECTORY } from './paths';
import type { DatabaseContext } from '../database/transaction';
import { anonymizeWorker } from '../database/workers/anonymizeWorker';
import type { DeviceServices } from '../services/deviceServices';

/** Anonymizes a worker and deletes the cached exports, which can contain their details. */
export async function removePersonalDetails(
  context: DatabaseContext,
  { files }: DeviceServices,
  input: { workerId: string; replacementName: string },
): Promise<void> {
  // The files go first: once the worker is anonymized, the action is no longer offered.
  await files.delete(EXPORT_DIRECTORY);
  await anonymizeWorker(context, input);
}
