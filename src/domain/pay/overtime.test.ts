import { getOvertimeMinutes } from './overtime';

describe('getOvertimeMinutes', () => {
  it.each([
    [0, 480, 'hourly'],
    [1, 481, 'hourly'],
    [0, 600, 'daily'],
    [0, 600, 'monthly'],
    [0, 600, 'piece'],
  ])('returns %i for %i minutes of %s work', (expectedMinutes, workedMinutes, payType) => {
    const rules = { overtimeAfterMinutes: 480 };

    expect(getOvertimeMinutes(workedMinutes, payType, rules)).toBe(expectedMinutes);
  });
});
