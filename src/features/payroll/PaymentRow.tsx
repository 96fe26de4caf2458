import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DebtActions } from './DebtActions';
import { PAYMENT_STATUS_ICONS } from './paymentStatusIcons';
import { usePaymentActions } from './usePaymentActions';
import { getPaymentStatus } from '../../domain/pay/balance';
import type { Payslip } from '../../domain/pay/payroll';
import { describeBalance } from '../../exports/payslip/describeBalance';
import { useFormatter } from '../../i18n/FormatterProvider';
import { BALANCE_LABELS } from '../../i18n/payLabels';
import { CheckboxMark } from '../../ui/CheckboxMark';
import { ListRow } from '../../ui/list/ListRow';
import { SPACING, TONES } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { WorkerAvatar } from '../shared/WorkerAvatar';

type PaymentRowProps = Payslip & { workerLabel: string; onOpenMenu: () => void };

export function PaymentRow({ period, line, workerLabel, onOpenMenu }: PaymentRowProps): ReactNode {
  const { t } = useLingui();
  const formatter = useFormatter();
  const { payInFull } = usePaymentActions();
  const status = getPaymentStatus(line);
  const isPaid = status === 'paid';
  const cashAmount = isPaid ? line.paidAmount : line.unpaidAmount;
  const subtitleProps =
    status === 'unpaid'
      ? { subtitle: line.worker.role }
      : {
          subtitle: describeBalance(line, formatter),
          subtitleColor: TONES[PAYMENT_STATUS_ICONS[status].tone].foreground,
        };
  return (
    <>
      <View style={styles.row}>
        <View style={styles.content}>
          <ListRow
            leading={<WorkerAvatar worker={line.worker} />}
            title={workerLabel}
            {...subtitleProps}
            value={isPaid || status === 'unpaid' ? formatter.formatMoney(cashAmount) : ''}
            valueColor={isPaid ? 'textMuted' : 'text'}
            onPress={onOpenMenu}
          />
        </View>
        {cashAmount > 0 && (
          <Touchable
            role="checkbox"
            label={`${t(BALANCE_LABELS.paidAmount)}, ${workerLabel}`}
            aria-checked={isPaid}
            // Unchecking goes through the menu, so that a double tap cannot remove the payment.
            onPress={isPaid ? onOpenMenu : () => payInFull(period.id, [line.worker])}
            style={styles.checkbox}
          >
            <CheckboxMark isChecked={isPaid} />
          </Touchable>
        )}
      </View>
      <DebtActions period={period} line={line} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: { flex: 1 },
  checkbox: { justifyContent: 'center', paddingEnd: SPACING.md },
});
