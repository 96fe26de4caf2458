import { measureShift } from './shiftLength';
import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { parseTime } from '../../../test/support/insertRecords';

function measureTimes(
  times,
  { date = '2027-01-15', breakMinutes = 0, timeZone = 'Europe/Berlin', ...confirmations } = {},
) {
  const [startMinute, endMinute] = times.split('-').map(parseTime);
  const clock = createFakeClock('2027-01-15T12:00:00Z', timeZone);
  return measureShift({ date, startMinute, endMinute, breakMinutes }, clock, confirmations);
}

describe('measureShift', () => {
  it('subtracts the break', () => {
    expect(measureTimes('08:00-19:00', { breakMinutes: 60 })).toEqual({
      workedMinutes: 600,
      issues: [],
    });
  });

  it('ends a night shift on the next date', () => {
    expect(measureTimes('22:00-06:00')).toEqual({ workedMinutes: 480, issues: [] });
  });

  it.each([60, 90])('rejects a 60-minute shift with a %i-minute break', (breakMinutes) => {
    expect(measureTimes('08:00-09:00', { breakMinutes }).issues).toEqual([
      { code: 'shiftLengthInvalid' },
    ]);
  });

  it('accepts exactly 16 hours without a question', () => {
    expect(measureTimes('06:00-22:00').issues).toEqual([]);
  });

  it('asks about the 24 hours between equal start and end times', () => {
    expect(measureTimes('08:00-08:00').issues).toEqual([
      { code: 'longShift', workedMinutes: 1440 },
    ]);
  });

  it.each([
    ['Europe/Berlin', '2027-03-27', 420],
    ['Europe/Berlin', '2027-10-30', 540],
    ['America/Los_Angeles', '2027-03-13', 420],
    ['Pacific/Auckland', '2027-04-03', 540],
    ['Australia/Lord_Howe', '2027-04-03', 510],
  ])(
    'reports that 22:00-06:00 in %s from %s lasts %i minutes',
    (timeZone, date, elapsedMinutes) => {
      expect(measureTimes('22:00-06:00', { timeZone, date }).issues).toEqual([
        { code: 'clockChange', clockMinutes: 480, elapsedMinutes },
      ]);
    },
  );

  it.each([
    ['2027-03-27', '18:00-02:00'],
    ['2027-03-28', '03:00-11:00'],
    ['2027-10-30', '18:00-02:00'],
    ['2027-10-31', '03:00-11:00'],
  ])('asks nothing on %s for %s, which only touches the clock change', (date, times) => {
    expect(measureTimes(times, { date }).issues).toEqual([]);
  });

  it('rejects 25 elapsed hours', () => {
    const { issues } = measureTimes('08:00-08:00', { date: '2027-10-30', clockChange: 'elapsed' });

    expect(issues).toEqual([{ code: 'shiftLengthInvalid' }]);
  });
});
