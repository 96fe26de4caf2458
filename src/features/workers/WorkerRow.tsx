import type { ReactNode } from 'react';

import type { WorkerProfile } from '../../domain/workers/workerProfile';
import { useFormatter } from '../../i18n/FormatterProvider';
import { ListRow, type ListRowProps } from '../../ui/list/ListRow';
import { WorkerAvatar } from '../shared/WorkerAvatar';

type WorkerRowProps = Partial<ListRowProps> & { worker: WorkerProfile & { label?: string } };

export function WorkerRow({ worker, ...rowProps }: WorkerRowProps): ReactNode {
  const { formatRate } = useFormatter();
  return (
    <ListRow
      leading={<WorkerAvatar worker={worker} />}
      title={worker.label ?? worker.name}
      subtitle={formatRate(worker.rate)}
      {...rowProps}
    />
  );
}
