import { listPeriodPayrolls } from './listPeriodPayrolls';
import { type PeriodCursor, type PeriodPage, slicePeriodPage } from './periodPage';
import { getToday } from '../../domain/clock';
import type { CalendarDate } from '../../domain/dates';
import type { Payslip } from '../../domain/pay/payroll';
import type { Period } from '../../domain/records';
import { type DatabaseContext, runTransaction } from '../transaction';

const PAGE_SIZE = 12;

/** Shifts and piece entries need no condition of their own: employment dates cover them. */
function listWorkerPeriods(
  { database }: DatabaseContext,
  workerId: string,
  cursor: CalendarDate,
): Promise<Period[]> {
  return database
    .selectFrom('period')
    .selectAll()
    .where('startDate', '<=', cursor)
    .where(({ or, exists, selectFrom, ref, eb }) =>
      or([
        exists(
          selectFrom('rate')
            .select('rate.id')
            .where('workerId', '=', workerId)
            .whereRef('rate.startDate', '<=', 'period.endDate')
            .where((builder) =>
              builder('rate.endDate', 'is', null).or('rate.endDate', '>=', ref('period.startDate')),
            ),
        ).and(eb('status', '=', 'open')),
        ...(['payLine', 'payment'] as const).map((table) =>
          exists(
            selectFrom(table)
              .select('workerId')
              .where('workerId', '=', workerId)
              .whereRef('periodId', '=', 'period.id'),
          ),
        ),
        ...(['adjustment', 'absence'] as const).map((table) =>
          exists(
            selectFrom(table)
              .select('workerId')
              .where('workerId', '=', workerId)
              .whereRef('date', '>=', 'period.startDate')
              .whereRef('date', '<=', 'period.endDate'),
          ),
        ),
      ]),
    )
    .orderBy('startDate', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
}

/** Returns one page of a worker's payslips, from the current period backward. */
export function listWorkerPayslips(
  context: DatabaseContext,
  { workerId, cursor }: PeriodCursor & { workerId: string },
): Promise<PeriodPage<Payslip>> {
  return runTransaction(
    context,
    async (context) => {
      const { items: periods, nextCursor } = slicePeriodPage(
        await listWorkerPeriods(context, workerId, cursor ?? getToday(context.clock)),
        PAGE_SIZE,
      );
      const payrolls = await listPeriodPayrolls(context, { periods, workerIds: [workerId] });
      const items = payrolls.flatMap(({ period, lines }) =>
        lines.map((line) => ({ period, line })),
      );
      return { items, nextCursor };
    },
    'read only',
  );
}
