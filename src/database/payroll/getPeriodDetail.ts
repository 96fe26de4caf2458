import { findPeriodWarnings, type PeriodWarning } from './findPeriodWarnings';
import { getPeriodPayroll } from './getPeriodPayroll';
import type { PeriodPayroll } from '../../domain/pay/payroll';
import { getPeriodPosition, type PeriodPosition } from '../periods/getPeriodPosition';
import { type DatabaseContext, runTransaction } from '../transaction';

export type PeriodDetail = PeriodPayroll & { position: PeriodPosition; warnings: PeriodWarning[] };

/** Returns null when a schedule change has removed the period. */
export function getPeriodDetail(
  context: DatabaseContext,
  periodId: string,
): Promise<PeriodDetail | null> {
  return runTransaction(
    context,
    async (context) => {
      const period = await context.database
        .selectFrom('period')
        .select('startDate')
        .where('id', '=', periodId)
        .executeTakeFirst();
      if (!period) {
        return null;
      }
      return {
        ...(await getPeriodPayroll(context, periodId)),
        position: await getPeriodPosition(context, period.startDate),
        warnings: await findPeriodWarnings(context, periodId),
      };
    },
    'read only',
  );
}
