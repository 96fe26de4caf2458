import { describeIssue } from './describeError';
import { createTestFormatter } from '../../../test/support/createTestFormatter';

// Some ICU versions put a narrow no-break space before AM and PM.
const getMessage = (issue) => describeIssue(issue, createTestFormatter()).replace(/\s/g, ' ');

describe('entry messages', () => {
  it('name the times and date of an overlapped shift', () => {
    const issue = { code: 'shiftOverlap', date: '2027-01-15', startMinute: 480, endMinute: 720 };

    expect(getMessage(issue)).toBe(
      'Overlaps this worker’s shift from 8:00 AM to 12:00 PM on Jan 15.',
    );
  });

  it('report an invalid shift length', () => {
    expect(getMessage({ code: 'shiftLengthInvalid' })).toBe('Shift length invalid');
  });

  it('give both lengths of a shift across a clock change', () => {
    const issue = { code: 'clockChange', clockMinutes: 480, elapsedMinutes: 420 };

    expect(getMessage(issue)).toContain('8.00 h by the clock, but lasts 7.00 h');
  });

  it('count the workers of a rejected batch and name the first', () => {
    const issue = { code: 'duplicateAbsence', date: '2027-01-15' };
    const conflicts = [
      { workerId: '1', workerName: 'Amina Yusuf', issue },
      { workerId: '2', workerName: 'Emeka Obi', issue },
    ];

    expect(getMessage({ code: 'workerConflicts', conflicts })).toBe(
      '2 workers need checking. Amina Yusuf: This worker is already marked absent on Jan 15.',
    );
  });
});
