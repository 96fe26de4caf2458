import { getInitials, getShortName, getWorkerLabels, searchWorkers } from './workerNames';

const WORKERS = [
  { id: 'first', number: 17, name: 'Amina Yusuf', role: 'Picker' },
  { id: 'second', number: 7, name: 'amina yusuf', role: null },
  { id: 'third', number: 3, name: 'Amina Young', role: 'Maçon' },
];

describe('getInitials', () => {
  it.each([
    ['Amina Yusuf', 'AY'],
    ['maría de la cruz', 'MC'],
    ['Олена', 'О'],
    ['Ivan (driver)', 'I'],
    ['किरण शर्मा', 'किश'],
    ['42', '4'],
  ])('abbreviates %j to %j', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });
});

describe('getShortName', () => {
  it.each([
    ['Amina Yusuf', 'Amina Y.'],
    ['Олена', 'Олена'],
    ['Ivan 2', 'Ivan 2'],
  ])('shortens %j to %j', (name, expectedName) => {
    expect(getShortName(name)).toBe(expectedName);
  });
});

describe('getWorkerLabels', () => {
  it('adds the worker number to equal names only', () => {
    expect(Object.fromEntries(getWorkerLabels(WORKERS))).toEqual({
      first: 'Amina Yusuf #17',
      second: 'amina yusuf #7',
      third: 'Amina Young',
    });
  });

  it('adds the worker number when only the short names are equal', () => {
    expect(getWorkerLabels(WORKERS, getShortName).get('third')).toBe('Amina Y. #3');
  });
});

describe('searchWorkers', () => {
  it.each([
    ['7', [7, 17]],
    ['#7', [7]],
    ['macon', [3]],
    ['YUSUF', [17, 7]],
    ['', [17, 7, 3]],
  ])('matches %j to the numbers %j', (query, expectedNumbers) => {
    expect(searchWorkers(WORKERS, query).map(({ number }) => number)).toEqual(expectedNumbers);
  });
});
