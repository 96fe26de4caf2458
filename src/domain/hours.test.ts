import { convertHundredthsToMinutes, convertMinutesToHundredths } from './hours';

describe('convertHundredthsToMinutes', () => {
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
