import Fastify from 'fastify';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { folderForTest } from '../../test/storage';
import { replyWithError } from './errors';
import { serveWebBuild } from './web-build';

const SCRIPT = `/_expo/index-${'a1'.repeat(16)}.js`;

async function siteAt(publicUrl) {
  const root = await folderForTest();
  await mkdir(join(root, '_expo'));
  const files = {
    '/index.html': '<html><head></head></html>',
    [SCRIPT]: 'plain',
    [`${SCRIPT}.br`]: 'packed',
  };
  for (const [path, content] of Object.entries(files)) await writeFile(join(root, path), content);
  const app = Fastify().setErrorHandler(replyWithError);
  await serveWebBuild(app, publicUrl, root);
  return app;
}

test("every screen's address gets the app's page, based at the public path", async () => {
  const app = await siteAt('https://example.com/fleet');
  for (const url of ['/', '/index.html', '/documents/1?tab=files']) {
    const { body, headers } = await app.inject(url);
    expect([body, headers['cache-control']]).toEqual([
      '<html><head><base href="/fleet/"></head></html>',
      'no-cache',
    ]);
  }
});

test('a script is sent compressed to those who ask and kept for good, and a missing one is 404', async () => {
  const app = await siteAt('https://example.com');
  const { body, headers } = await app.inject({ url: SCRIPT, headers: { 'accept-encoding': 'gzip, br' } });
  expect([body, headers['content-encoding'], headers.vary]).toEqual(['packed', 'br', 'accept-encoding']);
  expect(headers['cache-control']).toContain('immutable');
  expect((await app.inject(SCRIPT)).body).toBe('plain');
  expect((await app.inject('/_expo/gone.js')).statusCode).toBe(404);
});
