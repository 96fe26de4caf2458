import { useLingui } from '@lingui/react/macro';
import { match } from 'ts-pattern';

import type { WorkType } from '../../domain/records';
import { useFormatter } from '../../i18n/FormatterProvider';
import { UNIT_LABELS } from '../../i18n/labels';

/** Returns the function that formats a work type's price: "$3.50 per m²". */
export function useUnitPriceLabel(): (workType: WorkType) => string {
  const { t } = useLingui();
  const { formatMoney } = useFormatter();
  return (workType) => {
    const price = formatMoney(workType.unitPrice);
    const unit = t(UNIT_LABELS[workType.unit]);
    return match(workType.unit)
      .with('pcs', 'other', () => t`${price} each`)
      .with('m', 'kg', 'm2', () => t`${price} per ${unit}`)
      .exhaustive();
  };
}
