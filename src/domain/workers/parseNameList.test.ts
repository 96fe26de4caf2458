import fc from 'fast-check';

import { parseNameList } from './parseNameList';
import { getIssue } from '../../../test/support/getIssue';

const PROPERTY_OPTIONS = { seed: 20270115, numRuns: 300 };

function parseNames(text) {
  return parseNameList(text, []).map(({ name }) => name);
}

describe('parseNameList', () => {
  it.each([
    '  Amina   Yusuf\u00a0',
    '\ufeffAmina Yusuf',
    '1. Amina Yusuf',
    '12)Amina Yusuf',
    '(3) Amina Yusuf',
    '#4 Amina Yusuf',
    '№ 5 Amina Yusuf',
    '6 - Amina Yusuf',
    '७. Amina Yusuf',
    '8️⃣ Amina Yusuf',
    '•\u2060 Amina Yusuf',
    '- [x] Amina Yusuf',
    '✅ Amina Yusuf',
    '\uf0b7\tAmina Yusuf',
    'Amina Yusuf,',
    '9\tAmina\tYusuf\t+254 700 000\t',
  ])('reads %j as Amina Yusuf', (line) => {
    expect(parseNames(line)).toEqual(['Amina Yusuf']);
  });

  it.each(['A. Yusuf', 'Jean-Luc', 'Ivan 2', '2Pac', "'t Hart", 'Yusuf, Amina', 'किरण', '李'])(
    'keeps %j intact',
    (name) => {
      expect(parseNames(name)).toEqual([name]);
    },
  );

  it('skips lines without a name and keeps the line numbers', () => {
    expect(parseNameList('\r\n---\r\n1. Amina\r\n2.\r\n', [])).toEqual([
      { name: 'Amina', lineNumber: 3, duplicateOf: null },
    ]);
  });

  it('marks a repeat of an earlier line, ignoring case', () => {
    expect(parseNameList('Олена\nОЛЕНА', [])).toMatchObject([
      { duplicateOf: null },
      { duplicateOf: 'earlierLine' },
    ]);
  });

  it('marks the name of an existing worker', () => {
    expect(parseNameList('amina yusuf', ['Amina Yusuf'])).toMatchObject([
      { duplicateOf: 'existingWorker' },
    ]);
  });

  it('rejects a name of 61 characters and quotes its start', () => {
    expect(getIssue(() => parseNames(`Amina\n${'b'.repeat(61)}`))).toEqual({
      code: 'listedNameTooLong',
      lineNumber: 2,
      namePrefix: 'b'.repeat(20),
      maxLength: 60,
    });
  });

  it('rejects more than 500 names', () => {
    expect(getIssue(() => parseNames('Amina\n'.repeat(501)))).toEqual({
      code: 'tooManyNames',
      nameCount: 501,
      maxCount: 500,
    });
  });

  it('returns the same names for any markers, padding and line endings', () => {
    const arbitraryLine = fc.record({
      marker: fc.constantFrom('', '  ', '1. ', '23) ', '- ', '• ', '4\t', '\t'),
      name: fc.constantFrom('Amina Yusuf', 'Олена', 'Nguyễn Văn An', 'O’Brien', 'राम कुमार'),
      ending: fc.constantFrom('\n', '\r\n', '\r', ' \n\n', '\t\r\n'),
    });

    fc.assert(
      fc.property(fc.array(arbitraryLine), (lines) => {
        const text = lines.map(({ marker, name, ending }) => marker + name + ending).join('');
        expect(parseNames(text)).toEqual(lines.map(({ name }) => name));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('turns arbitrary text into trimmed names of valid length or a named issue', () => {
    const arbitraryText = fc.oneof(
      ...['binary', 'binary-ascii', 'grapheme'].map((unit) =>
        fc.string({ unit, maxLength: 90, size: 'max' }),
      ),
    );

    fc.assert(
      fc.property(arbitraryText, (text) => {
        const issue = getIssue(() => parseNames(text));
        return issue
          ? issue.code === 'listedNameTooLong'
          : parseNames(text).every((name) => name === name.trim() && /^\P{Cc}{1,60}$/u.test(name));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
