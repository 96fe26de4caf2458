import type { ConfirmationIssue, WorkerEntryIssue } from '../issues/entryIssue';
import type { ValidationIssue } from '../ValidationError';

/** The user's answers, each under the code of its question. */
export type Confirmations = {
  /** Saves a shift above 16 hours. */
  longShift?: true;
  /** Selects the minutes that count. */
  clockChange?: 'clock' | 'elapsed';
  /** Moves the worker's start date to the entry's date. */
  beforeEmploymentStart?: true;
  /** Deletes that date of the absence. */
  shiftOnAbsenceDate?: true;
};

const CONFIRMATION_CODES: readonly string[] = [
  'longShift',
  'clockChange',
  'beforeEmploymentStart',
  'shiftOnAbsenceDate',
] satisfies ConfirmationIssue['code'][];

export function isConfirmationIssue(issue: ValidationIssue): issue is ConfirmationIssue {
  return CONFIRMATION_CODES.includes(issue.code);
}

export function isConfirmed(issue: WorkerEntryIssue, confirmations: Confirmations): boolean {
  return isConfirmationIssue(issue) && confirmations[issue.code] !== undefined;
}
