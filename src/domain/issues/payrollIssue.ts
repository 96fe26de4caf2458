export type PayrollIssue = never;
