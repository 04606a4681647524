import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { buildUser } from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import { openNewOrderForm } from '../../../../test/userActions';

async function openFormWithKeyboard({ fontScale }) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  useKeyboardState.mockImplementation(select =>
    select({ isVisible: true, height: 336 }),
  );
  await renderApp({ signedInAs: buildUser() });
  await openNewOrderForm();
}

test('the subtotal stays above the keyboard at the default font size', async () => {
  await openFormWithKeyboard({ fontScale: 1 });

  expect(screen.getByText('Subtotal')).toBeOnTheScreen();
});

test('only the submit button stays above the keyboard at 200% font size', async () => {
  await openFormWithKeyboard({ fontScale: 2 });

  expect(screen.queryByText('Subtotal')).toBeNull();
  expect(screen.queryByText('Save draft')).toBeNull();
});
