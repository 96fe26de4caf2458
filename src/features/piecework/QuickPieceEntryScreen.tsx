import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { NoWorkTypesState } from './NoWorkTypesState';
import { QuickPieceEntry, type QuickPieceEntryData } from './QuickPieceEntry';
import { getLastWorkType } from '../../database/piecework/getLastWorkType';
import { listRecentWorkTypes } from '../../database/piecework/listRecentWorkTypes';
import type { DatabaseContext } from '../../database/transaction';
import { listWorkers } from '../../database/workers/listWorkers';
import { getToday } from '../../domain/clock';
import {
  findOnlyActiveWorkerId,
  hasSelectableWorker,
} from '../../domain/workers/selectableWorkers';
import type { RouteParams, RouteProps } from '../../routes';
import { Screen } from '../../ui/screen/Screen';
import { NoWorkersFormScreen } from '../shared/NoWorkersFormScreen';
import { QueryFallback } from '../shared/QueryFallback';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';

async function loadQuickPieceEntry(
  context: DatabaseContext,
  params: RouteParams['QuickPieceEntry'],
): Promise<QuickPieceEntryData> {
  const workers = await listWorkers(context);
  const workerId = params.workerId ?? findOnlyActiveWorkerId(workers);
  return {
    workers,
    workTypes: await listRecentWorkTypes(context, null),
    initialSelection: {
      mode: workerId ? 'fixedWorker' : 'fixedWorkType',
      workerId,
      workType: workerId ? null : await getLastWorkType(context, null),
      date: params.date === getToday(context.clock) ? null : (params.date ?? null),
    },
  };
}

export function QuickPieceEntryScreen({ route }: RouteProps<'QuickPieceEntry'>): ReactNode {
  const { t } = useLingui();
  const query = useDatabaseQuery(loadQuickPieceEntry, route.params);
  const title = t`Tally`;
  if (!query.data) {
    return <QueryFallback title={title} isForm query={query} />;
  }
  const { workers, workTypes, initialSelection } = query.data;
  if (!hasSelectableWorker({ workers, workerId: initialSelection.workerId })) {
    return <NoWorkersFormScreen title={title} />;
  }
  if (workTypes.length === 0) {
    return (
      <Screen title={title} isForm>
        <NoWorkTypesState />
      </Screen>
    );
  }
  return <QuickPieceEntry title={title} {...query.data} />;
}
