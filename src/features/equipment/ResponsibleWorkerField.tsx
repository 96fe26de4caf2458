import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import type { Worker } from '../../domain/records';
import { listSelectableWorkers } from '../../domain/workers/selectableWorkers';
import { RowCard } from '../../ui/Card';
import { SelectField } from '../../ui/form/SelectField';
import type { FieldBinding } from '../../ui/form/useParsedForm';
import { RadioRow } from '../../ui/list/RadioRow';
import type { Option } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/sheet/Sheet';
import { Text } from '../../ui/Text';
import { useWorkerDirectory } from '../shared/useWorkerDirectory';
import { WorkerPicker } from '../shared/WorkerPicker';

type ResponsibleWorkerFieldProps = {
  field: FieldBinding<string | null>;
  /** All workers. Only active ones are offered. */
  workers: readonly Worker[];
  /** Offered beside "Nobody responsible". */
  extraOptions?: readonly Option<string>[];
};

export function ResponsibleWorkerField({
  field,
  workers,
  extraOptions = [],
}: ResponsibleWorkerFieldProps): ReactNode {
  const { t } = useLingui();
  const { sortedWorkers } = useWorkerDirectory(workers);
  const activeWorkers = listSelectableWorkers(sortedWorkers);
  const label = t`Responsible worker`;
  const options = [...extraOptions, { value: null, label: t`Nobody responsible` }];
  const selection =
    options.find(({ value }) => value === field.value) ??
    sortedWorkers.find(({ id }) => id === field.value);

  function renderPicker(closePicker: () => void): ReactNode {
    const optionRows = (
      <RowCard>
        {options.map((option) => (
          <RadioRow
            key={option.label}
            title={option.label}
            isSelected={option.value === field.value}
            onPress={() => {
              closePicker();
              field.setValue(option.value);
            }}
          />
        ))}
      </RowCard>
    );
    return activeWorkers.length === 0 ? (
      <Sheet title={label} onClose={closePicker}>
        {optionRows}
        <Text color="textMuted" align="center">{t`Workers you add will appear here.`}</Text>
      </Sheet>
    ) : (
      <WorkerPicker
        title={label}
        workers={activeWorkers}
        selectedId={field.value}
        onSelect={field.setValue}
        onClose={closePicker}
        footer={optionRows}
      />
    );
  }

  return (
    <SelectField
      field={field}
      label={label}
      text={selection?.label ?? null}
      renderPicker={renderPicker}
    />
  );
}
