import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { NoPayslipState } from './NoPayslipState';
import { PayslipHeader } from './PayslipHeader';
import { PayslipPayments } from './PayslipPayments';
import { PayslipShareButtons } from './PayslipShareButtons';
import { getPayslip } from '../../database/payroll/getPayslip';
import { describePayslip } from '../../exports/payslip/describePayslip';
import { useFormatter } from '../../i18n/FormatterProvider';
import type { RouteProps } from '../../routes';
import { RowCard } from '../../ui/Card';
import { ListRow } from '../../ui/list/ListRow';
import { Section } from '../../ui/list/SectionHeader';
import { Screen } from '../../ui/screen/Screen';
import { TextButton } from '../../ui/TextButton';
import { useDismissToastOnMount } from '../../ui/toast/useDismissToastOnMount';
import { QueryFallback } from '../shared/QueryFallback';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';

export function PayslipScreen({ navigation, route }: RouteProps<'Payslip'>): ReactNode {
  const { t } = useLingui();
  const formatter = useFormatter();
  // The payslip is shown to its worker, and the previous screen's toast can name another's pay.
  useDismissToastOnMount();
  const query = useDatabaseQuery(getPayslip, route.params);
  const payslip = query.data;

  const title = t`Payslip`;
  if (payslip === undefined) {
    return <QueryFallback title={title} query={query} />;
  }
  if (payslip === null) {
    return (
      <Screen title={title}>
        <NoPayslipState />
      </Screen>
    );
  }

  const { period, line } = payslip;
  const { sections, net, settlement } = describePayslip(payslip, formatter);
  return (
    <Screen title={title} footer={<PayslipShareButtons payslip={payslip} />}>
      <PayslipHeader {...payslip} net={net} />
      {sections.map((section) => (
        <Section key={section.title} title={section.title} value={section.total}>
          <RowCard>
            {section.rows.map((row, index) => (
              <ListRow key={index} title={row.title} subtitle={row.detail} value={row.amount} />
            ))}
          </RowCard>
        </Section>
      ))}
      {sections.length > 0 || settlement ? <PayslipPayments {...payslip} /> : <NoPayslipState />}
      <TextButton
        label={t`Show entries`}
        onPress={() =>
          navigation.navigate('WorkerDetail', { workerId: line.workerId, date: period.startDate })
        }
      />
    </Screen>
  );
}
