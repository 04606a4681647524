import { buildUser } from '../test/fixtures';
import { renderApp } from '../test/renderApp';
import { press } from '../test/userActions';

test('the chosen theme also applies to the system’s UI', async () => {
  const appearance = { setTheme: jest.fn() };
  await renderApp({ signedInAs: buildUser(), services: { appearance } });
  await press('Open profile');
  await press(/^Theme/);

  await press('Dark', 'radio');

  expect(appearance.setTheme).toHaveBeenLastCalledWith('dark');
});
