import { useMemo } from 'react';

import { getPeriodPayroll } from '../../database/payroll/getPeriodPayroll';
import { getNearestPeriod } from '../../database/periods/getPeriod';
import type { DatabaseContext } from '../../database/transaction';
import { type CalendarDate, containsDate } from '../../domain/dates';
import type { Money } from '../../domain/money';
import { getSignedAmount } from '../../domain/pay/payTotals';
import type { MoneyAdjustment, Worker } from '../../domain/records';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';
import { type Labeled, useWorkerDirectory } from '../shared/useWorkerDirectory';

/** `net` is null until it has loaded, and for a date whose period does not exist yet. */
export type WorkerBalance = Labeled<Worker> & { net: Money | null };

async function loadNetByWorker(
  context: DatabaseContext,
  date: CalendarDate,
  editedAdjustment: MoneyAdjustment | null,
): Promise<Record<string, Money> | null> {
  const period = await getNearestPeriod(context, date);
  if (!containsDate(period, date)) {
    return null;
  }
  const { lines } = await getPeriodPayroll(context, period.id);
  return Object.fromEntries(
    lines.map(({ workerId, net }) => {
      const includesEdited =
        editedAdjustment?.periodId === period.id && editedAdjustment.workerId === workerId;
      return [workerId, includesEdited ? net - getSignedAmount(editedAdjustment) : net];
    }),
  );
}

/** Returns `workers` by name, each with the net of the period of `date`, before `editedAdjustment`. */
export function useWorkerBalances(
  workers: readonly Worker[],
  date: CalendarDate,
  editedAdjustment: MoneyAdjustment | null,
): WorkerBalance[] {
  const { sortedWorkers } = useWorkerDirectory(workers);
  const netByWorker = useDatabaseQuery(loadNetByWorker, date, editedAdjustment).data;
  return useMemo(
    () =>
      sortedWorkers.map((worker) => ({
        ...worker,
        net: netByWorker ? (netByWorker[worker.id] ?? 0) : null,
      })),
    [sortedWorkers, netByWorker],
  );
}
