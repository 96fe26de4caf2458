import type { IssueMessages } from './issueMessages';
import type { BackupIssue } from '../../domain/issues/backupIssue';

export const BACKUP_MESSAGES: IssueMessages<BackupIssue> = {};
