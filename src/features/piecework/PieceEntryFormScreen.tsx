import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { PieceEntryForm, type PieceEntryFormData } from './PieceEntryForm';
import { getLastWorkType } from '../../database/piecework/getLastWorkType';
import { getPieceEntry } from '../../database/piecework/getPieceEntry';
import type { DatabaseContext } from '../../database/transaction';
import { listWorkers } from '../../database/workers/listWorkers';
import { listWorkTypes } from '../../database/workTypes/listWorkTypes';
import {
  findOnlyActiveWorkerId,
  hasSelectableWorker,
} from '../../domain/workers/selectableWorkers';
import type { RouteParams, RouteProps } from '../../routes';
import { NoWorkersFormScreen } from '../shared/NoWorkersFormScreen';
import { QueryFallback } from '../shared/QueryFallback';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';

async function loadPieceEntryForm(
  context: DatabaseContext,
  params: RouteParams['PieceEntryForm'],
): Promise<PieceEntryFormData> {
  const workers = await listWorkers(context);
  const entry = params.pieceEntryId ? await getPieceEntry(context, params.pieceEntryId) : null;
  const workerId = entry?.workerId ?? params.workerId ?? findOnlyActiveWorkerId(workers);
  const workTypes = (await listWorkTypes(context)).filter(
    ({ id, archivedAt }) => archivedAt === null || id === entry?.workTypeId,
  );
  const workType =
    workTypes.find(({ id }) => id === entry?.workTypeId) ??
    (await getLastWorkType(context, workerId));
  return { workers, workTypes, entry, workerId, workType, date: entry?.date ?? params.date };
}

export function PieceEntryFormScreen({ route }: RouteProps<'PieceEntryForm'>): ReactNode {
  const { t } = useLingui();
  const query = useDatabaseQuery(loadPieceEntryForm, route.params);
  const title = route.params.pieceEntryId ? t`Edit piecework` : t`New piecework`;
  if (!query.data) {
    return <QueryFallback title={title} isForm query={query} />;
  }
  if (!hasSelectableWorker(query.data)) {
    return <NoWorkersFormScreen title={title} />;
  }
  return <PieceEntryForm title={title} {...query.data} />;
}
