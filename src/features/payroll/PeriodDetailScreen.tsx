import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { PeriodActions } from './PeriodActions';
import { PeriodOverview } from './PeriodOverview';
import { PeriodTable } from './PeriodTable';
import { RemovedPeriodScreen } from './RemovedPeriodScreen';
import { getPeriodDetail } from '../../database/payroll/getPeriodDetail';
import { getNearestPeriod } from '../../database/periods/getPeriod';
import type { CalendarDate } from '../../domain/dates';
import { useFormatter } from '../../i18n/FormatterProvider';
import type { RouteProps } from '../../routes';
import { Screen } from '../../ui/screen/Screen';
import { NoWorkersState } from '../shared/NoWorkersState';
import { QueryFallback } from '../shared/QueryFallback';
import { useDatabaseContext } from '../shared/StorageContext';
import { useToday } from '../shared/TodayProvider';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';
import { useExportMenu } from '../shared/useExportMenu';
import { useFeedback } from '../shared/useFeedback';

export function PeriodDetailScreen({ navigation, route }: RouteProps<'PeriodDetail'>): ReactNode {
  const { t } = useLingui();
  const { formatDateRange } = useFormatter();
  const context = useDatabaseContext();
  const today = useToday();
  const { runAction } = useFeedback();
  const query = useDatabaseQuery(getPeriodDetail, route.params.periodId);
  const detail = query.data;
  const exportMenu = useExportMenu(detail?.period ?? null);

  function selectDate(date: CalendarDate): void {
    void runAction(
      async () => navigation.setParams({ periodId: (await getNearestPeriod(context, date)).id }),
      t`Could not load your records`,
    );
  }

  if (detail === undefined) {
    return <QueryFallback title={t`Pay period`} query={query} />;
  }
  if (detail === null) {
    return <RemovedPeriodScreen title={t`Pay period`} />;
  }

  const title = formatDateRange(detail.period, 'withYear');
  const overview = <PeriodOverview detail={detail} onSelectDate={selectDate} />;
  const actions = <PeriodActions payroll={detail} />;
  if (detail.lines.length === 0) {
    // Closing an empty period early would only block the entries that are still to come.
    const hasActions = detail.period.status === 'closed' || detail.period.endDate < today;
    return (
      <Screen title={title} footer={hasActions && actions}>
        {overview}
        <NoWorkersState title={t`No workers in this period`} />
      </Screen>
    );
  }
  return (
    <Screen title={title} layout="fixed" headerAction={exportMenu.openAction} footer={actions}>
      <PeriodTable payroll={detail} header={overview} />
      {exportMenu.sheet}
    </Screen>
  );
}
