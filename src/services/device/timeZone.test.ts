import { reloadAppAsync } from 'expo';
import { Alert, AppState } from 'react-native';

import { monitorTimeZone } from './timeZone';

let mockTimeZone: string;

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: mockTimeZone }] }));

const showAlert = jest.spyOn(Alert, 'alert').mockReturnValue();

beforeEach(() => {
  mockTimeZone = 'Europe/London';
  monitorTimeZone();
});

function enterForeground(timeZone: string) {
  mockTimeZone = timeZone;
  const [, listener] = jest.mocked(AppState.addEventListener).mock.calls[0]!;
  listener('active');
}

it('shows no alert while the time zone is unchanged', () => {
  enterForeground('Europe/London');

  expect(showAlert).not.toHaveBeenCalled();
});

it('shows one alert for a new time zone', () => {
  enterForeground('America/New_York');
  enterForeground('America/New_York');

  expect(showAlert).toHaveBeenCalledTimes(1);
});

it.each([
  ['Restart', 1],
  ['Not now', 0],
])('after "%s", has a reload count of %i', (label, expected) => {
  enterForeground('America/New_York');
  const [, , buttons] = showAlert.mock.calls[0]!;

  buttons!.find(({ text }) => text === label)!.onPress?.();

  expect(reloadAppAsync).toHaveBeenCalledTimes(expected);
});
