import { useLingui } from '@lingui/react/macro';
import Archive from 'lucide-react-native/icons/archive';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { type ReactElement, type ReactNode, useState } from 'react';

import { WorkerRow } from './WorkerRow';
import { WorkerSelection } from './WorkerSelection';
import { getPeriodPayroll } from '../../database/payroll/getPeriodPayroll';
import type { DatabaseContext } from '../../database/transaction';
import { listWorkers } from '../../database/workers/listWorkers';
import type { Money } from '../../domain/money';
import type { Period } from '../../domain/records';
import { searchWorkers } from '../../domain/workers/workerNames';
import type { WorkerProfile } from '../../domain/workers/workerProfile';
import type { RouteProps } from '../../routes';
import { GroupedList } from '../../ui/list/GroupedList';
import { Screen } from '../../ui/screen/Screen';
import { SearchField } from '../../ui/SearchField';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useMenu } from '../../ui/sheet/useMenu';
import { EmptyState } from '../../ui/states/EmptyState';
import { NoMatchState } from '../../ui/states/NoMatchState';
import { NoWorkersState } from '../shared/NoWorkersState';
import { QueryFallback } from '../shared/QueryFallback';
import { useNetValue } from '../shared/useNetValue';
import { usePeriodQuery } from '../shared/usePeriodQuery';
import { useWorkerDirectory } from '../shared/useWorkerDirectory';

type WorkerBalances = { workers: (WorkerProfile & { net: Money | undefined })[] };

async function loadWorkerBalances(
  context: DatabaseContext,
  period: Period,
): Promise<WorkerBalances> {
  const { lines } = await getPeriodPayroll(context, period.id);
  const netByWorker = new Map(lines.map(({ workerId, net }) => [workerId, net]));
  const workers = await listWorkers(context);
  return { workers: workers.map((worker) => ({ ...worker, net: netByWorker.get(worker.id) })) };
}

export function WorkersScreen({ navigation }: RouteProps<'Workers'>): ReactNode {
  const { t } = useLingui();
  const getNetValue = useNetValue();
  const query = usePeriodQuery(loadWorkerBalances);
  const { sortedWorkers } = useWorkerDirectory(query.data?.workers);
  const [searchText, setSearchText] = useState('');
  const [segment, setSegment] = useState<'active' | 'archived'>('active');
  const [isSelecting, setIsSelecting] = useState(false);

  const activeWorkers = sortedWorkers.filter(({ archivedAt }) => archivedAt === null);
  const archivedWorkers = sortedWorkers.filter(({ archivedAt }) => archivedAt !== null);
  const title = t`Workers`;
  const importAction = {
    label: t`Paste a list`,
    onPress: () => navigation.navigate('WorkerImport'),
  };
  const menu = useMenu(title, [
    { ...importAction, icon: ClipboardList },
    activeWorkers.length > 0 && {
      label: t`Archive several`,
      icon: Archive,
      onPress: () => setIsSelecting(true),
    },
  ]);

  if (!query.data) {
    return <QueryFallback title={title} query={query} />;
  }
  if (isSelecting) {
    return <WorkerSelection activeWorkers={activeWorkers} onClose={() => setIsSelecting(false)} />;
  }

  function renderEmptyState(): ReactElement {
    if (searchText.trim()) {
      return <NoMatchState query={searchText} onClear={() => setSearchText('')} />;
    }
    return segment === 'active' ? (
      <NoWorkersState secondaryAction={importAction} />
    ) : (
      <EmptyState
        icon={Archive}
        tone="neutral"
        title={t`No archived workers`}
        message={t`Workers who leave stay here with their history.`}
      />
    );
  }

  return (
    <Screen
      title={title}
      layout="fixed"
      headerAction={menu.openAction}
      addAction={{ label: t`Add worker`, onPress: () => navigation.navigate('WorkerForm', {}) }}
    >
      <SearchField label={t`Search by name or role`} value={searchText} onChange={setSearchText} />
      <SegmentedControl
        value={segment}
        onChange={setSegment}
        options={[
          {
            value: 'active',
            label: `${t({ message: 'Active', context: 'workers' })} · ${activeWorkers.length}`,
          },
          {
            value: 'archived',
            label: `${t({ message: 'Archived', context: 'workers' })} · ${archivedWorkers.length}`,
          },
        ]}
      />
      <GroupedList
        key={segment}
        sections={[
          {
            key: segment,
            items: searchWorkers(
              segment === 'active' ? activeWorkers : archivedWorkers,
              searchText,
            ),
          },
        ]}
        getKey={(worker) => worker.id}
        renderItem={(worker) => (
          <WorkerRow
            worker={worker}
            {...(worker.net !== undefined && getNetValue(worker.net))}
            onPress={() => navigation.navigate('WorkerDetail', { workerId: worker.id })}
          />
        )}
        emptyState={renderEmptyState()}
      />
      {menu.sheet}
    </Screen>
  );
}
