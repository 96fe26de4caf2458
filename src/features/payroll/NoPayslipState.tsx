import { useLingui } from '@lingui/react/macro';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';

import { EmptyState } from '../../ui/states/EmptyState';

export function NoPayslipState(): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={ReceiptText}
      tone="neutral"
      title={t`No pay in this period`}
      message={t`Earnings and deductions appear here once they are logged.`}
    />
  );
}
