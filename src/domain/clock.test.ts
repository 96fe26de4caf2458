import { getLocalDate, getToday } from './clock';
import { createFakeClock } from '../../dev/fakes/createFakeClock';

describe('getToday', () => {
  it.each([
    ['2027-01-31T11:00:00Z', 'Pacific/Auckland', '2027-02-01'],
    ['2027-02-01T07:59:00Z', 'America/Los_Angeles', '2027-01-31'],
    ['2027-01-31T18:30:00Z', 'Asia/Kolkata', '2027-02-01'],
  ])('reads %s in %s as %s', (now, timeZone, expectedDate) => {
    expect(getToday(createFakeClock(now, timeZone))).toBe(expectedDate);
  });
});

describe('getLocalDate', () => {
  it('uses the UTC offset of the timestamp, not the current one', () => {
    const clock = createFakeClock('2027-01-15T12:00:00Z', 'Europe/Berlin');

    expect(getLocalDate(clock, Date.parse('2026-07-01T22:30:00Z'))).toBe('2026-07-02');
  });
});
