import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { ShiftForm, type ShiftFormData } from './ShiftForm';
import { getLastShift, getShift } from '../../database/shifts/getShift';
import type { DatabaseContext } from '../../database/transaction';
import { listWorkers } from '../../database/workers/listWorkers';
import {
  findOnlyActiveWorkerId,
  hasSelectableWorker,
} from '../../domain/workers/selectableWorkers';
import type { RouteParams, RouteProps } from '../../routes';
import { NoWorkersFormScreen } from '../shared/NoWorkersFormScreen';
import { QueryFallback } from '../shared/QueryFallback';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';

async function loadShiftForm(
  context: DatabaseContext,
  params: RouteParams['ShiftForm'],
): Promise<ShiftFormData> {
  const workers = await listWorkers(context);
  const shift = params.shiftId ? await getShift(context, params.shiftId) : null;
  const workerId = shift?.workerId ?? params.workerId ?? findOnlyActiveWorkerId(workers);
  const times = shift ?? (workerId ? await getLastShift(context, workerId) : null);
  return { workers, shift, workerId, times, date: shift?.date ?? params.date };
}

export function ShiftFormScreen({ route }: RouteProps<'ShiftForm'>): ReactNode {
  const { t } = useLingui();
  const query = useDatabaseQuery(loadShiftForm, route.params);
  const title = route.params.shiftId ? t`Edit shift` : t`New shift`;
  if (!query.data) {
    return <QueryFallback title={title} isForm query={query} />;
  }
  if (!hasSelectableWorker(query.data)) {
    return <NoWorkersFormScreen title={title} />;
  }
  return <ShiftForm title={title} {...query.data} />;
}
