import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { type WorkerImportData, WorkerImportForm } from './WorkerImportForm';
import type { DatabaseContext } from '../../database/transaction';
import { getNewWorkerDefaults } from '../../database/workers/getNewWorkerDefaults';
import { listWorkerNames } from '../../database/workers/listWorkerNames';
import { QueryFallback } from '../shared/QueryFallback';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';

async function loadWorkerImport(context: DatabaseContext): Promise<WorkerImportData> {
  return {
    existingNames: (await listWorkerNames(context)).map(({ name }) => name),
    defaults: await getNewWorkerDefaults(context),
  };
}

export function WorkerImportScreen(): ReactNode {
  const { t } = useLingui();
  const query = useDatabaseQuery(loadWorkerImport);
  const title = t`Paste a list`;
  if (!query.data) {
    return <QueryFallback title={title} isForm query={query} />;
  }
  return <WorkerImportForm title={title} {...query.data} />;
}
