import { calculatePieceAmount } from './pieceAmount';

describe('calculatePieceAmount', () => {
  it.each([
    [12_500, 350, 4375],
    [1150, 350, 403],
    [1, 350, 0],
    [1000, 1e12, 1e12],
  ])('pays %i thousandths at %i as %i', (quantityThousandths, unitPrice, expectedAmount) => {
    expect(calculatePieceAmount({ quantityThousandths, unitPrice })).toBe(expectedAmount);
  });

  it.each([1001, 100_000_000])(
    'rejects %i thousandths at the maximum price',
    (quantityThousandths) => {
      expect(() => calculatePieceAmount({ quantityThousandths, unitPrice: 1e12 })).toThrow(
        'pieceAmountTooLarge',
      );
    },
  );
});
