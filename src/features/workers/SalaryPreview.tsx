import { useLingui } from '@lingui/react/macro';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';

import type { RateValues } from './useRateInput';
import { type CalendarDate, containsDate } from '../../domain/dates';
import { tryParse } from '../../domain/parsing';
import type { Period } from '../../domain/records';
import { previewSalary } from '../../domain/workers/previewSalary';
import { useFormatter } from '../../i18n/FormatterProvider';
import { ResultCard } from '../../ui/form/ResultCard';
import { useNumberInput } from '../../ui/form/useNumberInput';

type SalaryPreviewProps = {
  values: RateValues & { startDate: CalendarDate };
  period: Period | null;
};

export function SalaryPreview({ values, period }: SalaryPreviewProps): ReactNode {
  const { t } = useLingui();
  const { formatDateRange, formatMoney } = useFormatter();
  const { parsePrice } = useNumberInput();
  if (values.payType !== 'monthly' || !period) {
    return null;
  }
  const { startDate } = values;
  const baseRate = tryParse(() => parsePrice(values.baseRate));
  return (
    <ResultCard
      icon={Banknote}
      tone="primary"
      title={t`Salary this period`}
      subtitle={formatDateRange(
        containsDate(period, startDate) ? { ...period, startDate } : period,
      )}
      value={baseRate === null ? null : formatMoney(previewSalary(period, { baseRate, startDate }))}
    />
  );
}
