import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { formatWorkerNames } from './formatWorkerNames';
import type { WorkerBalance } from './useWorkerBalances';
import { WorkerBalancePicker } from './WorkerBalancePicker';
import { SelectField } from '../../ui/form/SelectField';
import type { FieldBinding } from '../../ui/form/useParsedForm';

type WorkersFieldProps = {
  field: FieldBinding<readonly string[]>;
  workers: readonly WorkerBalance[];
  selectedWorkers: readonly WorkerBalance[];
  allowsMultiple: boolean;
};

export function WorkersField({
  field,
  workers,
  selectedWorkers,
  allowsMultiple,
}: WorkersFieldProps): ReactNode {
  const { t } = useLingui();
  const workerCount = selectedWorkers.length;
  const texts =
    workerCount > 1
      ? {
          label: t`Workers`,
          text: t`${plural(workerCount, { one: '# worker', other: '# workers' })}`,
          hint: formatWorkerNames(selectedWorkers),
        }
      : { label: t`Worker`, text: selectedWorkers[0]?.label ?? null };
  return (
    <SelectField
      {...texts}
      field={field}
      placeholder={t`Choose one or several`}
      renderPicker={(closePicker) => (
        <WorkerBalancePicker
          workers={workers}
          selectedIds={field.value}
          allowsMultiple={allowsMultiple && workers.length > 1}
          onChange={field.setValue}
          onClose={closePicker}
        />
      )}
    />
  );
}
