import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { MoveForm, type MoveFormData } from './MoveForm';
import { listEquipmentByIds } from '../../database/equipment/listEquipment';
import { listLocations } from '../../database/equipment/listLocations';
import type { DatabaseContext } from '../../database/transaction';
import { listWorkers } from '../../database/workers/listWorkers';
import type { RouteParams, RouteProps } from '../../routes';
import { QueryFallback } from '../shared/QueryFallback';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';

async function loadMoveForm(
  context: DatabaseContext,
  params: RouteParams['EquipmentMove'],
): Promise<MoveFormData> {
  return {
    items: await listEquipmentByIds(context, params),
    locations: await listLocations(context),
    workers: await listWorkers(context),
  };
}

export function EquipmentMoveScreen({ route }: RouteProps<'EquipmentMove'>): ReactNode {
  const { t } = useLingui();
  const query = useDatabaseQuery(loadMoveForm, route.params);
  const title = t`Move / hand over`;
  if (!query.data) {
    return <QueryFallback title={title} isForm query={query} />;
  }
  return <MoveForm title={title} {...query.data} />;
}
