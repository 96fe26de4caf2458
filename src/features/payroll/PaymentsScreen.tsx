import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { PaymentChecklist } from './PaymentChecklist';
import { PAYMENT_STATUS_ICONS } from './paymentStatusIcons';
import { getPeriodPayroll } from '../../database/payroll/getPeriodPayroll';
import type { RouteProps } from '../../routes';
import { Screen } from '../../ui/screen/Screen';
import { EmptyState } from '../../ui/states/EmptyState';
import { QueryFallback } from '../shared/QueryFallback';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';

export function PaymentsScreen({ route }: RouteProps<'Payments'>): ReactNode {
  const { t } = useLingui();
  const query = useDatabaseQuery(getPeriodPayroll, route.params.periodId);
  const title = t`Payments`;
  if (!query.data) {
    return <QueryFallback title={title} query={query} />;
  }
  if (query.data.lines.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState {...PAYMENT_STATUS_ICONS.nothingDue} title={t`No workers in this period`} />
      </Screen>
    );
  }
  return <PaymentChecklist title={title} payroll={query.data} />;
}
