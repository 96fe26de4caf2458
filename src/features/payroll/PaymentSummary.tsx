import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import type { PeriodPayroll } from '../../domain/pay/payroll';
import { useFormatter } from '../../i18n/FormatterProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { BALANCE_LABELS, PERIOD_STATUS_LABELS } from '../../i18n/payLabels';
import { SummaryCard } from '../../ui/SummaryCard';
import { usePeriodLabel } from '../shared/usePeriodLabel';

export function PaymentSummary({ period, lines, totals }: PeriodPayroll): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatter();
  const formatPeriod = usePeriodLabel();
  const payableLines = lines.filter((line) => line.paidAmount > 0 || line.unpaidAmount > 0);
  const workerCount = payableLines.length;
  const paidCount = payableLines.filter((line) => line.unpaidAmount === 0).length;
  return (
    <SummaryCard
      label={joinDetails(t`Still to pay`, formatPeriod(period))}
      trailingLabel={t(PERIOD_STATUS_LABELS[period.status])}
      value={formatMoney(totals.unpaidAmount)}
      figures={[
        { label: t(BALANCE_LABELS.paidAmount), value: formatMoney(totals.paidAmount) },
        { label: t(BALANCE_LABELS.owedAmount), value: formatMoney(totals.owedAmount) },
        { label: t`Workers paid`, value: t`${paidCount} of ${workerCount}` },
      ]}
      progress={{ label: t`Workers paid`, fraction: paidCount / Math.max(1, workerCount) }}
    />
  );
}
