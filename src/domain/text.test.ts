import { filterBySearch, getComparisonKey, normalizeText } from './text';

describe('normalizeText', () => {
  it.each([
    ['  Amina \t Yusuf\u00a0', 'Amina Yusuf'],
    ['\ufeffAmina\u200b', 'Amina'],
    ['Jose\u0301', 'Jos\u00e9'],
  ])('normalizes %j to %j', (text, expectedText) => {
    expect(normalizeText(text)).toBe(expectedText);
  });
});

describe('getComparisonKey', () => {
  it.each([
    ['DR-01 ', 'dr-01'],
    ['ДР-01', 'др-01'],
    ['Straße', 'strasse'],
    ['ＤＲ-０１', 'dr-01'],
  ])('folds %j to %j', (text, expectedKey) => {
    expect(getComparisonKey(text)).toBe(expectedKey);
  });
});

describe('filterBySearch', () => {
  const names = ['Nguyễn Đức', 'Олена Коваль', 'Seán O’Brien'];

  it.each([
    ['DUC nguyen', ['Nguyễn Đức']],
    ['олена', ['Олена Коваль']],
    ["sean o'brien", ['Seán O’Brien']],
    ['sean nguyen', []],
    ['  ', names],
  ])('matches %j to %j', (query, expectedNames) => {
    expect(filterBySearch(names, query, (name) => [name, null])).toEqual(expectedNames);
  });
});
