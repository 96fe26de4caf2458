import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import type { PeriodSummary } from '../../database/payroll/summarizePeriods';
import { getLocalDate } from '../../domain/clock';
import { getDayDifference } from '../../domain/dates';
import { useFormatter } from '../../i18n/FormatterProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { PERIOD_STATUS_LABELS } from '../../i18n/payLabels';
import { useServices } from '../../services/ServicesContext';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/list/ListRow';
import { useToday } from '../shared/TodayProvider';
import { useDaysLeftLabel } from '../shared/useDaysLeftLabel';

export function JournalRow({ period }: { period: PeriodSummary }): ReactNode {
  const { t } = useLingui();
  const { formatDate, formatDateRange, formatMoney } = useFormatter();
  const { clock } = useServices();
  const navigation = useNavigation();
  const today = useToday();
  const formatDaysLeft = useDaysLeftLabel();
  const { closedAt, net, workerCount, unpaidWorkerCount, owedAmount } = period;
  const isOpen = period.status === 'open';

  function describeStatus(): string {
    if (closedAt !== null) {
      const date = formatDate(getLocalDate(clock, closedAt));
      return t`Closed ${date}`;
    }
    const status = t(PERIOD_STATUS_LABELS.open);
    if (today < period.startDate) {
      return joinDetails(status, t`Not started`);
    }
    const dayCount = getDayDifference(today, period.endDate);
    return joinDetails(status, dayCount < 0 ? t`Ready to close` : formatDaysLeft(dayCount));
  }

  function getCaption(): { text: string; color?: 'warning' | 'danger' } {
    if (isOpen || workerCount === 0) {
      return { text: t`${plural(workerCount, { one: '# worker', other: '# workers' })}` };
    }
    if (unpaidWorkerCount > 0) {
      return {
        text: t`${plural(unpaidWorkerCount, { one: '# not paid yet', other: '# not paid yet' })}`,
        color: 'warning',
      };
    }
    const amount = formatMoney(owedAmount);
    return owedAmount > 0 ? { text: t`Owed ${amount}`, color: 'danger' } : { text: t`All paid` };
  }

  const caption = getCaption();
  return (
    <ListRow
      leading={isOpen ? <IconTile icon={BookOpen} tone="primary" /> : <IconTile icon={Lock} />}
      title={formatDateRange(period)}
      subtitle={describeStatus()}
      value={formatMoney(net)}
      valueColor={net < 0 ? 'danger' : 'text'}
      valueCaption={caption.text}
      valueCaptionColor={caption.color ?? 'textMuted'}
      onPress={() => navigation.navigate('PeriodDetail', { periodId: period.id })}
    />
  );
}
