import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { inProject } from '../lib/project';
import { secondsSince } from '../lib/run';

/** A piece of the build. Its paths are relative to the project. */
export interface Part {
  name: string;
  sources: string[];
  product: string;
  make(): Promise<void>;
}

const NOT_SOURCE = /^(\..*|node_modules|dist|android|ios|test)$|\.test\.tsx?$/;

async function* sourceFiles(path: string): AsyncIterable<string> {
  if ((await stat(inProject(path))).isFile()) {
    yield path;
    return;
  }
  for (const name of (await readdir(inProject(path))).sort()) {
    if (!NOT_SOURCE.test(name)) yield* sourceFiles(join(path, name));
  }
}

async function fingerprint(sources: string[]): Promise<string> {
  const hash = createHash('sha256');
  for (const source of sources) {
    for await (const path of sourceFiles(source)) hash.update(path).update(await readFile(inProject(path)));
  }
  return hash.digest('hex');
}

/** Makes a part, unless its product was made from the sources as they are now. */
export async function makeIfStale({ name, sources, product, make }: Part): Promise<void> {
  const stamp = inProject('.cache/build', name);
  const current = await fingerprint([...sources, 'package-lock.json', 'scripts/build']);
  const isMade = existsSync(inProject(product)) && existsSync(stamp);
  if (isMade && (await readFile(stamp, 'utf8')) === current) return;

  const start = performance.now();
  console.error(`Building the ${name} part…`);
  await rm(stamp, { force: true });
  await make();
  await mkdir(dirname(stamp), { recursive: true });
  await writeFile(stamp, current);
  console.error(`Built the ${name} part in ${secondsSince(start)}.`);
}
