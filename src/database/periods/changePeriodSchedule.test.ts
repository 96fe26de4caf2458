import fc from 'fast-check';

import { changePeriodSchedule, previewPeriodSchedule } from './changePeriodSchedule';
import { ensureCurrentPeriod, ensurePeriods } from './ensurePeriods';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import {
  insertAbsence,
  insertAdjustment,
  insertPieceEntry,
  insertShift,
  insertWorkType,
  insertWorker,
} from '../../../test/support/insertRecords';
import {
  closePeriodOn,
  listBasePay,
  listPeriodDates,
  listStoredPeriods,
} from '../../../test/support/periodQueries';
import { addDays } from '../../domain/dates';
import { sumBy } from '../../domain/money';
import { DEFAULT_PAY_RULES, PERIOD_TYPES } from '../../domain/settings';
import { ENTRY_TABLES } from '../entries/entryRows';
import { insertRows } from '../insertRows';
import { calculatePayLines } from '../payroll/payLines';
import { updatePayRules } from '../settings/updatePayRules';

const WEEKLY = { periodType: 'weekly', periodStartDay: 1, periodAnchorDate: '2027-01-11' };
const MONTHLY_FROM_15 = { ...WEEKLY, periodType: 'monthly', periodStartDay: 15 };

/** Returns `[date, startDate of its period]` for each row of `table`. */
async function listEntryPeriods({ database }, table) {
  const rows = await database
    .selectFrom(table)
    .innerJoin('period', 'period.id', 'periodId')
    .select(['date', 'startDate'])
    .execute();
  return rows.map(({ date, startDate }) => [date, startDate]);
}

