import sanitizeHtml from 'sanitize-html';

const BLOCKS = 'h1 h2 h3 h4 h5 h6 p ul ol li blockquote table thead tbody tr th td'.split(' ');
const INLINES = 'br img strong em b i u s sub sup'.split(' ');

/** Keeps structure and our own pictures. Links become their text, so a preview leads nowhere. */
export const sanitise = (html: string): string =>
  sanitizeHtml(html, {
    allowedTags: [...BLOCKS, ...INLINES],
    allowedAttributes: { img: ['src', 'alt'], td: ['colspan', 'rowspan'], th: ['colspan', 'rowspan'] },
    allowedSchemes: ['data'],
    nonTextTags: ['head', 'script', 'style', 'textarea', 'option', 'xml'],
    transformTags: { div: 'p' },
    exclusiveFilter: ({ tag, attribs }) => tag === 'img' && !attribs.src?.startsWith('data:image/jpeg;'),
  });

/** The text of sanitised HTML: a line to a paragraph or table row, with tabs between cells. */
export function textOfHtml(html: string): string {
  const flatten = (cell: string) => cell.replace(/<\/p>|<br \/>/g, ' ');
  return html
    .replace(/\s+/g, ' ')
    .replace(/<tr>(?:(?!<tr>).)*?<\/t[dh]> ?<t[dh].*?<\/tr>/g, (row) => stack(row) ?? flatten(row))
    .replace(/<\/t[dh]>/g, '\t')
    .replace(/<\/(?:p|h\d|li|tr)>|<br \/>/g, '\n')
    .replace(/<[^>]*>/g, '')
    .replace(/&(lt|gt|quot|amp);/g, (_, name: keyof typeof ENTITIES) => ENTITIES[name]);
}
