import { calculatePayLine } from './calculatePayLine';
import { createPayInput, createRate } from '../../../test/support/createPayInput';
import { getWeekday, listDates } from '../dates';

const calculateLine = (input) =>
  calculatePayLine(createPayInput({ rates: [createRate('monthly', 220_000)], ...input }));

const createAbsence = (date, values = {}) => ({ date, kind: 'leave', dayTenths: 10, ...values });

describe('absence deduction', () => {
  it.each([
    ['unexcused', 10_000],
    ['leave', 10_000],
    ['sick', 0],
  ])('for one %s day is %i', (kind, expectedDeduction) => {
    const line = calculateLine({ absences: [createAbsence('2027-01-29', { kind })] });

    expect(line.absenceDeduction).toBe(expectedDeduction);
  });

  it('divides by the workdays per month, not by the length of February', () => {
    const line = calculateLine({
      period: { startDate: '2027-02-01', endDate: '2027-02-28' },
      absences: ['01', '02', '03', '04'].map((day) => createAbsence(`2027-02-${day}`)),
    });

    expect(line.absenceDeduction).toBe(40_000);
  });

  it('rounds 2.5 days once', () => {
    const { rows } = calculateLine({
      period: { workdaysPerMonth: 23 },
      absences: [
        createAbsence('2027-01-11'),
        createAbsence('2027-01-12'),
        createAbsence('2027-01-13', { dayTenths: 5 }),
      ],
    });

    expect(rows[1]).toMatchObject({ dayTenths: 25, isCapped: false, amount: 23_913 });
  });

  it.each(['hourly', 'daily', 'piece'])('does not apply to %s pay', (payType) => {
    const rates = [createRate(payType, 1000)];

    expect(calculateLine({ rates, absences: [createAbsence('2027-01-11')] }).rows).toEqual([]);
  });

  it('ignores leave after the last working day', () => {
    const line = calculateLine({
      rates: [createRate('monthly', 310_000, { endDate: '2027-01-10' })],
      absences: [createAbsence('2027-01-20')],
    });

    expect(line.net).toBe(100_000);
  });

  it('is capped at base pay for all 23 weekdays of March', () => {
    const period = { startDate: '2027-03-01', endDate: '2027-03-31' };
    const weekdays = listDates(period).filter((date) => ![0, 6].includes(getWeekday(date)));

    const line = calculateLine({ period, absences: weekdays.map((date) => createAbsence(date)) });

    expect(line).toMatchObject({ net: 0, rows: [{}, { dayTenths: 230, isCapped: true }] });
  });

  it('shares the cap between two salaries', () => {
    const line = calculateLine({
      period: { workdaysPerMonth: 1 },
      rates: [
        createRate('monthly', 310_000, { endDate: '2027-01-15' }),
        createRate('monthly', 341_000, { startDate: '2027-01-16' }),
      ],
      absences: [createAbsence('2027-01-11'), createAbsence('2027-01-20')],
    });

    expect(line.rows.slice(2).map((row) => row.amount)).toEqual([310_000, 16_000]);
  });
});

describe('carried debt', () => {
  it('has its own row and counts in the advance column', () => {
    const line = calculateLine({
      rates: [],
      adjustments: [
        { date: '2027-01-01', kind: 'advance', amount: 6000, sourcePeriodId: 'period' },
      ],
    });

    expect(line).toMatchObject({ advance: 6000, net: -6000, rows: [{ kind: 'carriedDebt' }] });
  });
});
