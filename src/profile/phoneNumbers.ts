/**
 * Returns the digits of the first phone number in text, or an empty string if it has none.
 * An extension or a second number is left out, as is the "(0)" of "+44 (0)113".
 */
export function toDialString(text: string): string {
  const [firstNumber = ''] = text.match(/\+?\d[\d\s().\u2010-\u2015-]+\d/) ?? [];
  return firstNumber.replace(/\(0\)|[^\d+]/g, '');
}
