import type { IssueMessages } from './issueMessages';
import type { WorkerIssue } from '../../domain/issues/workerIssue';

export const WORKER_MESSAGES: IssueMessages<WorkerIssue> = {};
