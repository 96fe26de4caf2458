import { useLingui } from '@lingui/react/macro';
import Archive from 'lucide-react-native/icons/archive';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

import { loadWorkerPeriod } from './loadWorkerPeriod';
import { useWorkerMenu } from './useWorkerMenu';
import { WorkerEntryList } from './WorkerEntryList';
import { WorkerEquipment } from './WorkerEquipment';
import { WorkerFallback } from './WorkerFallback';
import { WorkerQuickActions } from './WorkerQuickActions';
import { WorkerSummary } from './WorkerSummary';
import { useFormatter } from '../../i18n/FormatterProvider';
import type { RouteProps } from '../../routes';
import { Banner } from '../../ui/Banner';
import { Screen } from '../../ui/screen/Screen';
import { PeriodStepper } from '../shared/PeriodStepper';
import { usePeriodQuery } from '../shared/usePeriodQuery';

export function WorkerDetailScreen({ route }: RouteProps<'WorkerDetail'>): ReactNode {
  const { t } = useLingui();
  const { formatDate } = useFormatter();
  const query = usePeriodQuery(loadWorkerPeriod, route.params.date, route.params.workerId);
  const menu = useWorkerMenu(query.data?.worker ?? null);
  if (!query.data?.worker) {
    return <WorkerFallback title={t`Worker`} query={query} />;
  }

  const { worker, line, entries, equipment, position } = query.data;
  const date = worker.endDate && formatDate(worker.endDate, 'withYear');
  return (
    <Screen title={worker.name} layout="fixed" headerAction={menu.openAction}>
      <WorkerEntryList
        entries={entries}
        header={
          <>
            <PeriodStepper position={position} onSelectDate={query.selectDate} />
            <WorkerSummary worker={worker} period={position.period} line={line} />
            {!!date && (
              <Banner tone="warning" icon={Archive} message={t`Last working day: ${date}`} />
            )}
            <WorkerQuickActions
              worker={worker}
              entryDate={query.entryDate}
              payslipPeriodId={line && position.period.id}
            />
            {!!worker.phoneNote && (
              <Banner tone="neutral" icon={Phone} message={worker.phoneNote} />
            )}
            <WorkerEquipment worker={worker} items={equipment} />
          </>
        }
      />
      {menu.sheet}
    </Screen>
  );
}
