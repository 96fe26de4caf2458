import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';

import { listWorkerPayslips } from '../../database/payroll/listWorkerPayslips';
import type { Balance } from '../../domain/pay/balance';
import type { Payslip } from '../../domain/pay/payroll';
import { useFormatter } from '../../i18n/FormatterProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { BALANCE_LABELS, PERIOD_STATUS_LABELS } from '../../i18n/payLabels';
import { GroupedList } from '../../ui/list/GroupedList';
import { ListRow } from '../../ui/list/ListRow';
import { Sheet } from '../../ui/sheet/Sheet';
import { EmptyState } from '../../ui/states/EmptyState';
import { ReadFailureState } from '../../ui/states/ReadFailureState';
import { Skeleton } from '../../ui/states/Skeleton';
import { useNetValue } from '../shared/useNetValue';
import { usePagedQuery } from '../shared/usePagedQuery';
import { usePeriodLabel } from '../shared/usePeriodLabel';

type WorkerPayslipsSheetProps = { workerId: string; onClose: () => void };

export function WorkerPayslipsSheet({ workerId, onClose }: WorkerPayslipsSheetProps): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const formatPeriod = usePeriodLabel();
  const getNetValue = useNetValue();
  const query = usePagedQuery(listWorkerPayslips, { workerId });

  function formatBalance(balance: Balance): string {
    const parts = (Object.keys(BALANCE_LABELS) as (keyof Balance)[])
      .filter((key) => balance[key] > 0)
      .map((key) => `${t(BALANCE_LABELS[key])} ${formatMoney(balance[key])}`);
    return joinDetails(...parts);
  }

  function renderPayslip({ period, line }: Payslip): ReactNode {
    return (
      <ListRow
        title={formatPeriod(period)}
        subtitle={period.status === 'open' ? t(PERIOD_STATUS_LABELS.open) : formatBalance(line)}
        {...getNetValue(line.net)}
        hasChevron
        onPress={() => {
          onClose();
          navigation.navigate('Payslip', { workerId, periodId: period.id });
        }}
      />
    );
  }

  function renderContent(): ReactNode {
    if (query.isError) {
      return <ReadFailureState onRetry={query.retry} />;
    }
    if (!query.data) {
      return <Skeleton />;
    }
    return (
      <GroupedList
        sections={[{ key: 'payslips', items: query.data }]}
        getKey={({ period }) => period.id}
        renderItem={renderPayslip}
        onEndReached={query.loadNextPage}
        emptyState={<EmptyState icon={ReceiptText} tone="neutral" title={t`No payslips yet`} />}
      />
    );
  }

  return (
    <Sheet title={t`All payslips`} layout="fixed" onClose={onClose}>
      {renderContent()}
    </Sheet>
  );
}
