import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { SearchField } from './SearchField';
import { renderComponent } from '../../test/support/renderComponent';

describe('SearchField', () => {
  it.each([
    ['Search by name or role', 1],
    ['Search', 2],
  ])('has the placeholder "%s" at font scale %i', (expectedPlaceholder, fontScale) => {
    Dimensions.set({ window: { width: 375, height: 667, scale: 2, fontScale } });

    renderComponent(<SearchField label="Search by name or role" value="" onChange={jest.fn()} />);

    expect(screen.getByLabelText('Search by name or role')).toHaveProp(
      'placeholder',
      expectedPlaceholder,
    );
  });
});
