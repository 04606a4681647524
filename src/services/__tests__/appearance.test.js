import { Appearance } from 'react-native';
import { appearance } from '../appearance';

test.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
])('the preference %s sets the color scheme %s', (preference, expected) => {
  jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

  appearance.setTheme(preference);

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(expected);
});
