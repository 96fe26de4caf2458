import { listAbsenceRanges } from './listAbsenceRanges';

describe('listAbsenceRanges', () => {
  it('starts a new range after a gap', () => {
    const days = ['2027-01-29', '2027-02-01', '2027-02-02'].map((date) => ({
      date,
      dayTenths: 10,
    }));

    expect(listAbsenceRanges(days)).toEqual([
      { startDate: '2027-01-29', endDate: '2027-01-29', dayTenths: 10 },
      { startDate: '2027-02-01', endDate: '2027-02-02', dayTenths: 10 },
    ]);
  });

  it('gives a partial day its own range', () => {
    const days = [
      { date: '2027-01-11', dayTenths: 10 },
      { date: '2027-01-12', dayTenths: 5 },
    ];

    expect(listAbsenceRanges(days)).toEqual([
      { startDate: '2027-01-11', endDate: '2027-01-11', dayTenths: 10 },
      { startDate: '2027-01-12', endDate: '2027-01-12', dayTenths: 5 },
    ]);
  });
});
