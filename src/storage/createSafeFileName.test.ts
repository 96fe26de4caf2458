import { createSafeFileName } from './createSafeFileName';

describe('createSafeFileName', () => {
  it.each([
    ['Payslip Олена Nguyễn राम', 'Payslip Олена Nguyễn राम.pdf'],
    ['O’Brien, Jan 1 – 31 (2027)', 'O’Brien, Jan 1 – 31 (2027).pdf'],
    ['../../SQLite/payroll.db', 'SQLite payroll.db.pdf'],
    ['a\\b:c*d?"e"<f>|50% #1', 'a b c d e f 50 1.pdf'],
    ['line\nbreak\u202eexe. ', 'line break exe.pdf'],
    ['🙂', 'export.pdf'],
  ])('converts %j to %j', (title, expectedName) => {
    expect(createSafeFileName(title, 'pdf')).toBe(expectedName);
  });

  it('limits the base name to 200 bytes', () => {
    expect(createSafeFileName('क'.repeat(100), 'pdf')).toBe(`${'क'.repeat(66)}.pdf`);
  });
});
