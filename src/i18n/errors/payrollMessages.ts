import type { IssueMessages } from './issueMessages';
import type { PayrollIssue } from '../../domain/issues/payrollIssue';

export const PAYROLL_MESSAGES: IssueMessages<PayrollIssue> = {};
