import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';

import { usePaymentActions } from './usePaymentActions';
import type { PeriodPayroll } from '../../domain/pay/payroll';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/useConfirm';

export function PayAllButton({ period, lines }: PeriodPayroll): ReactNode {
  const { t } = useLingui();
  const confirm = useConfirm();
  const { payInFull } = usePaymentActions();
  const workers = lines.filter((line) => line.unpaidAmount > 0).map((line) => line.worker);
  const workerCount = workers.length;

  async function payAllWorkers(): Promise<void> {
    const isConfirmed =
      period.status === 'closed' ||
      (await confirm({
        title: t`${plural(workerCount, { one: 'Mark # worker paid?', other: 'Mark # workers paid?' })}`,
        message: t`This period is still open. Salaries count in full, and amounts can still change.`,
        confirmLabel: t`Mark paid`,
      }));
    if (isConfirmed) {
      payInFull(period.id, workers);
    }
  }

  return <Button label={t`Mark everyone paid`} icon={CheckCheck} onPress={payAllWorkers} />;
}
