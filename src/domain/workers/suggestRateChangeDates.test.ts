import { suggestRateChangeDates } from './suggestRateChangeDates';

const OPEN_JANUARY = {
  currentPeriod: { startDate: '2027-01-01', endDate: '2027-01-31' },
  firstOpenDate: '2027-01-15',
};

describe('suggestRateChangeDates', () => {
  it('replaces the period start with a later employment start', () => {
    const employment = { startDate: '2027-01-11', endDate: null };

    expect(suggestRateChangeDates(employment, OPEN_JANUARY)).toEqual(['2027-01-11', '2027-01-15']);
  });

  it('omits a date after the employment end', () => {
    const employment = { startDate: '2026-06-01', endDate: '2027-01-10' };

    expect(suggestRateChangeDates(employment, OPEN_JANUARY)).toEqual(['2027-01-01']);
  });

  it('returns only the first open date while the current period is closed', () => {
    const employment = { startDate: '2026-06-01', endDate: null };

    expect(
      suggestRateChangeDates(employment, { currentPeriod: null, firstOpenDate: '2027-02-01' }),
    ).toEqual(['2027-02-01']);
  });
});
