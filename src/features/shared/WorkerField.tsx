import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { useWorkerDirectory } from './useWorkerDirectory';
import { WorkerPicker } from './WorkerPicker';
import type { Worker } from '../../domain/records';
import { listSelectableWorkers } from '../../domain/workers/selectableWorkers';
import { SelectField } from '../../ui/form/SelectField';
import type { FieldBinding } from '../../ui/form/useParsedForm';

type WorkerFieldProps = {
  field: FieldBinding<string | null>;
  /** All workers. An archived one is offered only while selected. */
  workers: readonly Worker[];
  onSelect?: (workerId: string) => void;
};

export function WorkerField({ field, workers, onSelect }: WorkerFieldProps): ReactNode {
  const { t } = useLingui();
  const { sortedWorkers, getWorker } = useWorkerDirectory(workers);
  return (
    <SelectField
      field={field}
      label={t`Worker`}
      placeholder={t`Choose a worker`}
      text={field.value && getWorker(field.value).label}
      renderPicker={(closePicker) => (
        <WorkerPicker
          title={t`Choose a worker`}
          workers={listSelectableWorkers(sortedWorkers, field.value)}
          selectedId={field.value}
          onClose={closePicker}
          onSelect={(workerId) => {
            field.setValue(workerId);
            onSelect?.(workerId);
          }}
        />
      )}
    />
  );
}
