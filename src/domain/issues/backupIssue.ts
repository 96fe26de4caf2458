export type BackupIssue =
  | { code: 'backupForeign' }
  | { code: 'backupTruncated' }
  | { code: 'backupCorrupted' }
  | { code: 'backupNewer' }
  | { code: 'backupUnsafePath' }
  | { code: 'backupUnsupportedZip' }
  | { code: 'backupAmbiguous' }
  | { code: 'backupTooLarge'; maxBytes: number }
  | { code: 'backupEntryTooLarge'; maxBytes: number }
  | { code: 'databaseNewer' };
