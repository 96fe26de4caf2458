import fc from 'fast-check';

import { calculatePayLine } from './calculatePayLine';
import { createPayInput, createRate } from '../../../test/support/createPayInput';
import { addDays, createDate } from '../dates';
import { sumBy } from '../money';
import { getMonthDayRange, splitRange } from '../periods/schedule';

const calculateLine = (input) => calculatePayLine(createPayInput(input));

/** One shift a day from 1 January. */
const createShifts = (dailyMinutes) =>
  dailyMinutes.map((workedMinutes, index) => ({
    date: addDays('2027-01-01', index),
    workedMinutes,
  }));

describe('hourly pay', () => {
  it('splits 10 hours into base and overtime', () => {
    const line = calculateLine({
      rates: [createRate('hourly', 1000)],
      shifts: createShifts([600]),
    });

    expect(line).toMatchObject({
      base: 8000,
      overtime: 3000,
      workedMinutes: 600,
      rows: [
        { kind: 'regularHours', minutes: 480, rate: 1000, amount: 8000 },
        { kind: 'overtime', minutes: 120, rate: 1000, multiplierHundredths: 150, amount: 3000 },
      ],
    });
  });

  it.each([
    ['an 8-hour night shift without overtime', 1000, [480], 8000],
    ['two 15-minute shifts with one rounding', 1010, [15, 15], 505],
    ['7.5 hours in a currency without decimals', 1055, [450], 7913],
    ['7.5 hours in a currency with three decimals', 1375, [450], 10_313],
    ['22 shifts of 7 h 40 min from minutes', 1800, Array(22).fill(460), 303_600],
    ['a 46-hour week with overtime per date', 1200, [540, 540, 540, 540, 600], 58_800],
    ['the largest rate without losing precision', 999_999_999_999, [1439], 31_974_999_999_968],
  ])('pays %s', (_title, baseRate, dailyMinutes, expectedNet) => {
    const rates = [createRate('hourly', baseRate)];

    expect(calculateLine({ rates, shifts: createShifts(dailyMinutes) }).net).toBe(expectedNet);
  });

  it('sums the shifts of one date before applying the threshold', () => {
    const shift = { date: '2027-01-11', workedMinutes: 300 };

    const line = calculateLine({ rates: [createRate('hourly', 1000)], shifts: [shift, shift] });

    expect(line.net).toBe(11_000);
  });

  it('uses the overtime rules of the period', () => {
    const line = calculateLine({
      period: { overtimeAfterMinutes: 360, overtimeMultiplierHundredths: 200 },
      rates: [createRate('hourly', 1000)],
      shifts: createShifts([480]),
    });

    expect(line).toMatchObject({ base: 6000, overtime: 4000 });
  });

  it('pays each shift at the rate of its date', () => {
    const rates = [
      createRate('hourly', 1000, { endDate: '2027-01-01' }),
      createRate('hourly', 1200, { startDate: '2027-01-02' }),
    ];

    const { rows } = calculateLine({ rates, shifts: createShifts([60, 60]) });

    expect(rows.map((row) => row.amount)).toEqual([1000, 1200]);
  });

  it('rounds once when a worker is rehired at the same rate', () => {
    const rates = [
      createRate('hourly', 1010, { endDate: '2027-01-01' }),
      createRate('hourly', 1010, { startDate: '2027-01-02' }),
    ];

    expect(calculateLine({ rates, shifts: createShifts([15, 15]) }).net).toBe(505);
  });

  it('has no rows without shifts', () => {
    expect(calculateLine({ rates: [createRate('hourly', 1000)] }).rows).toEqual([]);
  });
});

describe('daily pay', () => {
  it('counts distinct dates and pays no overtime', () => {
    const shifts = [...createShifts([600, 240]), ...createShifts([120])];

    const line = calculateLine({ rates: [createRate('daily', 14_000)], shifts });

    expect(line.rows).toEqual([{ kind: 'workedDays', dayCount: 2, rate: 14_000, amount: 28_000 }]);
  });
});

describe('piece-only pay', () => {
  it('counts the hours of a shift and pays nothing for them', () => {
    const line = calculateLine({ rates: [createRate('piece', 1000)], shifts: createShifts([600]) });

    expect(line).toMatchObject({ net: 0, workedMinutes: 600 });
  });
});

describe('salary', () => {
  const DECEMBER = { startDate: '2026-12-01', endDate: '2026-12-31' };
  const FEBRUARY = { startDate: '2027-02-01', endDate: '2027-02-28' };
  const CYCLE = { startDate: '2027-01-15', endDate: '2027-02-14', salaryMonthStartDay: 15 };

  it.each([
    ['from a start date of 11 January', { startDate: '2027-01-11' }, {}, [210_000]],
    ['nothing before the start date', { startDate: '2027-01-11' }, DECEMBER, []],
    ['through an end date of 10 January', { endDate: '2027-01-10' }, {}, [100_000]],
    ['nothing after the end date', { endDate: '2027-01-10' }, FEBRUARY, []],
    ['15 of 31 days for a semi-monthly period', {}, { endDate: '2027-01-15' }, [150_000]],
    [
      'one row per month of a week',
      {},
      { startDate: '2027-03-29', endDate: '2027-04-04' },
      [30_000, 41_333],
    ],
    ['in full for a monthly cycle from day 15', {}, CYCLE, [310_000]],
  ])('pays %s', (_title, rateDates, period, expectedAmounts) => {
    const { rows } = calculateLine({ period, rates: [createRate('monthly', 310_000, rateDates)] });

    expect(rows.map((row) => row.amount)).toEqual(expectedAmounts);
  });

  it('has one row for each side of a raise', () => {
    const rates = [
      createRate('monthly', 310_000, { endDate: '2027-01-15' }),
      createRate('monthly', 341_000, { startDate: '2027-01-16' }),
    ];

    expect(calculateLine({ rates }).rows).toMatchObject([
      { endDate: '2027-01-15', dayCount: 15, monthDayCount: 31, amount: 150_000 },
      { startDate: '2027-01-16', dayCount: 16, monthDayCount: 31, amount: 176_000 },
    ]);
  });

  it('adds up over both semi-monthly halves, with one extra minor unit at most', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 28 }),
      fc.integer({ min: 1, max: 24 }),
      fc.nat(),
      (day, month, salary) => {
        const halves = splitRange(
          { periodType: 'semiMonthly', periodStartDay: day },
          getMonthDayRange([day], createDate({ year: 2027, month, day })),
        );
        const rates = [createRate('monthly', salary)];

        const lines = halves.map((half) =>
          calculateLine({ rates, period: { ...half, salaryMonthStartDay: day } }),
        );

        expect([0, 1]).toContain(sumBy(lines, (line) => line.base) - salary);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
