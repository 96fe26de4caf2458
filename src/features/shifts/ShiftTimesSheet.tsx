import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { getShiftTimeValues, ShiftTimeFields } from './ShiftTimeFields';
import type { ShiftTimes } from '../../domain/records';
import { BREAK_MINUTES_RULE } from '../../domain/shifts/shiftLength';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useGuardedClose } from '../../ui/form/useGuardedClose';
import { useNumberInput } from '../../ui/form/useNumberInput';
import { useParsedForm } from '../../ui/form/useParsedForm';
import { Sheet, type SheetProps } from '../../ui/sheet/Sheet';

type ShiftTimesSheetProps = Pick<SheetProps, 'title' | 'onClose'> & {
  times: ShiftTimes;
  onChange: (times: ShiftTimes) => void;
  /** Shown below the fields. */
  children?: ReactNode;
};

export function ShiftTimesSheet({
  title,
  times,
  onChange,
  onClose,
  children,
}: ShiftTimesSheetProps): ReactNode {
  const { t } = useLingui();
  const { parseNumber } = useNumberInput();
  const form = useParsedForm({
    defaultValues: getShiftTimeValues(times),
    parsers: { breakMinutes: (text) => parseNumber(text, BREAK_MINUTES_RULE) },
    async onSubmit({ span, breakMinutes }) {
      onChange({ ...span, breakMinutes });
      onClose();
    },
  });

  const requestClose = useGuardedClose(form, onClose);

  return (
    <Sheet
      title={title}
      onClose={requestClose}
      footer={<SubmitButton form={form} label={t`Use these times`} />}
    >
      <ShiftTimeFields fields={form.fields} />
      {children}
    </Sheet>
  );
}
