import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useMemo } from 'react';

import { EarningsChart } from './EarningsChart';
import { JournalRow } from './JournalRow';
import { listJournalPeriods, selectChartPeriods } from '../../database/payroll/listJournalPeriods';
import type { PeriodSummary } from '../../database/payroll/summarizePeriods';
import { groupBy } from '../../domain/collections';
import { getDateParts } from '../../domain/dates';
import { GroupedList, type ListSection } from '../../ui/list/GroupedList';
import { Screen } from '../../ui/screen/Screen';
import { NoWorkersState } from '../shared/NoWorkersState';
import { QueryFallback } from '../shared/QueryFallback';
import { useToday } from '../shared/TodayProvider';
import { useExportMenu } from '../shared/useExportMenu';
import { usePagedQuery } from '../shared/usePagedQuery';

function groupByYear(periods: readonly PeriodSummary[]): ListSection<PeriodSummary>[] {
  const periodsByYear = groupBy(periods, ({ endDate }) => String(getDateParts(endDate).year));
  return [...periodsByYear].map(([year, items]) => ({ key: year, header: { title: year }, items }));
}

export function PayrollJournalScreen(): ReactNode {
  const { t } = useLingui();
  const periodsQuery = usePagedQuery(listJournalPeriods, {});
  const today = useToday();
  const exportMenu = useExportMenu(null);
  const periods = periodsQuery.data;
  const sections = useMemo(() => groupByYear(periods ?? []), [periods]);

  const title = t`Payroll journal`;
  if (!periods) {
    return <QueryFallback title={title} query={periodsQuery} />;
  }
  if (periods.length === 1 && periods[0]?.status === 'open' && periods[0].workerCount === 0) {
    return (
      <Screen title={title}>
        <NoWorkersState title={t`No payroll yet`} />
      </Screen>
    );
  }
  return (
    <Screen title={title} layout="fixed" headerAction={exportMenu.openAction}>
      <GroupedList
        header={<EarningsChart periods={selectChartPeriods(periods, today)} />}
        sections={sections}
        getKey={(period) => period.id}
        renderItem={(period) => <JournalRow period={period} />}
        onEndReached={periodsQuery.loadNextPage}
      />
      {exportMenu.sheet}
    </Screen>
  );
}
