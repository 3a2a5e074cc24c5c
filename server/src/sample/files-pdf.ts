import iconv from 'iconv-lite';
import {
  type Certificate,
  CONDITIONS,
  DEFAULT_COLOUR,
  DEFAULT_ISSUER,
  SPECIMEN_NOTE,
  spelledFields,
  STATEMENT,
} from './files-content';

const [WIDTH, HEIGHT, MARGIN] = [595, 842, 56];
const INNER = WIDTH - 2 * MARGIN;
const [INK, GREY, PALE, WHITE] = ['#1B2430', '#55606E', '#F1F4F8', '#FFFFFF'];

const rgb = (hex: string) =>
  [...Buffer.from(hex.slice(1), 'hex')].map((byte) => (byte / 255).toFixed(3)).join(' ');

// Drawing commands, with y measured from the top of the page.
const box = (colour: string, x: number, y: number, width: number, height: number) =>
  `${rgb(colour)} rg ${x} ${HEIGHT - y - height} ${width} ${height} re f`;

export function pdfText(
  words: string,
  x: number,
  y: number,
  { size = 10, bold = false, colour = INK } = {},
): string {
  const fitted = Math.min(size, (WIDTH - MARGIN - x) / (words.length * (bold ? 0.54 : 0.46))).toFixed(1);
  const hex = Buffer.from(iconv.encode(words, 'cp1252')).toString('hex');
  return `BT ${rgb(colour)} rg /${bold ? 'Bold' : 'Regular'} ${fitted} Tf ${x} ${HEIGHT - y} Td <${hex}> Tj ET`;
}

function signatureAndSeal(colour: string): string[] {
  const dot = (dotColour: string, size: number) => `${rgb(dotColour)} RG 1 J ${size} w 490 138 m 490 138 l S`;
  return [
    `${rgb(colour)} RG 1.2 w 1 J 62 128 m 80 175 96 170 84 132 c 78 118 104 160 112 138 c 118 124 126 152 136 138 c 148 124 160 146 196 140 c S`,
    box(GREY, MARGIN, 722, 180, 0.5),
    pdfText('Authorised signatory', MARGIN, 737, { size: 9, colour: GREY }),
    ...[dot(colour, 76), dot(WHITE, 70), dot(colour, 62)],
    `${rgb(WHITE)} RG 5 w 1 j 476 138 m 486 127 l 505 150 l S`,
  ];
}

function frontPage(
  certificate: Certificate,
  { issuer, colour }: { issuer: string; colour: string },
): string[] {
  const rows = spelledFields(certificate).flatMap(([label, value], index) => {
    const y = 214 + index * 36;
    return [
      box(index % 2 ? WHITE : PALE, MARGIN, y, INNER, 36),
      pdfText(label, MARGIN + 12, y + 22, { size: 11, colour: GREY }),
      pdfText(value, MARGIN + 200, y + 22, { size: 12, bold: true }),
    ];
  });
  return [
    box(colour, 0, 0, WIDTH, 92),
    pdfText(issuer, MARGIN, 54, { size: 17, bold: true, colour: WHITE }),
    pdfText(certificate.title, MARGIN, 156, { size: 25, bold: true, colour }),
    pdfText(STATEMENT, MARGIN, 184, { size: 10.5, colour: GREY }),
    ...rows,
    ...signatureAndSeal(colour),
  ];
}

const conditionsPage = (part: number, colour: string): string[] => [
  box(colour, 0, 0, WIDTH, 14),
  pdfText(`Conditions, part ${part}`, MARGIN, 90, { size: 19, bold: true, colour }),
  ...Object.entries(CONDITIONS).flatMap(([heading, words], index) => [
    pdfText(`${part}.${index + 1}  ${heading}`, MARGIN, 138 + index * 62, { size: 12, bold: true }),
    pdfText(words, MARGIN, 157 + index * 62, { size: 10.5, colour: GREY }),
  ]),
];

/** A PDF of A4 pages, each given as its drawing commands. */
export function pdfOfPages(pages: string[][]): Buffer {
  const font = (name: string) =>
    `<< /Type /Font /Subtype /Type1 /BaseFont /${name} /Encoding /WinAnsiEncoding >>`;
  const pageId = (index: number) => 3 + index * 2;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, index) => `${pageId(index)} 0 R`).join(' ')}]
       /MediaBox [0 0 ${WIDTH} ${HEIGHT}]
       /Resources << /Font << /Regular ${font('Helvetica')} /Bold ${font('Helvetica-Bold')} >> >> >>`,
    ...pages.flatMap((commands, index) => [
      `<< /Type /Page /Parent 2 0 R /Contents ${pageId(index) + 1} 0 R >>`,
      `<< /Length ${commands.join('\n').length} >>\nstream\n${commands.join('\n')}\nendstream`,
    ]),
  ];
  let body = '%PDF-1.4\n';
  let index = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [position, object] of objects.entries()) {
    index += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${position + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + index + trailer);
}

export function certificatePdf(certificate: Certificate): Buffer {
  const { issuer = DEFAULT_ISSUER, colour = DEFAULT_COLOUR, pages = 1 } = certificate;
  return pdfOfPages(
    Array.from({ length: pages }, (_, index) => [
      ...(index === 0 ? frontPage(certificate, { issuer, colour }) : conditionsPage(index, colour)),
      box(PALE, MARGIN, 782, INNER, 1),
      pdfText(SPECIMEN_NOTE, MARGIN, 800, { size: 8.5, colour: GREY }),
      pdfText(`Page ${index + 1} of ${pages}`, WIDTH - MARGIN - 56, 800, { size: 8.5, colour: GREY }),
    ]),
  );
}
