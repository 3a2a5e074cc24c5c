import { addAbortSignal, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import type { Actor } from '../../actor';
import type { Services } from '../../services';
import { type IndexLine, indexWorkbook } from './index-sheet';
import { pathGiver } from './names';
import type { Paper } from './queries';

/** Streams the papers' files, opening each only once the one before it is read, and then their index. */
export function zipPapers({ store, log }: Services, papers: Paper[], { now, window }: Actor): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const download = new AbortController();
  output.once('close', () => download.abort());
  const pathFor = pathGiver();

  async function addFile({ storageKey, fileName, kind, title, expiryDate, isCurrent }: Paper) {
    if (storageKey === null || fileName === null || kind === null) return 'No file attached';
    const bytes = await store.read(storageKey);
    if (!bytes) {
      log.warn({ storageKey }, 'a file was gone when its paperwork was packed');
      return `Not included: the server no longer has ${fileName}`;
    }
    const path = pathFor({ title, expiryDate, inHistory: !isCurrent, fileName, kind });
    // Scans barely shrink, but unpackers that read a ZIP as a stream refuse uncompressed entries.
    zip.addReadStream(addAbortSignal(download.signal, bytes), path, { mtime: now, compressionLevel: 1 });
    await finished(bytes);
    return path;
  }

  async function fill() {
    const lines: IndexLine[] = [];
    for (const paper of papers) lines.push({ ...paper, file: await addFile(paper) });
    zip.addBuffer(await indexWorkbook(lines, window), 'index.xlsx', { mtime: now });
    zip.end();
  }

  // Breaking off the reply keeps a part of the archive from passing for the whole.
  fill().catch((error: Error) => output.destroy(error));
  return output;
}
