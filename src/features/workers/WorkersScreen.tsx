import { useLingui } from '@lingui/react/macro';
import Archive from 'lucide-react-native/icons/archive';
import { type ReactElement, type ReactNode, useState } from 'react';

import { getPeriodPayroll } from '../../database/payroll/getPeriodPayroll';
import type { DatabaseContext } from '../../database/transaction';
import { listWorkers } from '../../database/workers/listWorkers';
import type { Money } from '../../domain/money';
import type { Period } from '../../domain/records';
import { searchWorkers } from '../../domain/workers/workerNames';
import type { WorkerProfile } from '../../domain/workers/workerProfile';
import { useFormatter } from '../../i18n/FormatterProvider';
import type { RouteProps } from '../../routes';
import { GroupedList } from '../../ui/list/GroupedList';
import { ListRow } from '../../ui/list/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { SearchField } from '../../ui/SearchField';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { EmptyState } from '../../ui/states/EmptyState';
import { NoMatchState } from '../../ui/states/NoMatchState';
import { NoWorkersState } from '../shared/NoWorkersState';
import { QueryFallback } from '../shared/QueryFallback';
import { useNetValue } from '../shared/useNetValue';
import { usePeriodQuery } from '../shared/usePeriodQuery';
import { useWorkerDirectory } from '../shared/useWorkerDirectory';
import { WorkerAvatar } from '../shared/WorkerAvatar';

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
  const { formatRate } = useFormatter();
  const getNetValue = useNetValue();
  const query = usePeriodQuery(loadWorkerBalances);
  const { sortedWorkers } = useWorkerDirectory(query.data?.workers);
  const [searchText, setSearchText] = useState('');
  const [segment, setSegment] = useState<'active' | 'archived'>('active');

  const title = t`Workers`;
  if (!query.data) {
    return <QueryFallback title={title} query={query} />;
  }

  const activeWorkers = sortedWorkers.filter(({ archivedAt }) => archivedAt === null);
  const archivedWorkers = sortedWorkers.filter(({ archivedAt }) => archivedAt !== null);

  function renderEmptyState(): ReactElement {
    if (searchText.trim()) {
      return <NoMatchState query={searchText} onClear={() => setSearchText('')} />;
    }
    return segment === 'active' ? (
      <NoWorkersState />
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
          <ListRow
            leading={<WorkerAvatar worker={worker} />}
            title={worker.label}
            subtitle={formatRate(worker.rate)}
            {...(worker.net !== undefined && getNetValue(worker.net))}
            onPress={() => navigation.navigate('WorkerDetail', { workerId: worker.id })}
          />
        )}
        emptyState={renderEmptyState()}
      />
    </Screen>
  );
}
