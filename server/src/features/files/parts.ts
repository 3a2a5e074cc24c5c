import type { Readable } from 'node:stream';
import pLimit from 'p-limit';
import type { Reading } from '../../readers/reading';
import { notFound, Refusal } from '../../refusal';
import type { FileServices } from './file-services';
import { partKey, THUMBNAIL_PART } from './keys';
import type { FileRow, PreviewedFile } from './queries';
import { withSource } from './staging';

/** Bytes by part number. */
type Parts = Map<number, Uint8Array>;

/** The parts that one reading gives. A PDF's later pages are drawn when they are first asked for. */
export function partsOf(reading: Reading): Parts {
  if (reading.state !== 'ready') return new Map();
  const { content } = reading;
  if (content.form === 'pages')
    return new Map([
      [THUMBNAIL_PART, content.thumbnail],
      [1, content.firstPage],
    ]);
  const pieces = content.form === 'sheets' ? content.sheets : [content];
  return new Map(pieces.map(({ html }, index) => [index + 1, Buffer.from(html)]));
}

/** Stores parts, runs `then`, and takes them out again if their file was deleted meanwhile. */
export async function cacheParts(
  { db, log, store }: FileServices,
  file: FileRow,
  parts: Parts,
  then?: () => Promise<void>,
): Promise<void> {
  // A part that could not be cached, on a full disk say, is made again when it is asked for.
  const caching = [...parts].map(([part, bytes]) =>
    store
      .cache(partKey(file, part), bytes)
      .catch((error: unknown) => log.warn({ err: error }, 'could not cache a preview')),
  );
  await Promise.all(caching);
  await then?.();
  if (await db.selectFrom('files').select('id').where('id', '=', file.id).executeTakeFirst()) return;
  await Promise.all([...parts.keys()].map((part) => store.remove(partKey(file, part))));
}

export type OpenPart = (file: PreviewedFile, part: number) => Promise<Readable | Buffer>;

/** Serves parts from the cache, and makes those that it lacks: later pages, and all of them after a restore. */
export function partOpener(services: FileServices): OpenPart {
  const { readers, store } = services;
  const inTurn = pLimit(3);
  const underWay = new Map<string, Promise<Parts>>();

  async function make(file: FileRow, page: number | undefined): Promise<Parts> {
    const parts = await withSource(store, file, async (source): Promise<Parts> => {
      if (page) {
        const image = await readers.drawPage(source, page);
        return new Map(image ? [[page, image]] : []);
      }
      return partsOf(await readers.read(source));
    });
    await cacheParts(services, file, parts);
    return parts;
  }

  return async (file, part) => {
    const { layout } = file;
    if (!layout || !Number.isInteger(part) || part > layout.parts.length) throw notFound('page');
    const cached = await store.read(partKey(file, part));
    if (cached) return cached;

    const page = layout.form === 'pages' && part > 1 ? part : undefined;
    const work = `${file.id} ${page}`;
    const making = underWay.get(work) ?? inTurn(make, file, page).finally(() => underWay.delete(work));
    underWay.set(work, making);
    const bytes = (await making).get(part);
    if (!bytes) throw new Refusal(404, 'no_preview', 'This page could not be drawn');
    return Buffer.from(bytes);
  };
}

/** A page's image, by the number that its address holds, or else the thumbnail. */
export function openImage(
  openPart: OpenPart,
  file: PreviewedFile,
  page?: string,
): Promise<Readable | Buffer> {
  if (file.layout?.form !== 'pages') {
    const why = file.state === 'pending' ? "This file's preview is not ready yet" : 'This file has no images';
    throw new Refusal(404, 'no_preview', why);
  }
  if (page !== undefined && !/^[1-9]\d*$/.test(page)) throw notFound('page');
  return openPart(file, page ? Number(page) : THUMBNAIL_PART);
}
