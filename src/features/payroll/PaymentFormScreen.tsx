import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { NoPayslipState } from './NoPayslipState';
import { PaymentForm } from './PaymentForm';
import { getPayslip } from '../../database/payroll/getPayslip';
import type { RouteProps } from '../../routes';
import { Screen } from '../../ui/screen/Screen';
import { QueryFallback } from '../shared/QueryFallback';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';

export function PaymentFormScreen({ route }: RouteProps<'PaymentForm'>): ReactNode {
  const { t } = useLingui();
  const query = useDatabaseQuery(getPayslip, route.params);
  const title = t`Pay a part`;
  if (query.data === undefined) {
    return <QueryFallback title={title} isForm query={query} />;
  }
  if (query.data === null) {
    return (
      <Screen title={title} isForm>
        <NoPayslipState />
      </Screen>
    );
  }
  return <PaymentForm title={title} payslip={query.data} />;
}
