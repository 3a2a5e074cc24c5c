import { AwsClient } from 'aws4fetch';
import { createHash } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import type { Config } from '../../config';
import { privateFolder } from './disk-store';
import { type FileStore, StoreError } from './file-store';

const REPLY_TIMEOUT_MS = 60_000;

// S3's replies are flat, and our keys hold nothing that XML escapes.
const textsOf = (tag: string, xml: string) =>
  [...xml.matchAll(new RegExp(`<${tag}>(.*?)</${tag}>`, 'gs'))].map((match) => match[1] ?? '');

/** Files in a bucket of any S3-compatible store. Only uploads in progress touch `dataDir`. */
export async function openS3Store(bucket: NonNullable<Config['s3']>, dataDir: string): Promise<FileStore> {
  const { url, region, key: accessKeyId, secret: secretAccessKey } = bucket;
  const client = new AwsClient({ service: 's3', region, accessKeyId, secretAccessKey, retries: 2 });

  /** `null` when there is no such object. */
  async function request(address: string, init: RequestInit = {}): Promise<Response | null> {
    // Only the wait for a reply is timed: its body flows as slowly as a user's phone takes it.
    const overdue = new AbortController();
    const timer = setTimeout(() => overdue.abort(), REPLY_TIMEOUT_MS);
    const reply = await client
      .fetch(url + address, { ...init, signal: overdue.signal })
      .catch((error: Error) => {
        const { code } = (error.cause ?? {}) as NodeJS.ErrnoException;
        throw new StoreError(`The store did not answer (${code ?? error.message})`);
      })
      .finally(() => clearTimeout(timer));
    if (reply.ok) return reply;
    const [code = reply.statusText] = textsOf('Code', await reply.text());
    if (code === 'NoSuchKey') return null;
    throw new StoreError(
      `The store answered ${reply.status} ${code}`,
      reply.status === 507 ? 'ENOSPC' : undefined,
    );
  }

  async function put(key: string, bytes: Uint8Array): Promise<void> {
    // With the checksum, the store refuses bytes that were damaged on the way.
    const headers = { 'x-amz-content-sha256': createHash('sha256').update(bytes).digest('hex') };
    const reply = await request(`/${key}`, { method: 'PUT', body: bytes, headers });
    if (!reply) throw new StoreError('The store did not take the object');
    await reply.body?.cancel();
  }

  async function listing(options: Record<string, string>): Promise<string> {
    const reply = await request(`?${new URLSearchParams({ 'list-type': '2', ...options })}`);
    const xml = await reply?.text();
    if (!xml?.includes('<ListBucketResult')) throw new StoreError('That address names no bucket');
    return xml;
  }

  return {
    stagingDir: await privateFolder(join(dataDir, 'staging')),
    async adopt(key, stagedPath) {
      await put(key, await readFile(stagedPath));
      await rm(stagedPath);
    },
    cache: put,
    async read(key, range) {
      const reply = await request(
        `/${key}`,
        range && { headers: { range: `bytes=${range.start}-${range.end}` } },
      );
      // Unheard, a connection lost before the caller starts to read would end the process.
      return reply?.body ? Readable.fromWeb(reply.body).on('error', () => undefined) : null;
    },
    remove: async (key) => void (await request(`/${key}`, { method: 'DELETE' })),
    async *list(prefix) {
      let next: string | undefined;
      do {
        const xml = await listing({ prefix, ...(next && { 'continuation-token': next }) });
        for (const entry of textsOf('Contents', xml)) {
          yield {
            key: textsOf('Key', entry).join(),
            storedAt: new Date(textsOf('LastModified', entry).join()),
          };
        }
        [next] = textsOf('NextContinuationToken', xml);
      } while (next);
    },
    check: async () => void (await listing({ 'max-keys': '1' })),
  };
}
