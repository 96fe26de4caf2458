import { getPeriodPayroll } from './getPeriodPayroll';
import { updateUnpaidFlags } from './unpaidFlags';
import { sumPayslipRows } from '../../domain/pay/payTotals';
import { insertRows } from '../insertRows';
import { type DatabaseContext, runTransaction } from '../transaction';

/** Writes the snapshot and locks the period. Does nothing if it is already closed. */
export function closePeriod(context: DatabaseContext, periodId: string): Promise<void> {
  return runTransaction(context, async (context) => {
    const { database, clock, generateId } = context;
    const { period, lines } = await getPeriodPayroll(context, periodId);
    if (period.status === 'closed') {
      return;
    }
    const snapshots = lines.map(({ workerId, workedMinutes, rows }) => ({
      ...sumPayslipRows(rows),
      id: generateId(),
      periodId,
      workerId,
      workedMinutes,
      rowsJson: JSON.stringify(rows),
    }));
    await insertRows(database, 'payLine', snapshots);
    await updateUnpaidFlags(context, [periodId]);
    await database
      .updateTable('period')
      .set({ status: 'closed', closedAt: clock.getTime() })
      .where('id', '=', periodId)
      .execute();
  });
}
