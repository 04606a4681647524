import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { press } from '../../../test/userActions';
import { AppText } from '../AppText';

test('offers a restart after a render error, and then renders again', async () => {
  // React reports each caught error on the console.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function FaultyScreen() {
    if (shouldThrow) {
      throw new Error('Render failed');
    }
    return <AppText>Orders</AppText>;
  }
  await renderComponent(<FaultyScreen />);
  shouldThrow = false;

  await press('Restart Tillbook');

  expect(screen.getByText('Orders')).toBeOnTheScreen();
  consoleError.mockRestore();
});
