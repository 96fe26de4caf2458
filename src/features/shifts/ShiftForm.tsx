import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef } from 'react';

import { ShiftHoursCard } from './ShiftHoursCard';
import { getShiftTimeValues, ShiftTimeFields } from './ShiftTimeFields';
import { getLastShift } from '../../database/shifts/getShift';
import { saveShift } from '../../database/shifts/saveShift';
import type { CalendarDate } from '../../domain/dates';
import { requireChoice, tryParse } from '../../domain/parsing';
import type { Shift, ShiftTimes, Worker } from '../../domain/records';
import { BREAK_MINUTES_RULE } from '../../domain/shifts/shiftLength';
import { MAX_NOTE_LENGTH, parseOptionalText } from '../../domain/textRules';
import { Button } from '../../ui/Button';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useNumberInput } from '../../ui/form/useNumberInput';
import { useScreenForm } from '../../ui/form/useScreenForm';
import { Screen } from '../../ui/screen/Screen';
import { ClosedDateBanner } from '../shared/ClosedPeriodBanner';
import { DATE_ISSUE_FIELDS, DateField } from '../shared/DateField';
import { SHIFT_DELETION } from '../shared/entryDeletions';
import { useDatabaseContext } from '../shared/StorageContext';
import { useToday } from '../shared/TodayProvider';
import { useConfirmedSave } from '../shared/useConfirmedSave';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';
import { useFeedback } from '../shared/useFeedback';
import { useUndoableDelete } from '../shared/useUndoableDelete';
import { WorkerField } from '../shared/WorkerField';

export type ShiftFormData = {
  workers: Worker[];
  /** Null for a new shift. */
  shift: Shift | null;
  workerId: string | null;
  date: CalendarDate | undefined;
  times: ShiftTimes | null;
};

export function ShiftForm({
  title,
  workers,
  shift,
  ...defaults
}: ShiftFormData & { title: string }): ReactNode {
  const { t } = useLingui();
  const today = useToday();
  const context = useDatabaseContext();
  const { parseNumber } = useNumberInput();
  const { runAction, showSuccess } = useFeedback();
  const save = useDatabaseMutation(saveShift);
  const saveWithConfirmations = useConfirmedSave();
  const deleteShift = useUndoableDelete(SHIFT_DELETION);
  const hasChosenTimesRef = useRef(shift !== null);

  const form = useScreenForm({
    defaultValues: {
      workerId: defaults.workerId,
      date: defaults.date ?? today,
      ...getShiftTimeValues(defaults.times),
      note: shift?.note ?? '',
    },
    parsers: {
      workerId: requireChoice<string>,
      breakMinutes: (text) => parseNumber(text, BREAK_MINUTES_RULE),
      note: (text) => parseOptionalText(text, MAX_NOTE_LENGTH),
    },
    issueFields: {
      entryForArchivedWorker: 'workerId',
      ...DATE_ISSUE_FIELDS,
      shiftOnAbsenceDate: 'date',
      shiftOverlap: 'span',
      shiftLengthInvalid: 'span',
      longShift: 'span',
      clockChange: 'span',
    },
    async onSubmit({ span, ...values }) {
      await saveWithConfirmations((confirmations) =>
        save({ ...values, ...span, shiftId: shift?.id, confirmations }),
      );
      showSuccess(t`Shift saved`);
      form.close();
    },
  });
  const { fields, values } = form;

  async function applyLastShift(workerId: string): Promise<void> {
    const lastShift = await getLastShift(context, workerId);
    if (lastShift && !hasChosenTimesRef.current) {
      const { span, breakMinutes } = getShiftTimeValues(lastShift);
      fields.span.setValue(span);
      fields.breakMinutes.setValue(breakMinutes);
    }
  }

  return (
    <Screen title={title} isForm footer={<SubmitButton form={form} label={t`Save shift`} />}>
      <ClosedDateBanner date={values.date} />
      <WorkerField
        field={fields.workerId}
        workers={workers}
        onSelect={(workerId) => runAction(() => applyLastShift(workerId))}
      />
      <DateField field={fields.date} label={t`Date`} />
      <ShiftTimeFields fields={fields} onEdit={() => (hasChosenTimesRef.current = true)} />
      <TextField field={fields.note} label={t`Note`} placeholder={t`Optional`} />
      <ShiftHoursCard
        {...values.span}
        workerId={values.workerId}
        date={values.date}
        breakMinutes={tryParse(() => parseNumber(values.breakMinutes, BREAK_MINUTES_RULE))}
        savedShift={shift}
      />
      {shift && (
        <Button
          label={t`Delete shift`}
          icon={Trash}
          variant="danger"
          onPress={() => deleteShift(shift.id, form.close)}
        />
      )}
    </Screen>
  );
}
