import { useLingui } from '@lingui/react/macro';

import { closePeriod } from '../../database/payroll/closePeriod';
import { reopenPeriod } from '../../database/payroll/reopenPeriod';
import type { PeriodPayroll } from '../../domain/pay/payroll';
import type { Period } from '../../domain/records';
import { useFormatter } from '../../i18n/FormatterProvider';
import { useConfirm } from '../../ui/useConfirm';
import { useToday } from '../shared/TodayProvider';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';
import { useFeedback } from '../shared/useFeedback';
import { usePeriodLabel } from '../shared/usePeriodLabel';

type PeriodStatusActions = {
  confirmClose: (period: Period, onClosed?: () => void) => void;
  confirmReopen: (payroll: PeriodPayroll) => void;
};

export function usePeriodStatusActions(): PeriodStatusActions {
  const { t } = useLingui();
  const { formatDate, formatMoney } = useFormatter();
  const { runAction, showSuccess } = useFeedback();
  const today = useToday();
  const confirm = useConfirm();
  const formatPeriod = usePeriodLabel();
  const runClose = useDatabaseMutation(closePeriod);
  const runReopen = useDatabaseMutation(reopenPeriod);

  function confirmClose(period: Period, onClosed?: () => void): void {
    const dates = formatPeriod(period);
    const endDate = formatDate(period.endDate);
    const question =
      today < period.endDate
        ? {
            title: t`Close ${dates} early?`,
            message: t`Salaries are paid in full through ${endDate}, and the remaining dates are locked. You can reopen the period later.`,
          }
        : {
            title: t`Close ${dates}?`,
            message: t`Its entries and amounts are locked. You can reopen the period later.`,
          };
    void runAction(async () => {
      if (await confirm({ ...question, confirmLabel: t`Close period` })) {
        await runClose(period.id);
        showSuccess(t`Period closed`);
        onClosed?.();
      }
    });
  }

  function confirmReopen({ period, totals }: PeriodPayroll): void {
    const dates = formatPeriod(period);
    const amount = formatMoney(totals.carriedAmount);
    const sentences = [t`Its entries can be edited again. Payments are kept.`];
    if (totals.carriedAmount > 0) {
      sentences.push(
        t`The advances that carried ${amount} of debt to the next period are removed.`,
      );
    }
    const question = { title: t`Reopen ${dates}?`, message: sentences.join(' ') };
    void runAction(async () => {
      if (await confirm({ ...question, confirmLabel: t`Reopen` })) {
        const { removedAdvances } = await runReopen(period.id);
        showSuccess(
          removedAdvances.length > 0
            ? t`Period reopened, carried advances removed`
            : t`Period reopened`,
        );
      }
    });
  }

  return { confirmClose, confirmReopen };
}
