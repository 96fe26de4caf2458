import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { type WorkerArchiveData, WorkerArchiveForm } from './WorkerArchiveForm';
import { WorkerFallback } from './WorkerFallback';
import { listWorkerEquipment } from '../../database/equipment/listEquipment';
import type { DatabaseContext } from '../../database/transaction';
import { listWorkers } from '../../database/workers/listWorkers';
import type { RouteParams, RouteProps } from '../../routes';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';

async function loadWorkerArchive(
  context: DatabaseContext,
  params: RouteParams['WorkerArchive'],
): Promise<WorkerArchiveData | null> {
  const workerIds = new Set(params.workerIds);
  const workers = (await listWorkers(context)).filter(({ id }) => workerIds.has(id));
  return workers.length > 0
    ? { workers, equipment: await listWorkerEquipment(context, params) }
    : null;
}

export function WorkerArchiveScreen({ route }: RouteProps<'WorkerArchive'>): ReactNode {
  const { t } = useLingui();
  const query = useDatabaseQuery(loadWorkerArchive, route.params);
  const title = t({ message: 'Archive', context: 'verb' });
  if (!query.data) {
    return <WorkerFallback title={title} isForm query={query} />;
  }
  return <WorkerArchiveForm title={title} {...query.data} />;
}
