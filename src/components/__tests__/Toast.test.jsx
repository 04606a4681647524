import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { renderComponent } from '../../../test/renderComponent';
import { AppText, Screen, showErrorToast, showSuccessToast } from '..';

const Stack = createNativeStackNavigator();

function ScreenWithFooter() {
  return <Screen title="Order" footer={<AppText>Subtotal</AppText>} />;
}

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

test("a toast stays above the focused screen's footer", async () => {
  await renderComponent(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Order" component={ScreenWithFooter} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(async () => showSuccessToast('Order submitted'));

  fireEvent(screen.getByText('Subtotal'), 'layout', {
    nativeEvent: { layout: { height: 72 } },
  });

  expect(screen.getByTestId('toast-area')).toHaveStyle({ bottom: 72 });
});
