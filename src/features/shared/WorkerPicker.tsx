import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import type { Labeled } from './useWorkerDirectory';
import { WorkerAvatar } from './WorkerAvatar';
import type { Worker } from '../../domain/records';
import { searchWorkers } from '../../domain/workers/workerNames';
import { joinDetails } from '../../i18n/joinDetails';
import { RadioRow } from '../../ui/list/RadioRow';
import { SearchSheet } from '../../ui/sheet/SearchSheet';
import type { SheetProps } from '../../ui/sheet/Sheet';

type WorkerPickerProps = Pick<SheetProps, 'title' | 'onClose' | 'footer'> & {
  workers: readonly Labeled<Worker>[];
  selectedId: string | null;
  onSelect: (workerId: string) => void;
};

export function WorkerPicker({
  workers,
  selectedId,
  onSelect,
  ...sheetProps
}: WorkerPickerProps): ReactNode {
  const { t } = useLingui();
  return (
    <SearchSheet
      {...sheetProps}
      searchLabel={t`Search by name or role`}
      findItems={(query) => searchWorkers(workers, query)}
      renderItem={(worker) => (
        <RadioRow
          leading={<WorkerAvatar worker={worker} />}
          title={worker.name}
          subtitle={joinDetails(`#${worker.number}`, worker.role)}
          isSelected={worker.id === selectedId}
          onPress={() => {
            sheetProps.onClose();
            onSelect(worker.id);
          }}
        />
      )}
    />
  );
}
