import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import type { FileStore } from './file-store';

export async function openMemoryStore(): Promise<FileStore> {
  const objects = new Map<string, { bytes: Buffer; storedAt: Date }>();
  const stagingDir = await mkdtemp(join(tmpdir(), 'fleet-docs-'));
  const keep = (key: string, bytes: Buffer) => void objects.set(key, { bytes, storedAt: new Date() });

  return {
    stagingDir,
    async adopt(key, stagedPath) {
      keep(key, await readFile(stagedPath));
      await rm(stagedPath);
    },
    cache: async (key, bytes) => keep(key, Buffer.from(bytes)),
    async read(key, range) {
      const bytes = objects.get(key)?.bytes;
      if (!bytes) return null;
      return Readable.from([range ? bytes.subarray(range.start, range.end + 1) : bytes], {
        objectMode: false,
      });
    },
    remove: async (key) => void objects.delete(key),
    async *list(folder) {
      for (const [key, { storedAt }] of objects) if (key.startsWith(folder)) yield { key, storedAt };
    },
    check: async () => undefined,
    close: () => rm(stagingDir, { recursive: true, force: true }),
  };
}
