import { writeWorkbook } from './writeWorkbook';
import { readWorkbook } from '../../../test/support/readWorkbook';

describe('writeWorkbook', () => {
  it.each([
    ['Primes/retenues', 'Primes retenues'],
    ['Табель обліку використання робочого часу', 'Табель обліку використання робо'],
  ])('converts the sheet name "%s" to a valid one', async (sheet, expectedName) => {
    const { bytes } = await writeWorkbook('Title', [{ sheet, data: [['Header']] }]);

    expect(Object.keys(readWorkbook(bytes))).toEqual([expectedName]);
  });
});
