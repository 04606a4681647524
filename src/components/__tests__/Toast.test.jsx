import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { renderComponent } from '../../../test/renderComponent';
import { showErrorToast, showSuccessToast } from '..';

test('a toast replaces the one before it', async () => {
  await renderComponent(<View />);
  await act(async () => showErrorToast("You're offline"));

  await act(async () => showSuccessToast('Order approved'));

  expect(screen.getByText('Order approved')).toBeOnTheScreen();
  expect(screen.queryByText("You're offline")).toBeNull();
});

test('a toast mounts a new iOS overlay, which lies above every open modal and sheet', async () => {
  await renderComponent(<View />);
  const initialOverlay = screen.UNSAFE_getByType(FullWindowOverlay);

  await act(async () => showErrorToast("You're offline"));

  const isSameOverlay =
    screen.UNSAFE_getByType(FullWindowOverlay) === initialOverlay;
  expect(isSameOverlay).toBe(false);
});
