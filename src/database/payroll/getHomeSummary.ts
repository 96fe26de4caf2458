import { getHomeCounts, type HomeCounts } from './getHomeCounts';
import { listPayInputs } from './listPayInputs';
import { listSnapshotLines } from './payLines';
import {
  findPastOpenPeriods,
  findUnpaidPeriods,
  type PendingPeriods,
  type UnpaidPeriods,
} from './pendingPeriods';
import { getToday } from '../../domain/clock';
import { type Money, sumBy } from '../../domain/money';
import { calculatePayLine } from '../../domain/pay/calculatePayLine';
import type { PayLine } from '../../domain/pay/payLine';
import { getCashAdvanceAmount, getEarnedAmount } from '../../domain/pay/payTotals';
import type { Period } from '../../domain/records';
import { getNearestPeriod } from '../periods/getPeriod';
import { type DatabaseContext, runTransaction } from '../transaction';

/** Every amount but `earnedThroughToday` covers the whole of `period`. */
export type HomeSummary = HomeCounts & {
  period: Period;
  earnedThroughToday: Money;
  cashAdvanceAmount: Money;
  net: Money;
  pieceAmount: Money;
  workedMinutes: number;
  unpaidPeriods: UnpaidPeriods | null;
  pastOpenPeriods: PendingPeriods | null;
};

async function listCurrentLines(
  context: DatabaseContext,
  period: Period,
): Promise<Record<'lines' | 'linesThroughToday', PayLine[]>> {
  if (period.status === 'closed') {
    // Closing early pays the whole period, so all of its snapshot has been earned.
    const lines = await listSnapshotLines(context, { periods: [period] });
    return { lines, linesThroughToday: lines };
  }
  const today = getToday(context.clock);
  const inputs = await listPayInputs(context, { periods: [period] });
  return {
    lines: inputs.map((input) => calculatePayLine(input)),
    linesThroughToday: inputs.map((input) => calculatePayLine(input, today)),
  };
}

export function getHomeSummary(context: DatabaseContext): Promise<HomeSummary> {
  return runTransaction(
    context,
    async (context) => {
      const period = await getNearestPeriod(context, getToday(context.clock));
      const { lines, linesThroughToday } = await listCurrentLines(context, period);
      return {
        ...(await getHomeCounts(context, period.id)),
        period,
        earnedThroughToday: sumBy(linesThroughToday, getEarnedAmount),
        cashAdvanceAmount: sumBy(lines, getCashAdvanceAmount),
        net: sumBy(lines, (line) => line.net),
        pieceAmount: sumBy(lines, (line) => line.piece),
        workedMinutes: sumBy(lines, (line) => line.workedMinutes),
        unpaidPeriods: await findUnpaidPeriods(context),
        pastOpenPeriods: await findPastOpenPeriods(context, period),
      };
    },
    'read only',
  );
}
