import { calculatePayLine } from './calculatePayLine';
import { createPayInput, createRate } from '../../../test/support/createPayInput';
import { multiplyAndRound } from '../money';

function createPieceEntry(quantityThousandths, unitPrice, values = {}) {
  return {
    date: '2027-01-11',
    workTypeId: 'bricks',
    workTypeName: 'Brick laying',
    unit: 'm2',
    quantityThousandths,
    unitPrice,
    amount: multiplyAndRound([quantityThousandths, unitPrice], 1000),
    entryCount: 1,
    ...values,
  };
}

describe('calculatePayLine', () => {
  it('nets a salary with an absence, a bonus, a fine and an advance', () => {
    const input = createPayInput({
      rates: [createRate('monthly', 220_000)],
      absences: [{ date: '2027-01-12', kind: 'unexcused', dayTenths: 10 }],
      adjustments: [
        { date: '2027-01-05', kind: 'advance', amount: 50_000 },
        { date: '2027-01-06', kind: 'fine', amount: 5000 },
        { date: '2027-01-07', kind: 'bonus', amount: 10_000 },
      ],
    });

    expect(calculatePayLine(input)).toMatchObject({
      base: 220_000,
      bonus: 10_000,
      fine: 5000,
      absenceDeduction: 10_000,
      advance: 50_000,
      net: 165_000,
    });
  });

  it.each([
    [12_500, 4375],
    [1150, 403],
  ])('pays %i thousandths at 3.50 as %i', (quantityThousandths, expectedAmount) => {
    const input = createPayInput({ piecework: [createPieceEntry(quantityThousandths, 350)] });

    expect(calculatePayLine(input).piece).toBe(expectedAmount);
  });

  it('adds rounded piece entries into one row', () => {
    const entry = createPieceEntry(1150, 350);

    const { rows } = calculatePayLine(createPayInput({ piecework: [entry, entry] }));

    expect(rows).toMatchObject([{ quantityThousandths: 2300, entryCount: 2, amount: 806 }]);
  });

  it('has one piecework row per work type and price', () => {
    const piecework = [
      createPieceEntry(1000, 350),
      createPieceEntry(1000, 400),
      createPieceEntry(1000, 350, { workTypeId: 'tiles' }),
      createPieceEntry(1000, 350),
    ];

    const { rows } = calculatePayLine(createPayInput({ piecework }));

    expect(rows.map((row) => row.amount)).toEqual([700, 400, 350]);
  });

  it('adds piecework to hourly pay', () => {
    const input = createPayInput({
      rates: [createRate('hourly', 1200)],
      shifts: [{ date: '2027-01-11', workedMinutes: 180 }],
      piecework: [createPieceEntry(100_000, 25)],
    });

    expect(calculatePayLine(input).net).toBe(6100);
  });

  it('counts salary days and entries through throughDate, inclusive', () => {
    const dates = ['2027-01-15', '2027-01-16'];
    const input = createPayInput({
      period: { workdaysPerMonth: 20 },
      rates: [createRate('monthly', 310_000)],
      shifts: dates.map((date) => ({ date, workedMinutes: 60 })),
      piecework: dates.map((date) => createPieceEntry(1000, 350, { date })),
      adjustments: dates.map((date) => ({ date, kind: 'bonus', amount: 100 })),
      absences: dates.map((date) => ({ date, kind: 'leave', dayTenths: 10 })),
    });

    expect(calculatePayLine(input, '2027-01-15')).toMatchObject({
      base: 150_000,
      workedMinutes: 60,
      piece: 350,
      bonus: 100,
      absenceDeduction: 15_500,
    });
  });
});
