import type { BackupIssue } from './issues/backupIssue';
import type { EntryIssue } from './issues/entryIssue';
import type { EquipmentIssue } from './issues/equipmentIssue';
import type { FieldIssue } from './issues/fieldIssue';
import type { PayrollIssue } from './issues/payrollIssue';
import type { PeriodIssue } from './issues/periodIssue';
import type { SettingsIssue } from './issues/settingsIssue';
import type { WorkerIssue } from './issues/workerIssue';

export type ValidationIssue =
  | BackupIssue
  | EntryIssue
  | EquipmentIssue
  | FieldIssue
  | PayrollIssue
  | PeriodIssue
  | SettingsIssue
  | WorkerIssue;

/** A broken business rule. `describeError` turns `issue` into text for the user. */
export class ValidationError extends Error {
  readonly issue: ValidationIssue;

  constructor(issue: ValidationIssue) {
    super(`Validation failed with code ${issue.code}`);
    this.name = 'ValidationError';
    this.issue = issue;
  }
}

/** Returns the issue of `error` if it is a ValidationError with `code`. */
export function findIssue<Code extends ValidationIssue['code']>(
  error: unknown,
  code: Code,
): (ValidationIssue & { code: Code }) | undefined {
  return error instanceof ValidationError && error.issue.code === code
    ? (error.issue as ValidationIssue & { code: Code })
    : undefined;
}
