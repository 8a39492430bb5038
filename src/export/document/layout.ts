import { html, type Html } from '@/i18n/html';

type OptionalText = string | false | null | undefined;

interface Item {
  /** A date or a field name, in the margin column. */
  label: OptionalText;
  title?: OptionalText;
  details?: OptionalText;
  text?: OptionalText;
}

export function renderItem({ label, title, details, text }: Item): Html {
  return html`<div class="item">
    <div class="label">${label}</div>
    <div class="body">
      ${renderText('title', title)}${renderText('muted', details)}${renderText('', text)}
    </div>
  </div>`;
}

/** Keeps the line breaks of text. Renders nothing if it is absent. */
export function renderText(className: string, text: OptionalText): Html | null {
  return text ? html`<p class="${className}" dir="auto">${text}</p>` : null;
}

/** The heading of one medication or tracker. */
export function renderSubheading(title: string, details: OptionalText): Html {
  return html`<div class="subheading">
    <h3 dir="auto">${title}</h3>
    ${renderText('muted', details)}
  </div>`;
}
