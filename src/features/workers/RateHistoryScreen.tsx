import { useLingui } from '@lingui/react/macro';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';

import { RATE_DELETION } from './rateDeletion';
import { WorkerFallback } from './WorkerFallback';
import { WorkerRow } from './WorkerRow';
import { getWorker } from '../../database/workers/getWorker';
import { findRateOn } from '../../domain/pay/findRateOn';
import type { Rate } from '../../domain/records';
import { useFormatter } from '../../i18n/FormatterProvider';
import type { RouteProps } from '../../routes';
import { RowCard } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { DeletableRow } from '../../ui/list/DeletableRow';
import { GroupedList } from '../../ui/list/GroupedList';
import { Screen } from '../../ui/screen/Screen';
import { useToday } from '../shared/TodayProvider';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';
import { useUndoableDelete } from '../shared/useUndoableDelete';

export function RateHistoryScreen({ navigation, route }: RouteProps<'RateHistory'>): ReactNode {
  const { t } = useLingui();
  const { formatDate, formatDateRange, formatRate } = useFormatter();
  const today = useToday();
  const deleteRate = useUndoableDelete(RATE_DELETION);
  const { workerId } = route.params;
  const query = useDatabaseQuery(getWorker, { workerId });

  const title = t`Rate history`;
  const worker = query.data;
  if (!worker) {
    return <WorkerFallback title={title} query={query} />;
  }
  const currentRate = findRateOn(worker.rates, today);

  function renderRate(rate: Rate): ReactNode {
    const { id: rateId, startDate, endDate } = rate;
    const isCurrent = rate === currentRate;
    const date = formatDate(startDate, 'withYear');
    return (
      <DeletableRow
        leading={<IconTile icon={Banknote} tone={isCurrent ? 'primary' : 'neutral'} />}
        title={formatRate(rate)}
        subtitle={endDate ? formatDateRange({ startDate, endDate }, 'withYear') : t`From ${date}`}
        badge={
          isCurrent
            ? { label: t({ message: 'Current', context: 'rate' }), tone: 'primary' }
            : undefined
        }
        onPress={() => navigation.navigate('RateForm', { workerId, rateId })}
        onDelete={() => deleteRate({ workerId, rateId })}
      />
    );
  }

  const addAction = {
    label: t`Change rate`,
    onPress: () => navigation.navigate('RateForm', { workerId }),
  };
  return (
    <Screen
      title={title}
      layout="fixed"
      addAction={worker.anonymizedAt === null ? addAction : undefined}
    >
      <GroupedList
        header={
          <RowCard>
            <WorkerRow worker={worker} subtitle={worker.role} />
          </RowCard>
        }
        sections={[
          {
            key: 'rates',
            header: { title: t`Rates`, caption: t`Each day is paid at the rate for that date.` },
            items: [...worker.rates].reverse(),
          },
        ]}
        getKey={(rate) => rate.id}
        renderItem={renderRate}
      />
    </Screen>
  );
}
