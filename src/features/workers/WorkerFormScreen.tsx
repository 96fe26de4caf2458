import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { loadWorkerForm } from './loadWorkerForm';
import { WorkerFallback } from './WorkerFallback';
import { WorkerForm } from './WorkerForm';
import type { RouteProps } from '../../routes';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';

export function WorkerFormScreen({ navigation, route }: RouteProps<'WorkerForm'>): ReactNode {
  const { t } = useLingui();
  const query = useDatabaseQuery(loadWorkerForm, route.params);
  const title = route.params.workerId ? t`Edit worker` : t`New worker`;
  if (!query.data) {
    return <WorkerFallback title={title} isForm query={query} />;
  }
  return (
    <WorkerForm
      title={title}
      {...query.data}
      onSaved={route.params.opensListOnSave ? () => navigation.replace('Workers') : undefined}
      onOpenImport={() => navigation.replace('WorkerImport')}
      onOpenArchive={(workerId) => navigation.replace('WorkerArchive', { workerIds: [workerId] })}
    />
  );
}
