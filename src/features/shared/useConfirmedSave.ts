import { useLingui } from '@lingui/react/macro';
import { match } from 'ts-pattern';

import { type Confirmations, isConfirmationIssue } from '../../domain/entries/confirmations';
import type { ConfirmationIssue } from '../../domain/issues/entryIssue';
import { ValidationError, type ValidationIssue } from '../../domain/ValidationError';
import { describeIssue } from '../../i18n/errors/describeError';
import { useFormatter } from '../../i18n/FormatterProvider';
import type { DialogOptions } from '../../services/dialogs';
import { useServices } from '../../services/ServicesContext';

type Question = Pick<DialogOptions<Confirmations>, 'title' | 'actions'>;
type ConfirmedSave = <Result>(
  save: (confirmations: Confirmations) => Promise<Result>,
) => Promise<Result>;

/** Reduces a batch's conflicts to those that the answer to its first conflict applies to. */
function selectFirstQuestion(issue: ValidationIssue): ValidationIssue {
  if (issue.code !== 'workerConflicts') {
    return issue;
  }
  const [first, ...others] = issue.conflicts;
  return {
    ...issue,
    conflicts: [first, ...others.filter((other) => other.issue.code === first.issue.code)],
  };
}

/**
 * Returns the function that runs `save`, asks each question that it raises and runs it again with
 * the answers. A canceled question is rethrown, so the form shows why nothing was saved.
 */
export function useConfirmedSave(): ConfirmedSave {
  const { t } = useLingui();
  const formatter = useFormatter();
  const { showDialog } = useServices();

  function getQuestion(issue: ConfirmationIssue): Question {
    return match<ConfirmationIssue, Question>(issue)
      .with({ code: 'longShift' }, () => ({
        title: t`Very long shift`,
        actions: [{ label: t`Save anyway`, value: { longShift: true } }],
      }))
      .with({ code: 'clockChange' }, ({ clockMinutes, elapsedMinutes }) => ({
        title: t`Clock change`,
        actions: [
          { label: formatter.formatHours(clockMinutes), value: { clockChange: 'clock' } },
          { label: formatter.formatHours(elapsedMinutes), value: { clockChange: 'elapsed' } },
        ],
      }))
      .with({ code: 'beforeEmploymentStart' }, () => ({
        title: t`Before the start date`,
        actions: [{ label: t`Move start date`, value: { beforeEmploymentStart: true } }],
      }))
      .with({ code: 'shiftOnAbsenceDate' }, () => ({
        title: t`Marked absent`,
        actions: [{ label: t`Replace absence`, value: { shiftOnAbsenceDate: true } }],
      }))
      .exhaustive();
  }

  async function askQuestion(issue: ValidationIssue): Promise<Confirmations | null> {
    const firstIssue = issue.code === 'workerConflicts' ? issue.conflicts[0].issue : issue;
    if (!isConfirmationIssue(firstIssue)) {
      return null;
    }
    const message = describeIssue(selectFirstQuestion(issue), formatter);
    return showDialog({ ...getQuestion(firstIssue), message, cancelLabel: t`Cancel` });
  }

  return async (save) => {
    let confirmations: Confirmations = {};
    while (true) {
      try {
        return await save(confirmations);
      } catch (error) {
        const answer = error instanceof ValidationError && (await askQuestion(error.issue));
        if (!answer) {
          throw error;
        }
        confirmations = { ...confirmations, ...answer };
      }
    }
  };
}
