import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HomeData } from './loadHome';
import { countDays, getDayDifference } from '../../domain/dates';
import { useFormatter } from '../../i18n/FormatterProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { ProgressBar } from '../../ui/ProgressBar';
import { SummaryCard } from '../../ui/SummaryCard';
import { SPACING } from '../../ui/theme';
import { useToday } from '../shared/TodayProvider';
import { useDaysLeftLabel } from '../shared/useDaysLeftLabel';

export function PeriodSummary({ data }: { data: HomeData }): ReactNode {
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
      trailingLabel={
        period.status === 'closed' ? t({ message: 'Closed', context: 'period' }) : remainingText
      }
      value={formatMoney(data.earnedThroughToday)}
      figures={[
        { label: t`Advances paid`, value: formatMoney(data.cashAdvanceAmount) },
        { label: t`Net by ${endDate}`, value: formatMoney(data.net) },
        { label: t`Workers`, value: String(data.activeWorkerCount) },
      ]}
    >
      <View style={styles.progress}>
        <ProgressBar
          label={remainingText}
          fraction={1 - dayCount / countDays(period)}
          color="accent"
          trackColor="summaryCardTrack"
        />
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: SPACING.sm } });
