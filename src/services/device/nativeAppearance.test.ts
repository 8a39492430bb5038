import { Appearance } from 'react-native';

import { setNativeAppearance } from './nativeAppearance';

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('sets the colour scheme for %s to %s', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();

  setNativeAppearance(appearance);

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});
