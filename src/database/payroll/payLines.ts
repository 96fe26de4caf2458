import { listPayInputs } from './listPayInputs';
import { createScopeFilter, type PayLineKey, type PayScope } from './payScope';
import { calculatePayLine } from '../../domain/pay/calculatePayLine';
import type { PayInput } from '../../domain/pay/payInput';
import type { PayLine, PayslipRow } from '../../domain/pay/payLine';
import { PAY_COLUMNS } from '../../domain/pay/payTotals';
import type { DatabaseContext } from '../transaction';

export function calculateKeyedLine(input: PayInput): PayLine & PayLineKey {
  return { ...calculatePayLine(input), periodId: input.period.id };
}

/** Calculates from the stored rates and entries, whatever the status of the periods. */
export async function calculatePayLines(
  context: DatabaseContext,
  scope: PayScope,
): Promise<(PayLine & PayLineKey)[]> {
  return (await listPayInputs(context, scope)).map(calculateKeyedLine);
}

/** Reads the lines that were written at close. */
export async function listSnapshotLines(
  { database }: DatabaseContext,
  scope: PayScope,
): Promise<(PayLine & PayLineKey)[]> {
  if (scope.periods.length === 0) {
    return [];
  }
  const snapshots = await database
    .selectFrom('payLine')
    .select([...PAY_COLUMNS, 'periodId', 'workerId', 'workedMinutes', 'rowsJson'])
    .where(createScopeFilter(scope))
    .execute();
  return snapshots.map(({ rowsJson, ...line }) => ({
    ...line,
    rows: JSON.parse(rowsJson) as PayslipRow[],
  }));
}
