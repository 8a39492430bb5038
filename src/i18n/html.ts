/** Markup whose interpolated text has been escaped. toString() returns it. */
export class Html {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup;
  }
}

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

/** Escapes every value except nested Html. Arrays are joined; false, null and undefined are omitted. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(strings.map((markup, index) => markup + renderValue(values[index])).join(''));
}

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.toString();
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === false || value === null || value === undefined) return '';
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
