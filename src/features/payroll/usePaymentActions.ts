import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import { deletePayments } from '../../database/payments/deletePayments';
import { payWorkersInFull } from '../../database/payments/payWorkersInFull';
import { restorePayments } from '../../database/payments/restorePayments';
import { sumBy } from '../../domain/money';
import type { PayrollWorker } from '../../domain/pay/payroll';
import type { Payment } from '../../domain/records';
import { useFormatter } from '../../i18n/FormatterProvider';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';
import { useFeedback } from '../shared/useFeedback';
import { useUndoableDelete } from '../shared/useUndoableDelete';

type SavedPayments = readonly Pick<Payment, 'id' | 'amount'>[];

type PaymentActions = {
  payInFull: (periodId: string, workers: readonly PayrollWorker[]) => void;
  removePayments: (paymentIds: readonly string[]) => void;
  /** Confirms new payments with a toast that has Undo. */
  showPaid: (payments: SavedPayments, workers: readonly PayrollWorker[]) => void;
};

const PAYMENT_DELETION = {
  deleteRecord: deletePayments,
  restoreRecord: restorePayments,
  message: msg`Payment removed`,
};

export function usePaymentActions(): PaymentActions {
  const { t } = useLingui();
  const { formatMoney } = useFormatter();
  const { runAction, showSuccess } = useFeedback();
  const payWorkers = useDatabaseMutation(payWorkersInFull);
  const revertPayments = useDatabaseMutation(deletePayments);
  const removePayments = useUndoableDelete(PAYMENT_DELETION);

  function showPaid(payments: SavedPayments, workers: readonly PayrollWorker[]): void {
    const amount = formatMoney(sumBy(payments, (payment) => payment.amount));
    const name = workers.length === 1 && workers[0]?.name;
    const workerCount = payments.length;
    showSuccess(
      name
        ? t`Paid ${amount} to ${name}`
        : t`Paid ${amount} to ${plural(workerCount, { one: '# worker', other: '# workers' })}`,
      () => revertPayments(payments.map(({ id }) => id)),
    );
  }

  function payInFull(periodId: string, workers: readonly PayrollWorker[]): Promise<void> {
    return runAction(async () => {
      const payments = await payWorkers({ periodId, workerIds: workers.map(({ id }) => id) });
      // A repeated tap pays nothing, and must not replace the first tap's Undo.
      if (payments.length > 0) {
        showPaid(payments, workers);
      }
    });
  }

  return { payInFull, removePayments, showPaid };
}
