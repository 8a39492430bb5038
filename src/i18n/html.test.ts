import { html } from './html';

it('escapes interpolated text', () => {
  expect(html`${`<a href="x">&'`}`.toString()).toBe('&#60;a href=&#34;x&#34;&#62;&#38;&#39;');
});

it('does not escape nested markup twice', () => {
  const items = ['a<', 'b'].map((text) => html`<i>${text}</i>`);

  expect(html`<b>${items}</b>`.toString()).toBe('<b><i>a&#60;</i><i>b</i></b>');
});

it('omits absent values but keeps zero', () => {
  expect(html`${null}${undefined}${false}${0}`.toString()).toBe('0');
});
