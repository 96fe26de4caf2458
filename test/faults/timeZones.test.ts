import { runInThisContext } from 'node:vm';

import { getPayrollRecords } from '../../src/database/exports/getPayrollRecords';
import { ensureCurrentPeriod } from '../../src/database/periods/ensurePeriods';
import { getToday } from '../../src/domain/clock';
import { addDays, listDates } from '../../src/domain/dates';
import { measureShift } from '../../src/domain/shifts/shiftLength';
import { createPayrollWorkbook } from '../../src/exports/workbook/createPayrollWorkbook';
import { clock } from '../../src/platform/clock';
import { createTestDevice } from '../support/createTestDevice';
import { createTestFormatter } from '../support/createTestFormatter';
import { insertShift } from '../support/insertRecords';
import { createSalaryFixture } from '../support/payrollFixtures';
import { listPeriodDates } from '../support/periodQueries';
import { readWorkbook } from '../support/readWorkbook';
import { relaunch } from '../support/storage';

// Jest gives each test file a copy of process.env, and only the original controls Date and Intl.
const processEnvironment = runInThisContext('process.env');
const initialTimeZone = processEnvironment.TZ;

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

const TIME_ZONES = [
  {
    timeZone: 'Pacific/Auckland',
    februaryStart: Date.parse('2027-01-31T11:00:00Z'),
    shortNightDate: '2027-09-25',
    longNightDate: '2027-04-03',
  },
  {
    timeZone: 'America/Los_Angeles',
    februaryStart: Date.parse('2027-02-01T08:00:00Z'),
    shortNightDate: '2027-03-13',
    longNightDate: '2027-11-06',
  },
];

function setSystemTime(timestamp) {
  jest.spyOn(Date, 'now').mockReturnValue(timestamp);
}

afterEach(() => {
  jest.restoreAllMocks();
  if (initialTimeZone === undefined) {
    delete processEnvironment.TZ;
  } else {
    processEnvironment.TZ = initialTimeZone;
  }
});

describe.each(TIME_ZONES)('with the process in $timeZone', (zone) => {
  beforeEach(() => {
    processEnvironment.TZ = zone.timeZone;
  });

  it.each([
    [-1, '2027-01-31'],
    [0, '2027-02-01'],
  ])('the date at %i ms from local midnight is %s', (offsetMs, expectedDate) => {
    setSystemTime(zone.februaryStart + offsetMs);

    expect(getToday(clock)).toBe(expectedDate);
  });

  it('the next period opens at local midnight', async () => {
    setSystemTime(zone.februaryStart - 1);
    const context = await relaunch({ ...createTestDevice(), clock });
    setSystemTime(zone.februaryStart);

    await ensureCurrentPeriod(context);

    expect(await listPeriodDates(context)).toEqual([
      ['2027-01-01', '2027-01-31'],
      ['2027-02-01', '2027-02-28'],
    ]);
  });

  it.each([
    [zone.shortNightDate, 420],
    [zone.longNightDate, 540],
  ])('22:00-06:00 from %s lasts %i minutes', (date, elapsedMinutes) => {
    const shift = { date, startMinute: 1320, endMinute: 360, breakMinutes: 0 };

    expect(measureShift(shift, clock).issues).toEqual([
      { code: 'clockChange', clockMinutes: 480, elapsedMinutes },
    ]);
  });

  it('a day shift after a clock change asks nothing', () => {
    const date = addDays(zone.shortNightDate, 1);
    const shift = { date, startMinute: 480, endMinute: 960, breakMinutes: 0 };

    expect(measureShift(shift, clock)).toEqual({ workedMinutes: 480, issues: [] });
  });

  it('a year with two clock changes has 365 distinct dates', () => {
    expect(new Set(listDates({ startDate: '2027-01-01', endDate: '2027-12-31' })).size).toBe(365);
  });

  it('a date is formatted with its own day and weekday', () => {
    expect(createTestFormatter().formatDate('2027-01-01', 'withWeekday')).toBe('Fri, Jan 1');
  });

  it('a period is formatted with its own first and last day', () => {
    expect(createTestFormatter().formatDateRange(JANUARY, 'withYear')).toBe('Jan 1 – 31, 2027');
  });

  it('a time of day is formatted as it was entered', () => {
    expect(createTestFormatter({ language: 'de' }).formatTime(1320)).toBe('22:00');
  });

  it('the workbook stores a date as a whole day', async () => {
    const { context, workerId } = await createSalaryFixture();
    await insertShift(context, { workerId, date: '2027-01-15' });

    const { bytes } = await createPayrollWorkbook(
      { formatter: createTestFormatter(), businessName: null },
      await getPayrollRecords(context, JANUARY),
    );

    // Excel counts dates in days from 30 December 1899.
    expect(readWorkbook(bytes).Shifts.rows[0].Date).toBe(46_402);
  });
});
