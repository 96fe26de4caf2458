import { useLingui } from '@lingui/react/macro';
import { StackActions, useNavigation } from '@react-navigation/native';

import { ADJUSTMENT_TEXTS } from './adjustmentTexts';
import type { AdjustmentFormData } from './loadAdjustmentForm';
import { saveAbsenceEntry, saveAdjustmentEntry, type WorkerIds } from './saveAdjustmentEntry';
import { revertEntryChanges } from '../../database/entries/revertEntryChanges';
import { ABSENCE_DAYS_RULE } from '../../domain/absences/expandAbsence';
import { type CalendarDate, TENTHS_PER_DAY } from '../../domain/dates';
import { requireChoice } from '../../domain/parsing';
import type { AbsenceKind, AdjustmentKind } from '../../domain/records';
import { MAX_NOTE_LENGTH, parseOptionalText } from '../../domain/textRules';
import { useNumberInput } from '../../ui/form/useNumberInput';
import { type ScreenForm, useScreenForm } from '../../ui/form/useScreenForm';
import { DATE_ISSUE_FIELDS } from '../shared/DateField';
import { useToday } from '../shared/TodayProvider';
import { useConfirmedSave } from '../shared/useConfirmedSave';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';
import { useFeedback } from '../shared/useFeedback';

/** One form serves all kinds, so that changing `kind` keeps what was typed. */
export type AdjustmentFormValues = {
  kind: AdjustmentKind;
  workerIds: readonly string[];
  date: CalendarDate;
  amount: string;
  absenceKind: AbsenceKind;
  days: string;
  reason: string;
};

function requireWorkerIds([firstId, ...otherIds]: readonly string[]): WorkerIds {
  return [requireChoice(firstId ?? null), ...otherIds];
}

export function useAdjustmentForm({
  adjustment,
  absence,
  ...defaults
}: AdjustmentFormData): ScreenForm<AdjustmentFormValues> {
  const { t } = useLingui();
  const today = useToday();
  const navigation = useNavigation();
  const { parseAmount, parseNumber, formatMoneyInput, formatNumberInput } = useNumberInput();
  const { showSuccess } = useFeedback();
  const saveAdjustment = useDatabaseMutation(saveAdjustmentEntry);
  const saveAbsence = useDatabaseMutation(saveAbsenceEntry);
  const revertChanges = useDatabaseMutation(revertEntryChanges);
  const saveWithConfirmations = useConfirmedSave();

  /** The Adjustments list must show the segment of the saved `kind`. */
  function navigateBack(kind: AdjustmentKind): void {
    if (navigation.getState()?.routes.at(-2)?.name === 'Adjustments') {
      navigation.dispatch(StackActions.popTo('Adjustments', { kind }));
    } else {
      navigation.goBack();
    }
  }

  const defaultValues: AdjustmentFormValues = {
    kind: defaults.kind,
    workerIds: defaults.workerId ? [defaults.workerId] : [],
    date: defaults.date ?? today,
    amount: adjustment ? formatMoneyInput(adjustment.amount) : '',
    absenceKind: absence?.kind ?? 'unexcused',
    days: formatNumberInput(absence?.dayTenths ?? TENTHS_PER_DAY, ABSENCE_DAYS_RULE),
    reason: (adjustment ?? absence)?.reason ?? '',
  };
  const form = useScreenForm({
    defaultValues,
    parsers: {
      workerIds: requireWorkerIds,
      // The field that `kind` hides is neither validated nor saved.
      amount: (text, { kind }) => (kind === 'absence' ? 0 : parseAmount(text)),
      days: (text, { kind }) => (kind === 'absence' ? parseNumber(text, ABSENCE_DAYS_RULE) : 0),
      reason: (text) => parseOptionalText(text, MAX_NOTE_LENGTH),
    },
    issueFields: {
      entryForArchivedWorker: 'workerIds',
      workerConflicts: 'workerIds',
      ...DATE_ISSUE_FIELDS,
      absenceOnShiftDate: 'date',
      duplicateAbsence: 'date',
    },
    async onSubmit({ kind, date, amount, absenceKind, days, ...values }) {
      const absenceValues = { ...values, kind: absenceKind, startDate: date, dayTenths: days };
      const changes = await saveWithConfirmations((confirmations) =>
        kind === 'absence'
          ? saveAbsence({ ...absenceValues, groupId: absence?.groupId, confirmations })
          : saveAdjustment({ ...values, kind, date, amount, adjustmentId: adjustment?.id }),
      );
      const undo = changes ? () => revertChanges(changes) : undefined;
      showSuccess(t(ADJUSTMENT_TEXTS[kind].saved), undo);
      form.close(() => navigateBack(kind));
    },
  });
  return form;
}
