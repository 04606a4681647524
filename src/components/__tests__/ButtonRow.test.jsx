import { render } from '@testing-library/react-native';
import { Button, ButtonRow } from '..';

test('renders no string outside a Text, which a phone reports as an error', () => {
  const row = (
    <ButtonRow>
      <Button label="Save" onPress={jest.fn()} />
    </ButtonRow>
  );

  expect(() =>
    render(row, { unstable_validateStringsRenderedWithinText: true }),
  ).not.toThrow();
});
