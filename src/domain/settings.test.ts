import { convertHundredthsToMinutes, convertMinutesToHundredths, parseDaysOff } from './settings';

describe('the overtime threshold', () => {
  it('converts 7.5 hours to 450 minutes', () => {
    expect(convertHundredthsToMinutes(750)).toBe(450);
  });

  it('keeps every minute count through a conversion to hours and back', () => {
    const changedValues = Array.from({ length: 1440 }, (_, index) => index + 1).filter(
      (minutes) => convertHundredthsToMinutes(convertMinutesToHundredths(minutes)) !== minutes,
    );

    expect(changedValues).toEqual([]);
  });
});

describe('parseDaysOff', () => {
  it('sorts the weekdays and drops repeats', () => {
    expect(parseDaysOff([6, 0, 6])).toEqual([0, 6]);
  });
});
