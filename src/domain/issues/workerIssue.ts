export type WorkerIssue = never;
