import { assertWorkbookSize } from './assertWorkbookSize';
import type { DateRange } from '../../domain/dates';
import { buildTimeSheet } from '../../domain/entries/buildTimeSheet';
import type { PayrollRecords } from '../../domain/pay/payrollRecords';
import { listRatesInRange } from '../entries/listRatesInRange';
import { listPeriodPayrolls } from '../payroll/listPeriodPayrolls';
import { createScopeFilter } from '../payroll/payScope';
import { selectPieceEntries } from '../piecework/listPieceEntries';
import { listShifts } from '../shifts/listShifts';
import { type DatabaseContext, runTransaction } from '../transaction';

async function readPayrollRecords(
  context: DatabaseContext,
  range: DateRange,
): Promise<PayrollRecords> {
  const { database } = context;
  const periods = await database
    .selectFrom('period')
    .selectAll()
    .where('endDate', '>=', range.startDate)
    .where('endDate', '<=', range.endDate)
    .orderBy('endDate')
    .execute();
  await assertWorkbookSize(context, periods);
  const payrolls = await listPeriodPayrolls(context, { periods });
  const workerIds = payrolls.flatMap(({ lines }) => lines.map(({ workerId }) => workerId));
  const workers = await database
    .selectFrom('worker')
    .selectAll()
    .where('id', 'in', [...new Set(workerIds)])
    .orderBy('number')
    .execute();

  const readEachPeriod = async <Row>(read: (periodId: string) => Promise<Row[]>): Promise<Row[]> =>
    (await Promise.all(periods.map(({ id }) => read(id)))).flat();
  const shifts = await readEachPeriod((periodId) => listShifts(context, periodId));
  const pieceEntries = await readEachPeriod((periodId) =>
    selectPieceEntries(context, { periodId }),
  );
  const filter = createScopeFilter({ periods });
  const adjustments = await database.selectFrom('adjustment').selectAll().where(filter).execute();
  const absences = await database.selectFrom('absence').selectAll().where(filter).execute();
  const rates = await listRatesInRange(context, range);
  const timeSheet = buildTimeSheet(range, workers, { rates, shifts, absences, pieceEntries });
  return { range, payrolls, workers, timeSheet, shifts, pieceEntries, adjustments, absences };
}

/** `range` spans whole periods: it is one period, or a result of `listPayrollYears`. */
export function getPayrollRecords(
  context: DatabaseContext,
  range: DateRange,
): Promise<PayrollRecords> {
  return runTransaction(context, (context) => readPayrollRecords(context, range), 'read only');
}
