import { getNextCode } from './getNextCode';

describe('getNextCode', () => {
  it.each([
    [[], 'T-001'],
    [['T-014'], 'T-015'],
    [['T-099'], 'T-100'],
    [['99'], '100'],
    [['2027/08-B'], '2027/09-B'],
    [['M-003', 'T-030'], 'M-004'],
    [['ДР-01', 'др-02', 'ДР-03'], 'ДР-04'],
    [['VAN', 'T-007'], 'T-008'],
    [['9007199254740993001'], '9007199254740993002'],
  ])('follows %j with %j', (codes, expectedCode) => {
    expect(getNextCode(codes)).toBe(expectedCode);
  });
});
