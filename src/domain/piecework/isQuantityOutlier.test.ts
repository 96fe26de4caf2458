import { isQuantityOutlier } from './isQuantityOutlier';

describe('isQuantityOutlier', () => {
  it('detects an extra digit', () => {
    expect(isQuantityOutlier(125, [18, 9, 22, 14])).toBe(true);
  });

  it('accepts twice the largest quantity of the day', () => {
    expect(isQuantityOutlier(44, [18, 9, 22, 14])).toBe(false);
  });

  it('accepts a large quantity once the day has one like it', () => {
    expect(isQuantityOutlier(120, [10, 12, 11, 125])).toBe(false);
  });

  it('needs two other quantities to compare with', () => {
    expect(isQuantityOutlier(125, [1])).toBe(false);
  });
});
