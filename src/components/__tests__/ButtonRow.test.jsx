import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { Button, ButtonRow } from '..';

test('renders no string outside a Text, which a phone reports as an error', async () => {
  await renderComponent(
    <ButtonRow>
      <Button label="Save" onPress={jest.fn()} />
    </ButtonRow>,
  );

  const viewChildren = screen.root
    .findAll(node => node.type === 'View')
    .flatMap(view => view.children);

  expect(viewChildren.filter(child => typeof child === 'string')).toEqual([]);
});
