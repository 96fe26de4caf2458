import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';

import { useToday } from './TodayProvider';
import type { CalendarDate } from '../../domain/dates';
import { useFormatter } from '../../i18n/FormatterProvider';
import { useServices } from '../../services/ServicesContext';
import type { FieldTexts } from '../../ui/form/FieldLayout';
import { SelectField } from '../../ui/form/SelectField';
import type { FieldBinding } from '../../ui/form/useParsedForm';

/** The `issueFields` of every entry form whose date field is named `date`. */
export const DATE_ISSUE_FIELDS = {
  periodClosed: 'date',
  dateTooEarly: 'date',
  dateTooLate: 'date',
  beforeEmploymentStart: 'date',
  notEmployedOnDate: 'date',
} as const;

export function DateField({
  field,
  label,
  hint,
}: FieldTexts & { field: FieldBinding<CalendarDate> }): ReactNode {
  const { DatePicker } = useServices();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  return (
    <SelectField
      field={field}
      label={label}
      hint={hint}
      icon={Calendar}
      text={formatRelativeDate(field.value, today)}
      renderPicker={(closePicker) => (
        <DatePicker
          title={label}
          value={field.value}
          onCancel={closePicker}
          onConfirm={(date) => {
            closePicker();
            field.setValue(date);
          }}
        />
      )}
    />
  );
}
