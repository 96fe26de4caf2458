import { findPeriodWarnings, type PeriodWarning } from './findPeriodWarnings';
import { listPayInputs } from './listPayInputs';
import { listPeriodPayrolls } from './listPeriodPayrolls';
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
        .selectAll()
        .where('id', '=', periodId)
        .executeTakeFirst();
      if (!period) {
        return null;
      }
      const scope = { periods: [period] };
      const isOpen = period.status === 'open';
      const inputs = isOpen ? await listPayInputs(context, scope) : [];
      const [payroll] = await listPeriodPayrolls(context, scope, inputs);
      return {
        ...(payroll as PeriodPayroll),
        position: await getPeriodPosition(context, period.startDate),
        warnings: isOpen ? await findPeriodWarnings(context, { periodId, inputs }) : [],
      };
    },
    'read only',
  );
}
