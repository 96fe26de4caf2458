import { expandAbsence } from './expandAbsence';
import { getIssue } from '../../../test/support/getIssue';

const daysOff = [0, 6];

function expandDates(startDate, dayTenths, previousDates = []) {
  const previousDays = previousDates.map((date) => ({ date, dayTenths: 10 }));
  return expandAbsence({ startDate, dayTenths }, { daysOff, previousDays }).map(({ date }) => date);
}

describe('expandAbsence', () => {
  it('splits 2.5 days into 1 + 1 + 0.5 around the days off', () => {
    expect(expandAbsence({ startDate: '2027-01-15', dayTenths: 25 }, { daysOff })).toEqual([
      { date: '2027-01-15', dayTenths: 10 },
      { date: '2027-01-18', dayTenths: 10 },
      { date: '2027-01-19', dayTenths: 5 },
    ]);
  });

  it('counts an entered date that is a day off', () => {
    expect(expandDates('2027-01-16', 20)).toEqual(['2027-01-16', '2027-01-18']);
  });

  it('rejects more than 180 days', () => {
    expect(getIssue(() => expandDates('2027-01-15', 1801))).toEqual({
      code: 'numberTooLarge',
      maximum: 1800,
      decimals: 1,
    });
  });

  it('keeps a gap in the previous days when an absence is extended', () => {
    expect(expandDates('2027-01-11', 30, ['2027-01-11', '2027-01-13'])).toEqual([
      '2027-01-11',
      '2027-01-13',
      '2027-01-14',
    ]);
  });

  it('keeps a previous day that has since become a day off', () => {
    expect(expandDates('2027-01-15', 20, ['2027-01-15', '2027-01-16'])).toEqual([
      '2027-01-15',
      '2027-01-16',
    ]);
  });

  it('skips a day off that counted only as the previous start date', () => {
    expect(expandDates('2027-01-15', 20, ['2027-01-16', '2027-01-18'])).toEqual([
      '2027-01-15',
      '2027-01-18',
    ]);
  });
});
