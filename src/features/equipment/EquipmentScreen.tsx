import { useLingui } from '@lingui/react/macro';
import Drill from 'lucide-react-native/icons/drill';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { EquipmentBrowser } from './EquipmentBrowser';
import { useItemSelection } from './useItemSelection';
import { listEquipment } from '../../database/equipment/listEquipment';
import type { DatabaseContext } from '../../database/transaction';
import { listWorkers } from '../../database/workers/listWorkers';
import type { Equipment, Worker } from '../../domain/records';
import type { RouteProps } from '../../routes';
import { Screen } from '../../ui/screen/Screen';
import { EmptyState } from '../../ui/states/EmptyState';
import { QueryFallback } from '../shared/QueryFallback';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';
import { useEquipmentListItems } from '../shared/useEquipmentListItems';
import { useWorkerDirectory } from '../shared/useWorkerDirectory';

async function loadEquipment(
  context: DatabaseContext,
): Promise<{ items: Equipment[]; workers: Worker[] }> {
  return { items: await listEquipment(context), workers: await listWorkers(context) };
}

export function EquipmentScreen({ navigation, route }: RouteProps<'Equipment'>): ReactNode {
  const { t } = useLingui();
  const query = useDatabaseQuery(loadEquipment);
  const { sortedWorkers } = useWorkerDirectory(query.data?.workers);
  const sortedItems = useEquipmentListItems(query.data?.items, query.data?.workers);
  const selection = useItemSelection(query.data?.items);

  const title = t`Equipment`;
  if (!query.data) {
    return <QueryFallback title={title} query={query} />;
  }
  const addAction = { label: t`Add item`, onPress: () => navigation.navigate('EquipmentForm', {}) };
  if (sortedItems.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={Drill}
          tone="warning"
          title={t`No equipment yet`}
          message={t`Keep track of where each tool is and who is responsible for it.`}
          action={{ ...addAction, icon: Plus }}
        />
      </Screen>
    );
  }
  return (
    <EquipmentBrowser
      title={title}
      items={sortedItems}
      workers={sortedWorkers}
      initialFilter={route.params}
      selection={selection}
      addAction={addAction}
    />
  );
}
