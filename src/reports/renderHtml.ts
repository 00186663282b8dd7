/** Markup that is safe to embed as it is. */
export type Html = { markup: string };

type HtmlValue = Html | string | number | null | false | HtmlValue[];

function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;');
}

function renderValue(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes every string, for element content and double-quoted attributes. */
export function renderHtml(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw(literals, ...values.map(renderValue)) };
}
