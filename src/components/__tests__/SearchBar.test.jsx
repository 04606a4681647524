import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderComponent } from '../../../test/renderComponent';
import { SearchBar } from '..';

test.each([
  [1, 'Order, dealer or product'],
  [2, 'Search'],
])('at font scale %d the placeholder is "%s"', async (fontScale, expected) => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });

  await renderComponent(
    <SearchBar value="" placeholder="Order, dealer or product" />,
  );

  expect(screen.getByPlaceholderText(expected)).toBeOnTheScreen();
});
