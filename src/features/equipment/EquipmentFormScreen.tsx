import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { EquipmentForm, type EquipmentFormData } from './EquipmentForm';
import { requireRecord } from '../../database/entries/requireRecord';
import { getEquipment } from '../../database/equipment/getEquipment';
import { listLocations } from '../../database/equipment/listLocations';
import { suggestNextCode } from '../../database/equipment/suggestNextCode';
import type { DatabaseContext } from '../../database/transaction';
import { listWorkers } from '../../database/workers/listWorkers';
import type { RouteParams, RouteProps } from '../../routes';
import { QueryFallback } from '../shared/QueryFallback';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';

async function loadEquipmentForm(
  context: DatabaseContext,
  { equipmentId }: RouteParams['EquipmentForm'],
): Promise<EquipmentFormData> {
  const item = equipmentId ? requireRecord(await getEquipment(context, { equipmentId })) : null;
  return {
    item,
    code: item?.code ?? (await suggestNextCode(context)),
    locations: await listLocations(context),
    workers: await listWorkers(context),
  };
}

export function EquipmentFormScreen({ route }: RouteProps<'EquipmentForm'>): ReactNode {
  const { t } = useLingui();
  const query = useDatabaseQuery(loadEquipmentForm, route.params);
  const title = route.params.equipmentId ? t`Edit item` : t`New item`;
  if (!query.data) {
    return <QueryFallback title={title} isForm query={query} />;
  }
  return <EquipmentForm title={title} {...query.data} />;
}
