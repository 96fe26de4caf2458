import { assertEveryTransition } from './assertEveryTransition';
import { ACTIONS } from './sequenceArbitrary';
import { ENTRY_TABLES } from '../../src/database/entries/entryRows';
import { addDays, containsDate, countDays, getEarlierDate } from '../../src/domain/dates';
import { sumBy } from '../../src/domain/money';

const DEDUCTION_KINDS = ['fine', 'absence', 'advance', 'carriedDebt'];

const sumField = (rows, field) => sumBy(rows, (row) => row[field]);
const listEntries = ({ tables }) => ENTRY_TABLES.flatMap((table) => tables[table]);
const listLines = ({ payrolls }) => payrolls.flatMap(({ lines }) => lines);

function listPayslipRows(state, kinds) {
  return listLines(state).flatMap(({ rows }) => rows.filter(({ kind }) => kinds.includes(kind)));
}

/** Leaves out empty lines, which a backdated hire or a payment can add without changing pay. */
function listPay({ payrolls }, periodId) {
  return payrolls
    .find(({ period }) => period.id === periodId)
    .lines.filter(({ rows }) => rows.length > 0)
    .map(({ workerId, net, workedMinutes, rows }) => ({ workerId, net, workedMinutes, rows }));
}

function getPeriodContent(state, periodId) {
  return {
    period: state.periods.find(({ id }) => id === periodId),
    entries: listEntries(state).filter((entry) => entry.periodId === periodId),
    pay: listPay(state, periodId),
  };
}

describe('the random sequences', () => {
  it('have every action accepted at least three times', async () => {
    const counts = Object.fromEntries(Object.keys(ACTIONS).map((name) => [name, 0]));
    await assertEveryTransition(({ actionName, isAccepted }) => {
      counts[actionName] += Number(isAccepted);
    });

    expect(Object.keys(counts).filter((name) => counts[name] < 3)).toEqual([]);
  });

  it('have at least two thirds of their steps accepted', async () => {
    const outcomes = [];
    await assertEveryTransition(({ isAccepted }) => outcomes.push(isAccepted));

    expect(outcomes.filter(Boolean).length / outcomes.length).toBeGreaterThan(2 / 3);
  });
});

describe('after every action', () => {
  it('each entry lies in exactly one period, which contains its date', () =>
    assertEveryTransition(({ after }) => {
      const entries = listEntries(after);
      const containingIds = entries.map(({ date }) =>
        after.periods.filter((period) => containsDate(period, date)).map(({ id }) => id),
      );
      expect(containingIds).toEqual(entries.map(({ periodId }) => [periodId]));
    }));

  it('periods neither overlap nor leave a gap', () =>
    assertEveryTransition(({ after: { periods } }) => {
      expect(periods.slice(1).map(({ startDate }) => startDate)).toEqual(
        periods.slice(0, -1).map(({ endDate }) => addDays(endDate, 1)),
      );
    }));

  it('a closed period is unchanged unless it was reopened', () =>
    assertEveryTransition(({ actionName, target, before, after }) => {
      const reopenedId = actionName.startsWith('reopen') ? target.id : null;
      for (const { id, status } of before.periods) {
        if (status === 'closed' && id !== reopenedId) {
          expect(getPeriodContent(after, id)).toEqual(getPeriodContent(before, id));
        }
      }
    }));

  it('payslip rows add up to net', () =>
    assertEveryTransition(({ after }) => {
      const lines = listLines(after);
      const rowTotals = lines.map(({ rows }) =>
        sumBy(rows, ({ kind, amount }) => (DEDUCTION_KINDS.includes(kind) ? -amount : amount)),
      );
      expect(rowTotals).toEqual(lines.map(({ net }) => net));
    }));

  it('each salaried day is on exactly one payslip', () =>
    assertEveryTransition(({ after }) => {
      const lastDate = after.periods.at(-1).endDate;
      const expectedDayCount = sumBy(
        after.tables.rate.filter(
          ({ payType, startDate }) => payType === 'monthly' && startDate <= lastDate,
        ),
        ({ startDate, endDate }) =>
          countDays({ startDate, endDate: getEarlierDate(endDate ?? lastDate, lastDate) }),
      );
      expect(sumField(listPayslipRows(after, ['salary']), 'dayCount')).toBe(expectedDayCount);
    }));

  it('each piece entry and adjustment is on exactly one payslip', () =>
    assertEveryTransition(({ after }) => {
      const rows = listPayslipRows(after, ['piecework', 'bonus', 'fine', 'advance', 'carriedDebt']);
      const entries = [...after.tables.pieceEntry, ...after.tables.adjustment];
      expect(sumField(rows, 'amount')).toBe(sumField(entries, 'amount'));
    }));

  it('exactly one rate covers each shift and piece entry', () =>
    assertEveryTransition(({ after: { tables } }) => {
      const countRates = ({ workerId, date }) =>
        tables.rate.filter(
          (rate) =>
            rate.workerId === workerId && rate.startDate <= date && date <= (rate.endDate ?? date),
        ).length;
      const entries = [...tables.shift, ...tables.pieceEntry];
      expect(entries.filter((entry) => countRates(entry) !== 1)).toEqual([]);
    }));

  it('a worker has a rate without an end date if and only if they are not archived', () =>
    assertEveryTransition(({ after: { tables } }) => {
      const openRates = tables.rate.filter(({ endDate }) => endDate === null);
      const activeWorkers = tables.worker.filter(({ archivedAt }) => archivedAt === null);
      expect(openRates.map(({ workerId }) => workerId).sort()).toEqual(
        activeWorkers.map(({ id }) => id).sort(),
      );
    }));

  it('no debt is lost or counted twice', () =>
    assertEveryTransition(({ after }) => {
      const lines = listLines(after);
      const settledAmount = sumBy(
        lines,
        (line) => line.paidAmount + line.unpaidAmount - line.owedAmount,
      );
      const carriedAmount = sumField(listPayslipRows(after, ['carriedDebt']), 'amount');
      expect(settledAmount).toBe(sumField(lines, 'net') + carriedAmount);
    }));

  it('the unpaid flags match the closed lines that are unpaid', () =>
    assertEveryTransition(({ after }) => {
      const payrolls = after.payrolls.filter(({ period }) => period.status === 'closed');
      const unpaidLines = listLines({ payrolls }).filter(({ unpaidAmount }) => unpaidAmount > 0);
      expect(sumField(after.tables.payLine, 'isUnpaid')).toBe(unpaidLines.length);
    }));
});

describe('at any point of a sequence', () => {
  it('a rejected action changes nothing', () =>
    assertEveryTransition(({ isAccepted, before, after }) => {
      if (!isAccepted) {
        expect(after.tables).toEqual(before.tables);
      }
    }));

  it('Reopen then Close changes no amount', () =>
    assertEveryTransition(({ actionName, target, before, after }) => {
      if (actionName === 'reopenAndClose') {
        expect(listPay(after, target.id)).toEqual(listPay(before, target.id));
      }
    }));

  it('backup then restore changes only the time of the last backup', () =>
    assertEveryTransition(({ actionName, before, after }) => {
      if (actionName === 'restoreBackup') {
        const settings = [{ ...before.tables.settings[0], lastBackupAt: expect.any(Number) }];
        expect(after).toEqual({ ...before, tables: { ...before.tables, settings } });
      }
    }));
});
