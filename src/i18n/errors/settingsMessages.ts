import type { IssueMessages } from './issueMessages';
import type { SettingsIssue } from '../../domain/issues/settingsIssue';

export const SETTINGS_MESSAGES: IssueMessages<SettingsIssue> = {};
