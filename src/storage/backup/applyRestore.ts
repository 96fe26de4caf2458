import { runOnStagedDatabase } from './runOnStagedDatabase';
import { getSettings } from '../../database/settings/getSettings';
import { updateSettings } from '../../database/settings/updateSettings';
import type { DatabaseContext } from '../../database/transaction';
import type { DeviceServices } from '../../services/deviceServices';
import { RESTORE_MARKER_PATH } from '../paths';
import { commitOperation } from '../pendingOperation';

/**
 * Replaces all data with the backup that `inspectBackup` staged, keeping this device's lock and
 * crash-report consent. `context` is null when the database failed to open. Call `openStorage`
 * afterwards, whether this resolves or rejects.
 */
export async function applyRestore(
  context: DatabaseContext | null,
  services: DeviceServices,
): Promise<void> {
  const settings = context && (await getSettings(context));
  await runOnStagedDatabase(services, (staged) =>
    updateSettings(staged, {
      isLockEnabled: settings?.isLockEnabled ?? false,
      isCrashReportingEnabled: settings?.isCrashReportingEnabled ?? false,
    }),
  );
  await commitOperation(context, services, RESTORE_MARKER_PATH);
}
