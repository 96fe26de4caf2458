import { DELETE_ALL_MARKER_PATH } from './paths';
import { commitOperation } from './pendingOperation';
import type { DatabaseContext } from '../database/transaction';
import type { DeviceServices } from '../services/deviceServices';

/**
 * Deletes the database, photos, exports and queued crash reports. `context` is null when the
 * database failed to open. Call `openStorage` afterwards, whether this resolves or rejects.
 */
export function deleteAllData(
  context: DatabaseContext | null,
  services: DeviceServices,
): Promise<void> {
  return commitOperation(context, services, DELETE_ALL_MARKER_PATH);
}
