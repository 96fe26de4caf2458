import { parseDaysOff } from './settings';

describe('parseDaysOff', () => {
  it('sorts the weekdays and drops repeats', () => {
    expect(parseDaysOff([6, 0, 6])).toEqual([0, 6]);
  });
});
