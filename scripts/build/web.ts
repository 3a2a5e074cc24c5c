import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { inProject } from '../lib/project';
import { run } from '../lib/run';
import type { Part } from './part';

// The highest quality takes twenty times as long, to save a tenth more.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Expo writes addresses from the site's root. Made relative, they follow the page's `<base>` under a sub-path. */
async function makeAddressesRelative(path: string): Promise<void> {
  const text = await readFile(path, 'utf8');
  await writeFile(path, text.replace(/"\/(?=_expo\/|assets\/|favicon\.ico")/g, '"'));
}

async function precompress(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, BROTLI));
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

export const webPart: Part = {
  name: 'web',
  sources: ['app', 'core/src'],
  product: 'dist/web/index.html',
  async make() {
    const exported = inProject('app/dist/web');
    await run(
      process.execPath,
      [inProject('node_modules/expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', exported],
      { cwd: inProject('app'), env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' } },
    );
    const paths = (await readdir(exported, { recursive: true })).map((path) => join(exported, path));
    await Promise.all(paths.filter((path) => /\.(html|js|css)$/.test(path)).map(makeAddressesRelative));
    await Promise.all(paths.filter((path) => /\.(js|css|ttf|svg)$/.test(path)).map(precompress));
    await rm(inProject('dist/web'), { recursive: true, force: true });
    await mkdir(inProject('dist'), { recursive: true });
    await rename(exported, inProject('dist/web'));
  },
};
