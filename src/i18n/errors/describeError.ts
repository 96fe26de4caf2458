import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { ValidationError, type ValidationIssue } from '../../domain/ValidationError';
import type { Formatter } from '../createFormatter';
import { BACKUP_MESSAGES } from './backupMessages';
import { ENTRY_MESSAGES } from './entryMessages';
import { EQUIPMENT_MESSAGES } from './equipmentMessages';
import { FIELD_MESSAGES } from './fieldMessages';
import type { IssueMessages } from './issueMessages';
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

type MessageFactory = (issue: ValidationIssue, formatter: Formatter) => MessageDescriptor;

export function describeIssue(issue: ValidationIssue, formatter: Formatter): string {
  // TypeScript cannot correlate issue.code with the parameter type of the selected function.
  const createMessage = MESSAGES[issue.code] as MessageFactory;
  return formatter.i18n._(createMessage(issue, formatter));
}

/** Returns the user's text for a failed write. */
export function describeError(error: unknown, formatter: Formatter): string {
  return error instanceof ValidationError
    ? describeIssue(error.issue, formatter)
    : formatter.i18n._(msg`Could not save — storage full or busy`);
}
