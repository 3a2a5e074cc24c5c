import { randomUUID } from 'node:crypto';
import { mkdir, open, opendir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore, StoredObject } from './file-store';

function nullIfAbsent(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

async function sync(path: string): Promise<void> {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

export async function openDiskStore(dataDir: string): Promise<FileStore> {
  const root = join(dataDir, 'files');
  const stagingDir = join(dataDir, 'staging');
  for (const folder of [root, stagingDir]) await mkdir(folder, { recursive: true, mode: 0o700 });

  async function* list(folder: string): AsyncIterable<StoredObject> {
    for await (const entry of (await opendir(join(root, folder)).catch(nullIfAbsent)) ?? []) {
      const key = folder + entry.name;
      const stats = await stat(join(root, key)).catch(nullIfAbsent);
      if (stats?.isDirectory()) yield* list(`${key}/`);
      else if (stats) yield { key, storedAt: stats.mtime };
    }
  }

  return {
    stagingDir,
    async adopt(key, stagedPath) {
      const path = join(root, key);
      await Promise.all([sync(stagedPath), mkdir(dirname(path), { recursive: true })]);
      await rename(stagedPath, path);
      // Any folder on the way may be new, and is durable only once its parent is synced.
      const parts = key.split('/');
      await Promise.all(parts.map((_, depth) => sync(join(root, ...parts.slice(0, depth)))));
    },
    async cache(key, bytes) {
      const path = join(root, key);
      const staged = join(stagingDir, randomUUID());
      await Promise.all([writeFile(staged, bytes), mkdir(dirname(path), { recursive: true })]);
      await rename(staged, path);
    },
    async read(key, range) {
      const handle = await open(join(root, key)).catch(nullIfAbsent);
      return handle?.createReadStream(range) ?? null;
    },
    remove: (key) => rm(join(root, key), { force: true }),
    list,
  };
}
