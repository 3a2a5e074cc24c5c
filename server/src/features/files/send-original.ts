import type { DocumentFile } from '@fleet/core/contract/files';
import { downloadName, FILE_KINDS } from '@fleet/core/uploads';
import contentDisposition from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Readable } from 'node:stream';
import parseRange from 'range-parser';
import type { ByteRange, FileStore } from '../../drivers/store/file-store';
import { Refusal } from '../../refusal';

type Original = Pick<DocumentFile, 'storageKey' | 'fileName' | 'kind' | 'sizeBytes' | 'sha256'>;

/** A Content-Disposition header in ASCII alone, which carries a name in any script. */
export const asAttachment = (name: string): string =>
  contentDisposition(name, { fallback: name.replace(/[^ -~]/g, '_') });

/** Anything but one valid range of bytes gets the whole file, as HTTP allows. */
function wantedRange({ headers, method }: FastifyRequest, size: number, etag: string) {
  if (method !== 'GET' || !headers.range?.startsWith('bytes=')) return undefined;
  if ((headers['if-range'] ?? etag) !== etag) return undefined;
  // A request for more last bytes than there are means all of them.
  if (Number(/^bytes=-(\d+)$/.exec(headers.range)?.[1]) > size) return { start: 0, end: size - 1 };
  const ranges = parseRange(size, headers.range, { combine: true });
  if (ranges === -1) return 'unsatisfiable';
  return ranges !== -2 && ranges.length === 1 ? (ranges[0] as ByteRange) : undefined;
}

/** Sets the status and headers of a download, and gives the stream to send. */
export async function openOriginal(
  store: FileStore,
  file: Original,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<Readable> {
  const etag = `"${file.sha256}"`;
  const range = wantedRange(request, file.sizeBytes, etag);
  if (range === 'unsatisfiable') {
    // Thrown, this refusal would lose the header that gives the file's size.
    const { status, details } = new Refusal(416, 'bad_range', 'This range lies outside the file');
    void reply.code(status).type('application/json').header('content-range', `bytes */${file.sizeBytes}`);
    return Readable.from(JSON.stringify({ error: details }));
  }
  const bytes = await store.read(file.storageKey, range);
  if (!bytes) throw new Refusal(404, 'bytes_missing', `${file.fileName} is not in the server's storage`);

  if (range)
    void reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
  void reply.headers({
    'content-type': FILE_KINDS[file.kind].mimeType,
    'content-length': range ? range.end - range.start + 1 : file.sizeBytes,
    'content-disposition': asAttachment(downloadName(file)),
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
    'accept-ranges': 'bytes',
    etag,
  });
  return bytes;
}
