import { type Expression, expressionBuilder, type SqlBool } from 'kysely';

import { createScopeFilter, type PayLineKey, type PayScope } from './payScope';
import { getToday } from '../../domain/clock';
import { groupBy } from '../../domain/collections';
import { type DateRange, getEarlierDate, getLaterDate } from '../../domain/dates';
import type { PayInput, PieceworkSum } from '../../domain/pay/payInput';
import type { Entry } from '../../domain/records';
import { listRatesInRange } from '../entries/listRatesInRange';
import type { DatabaseContext } from '../transaction';

function getScopeRange({ periods }: PayScope): DateRange {
  return {
    startDate: periods.map(({ startDate }) => startDate).reduce(getEarlierDate),
    endDate: periods.map(({ endDate }) => endDate).reduce(getLaterDate),
  };
}

function createEntryFilter(scope: PayScope): Expression<SqlBool> {
  if (!scope.workerIds) {
    return createScopeFilter(scope);
  }
  // Given periodId, SQLite could choose the period index and scan every other worker's entries.
  const builder = expressionBuilder<{ entry: Entry }, 'entry'>();
  const { startDate, endDate } = getScopeRange(scope);
  return builder.between('date', startDate, endDate).and('workerId', 'in', scope.workerIds);
}

function listPieceworkSums(
  { database, clock }: DatabaseContext,
  entryFilter: Expression<SqlBool>,
): Promise<(PieceworkSum & PayLineKey)[]> {
  return (
    database
      .selectFrom('pieceEntry')
      .innerJoin('workType', 'workType.id', 'workTypeId')
      .select(({ fn }) => [
        'periodId',
        'workerId',
        'workTypeId',
        'workType.name as workTypeName',
        'unit',
        'pieceEntry.unitPrice',
        fn.min('date').as('date'),
        fn.sum<number>('quantityThousandths').as('quantityThousandths'),
        fn.sum<number>('amount').as('amount'),
        fn.countAll<number>().as('entryCount'),
      ])
      .where(entryFilter)
      .groupBy(['periodId', 'workerId', 'workTypeId', 'pieceEntry.unitPrice'])
      // No sum spans today, so that pay can also be counted through today.
      .groupBy((builder) => builder('pieceEntry.date', '>', getToday(clock)))
      .orderBy('date')
      .orderBy('workTypeId')
      .orderBy('pieceEntry.unitPrice')
      .execute()
  );
}

/** Returns a lookup of one period's `rows`, grouped by worker id. */
function indexByPeriod<Row extends PayLineKey>(
  rows: readonly Row[],
): (periodId: string) => Map<string, Row[]> {
  const rowsByPeriod = groupBy(rows, (row) => row.periodId);
  return (periodId) => groupBy(rowsByPeriod.get(periodId) ?? [], (row) => row.workerId);
}

/**
 * Returns one input per period and worker who is employed or has an entry in it, using five
 * statements for any `scope`. Call it inside a transaction.
 */
export async function listPayInputs(
  context: DatabaseContext,
  scope: PayScope,
): Promise<PayInput[]> {
  if (scope.periods.length === 0) {
    return [];
  }
  const { database } = context;
  const entryFilter = createEntryFilter(scope);
  const entryColumns = ['periodId', 'workerId', 'date'] as const;
  const scopeRates = await listRatesInRange(context, getScopeRange(scope), scope.workerIds);
  const getPiecework = indexByPeriod(await listPieceworkSums(context, entryFilter));
  const getShifts = indexByPeriod(
    await database
      .selectFrom('shift')
      .select([...entryColumns, 'workedMinutes'])
      .where(entryFilter)
      .execute(),
  );
  const getAdjustments = indexByPeriod(
    await database
      .selectFrom('adjustment')
      .select([...entryColumns, 'kind', 'amount', 'reason', 'sourcePeriodId'])
      .where(entryFilter)
      .orderBy('date')
      .orderBy('createdAt')
      .execute(),
  );
  const getAbsences = indexByPeriod(
    await database
      .selectFrom('absence')
      .select([...entryColumns, 'kind', 'dayTenths'])
      .where(entryFilter)
      .orderBy('date')
      .execute(),
  );

  return scope.periods.flatMap((period) => {
    const periodRates = scopeRates.filter(
      ({ startDate, endDate }) =>
        startDate <= period.endDate && (endDate === null || endDate >= period.startDate),
    );
    const rates = groupBy(periodRates, (rate) => rate.workerId);
    const shifts = getShifts(period.id);
    const piecework = getPiecework(period.id);
    const adjustments = getAdjustments(period.id);
    const absences = getAbsences(period.id);
    const workerIds = new Set(
      [rates, shifts, piecework, adjustments, absences].flatMap((groups) => [...groups.keys()]),
    );
    return [...workerIds].map((workerId) => ({
      workerId,
      period,
      rates: rates.get(workerId) ?? [],
      shifts: shifts.get(workerId) ?? [],
      piecework: piecework.get(workerId) ?? [],
      adjustments: adjustments.get(workerId) ?? [],
      absences: absences.get(workerId) ?? [],
    }));
  });
}
