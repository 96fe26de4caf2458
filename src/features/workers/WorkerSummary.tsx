import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { clampDate } from '../../domain/dates';
import type { PayrollLine } from '../../domain/pay/payroll';
import { getEarnedAmount, ZERO_PAY_TOTALS } from '../../domain/pay/payTotals';
import type { Period } from '../../domain/records';
import { getNearestRate } from '../../domain/workers/rateHistory';
import type { WorkerProfile } from '../../domain/workers/workerProfile';
import { useFormatter } from '../../i18n/FormatterProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { SummaryCard } from '../../ui/SummaryCard';
import { Text } from '../../ui/Text';
import { useToday } from '../shared/TodayProvider';

type WorkerSummaryProps = { worker: WorkerProfile; period: Period; line: PayrollLine | null };

export function WorkerSummary({ worker, period, line }: WorkerSummaryProps): ReactNode {
  const { t } = useLingui();
  const { formatHours, formatMoney, formatRate } = useFormatter();
  const rateDate = clampDate(useToday(), period);
  const totals = line ?? { ...ZERO_PAY_TOTALS, workedMinutes: 0, paidAmount: 0 };
  const isNegative = totals.net < 0;
  return (
    <SummaryCard
      label={joinDetails(t`Balance`, isNegative && t`owes`)}
      trailingLabel={`#${worker.number}`}
      value={formatMoney(totals.net)}
      isNegative={isNegative}
      figures={[
        { label: t`Earned`, value: formatMoney(getEarnedAmount(totals)) },
        { label: t`Advances`, value: formatMoney(totals.advance) },
        { label: t`Hours`, value: formatHours(totals.workedMinutes) },
        ...(totals.paidAmount > 0
          ? [{ label: t`Paid`, value: formatMoney(totals.paidAmount) }]
          : []),
      ]}
    >
      <Text variant="caption" color="summaryCardMuted">
        {joinDetails(worker.role, formatRate(getNearestRate(worker.rates, rateDate)))}
      </Text>
    </SummaryCard>
  );
}
