export type EntryIssue = never;
