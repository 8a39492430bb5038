import { getEmergencyNumber } from './emergencyNumbers';
import { toDialString } from './phoneNumbers';

it.each([
  ['0113 496 0123', '01134960123'],
  ['+44 (0)113 496 0123', '+441134960123'],
  ['(202) 555–0123', '2025550123'],
  ['0113 496 0123 ext. 204', '01134960123'],
  ['Ward 12: 0113 496 0123 / 0113 496 0124', '01134960123'],
  ['000', '000'],
  ['ask at reception', ''],
])('converts "%s" to the dial string "%s"', (text, expected) => {
  expect(toDialString(text)).toBe(expected);
});

it.each([
  ['GB', '999'],
  ['US', '911'],
  ['AU', '000'],
  ['DE', '112'],
  [null, '112'],
])('gives country %s the emergency number %s', (country, expected) => {
  expect(getEmergencyNumber(country)).toBe(expected);
});
