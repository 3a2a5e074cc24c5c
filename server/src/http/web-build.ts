import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { notFound } from '../refusal';

const packageRoot = dirname(createRequire(import.meta.url).resolve('fleet-docs/package.json'));

const BUILT_FILE = /^\/(_expo|assets)\//;
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

/** Serves the app's web build. Any other address is one of its screens, so it gets the app's page. */
export async function serveWebBuild(
  app: FastifyInstance,
  publicUrl: string,
  root = join(packageRoot, 'dist/web'),
): Promise<void> {
  const indexPath = join(root, 'index.html');
  if (!existsSync(indexPath)) {
    return void app.setNotFoundHandler(() => Promise.reject(notFound('page')));
  }

  // The page's addresses are relative, so this one tag places the app, under a sub-path too.
  const base = `<base href="${new URL(`${publicUrl}/`).pathname}">`;
  const page = (await readFile(indexPath, 'utf8')).replace('<head>', (head) => head + base);

  await app.register(fastifyStatic, {
    root,
    wildcard: false,
    index: false,
    globIgnore: ['index.html', 'metadata.json', '**/*.{br,gz}'],
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.setHeader('vary', 'accept-encoding');
      reply.setHeader(
        'cache-control',
        NAMED_BY_CONTENT.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  app.setNotFoundHandler(async ({ method, url }, reply) => {
    if (!['GET', 'HEAD'].includes(method) || BUILT_FILE.test(url)) throw notFound('page');
    return reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(page);
  });
}
