import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { renderComponent } from '../../../test/renderComponent';
import { spacing } from '../../theme';
import { ChipGroup } from '..';

test('a scrolling group centres a selected chip that lies outside the window', async () => {
  const options = [{ value: 'rejected', label: 'Rejected' }];
  await renderComponent(
    <ChipGroup isScrollable options={options} value="rejected" />,
  );

  fireEvent(screen.getByRole('radio', { name: 'Rejected' }), 'layout', {
    nativeEvent: { layout: { x: 950, width: 100 } },
  });

  const expected = spacing.gutter + 1000 - Dimensions.get('window').width / 2;
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
    expect.objectContaining({ x: expected }),
  );
});
