import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { formatWorkerNames } from './formatWorkerNames';
import type { WorkerBalance } from './useWorkerBalances';
import type { CalendarDate } from '../../domain/dates';
import type { Money } from '../../domain/money';
import { getSignedAmount } from '../../domain/pay/payTotals';
import type { MoneyAdjustmentKind } from '../../domain/records';
import { useFormatter } from '../../i18n/FormatterProvider';
import { Banner } from '../../ui/Banner';
import { ResultCard } from '../../ui/form/ResultCard';
import { ENTRY_ICONS } from '../shared/entryIcons';

type AmountPreviewProps = {
  kind: MoneyAdjustmentKind;
  date: CalendarDate;
  /** Per worker; null while the typed amount is invalid. */
  amount: Money | null;
  workers: readonly WorkerBalance[];
};

/** Shows one worker's resulting balance or several workers' total, and who would owe money. */
export function AmountPreview({ kind, date, amount, workers }: AmountPreviewProps): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatter();
  const netChange = getSignedAmount({ kind, date, amount: amount ?? 0, reason: null });
  const debtors = workers.filter(({ net }) => net !== null && net + netChange < 0);
  const debtorCount = debtors.length;
  const names = formatWorkerNames(debtors);

  function renderTotal(): ReactNode {
    return (
      <ResultCard
        {...ENTRY_ICONS[kind]}
        title={kind === 'advance' ? t`Cash total` : t`Total`}
        subtitle={amount === null ? null : `${workers.length} × ${formatMoney(amount)}`}
        value={amount === null ? null : formatMoney(workers.length * amount)}
      />
    );
  }

  function renderBalance(net: Money | null): ReactNode {
    if (net === null) {
      return null;
    }
    const operator = netChange < 0 ? '−' : '+';
    return (
      <ResultCard
        {...ENTRY_ICONS[kind]}
        title={amount === null ? t`Balance` : t`New balance`}
        subtitle={amount === null ? null : `${formatMoney(net)} ${operator} ${formatMoney(amount)}`}
        value={formatMoney(net + netChange)}
      />
    );
  }

  return (
    <>
      {workers.length > 1 ? renderTotal() : renderBalance(workers[0]?.net ?? null)}
      {netChange < 0 && debtorCount > 0 && (
        <Banner
          tone="warning"
          message={t`${plural(debtorCount, { one: `# worker will owe money: ${names}`, other: `# workers will owe money: ${names}` })}`}
        />
      )}
    </>
  );
}
