import { isUtf8 } from 'node:buffer';
import iconv from 'iconv-lite';

/** An exported page as text. Business systems still write Windows code pages, and often declare them wrongly. */
export function decodeExport(file: Buffer): string {
  if (file[0] === 0xff && file[1] === 0xfe) return iconv.decode(file, 'utf16le');
  if (isUtf8(file)) return iconv.decode(file, 'utf8');
  const [, declared = ''] =
    /(?:charset|encoding)=["']?(?!utf|iso-8859-1\b)([\w-]+)/i.exec(file.toString('latin1', 0, 4096)) ?? [];
  return iconv.decode(file, iconv.encodingExists(declared) ? declared : 'cp1252');
}
