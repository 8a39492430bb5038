import { formatEditableNumber, parseNumber } from './numberText';

it.each([
  ['37,8', 37.8],
  ['37.8', 37.8],
  [' 7 ', 7],
  [',5', 0.5],
  ['-2', -2],
  ['0,125', 0.125],
  ['1,200', 1200],
  ['12 500', 12500],
  ['1,200.5', 1200.5],
])('parses "%s" as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

it.each(['', 'seven', '1e3', '0x10', '3 5', '1.2.3', '120/80', 'Infinity'])(
  'rejects "%s"',
  (text) => {
    expect(parseNumber(text)).toBeNaN();
  },
);

it.each([0, 1.234, 1234567.891])('parses %d back from its editable text', (value) => {
  expect(parseNumber(formatEditableNumber(value))).toBe(value);
});
