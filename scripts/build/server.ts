import { build } from 'esbuild';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { inProject, projectRoot } from '../lib/project';
import type { Part } from './part';

export const serverPart: Part = {
  name: 'server',
  sources: ['server/src', 'core/src', 'package.json'],
  product: 'dist/cli.js',
  async make() {
    await mkdir(inProject('dist'), { recursive: true });
    for (const name of await readdir(inProject('dist'))) {
      if (name.endsWith('.js')) await rm(inProject('dist', name));
    }
    await build({
      absWorkingDir: projectRoot,
      entryPoints: { cli: 'server/src/cli.ts', reader: 'server/src/readers/reader.ts' },
      outdir: 'dist',
      bundle: true,
      // Keeps what the server imports on demand, such as the PostgreSQL driver, out of its start-up.
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20',
      packages: 'external',
      alias: { '@fleet/core': './core/src' },
    });
  },
};
