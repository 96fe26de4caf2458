import { toggleSelection } from './selection';

describe('toggleSelection', () => {
  it('selects the rest of partly selected ids', () => {
    expect(toggleSelection(new Set(['a']), ['a', 'b'])).toEqual(new Set(['a', 'b']));
  });

  it('deselects fully selected ids and keeps the others', () => {
    expect(toggleSelection(new Set(['a', 'b', 'c']), ['a', 'b'])).toEqual(new Set(['c']));
  });
});
