import { DomUtils, parseDocument } from 'htmlparser2';
import sanitizeHtml from 'sanitize-html';

const BLOCKS = 'h1 h2 h3 h4 h5 h6 p ul ol li blockquote table thead tbody tr th td br'.split(' ');
const INLINES = 'img strong em b i u s sub sup'.split(' ');
const SPANS = ['colspan', 'rowspan'];

/** Keeps structure and our own pictures. Links become their text, so a preview leads nowhere. */
export const sanitise = (html: string): string =>
  sanitizeHtml(html, {
    allowedTags: [...BLOCKS, ...INLINES],
    allowedAttributes: { img: ['src', 'alt'], td: SPANS, th: SPANS },
    allowedSchemes: ['data'],
    nonTextTags: ['head', 'script', 'style', 'textarea', 'option', 'xml'],
    transformTags: { div: 'p' },
    exclusiveFilter: ({ tag, attribs }) => tag === 'img' && !attribs.src?.startsWith('data:image/jpeg;'),
  });

type Node = ReturnType<typeof parseDocument>['children'][number];

function textOf(node: Node): string {
  if (DomUtils.isText(node)) return node.data.replace(/[\r\n]+/g, ' ');
  if (!DomUtils.isTag(node)) return '';
  const cells = node.name === 'tr' ? node.children.filter(DomUtils.isTag) : [];
  // A row of one cell, or around another table, only frames its content.
  if (cells.length > 1 && !DomUtils.existsOne(({ name }) => name === 'table', cells)) {
    const tabs = (span = '1') => '\t'.repeat(Math.min(Math.max(Number(span) || 1, 1), 100));
    const line = cells.map((cell) => textOf(cell).replace(/\s+/g, ' ').trim() + tabs(cell.attribs.colspan));
    return `${line.join('').trimEnd()}\n`;
  }
  const text = node.children.map(textOf).join('');
  return BLOCKS.includes(node.name) && !text.endsWith('\n') ? `${text}\n` : text;
}

/** A line to each paragraph or table row, with tabs between cells. */
export const textOfHtml = (html: string): string => parseDocument(html).children.map(textOf).join('');
