import { getSettings } from './getSettings';
import { parseDaysOff, type Settings } from '../../domain/settings';
import { MAX_NAME_LENGTH, parseOptionalText } from '../../domain/textRules';
import { type DatabaseContext, runTransaction } from '../transaction';

/** The settings that no stored amount or period depends on. */
type SettingsUpdate = Partial<
  Pick<
    Settings,
    | 'businessName'
    | 'daysOff'
    | 'language'
    | 'isLockEnabled'
    | 'isCrashReportingEnabled'
    | 'lastBackupAt'
  >
>;

export function updateSettings(context: DatabaseContext, update: SettingsUpdate): Promise<void> {
  return runTransaction(context, async (context) => {
    const settings = await getSettings(context);
    const {
      businessName = settings.businessName,
      daysOff = settings.daysOff,
      language = settings.language,
      isLockEnabled = settings.isLockEnabled,
      isCrashReportingEnabled = settings.isCrashReportingEnabled,
      lastBackupAt = settings.lastBackupAt,
    } = update;
    await context.database
      .updateTable('settings')
      .set({
        businessName: parseOptionalText(businessName, MAX_NAME_LENGTH),
        daysOffJson: JSON.stringify(parseDaysOff(daysOff)),
        language,
        isLockEnabled: isLockEnabled ? 1 : 0,
        isCrashReportingEnabled: isCrashReportingEnabled ? 1 : 0,
        lastBackupAt,
      })
      .execute();
  });
}
