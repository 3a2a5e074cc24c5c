import { buffer } from 'node:stream/consumers';
import escapeHtml from 'escape-html';
import yazl from 'yazl';
import {
  type Certificate,
  CONDITIONS,
  DEFAULT_COLOUR,
  DEFAULT_ISSUER,
  SPECIMEN_NOTE,
  spelledFields,
  STATEMENT,
} from './files-content';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const WORD_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml';

const wordPart = (root: string, content: string) =>
  `<w:${root} xmlns:w="${SCHEMAS}/wordprocessingml/2006/main">${content}</w:${root}>`;

function relationships(targets: Record<string, string>): string {
  const each = Object.entries(targets).map(
    ([type, target]) =>
      `<Relationship Id="${type}" Type="${SCHEMAS}/officeDocument/2006/relationships/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${each.join('')}</Relationships>`;
}

const CONTENT_TYPES = `<Types xmlns="${SCHEMAS}/package/2006/content-types">
  <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
  <Override PartName="/word/document.xml" ContentType="${WORD_TYPE}.document.main+xml"/>
  <Override PartName="/word/styles.xml" ContentType="${WORD_TYPE}.styles+xml"/>
  <Override PartName="/word/numbering.xml" ContentType="${WORD_TYPE}.numbering+xml"/>
</Types>`;

const NUMBERING = `<w:abstractNum w:abstractNumId="0"><w:lvl w:ilvl="0">
  <w:start w:val="1"/><w:numFmt w:val="decimal"/><w:lvlText w:val="%1."/><w:pPr><w:ind w:left="400" w:hanging="400"/></w:pPr>
</w:lvl></w:abstractNum><w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>`;

function styles(colour: string): string {
  const heading = (level: number, halfPoints: number) =>
    `<w:style w:type="paragraph" w:styleId="Heading${level}"><w:name w:val="heading ${level}"/>
      <w:pPr><w:spacing w:before="280"/></w:pPr>
      <w:rPr><w:b/><w:color w:val="${colour.slice(1)}"/><w:sz w:val="${halfPoints}"/></w:rPr></w:style>`;
  return `<w:docDefaults>
    <w:rPrDefault><w:rPr><w:rFonts w:ascii="Arial" w:hAnsi="Arial"/><w:sz w:val="21"/></w:rPr></w:rPrDefault>
    <w:pPrDefault><w:pPr><w:spacing w:before="80" w:after="80"/></w:pPr></w:pPrDefault>
  </w:docDefaults>${heading(1, 44)}${heading(2, 28)}`;
}

const paragraph = (words: string, { layout = '', look = '' } = {}) =>
  `<w:p><w:pPr>${layout}</w:pPr><w:r><w:rPr>${look}</w:rPr><w:t>${escapeHtml(words)}</w:t></w:r></w:p>`;

function body(certificate: Certificate): string {
  const bold = { look: '<w:b/>' };
  const listed = { layout: '<w:numPr><w:ilvl w:val="0"/><w:numId w:val="1"/></w:numPr>' };
  const rows = spelledFields(certificate).map(
    ([label, value]) => `<w:tr><w:tc>${paragraph(label)}</w:tc><w:tc>${paragraph(value, bold)}</w:tc></w:tr>`,
  );
  return `<w:body>
    ${paragraph(certificate.issuer ?? DEFAULT_ISSUER, bold)}
    ${paragraph(certificate.title, { layout: '<w:pStyle w:val="Heading1"/>' })}
    ${paragraph(STATEMENT)}
    <w:tbl>
      <w:tblPr><w:tblW w:w="5000" w:type="pct"/><w:tblBorders><w:insideH w:val="single" w:sz="4" w:color="D5DBE3"/></w:tblBorders></w:tblPr>
      <w:tblGrid><w:gridCol w:w="3400"/><w:gridCol w:w="5600"/></w:tblGrid>${rows.join('')}
    </w:tbl>
    ${paragraph('Conditions', { layout: '<w:pStyle w:val="Heading2"/>' })}
    ${Object.values(CONDITIONS)
      .map((condition) => paragraph(condition, listed))
      .join('')}
    ${paragraph(SPECIMEN_NOTE, { look: '<w:i/>' })}
  </w:body>`;
}

export function certificateDocx(certificate: Certificate): Promise<Buffer> {
  const parts = {
    '[Content_Types].xml': CONTENT_TYPES,
    '_rels/.rels': relationships({ officeDocument: 'word/document.xml' }),
    'word/_rels/document.xml.rels': relationships({ styles: 'styles.xml', numbering: 'numbering.xml' }),
    'word/document.xml': wordPart('document', body(certificate)),
    'word/styles.xml': wordPart('styles', styles(certificate.colour ?? DEFAULT_COLOUR)),
    'word/numbering.xml': wordPart('numbering', NUMBERING),
  };
  const zip = new yazl.ZipFile();
  for (const [name, xml] of Object.entries(parts)) {
    zip.addBuffer(Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>\n${xml}`), name);
  }
  zip.end();
  return buffer(zip.outputStream);
}
