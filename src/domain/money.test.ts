import { multiplyAndRound, sumBy } from './money';

describe('multiplyAndRound', () => {
  it('rounds 1.15 × 3.50 half-up to 4.03', () => {
    expect(multiplyAndRound([1150, 350], 1000)).toBe(403);
  });

  it('rounds less than a half down', () => {
    expect(multiplyAndRound([1499], 1000)).toBe(1);
  });

  it('stays exact when the product exceeds 2^53', () => {
    expect(multiplyAndRound([999_999_999_999, 1_000_501], 1000)).toBe(1_000_500_999_998_999);
  });

  it('throws when the result is not a safe integer', () => {
    expect(() => multiplyAndRound([1e12, 1e8], 1)).toThrow(RangeError);
  });
});

describe('sumBy', () => {
  it('adds positive and negative values', () => {
    expect(sumBy([{ net: 1000 }, { net: -200 }], ({ net }) => net)).toBe(800);
  });

  it('throws when the total is not a safe integer', () => {
    expect(() => sumBy([Number.MAX_SAFE_INTEGER, 1], (value) => value)).toThrow(RangeError);
  });
});
