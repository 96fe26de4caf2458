import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';

import { PAYMENT_STATUS_ICONS } from './paymentStatusIcons';
import { usePaymentActions } from './usePaymentActions';
import { addPayment } from '../../database/payments/addPayment';
import { tryParse } from '../../domain/parsing';
import { calculateBalance, getPaymentStatus } from '../../domain/pay/balance';
import type { Payslip } from '../../domain/pay/payroll';
import { describeBalance } from '../../exports/payslip/describeBalance';
import { useFormatter } from '../../i18n/FormatterProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { useServices } from '../../services/ServicesContext';
import { RowCard } from '../../ui/Card';
import { MoneyField } from '../../ui/form/MoneyField';
import { ResultCard } from '../../ui/form/ResultCard';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useNumberInput } from '../../ui/form/useNumberInput';
import { useScreenForm } from '../../ui/form/useScreenForm';
import { ListRow } from '../../ui/list/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { DateField } from '../shared/DateField';
import { useToday } from '../shared/TodayProvider';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';
import { usePeriodLabel } from '../shared/usePeriodLabel';
import { WorkerAvatar } from '../shared/WorkerAvatar';

export function PaymentForm({ title, payslip }: { title: string; payslip: Payslip }): ReactNode {
  const { t } = useLingui();
  const formatter = useFormatter();
  const formatPeriod = usePeriodLabel();
  const { parseAmount } = useNumberInput();
  const { showPaid } = usePaymentActions();
  const savePayment = useDatabaseMutation(addPayment);
  const [paymentId] = useState(useServices().generateId);
  // A reloaded line includes the saved payment, which the preview would count twice while closing.
  const [{ period, line }] = useState(payslip);

  const form = useScreenForm({
    defaultValues: { amount: '', date: useToday() },
    parsers: { amount: parseAmount },
    issueFields: { paymentInFuture: 'date', dateTooEarly: 'date' },
    async onSubmit(values) {
      const payment = { ...values, id: paymentId, periodId: period.id, workerId: line.workerId };
      await savePayment(payment);
      showPaid([payment], [line.worker]);
      form.close();
    },
  });

  const typedAmount = tryParse(() => parseAmount(form.values.amount));
  const paidAmount = line.paidAmount + (typedAmount ?? 0);
  const balance = calculateBalance(line.net, { ...line, paidAmount });
  const { owedAmount, unpaidAmount } = balance;
  return (
    <Screen title={title} isForm footer={<SubmitButton form={form} label={t`Save payment`} />}>
      <RowCard>
        <ListRow
          leading={<WorkerAvatar worker={line.worker} />}
          title={line.worker.name}
          subtitle={joinDetails(`#${line.worker.number}`, describeBalance(line, formatter))}
          valueCaption={formatPeriod(period)}
        />
      </RowCard>
      <MoneyField field={form.fields.amount} label={t`Amount`} autoFocus />
      <DateField field={form.fields.date} label={t`Date`} />
      <ResultCard
        {...PAYMENT_STATUS_ICONS[getPaymentStatus(balance)]}
        title={owedAmount > 0 ? t`Overpaid` : t`Still to pay`}
        subtitle={t`After this payment`}
        value={typedAmount === null ? null : formatter.formatMoney(owedAmount || unpaidAmount)}
      />
    </Screen>
  );
}
