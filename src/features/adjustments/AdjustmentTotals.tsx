import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import type { AbsenceGroup } from '../../domain/absences/groupAbsences';
import { sumBy } from '../../domain/money';
import {
  ABSENCE_KINDS,
  type MoneyAdjustment,
  type MoneyAdjustmentKind,
} from '../../domain/records';
import { useFormatter } from '../../i18n/FormatterProvider';
import { ABSENCE_KIND_LABELS } from '../../i18n/labels';
import { CARRIED_DEBT_LABEL } from '../../i18n/payLabels';
import { SummaryCard } from '../../ui/SummaryCard';

type AmountTotalsProps = { kind: MoneyAdjustmentKind; adjustments: readonly MoneyAdjustment[] };

/** No cash was paid for a carried debt, so it is totaled separately. */
export function AmountTotals({ kind, adjustments }: AmountTotalsProps): ReactNode {
  const { t } = useLingui();
  const { formatDecimal, formatMoney } = useFormatter();
  const labels = { bonus: t`Bonuses`, fine: t`Fines`, advance: t`Advances paid` };
  const totalAmount = sumBy(adjustments, ({ amount }) => amount);
  const carriedAmount = sumBy(adjustments, ({ amount, sourcePeriodId }) =>
    sourcePeriodId === null ? 0 : amount,
  );
  const workerCount = new Set(adjustments.map(({ workerId }) => workerId)).size;
  return (
    <SummaryCard
      label={labels[kind]}
      value={formatMoney(totalAmount - carriedAmount)}
      figures={[
        { label: t`Entries`, value: formatDecimal(adjustments.length, 0) },
        { label: t`Workers`, value: formatDecimal(workerCount, 0) },
        ...(carriedAmount > 0
          ? [{ label: t(CARRIED_DEBT_LABEL), value: formatMoney(carriedAmount) }]
          : []),
      ]}
    />
  );
}

export function AbsenceTotals({ absences }: { absences: readonly AbsenceGroup[] }): ReactNode {
  const { t } = useLingui();
  const { formatDays } = useFormatter();
  const formatTotal = (groups: readonly AbsenceGroup[]): string =>
    formatDays(sumBy(groups, ({ dayTenths }) => dayTenths));
  return (
    <SummaryCard
      label={t`Absences`}
      value={formatTotal(absences)}
      figures={ABSENCE_KINDS.map((kind) => ({
        label: t(ABSENCE_KIND_LABELS[kind]),
        value: formatTotal(absences.filter((absence) => absence.kind === kind)),
      }))}
    />
  );
}
