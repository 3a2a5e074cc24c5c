import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const packageRoot = dirname(createRequire(import.meta.url).resolve('fleet-docs/package.json'));

/** Serves the app's web build. Any other address is one of its screens, so it gets the app's page. */
export async function serveWebBuild(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: join(packageRoot, 'dist/web'),
    wildcard: false,
  });
  app.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
}
