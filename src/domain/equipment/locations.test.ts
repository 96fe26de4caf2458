import { suggestLocations } from './locations';

const USAGES = ['Site 1', 'Site 2', 'Site 3', 'Site 4', 'Van', 'Yard', 'Dépôt'].map((location) => ({
  location,
  itemCount: 1,
}));

describe('suggestLocations', () => {
  it.each([
    ['', ['Site 1', 'Site 2', 'Site 3', 'Site 4', 'Van', 'Yard']],
    ['VAN ', ['Site 1', 'Site 2', 'Site 3', 'Site 4', 'Van', 'Yard']],
    ['dep', ['Dépôt']],
    ['Roof', []],
  ])('for %j suggests %j', (text, expectedLocations) => {
    expect(suggestLocations(text, USAGES)).toEqual(expectedLocations);
  });
});
