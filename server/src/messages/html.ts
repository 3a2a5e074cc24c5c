/** HTML that is safe to send. Only `html` makes it. */
class Markup {
  constructor(readonly source: string) {}
}
export type { Markup };

type Part = Markup | string | number | false | null | undefined | readonly Part[];

const escapeText = (text: string) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

function render(part: Part): string {
  if (part instanceof Markup) return part.source;
  if (part === false || part == null) return '';
  return typeof part === 'object' ? part.map(render).join('') : escapeText(String(part));
}

/** A template whose values stay text, in an element or a quoted attribute. Templates and lists nest. */
export const html = (template: TemplateStringsArray, ...parts: Part[]): Markup =>
  new Markup(String.raw({ raw: template }, ...parts.map(render)));

/** Text with its line breaks kept. */
export const withBreaks = (text: string): Markup =>
  html`${text.split('\n').map((line, index) => (index === 0 ? line : html`<br />${line}`))}`;
