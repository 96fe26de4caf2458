export type BackupIssue = never;
