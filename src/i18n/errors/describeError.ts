import { msg } from '@lingui/core/macro';

import { ValidationError, type ValidationIssue } from '../../domain/ValidationError';
import type { Formatter } from '../createFormatter';
import { BACKUP_MESSAGES } from './backupMessages';
import { ENTRY_MESSAGES } from './entryMessages';
import { EQUIPMENT_MESSAGES } from './equipmentMessages';
import { FIELD_MESSAGES } from './fieldMessages';
import { formatIssueMessage, type IssueMessages } from './issueMessages';
import { PAYROLL_MESSAGES } from './payrollMessages';
import { PERIOD_MESSAGES } from './periodMessages';
import { SETTINGS_MESSAGES } from './settingsMessages';
import { WORKER_MESSAGES } from './workerMessages';

const MESSAGES: IssueMessages<ValidationIssue> = {
  ...BACKUP_MESSAGES,
  ...ENTRY_MESSAGES,
  ...EQUIPMENT_MESSAGES,
  ...FIELD_MESSAGES,
  ...PAYROLL_MESSAGES,
  ...PERIOD_MESSAGES,
  ...SETTINGS_MESSAGES,
  ...WORKER_MESSAGES,
};

export function describeIssue(issue: ValidationIssue, formatter: Formatter): string {
  return formatIssueMessage(MESSAGES, issue, formatter);
}

/** Returns the user's text for `error`. `failureMessage` applies to all but a ValidationError. */
export function describeError(
  error: unknown,
  formatter: Formatter,
  failureMessage = formatter.i18n._(msg`Could not save — storage full or busy`),
): string {
  return error instanceof ValidationError ? describeIssue(error.issue, formatter) : failureMessage;
}
