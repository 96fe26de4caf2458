import { getComparisonKey, normalizeText } from '../text';
import { MAX_NAME_LENGTH } from '../textRules';
import { ValidationError } from '../ValidationError';

const MAX_LISTED_NAMES = 500;
const QUOTED_PREFIX_LENGTH = 20;

export type ListedName = {
  name: string;
  /** Counts from 1, blank lines included. */
  lineNumber: number;
  duplicateOf: 'existingWorker' | 'earlierLine' | null;
};

// Any sequence of: a bullet (dash, symbol, emoji, or Word's private-use character), a check box,
// or numbering ("1.", "1)", "(1)", "1:", and "1" or "#1" before a space or a dash).
const LIST_MARKERS =
  /^(?:[ \p{Pd}\p{S}\p{Co}\p{M}•‣⁃·*]|\[[ x]?\]|[(#]?\p{N}+(?:[.,):]+|(?=[ \p{Pd}\p{M}])))+/u;

/** Spreadsheet cells without a letter (a row number, a phone number) are not part of a name. */
function extractName(line: string): string {
  const cells = line.split('\t').filter((cell) => /\p{L}/u.test(cell));
  return normalizeText(cells.join(' ').replace(/\p{Cc}/gu, ' '))
    .replace(LIST_MARKERS, '')
    .replace(/ ?[,;]$/, '');
}

function assertNameLength(name: string, lineNumber: number): void {
  const characters = [...name];
  if (characters.length > MAX_NAME_LENGTH) {
    throw new ValidationError({
      code: 'listedNameTooLong',
      lineNumber,
      namePrefix: characters.slice(0, QUOTED_PREFIX_LENGTH).join(''),
      maxLength: MAX_NAME_LENGTH,
    });
  }
}

/** Reads pasted `text` as one name per line. Duplicates are kept and marked: namesakes exist. */
export function parseNameList(text: string, existingNames: readonly string[]): ListedName[] {
  const lines = text
    .split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/)
    .map((line, index) => ({ name: extractName(line), lineNumber: index + 1 }))
    .filter(({ name }) => name !== '');
  if (lines.length > MAX_LISTED_NAMES) {
    throw new ValidationError({
      code: 'tooManyNames',
      nameCount: lines.length,
      maxCount: MAX_LISTED_NAMES,
    });
  }
  const sourcesByKey = new Map<string, ListedName['duplicateOf']>(
    existingNames.map((name) => [getComparisonKey(name), 'existingWorker']),
  );
  return lines.map(({ name, lineNumber }) => {
    assertNameLength(name, lineNumber);
    const key = getComparisonKey(name);
    const duplicateOf = sourcesByKey.get(key) ?? null;
    sourcesByKey.set(key, duplicateOf ?? 'earlierLine');
    return { name, lineNumber, duplicateOf };
  });
}
