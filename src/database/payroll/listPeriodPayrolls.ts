import { listPayInputs } from './listPayInputs';
import { calculateKeyedLine, listSnapshotLines } from './payLines';
import {
  createScopeFilter,
  filterScopeByStatus,
  indexByLine,
  type PayLineKey,
  type PayScope,
} from './payScope';
import { getRequired, groupBy, indexById } from '../../domain/collections';
import { sumBy } from '../../domain/money';
import { calculateBalance, sumBalances } from '../../domain/pay/balance';
import type { PayInput } from '../../domain/pay/payInput';
import type { PayrollLine, PeriodPayroll } from '../../domain/pay/payroll';
import { sumPayTotals, ZERO_PAY_TOTALS } from '../../domain/pay/payTotals';
import type { DatabaseContext } from '../transaction';

function listWorkerIds(keys: readonly PayLineKey[]): string[] {
  return [...new Set(keys.map(({ workerId }) => workerId))];
}

/**
 * Returns one payroll per period of `scope`, with lines in worker number order: the snapshot of a
 * closed period, the calculation of an open one. Call it inside a transaction. A caller that has
 * already read the inputs of the open periods passes them as `openInputs`.
 */
export async function listPeriodPayrolls(
  context: DatabaseContext,
  scope: PayScope,
  openInputs?: readonly PayInput[],
): Promise<PeriodPayroll[]> {
  const { database } = context;
  const inputs = openInputs ?? (await listPayInputs(context, filterScopeByStatus(scope, 'open')));
  const payLines = [
    ...(await listSnapshotLines(context, filterScopeByStatus(scope, 'closed'))),
    ...inputs.map(calculateKeyedLine),
  ];
  const scopePayments = await database
    .selectFrom('payment')
    .selectAll()
    .where(createScopeFilter(scope))
    .orderBy('date')
    .orderBy('createdAt')
    .execute();
  const carriedDebts = await database
    .selectFrom('adjustment')
    .select(['sourcePeriodId as periodId', 'workerId', 'amount'])
    .where(createScopeFilter(scope, 'sourcePeriodId'))
    .$narrowType<{ periodId: string }>()
    .execute();
  const lineKeys: PayLineKey[] = [...payLines, ...scopePayments];
  const workers = await database
    .selectFrom('worker')
    .select(['id', 'number', 'name', 'role'])
    .where('id', 'in', listWorkerIds(lineKeys))
    .execute();

  const workersById = indexById(workers);
  const getPayLines = indexByLine(payLines);
  const getPayments = indexByLine(scopePayments);
  const getCarriedDebts = indexByLine(carriedDebts);
  function createLine(key: PayLineKey): PayrollLine {
    // A payment can outlive the entries and the employment that it paid for.
    const [payLine = { ...ZERO_PAY_TOTALS, ...key, workedMinutes: 0, rows: [] }] = getPayLines(key);
    const payments = getPayments(key);
    const balance = calculateBalance(payLine.net, {
      paidAmount: sumBy(payments, ({ amount }) => amount),
      carriedAmount: sumBy(getCarriedDebts(key), ({ amount }) => amount),
    });
    return { ...payLine, ...balance, payments, worker: getRequired(workersById, key.workerId) };
  }

  const keysByPeriod = groupBy(lineKeys, ({ periodId }) => periodId);
  return scope.periods.map((period) => {
    const lines = listWorkerIds(keysByPeriod.get(period.id) ?? [])
      .map((workerId) => createLine({ periodId: period.id, workerId }))
      .sort((first, second) => first.worker.number - second.worker.number);
    return { period, lines, totals: { ...sumPayTotals(lines), ...sumBalances(lines) } };
  });
}
