export type SettingsIssue = never;
