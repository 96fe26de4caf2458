import { type ReactNode, useState } from 'react';

import { FieldLayout } from './FieldLayout';
import { SelectBox } from './SelectBox';
import { useFormatter } from '../../i18n/FormatterProvider';
import { useServices } from '../../services/ServicesContext';

type TimeInputProps = {
  label: string;
  /** Minutes from midnight. */
  value: number;
  onChange: (value: number) => void;
  isInvalid?: boolean;
};

/** Times are valid or invalid as a pair, so the parent shows the error. */
export function TimeInput({ label, value, onChange, isInvalid }: TimeInputProps): ReactNode {
  const { TimePicker } = useServices();
  const { formatTime } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldLayout label={label}>
      <SelectBox
        label={label}
        text={formatTime(value)}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimePicker
          title={label}
          value={value}
          onCancel={() => setIsOpen(false)}
          onConfirm={(minuteOfDay) => {
            setIsOpen(false);
            onChange(minuteOfDay);
          }}
        />
      )}
    </FieldLayout>
  );
}
