import { useLingui } from '@lingui/react/macro';

import type { Money } from '../../domain/money';
import { useFormatter } from '../../i18n/FormatterProvider';
import type { ListRowProps } from '../../ui/list/ListRow';

type NetValue = Pick<ListRowProps, 'value' | 'valueColor' | 'valueCaption' | 'valueCaptionColor'>;

/** Returns the function that gives a row its net amount: red and labeled when negative. */
export function useNetValue(): (net: Money) => NetValue {
  const { t } = useLingui();
  const { formatMoney } = useFormatter();
  return (net) => ({
    value: formatMoney(net),
    ...(net < 0 && { valueColor: 'danger', valueCaption: t`owes`, valueCaptionColor: 'danger' }),
  });
}
