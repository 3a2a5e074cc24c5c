import iconv from 'iconv-lite';

const TOKEN = /\\([a-z]+)(-?\d+)? ?|((?:\\'[\da-f]{2})+)|\\(.)|([{}])|[\r\n]+|([^\\{}\r\n]+)/gis;

/** Groups that hold no text of the document. Newer ones announce themselves with `\*`. */
const SILENT = new Set(['fonttbl', 'colortbl', 'stylesheet', 'info', 'pict', 'objdata', 'fldinst']);

const CHARACTERS = new Map(
  Object.entries({
    ...{ par: '\n', line: '\n', row: '\n', page: '\n', sect: '\n', tab: '\t', cell: '\t', nestcell: '\t' },
    ...{ emdash: '—', endash: '–', bullet: '•', lquote: '‘', rquote: '’', ldblquote: '“', rdblquote: '”' },
    ...{ '\n': '\n', '\r': '\n', '~': ' ', _: '-', '\\': '\\', '{': '{', '}': '}' },
  }),
);

/** The code page of each `\fcharset`. */
const CODE_PAGES: Record<number, number> = {
  ...{ 128: 932, 129: 949, 134: 936, 136: 950, 161: 1253, 162: 1254, 163: 1258 },
  ...{ 177: 1255, 178: 1256, 186: 1257, 204: 1251, 222: 874, 238: 1250 },
};

interface Group {
  silent: boolean;
  font: number;
  /** How many bytes follow each `\u` for readers that know no Unicode. */
  fallbackBytes: number;
}

/** The text of an RTF file, with tabs between table cells. */
export function textOfRtf(file: Buffer): string {
  const source = file.toString('latin1');
  const outer: Group[] = [];
  const fontPages = new Map<number, number | undefined>();
  let group: Group = { silent: false, font: 0, fallbackBytes: 1 };
  let documentPage = 1252;
  let toSkip = 0;
  let text = '';

  function write(characters = ''): void {
    if (!group.silent) text += characters;
  }

  function writeBytes(bytes: Buffer): void {
    const encoding = `cp${fontPages.get(group.font) ?? documentPage}`;
    if (!group.silent)
      write(iconv.decode(bytes.subarray(toSkip), iconv.encodingExists(encoding) ? encoding : 'cp1252'));
    toSkip = Math.max(0, toSkip - bytes.length);
  }

  function obey(word: string, value: number): void {
    if (SILENT.has(word) || word === '*') group.silent = true;
    else if (word === 'shpinst') group.silent = outer.at(-1)?.silent ?? false;
    else if (word === 'sp' || word === 'shprslt' || (word === 'deleted' && value !== 0)) group.silent = true;
    else if (word === 'ansicpg') documentPage = value;
    else if (word === 'f') group.font = value;
    else if (word === 'fcharset') fontPages.set(group.font, CODE_PAGES[value]);
    else if (word === 'uc') group.fallbackBytes = value || 0;
    else write(word === 'u' ? String.fromCharCode(value) : CHARACTERS.get(word));
    toSkip = word === 'u' ? group.fallbackBytes : 0;
  }

  const tokens = new RegExp(TOKEN);
  for (let token; (token = tokens.exec(source));) {
    const [, word, value, escaped, symbol, brace, plain] = token;
    if (word === 'bin') tokens.lastIndex += Math.max(0, Number(value) || 0);
    else if (word ?? symbol) obey(word ?? symbol ?? '', Number(value));
    else if (escaped) writeBytes(Buffer.from(escaped.replaceAll("\\'", ''), 'hex'));
    else if (plain) writeBytes(Buffer.from(plain, 'latin1'));
    else if (brace === '{') outer.push({ ...group });
    else if (brace === '}') group = outer.pop() ?? group;
  }
  return text;
}
