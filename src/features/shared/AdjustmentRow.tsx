import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ADJUSTMENT_DELETION } from './entryDeletions';
import { useUndoableDelete } from './useUndoableDelete';
import { getSignedAmount } from '../../domain/pay/payTotals';
import type { MoneyAdjustment } from '../../domain/records';
import { useFormatter } from '../../i18n/FormatterProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { CARRIED_DEBT_LABEL } from '../../i18n/payLabels';
import { DeletableRow } from '../../ui/list/DeletableRow';
import type { ListRowProps } from '../../ui/list/ListRow';

type AdjustmentRowProps = Pick<ListRowProps, 'leading' | 'title' | 'subtitle'> & {
  adjustment: MoneyAdjustment;
};

/** Appends the reason to `subtitle`, and signs the amount by its effect on net. */
export function AdjustmentRow({
  adjustment,
  subtitle,
  ...rowProps
}: AdjustmentRowProps): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatter();
  const navigation = useNavigation();
  const deleteAdjustment = useUndoableDelete(ADJUSTMENT_DELETION);
  const { id, kind, reason, sourcePeriodId } = adjustment;
  return (
    <DeletableRow
      {...rowProps}
      subtitle={joinDetails(subtitle, reason)}
      value={formatMoney(getSignedAmount(adjustment))}
      valueCaption={sourcePeriodId === null ? null : t(CARRIED_DEBT_LABEL)}
      onPress={() => navigation.navigate('AdjustmentForm', { kind, adjustmentId: id })}
      onDelete={() => deleteAdjustment(id)}
    />
  );
}