describe('changePeriodSchedule', () => {
  it('leaves only the current week when nothing has been earned', async () => {
    const context = await createTestDatabase();
    await insertWorker(context);

    await changePeriodSchedule(context, WEEKLY);

    expect(await listPeriodDates(context)).toEqual([['2027-01-11', '2027-01-17']]);
  });

  it('pays each salary day of the month once after a switch to weekly', async () => {
    const context = await createTestDatabase();
    const { id } = await insertWorker(context, { payType: 'monthly', baseRate: 310_000 });

    await changePeriodSchedule(context, WEEKLY);
    context.clock.setTime('2027-01-31T12:00:00Z');
    await ensureCurrentPeriod(context);

    expect(await listBasePay(context, id)).toEqual([30_000, 70_000, 70_000, 70_000, 70_000]);
  });

  it('pays a whole salary for a monthly cycle from day 15', async () => {
    const context = await createTestDatabase();
    const { id } = await insertWorker(context, {
      payType: 'monthly',
      baseRate: 310_000,
      startDate: '2027-01-15',
    });

    await changePeriodSchedule(context, MONTHLY_FROM_15);

    expect(await listBasePay(context, id)).toEqual([310_000]);
  });

  it('moves each kind of entry to the period that contains its date', async () => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context);
    const { id: workTypeId } = await insertWorkType(context);
    await insertShift(context, { workerId, date: '2027-01-03' });
    await insertPieceEntry(context, { workerId, workTypeId, date: '2027-01-04' });
    await insertAdjustment(context, { workerId, kind: 'bonus', amount: 100, date: '2027-01-17' });
    await insertAbsence(context, { workerId, date: '2027-02-02' });

    await changePeriodSchedule(context, WEEKLY);

    const rows = await Promise.all(ENTRY_TABLES.map((table) => listEntryPeriods(context, table)));
    expect(rows.flat()).toEqual([
      ['2027-01-03', '2026-12-28'],
      ['2027-01-04', '2027-01-04'],
      ['2027-01-17', '2027-01-11'],
      ['2027-02-02', '2027-02-01'],
    ]);
  });

  it('keeps all periods up to the last closed one and adds one short period', async () => {
    const context = await createTestDatabase({ now: '2027-02-20T12:00:00Z' });
    await ensurePeriods(context, { startDate: '2026-12-01', endDate: '2026-12-01' });
    await closePeriodOn(context, '2027-01-01');

    await changePeriodSchedule(context, MONTHLY_FROM_15);

    expect(await listPeriodDates(context)).toEqual([
      ['2026-12-01', '2026-12-31'],
      ['2027-01-01', '2027-01-31'],
      ['2027-02-01', '2027-02-14'],
      ['2027-02-15', '2027-03-14'],
    ]);
  });

  it('keeps an open period that has a payment', async () => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context);
    const { periodId, date, createdAt } = await insertShift(context, { workerId });
    await insertRows(context.database, 'payment', [
      { id: 'payment', workerId, periodId, date, createdAt, amount: 8000 },
    ]);

    await changePeriodSchedule(context, WEEKLY);

    expect(await listPeriodDates(context)).toEqual([
      ['2027-01-01', '2027-01-31'],
      ['2027-02-01', '2027-02-07'],
    ]);
  });

  it('keeps a carried debt in the period after its source', async () => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context);
    const { id: sourcePeriodId } = await closePeriodOn(context, '2027-01-01');
    await insertAdjustment(context, {
      workerId,
      sourcePeriodId,
      kind: 'advance',
      amount: 500,
      date: '2027-02-01',
    });

    await changePeriodSchedule(context, MONTHLY_FROM_15);

    expect(await listEntryPeriods(context, 'adjustment')).toEqual([['2027-02-01', '2027-02-01']]);
  });

  it('keeps the pay rules of an earlier period', async () => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context);
    await insertShift(context, { workerId, date: '2027-01-29' });
    context.clock.setTime('2027-02-02T12:00:00Z');
    await updatePayRules(context, {
      ...DEFAULT_PAY_RULES,
      workdaysPerMonth: 26,
      includeEarlierPeriods: false,
    });

    await changePeriodSchedule(context, WEEKLY);

    expect(await listStoredPeriods(context)).toMatchObject([
      { startDate: '2027-01-25', workdaysPerMonth: 22 },
      { startDate: '2027-02-01', workdaysPerMonth: 26 },
    ]);
  });

  it('keeps the id of a period whose dates do not change', async () => {
    const context = await createTestDatabase();
    const periods = await listStoredPeriods(context);

    await changePeriodSchedule(context, { ...WEEKLY, periodType: 'monthly' });

    expect(await listStoredPeriods(context)).toEqual(periods);
  });

  it('counts every salary day and shift once after any sequence of changes and closes', async () => {
    const arbitraryDate = fc.nat(58).map((offset) => addDays('2027-01-01', offset));
    const arbitraryStep = fc.record({
      periodType: fc.constantFrom(...PERIOD_TYPES),
      periodStartDay: fc.integer({ min: 1, max: 28 }),
      periodAnchorDate: arbitraryDate,
      closeDate: fc.option(arbitraryDate, { freq: 2 }),
    });

    await fc.assert(
      fc.asyncProperty(
        fc.array(arbitraryStep, { minLength: 1, maxLength: 4 }),
        fc.uniqueArray(arbitraryDate),
        async (steps, shiftDates) => {
          const context = await createTestDatabase({ now: '2027-02-10T12:00:00Z' });
          const employment = { startDate: '2027-01-01', endDate: '2027-02-28' };
          await ensurePeriods(context, employment);
          await insertWorker(context, { ...employment, payType: 'monthly' });
          const { id: workerId } = await insertWorker(context, { payType: 'daily' });
          for (const date of shiftDates) {
            await insertShift(context, { workerId, date });
          }

          for (const { closeDate, ...schedule } of steps) {
            await changePeriodSchedule(context, schedule);
            if (closeDate) {
              await closePeriodOn(context, closeDate);
            }
          }

          await ensurePeriods(context, employment);
          const payLines = await calculatePayLines(context, {
            periods: await listStoredPeriods(context),
          });
          const rows = payLines.flatMap((payLine) => payLine.rows);
          const sumDays = (kind) => sumBy(rows, (row) => (row.kind === kind ? row.dayCount : 0));
          expect([sumDays('salary'), sumDays('workedDays')]).toEqual([59, shiftDates.length]);
        },
      ),
      { seed: 20270115, numRuns: 25 },
    );
  }, 30_000);
});

describe('previewPeriodSchedule', () => {
  it('lists the resulting periods and marks the short one', async () => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context);
    await closePeriodOn(context, '2027-01-01');
    await insertShift(context, { workerId, date: '2027-02-16' });

    expect(await previewPeriodSchedule(context, MONTHLY_FROM_15)).toEqual({
      fixedEndDate: '2027-01-31',
      ranges: [
        { startDate: '2027-02-01', endDate: '2027-02-14', isShort: true },
        { startDate: '2027-02-15', endDate: '2027-03-14', isShort: false },
      ],
      entryCount: 1,
    });
  });

  it('changes no period', async () => {
    const context = await createTestDatabase();

    await previewPeriodSchedule(context, WEEKLY);

    expect(await listPeriodDates(context)).toEqual([['2027-01-01', '2027-01-31']]);
  });
});
