import type { IssueMessages } from './issueMessages';
import type { EntryIssue } from '../../domain/issues/entryIssue';

export const ENTRY_MESSAGES: IssueMessages<EntryIssue> = {};
