import { calculatePayLines } from './payLines';
import { insertRows } from '../insertRows';
import { getPeriod } from '../periods/findPeriod';
import { type DatabaseContext, runTransaction } from '../transaction';

/** Writes the snapshot and locks the period. Does nothing if it is already closed. */
export function closePeriod(context: DatabaseContext, periodId: string): Promise<void> {
  return runTransaction(context, async (context) => {
    const { database, clock, generateId } = context;
    const period = await getPeriod(context, periodId);
    if (period.status === 'closed') {
      return;
    }
    const lines = await calculatePayLines(context, { periods: [period] });
    const snapshots = lines.map(({ rows, ...line }) => ({
      ...line,
      id: generateId(),
      rowsJson: JSON.stringify(rows),
    }));
    await insertRows(database, 'payLine', snapshots);
    await database
      .updateTable('period')
      .set({ status: 'closed', closedAt: clock.getTime() })
      .where('id', '=', periodId)
      .execute();
  });
}
