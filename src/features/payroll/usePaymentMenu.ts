import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Coins from 'lucide-react-native/icons/coins';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { usePaymentActions } from './usePaymentActions';
import type { PayrollLine, PeriodPayroll } from '../../domain/pay/payroll';
import { useFormatter } from '../../i18n/FormatterProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { type MenuItem, useMenu } from '../../ui/sheet/useMenu';

type PaymentMenu = { openMenu: (workerId: string) => void; sheet: ReactNode };

/** The actions on one worker's payments, besides the checkbox on the row. */
export function usePaymentMenu({ period, lines }: PeriodPayroll): PaymentMenu {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatter();
  const { payInFull, removePayments } = usePaymentActions();
  const [selectedWorkerId, setSelectedWorkerId] = useState<string | null>(null);

  function createItems({ worker, unpaidAmount, payments }: PayrollLine): (MenuItem | false)[] {
    const lineKey = { periodId: period.id, workerId: worker.id };
    return [
      unpaidAmount > 0 && {
        label: t`Mark paid`,
        description: formatMoney(unpaidAmount),
        icon: CircleCheck,
        onPress: () => payInFull(period.id, [worker]),
      },
      unpaidAmount > 0 && {
        label: t`Pay a part`,
        icon: Coins,
        onPress: () => navigation.navigate('PaymentForm', lineKey),
      },
      {
        label: t`Payslip`,
        icon: ReceiptText,
        onPress: () => navigation.navigate('Payslip', lineKey),
      },
      ...payments.map(({ id, amount, date }) => ({
        label: t`Remove payment`,
        description: joinDetails(formatMoney(amount), formatDate(date)),
        icon: Trash,
        isDestructive: true,
        onPress: () => removePayments([id]),
      })),
    ];
  }

  const line = lines.find(({ workerId }) => workerId === selectedWorkerId);
  const title = line ? joinDetails(line.worker.name, `#${line.worker.number}`) : '';
  const { openAction, sheet } = useMenu(title, line ? createItems(line) : []);
  return {
    sheet,
    openMenu(workerId) {
      setSelectedWorkerId(workerId);
      openAction.onPress();
    },
  };
}
