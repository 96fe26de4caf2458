import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useMemo, useState } from 'react';

import { CarryOverButton } from './CarryOverButton';
import { PayAllButton } from './PayAllButton';
import { PaymentRow } from './PaymentRow';
import { PaymentSummary } from './PaymentSummary';
import { usePaymentMenu } from './usePaymentMenu';
import { isSettled } from '../../domain/pay/balance';
import type { PeriodPayroll } from '../../domain/pay/payroll';
import { searchWorkers } from '../../domain/workers/workerNames';
import { GroupedList } from '../../ui/list/GroupedList';
import { Screen } from '../../ui/screen/Screen';
import { SearchField } from '../../ui/SearchField';
import { NoMatchState } from '../../ui/states/NoMatchState';
import { useExportMenu } from '../shared/useExportMenu';
import { useWorkerDirectory } from '../shared/useWorkerDirectory';

const MIN_SEARCHABLE_WORKER_COUNT = 8;

export function PaymentChecklist({
  title,
  payroll,
}: {
  title: string;
  payroll: PeriodPayroll;
}): ReactNode {
  const { t } = useLingui();
  const { period, lines, totals } = payroll;
  const exportMenu = useExportMenu(period);
  const paymentMenu = usePaymentMenu(payroll);
  const [searchText, setSearchText] = useState('');
  const { sortedWorkers } = useWorkerDirectory(
    useMemo(() => lines.map((line) => ({ ...line.worker, line })), [lines]),
  );
  // Rows are grouped once: if a paid row moved, a second tap would pay the worker below it.
  const [settledIds] = useState(
    () => new Set(lines.filter(isSettled).map((line) => line.workerId)),
  );

  const isSearching = searchText.trim() !== '';
  const workers = searchWorkers(sortedWorkers, searchText);
  const canCarryAll =
    period.status === 'closed' && lines.filter((line) => line.owedAmount > 0).length > 1;
  return (
    <Screen
      title={title}
      layout="fixed"
      headerAction={exportMenu.openAction}
      footer={!isSearching && totals.unpaidAmount > 0 && <PayAllButton {...payroll} />}
    >
      {lines.length >= MIN_SEARCHABLE_WORKER_COUNT && (
        <SearchField
          label={t`Search by name or role`}
          value={searchText}
          onChange={setSearchText}
        />
      )}
      <GroupedList
        header={
          !isSearching && (
            <>
              <PaymentSummary {...payroll} />
              {canCarryAll && (
                <CarryOverButton label={t`Carry over all debts`} periodId={period.id} />
              )}
            </>
          )
        }
        sections={[
          { key: 'unsettled', items: workers.filter(({ id }) => !settledIds.has(id)) },
          { key: 'settled', items: workers.filter(({ id }) => settledIds.has(id)) },
        ]}
        getKey={(worker) => worker.id}
        renderItem={({ id, label, line }) => (
          <PaymentRow
            period={period}
            line={line}
            workerLabel={label}
            onOpenMenu={() => paymentMenu.openMenu(id)}
          />
        )}
        emptyState={<NoMatchState query={searchText} onClear={() => setSearchText('')} />}
      />
      {exportMenu.sheet}
      {paymentMenu.sheet}
    </Screen>
  );
}
