import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { Button } from '../Button';

test('ignores a second press while the first is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  await renderComponent(<Button label="Submit" onPress={onPress} />);
  const button = screen.getByRole('button', { name: 'Submit' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(button).toBeBusy();
});

test('accepts another press after the first has settled', async () => {
  const onPress = jest.fn(async () => {});
  const { user } = await renderComponent(
    <Button label="Submit" onPress={onPress} />,
  );
  await user.press(screen.getByRole('button', { name: 'Submit' }));

  await user.press(
    await screen.findByRole('button', { name: 'Submit', busy: false }),
  );

  expect(onPress).toHaveBeenCalledTimes(2);
});
