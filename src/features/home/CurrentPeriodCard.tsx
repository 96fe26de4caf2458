import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import type { HomeData } from './loadHome';
import { countDays, getDayDifference } from '../../domain/dates';
import { useFormatter } from '../../i18n/FormatterProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { PERIOD_STATUS_LABELS } from '../../i18n/payLabels';
import { SummaryCard } from '../../ui/SummaryCard';
import { useToday } from '../shared/TodayProvider';
import { useDaysLeftLabel } from '../shared/useDaysLeftLabel';

export function CurrentPeriodCard({ data }: { data: HomeData }): ReactNode {
  const { t } = useLingui();
  const { formatMoney, formatDate, formatDateRange } = useFormatter();
  const formatDaysLeft = useDaysLeftLabel();
  const { period } = data;
  const dayCount = Math.max(0, getDayDifference(useToday(), period.endDate));
  const remainingText = formatDaysLeft(dayCount);
  const endDate = formatDate(period.endDate);
  return (
    <SummaryCard
      label={joinDetails(t`Earned so far`, formatDateRange(period))}
      trailingLabel={period.status === 'closed' ? t(PERIOD_STATUS_LABELS.closed) : remainingText}
      value={formatMoney(data.earnedThroughToday)}
      figures={[
        { label: t`Advances paid`, value: formatMoney(data.cashAdvanceAmount) },
        { label: t`Net by ${endDate}`, value: formatMoney(data.net) },
        { label: t`Workers`, value: String(data.activeWorkerCount) },
      ]}
      progress={{ label: remainingText, fraction: 1 - dayCount / countDays(period) }}
    />
  );
}
