import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { WorkTypeForm } from './WorkTypeForm';
import { listWorkTypes } from '../../database/workTypes/listWorkTypes';
import type { RouteProps } from '../../routes';
import { QueryFallback } from '../shared/QueryFallback';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';

export function WorkTypeFormScreen({ route }: RouteProps<'WorkTypeForm'>): ReactNode {
  const { t } = useLingui();
  const { workTypeId } = route.params;
  const query = useDatabaseQuery(listWorkTypes);
  const title = workTypeId ? t`Edit work type` : t`New work type`;
  if (!query.data) {
    return <QueryFallback title={title} isForm query={query} />;
  }
  const workType = query.data.find(({ id }) => id === workTypeId) ?? null;
  return <WorkTypeForm title={title} workType={workType} />;
}
