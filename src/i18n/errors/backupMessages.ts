import { msg } from '@lingui/core/macro';

import type { IssueMessages } from './issueMessages';
import type { BackupIssue } from '../../domain/issues/backupIssue';

export const BACKUP_MESSAGES: IssueMessages<BackupIssue> = {
  backupForeign: () =>
    msg`This file is not a Payroll Tracking backup. Choose the .zip file that the app exported.`,
  backupTruncated: () => msg`This backup is incomplete. Download or copy the file again.`,
  backupCorrupted: () => msg`This backup is damaged. Try another copy or an earlier backup.`,
  backupNewer: () =>
    msg`This backup was made by a newer version of the app. Update the app, then try again.`,
  backupUnsafePath: () =>
    msg`This backup was altered: a file in it points outside the backup. Choose the original file.`,
  backupUnsupportedZip: () =>
    msg`This .zip file has a password or a format that the app cannot read. Choose the original backup.`,
  backupAmbiguous: () => msg`This file holds several backups. Choose a file with only one.`,
  backupTooLarge({ maxBytes }) {
    const gigabytes = maxBytes / 1_000_000_000;
    return msg`This backup is larger than the limit of ${gigabytes} GB.`;
  },
  backupEntryTooLarge({ maxBytes }) {
    const megabytes = maxBytes / 1_000_000;
    return msg`A file in this backup is larger than the limit of ${megabytes} MB.`;
  },
  databaseNewer: () =>
    msg`Your data was saved by a newer version of the app. Update the app to open it.`,
};
