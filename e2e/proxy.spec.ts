import { documentRoutes } from '@fleet/core/contract/documents';
import { fileRoutes } from '@fleet/core/contract/files';
import { test as base, expect } from '@playwright/test';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { createServer } from 'node:https';
import { pipeline } from 'node:stream';
import localhostCertificate from 'smtp-server/lib/tls-options.js';
import { signUp } from '../scripts/lib/api-client';
import { launchServer } from '../scripts/lib/launch';

// Also the name of one of the app's own screens, which must not confuse it.
const SUB_PATH = '/fleet';

/** The real server behind a TLS proxy that strips the sub-path, and notes any request outside it. */
const test = base.extend({
  async site({ page }, use) {
    const strays = [];
    const { key, cert } = localhostCertificate();
    const proxy = createServer({ key, cert }, (incoming, reply) => {
      const { method, headers, url } = incoming;
      if (!url.startsWith(`${SUB_PATH}/`)) return void reply.writeHead(404).end(strays.push(url).toString());
      const onward = request(server.url + url.slice(SUB_PATH.length), { method, headers }, (answer) =>
        pipeline(answer, reply.writeHead(answer.statusCode, answer.headers), () => undefined),
      );
      pipeline(
        incoming,
        onward.on('error', () => reply.destroy()),
        () => undefined,
      );
    });
    await once(proxy.listen(0, '127.0.0.1'), 'listening');
    const url = `https://127.0.0.1:${proxy.address().port}${SUB_PATH}`;
    const server = await launchServer({
      settings: { FLEET_PUBLIC_URL: url, FLEET_TRUST_PROXY: '127.0.0.1' },
    });
    await use({ url, server, strays });
    await page.close();
    proxy.close().closeAllConnections();
    await server.kill();
  },
});

test.use({ ignoreHTTPSErrors: true });

test('behind a TLS proxy and a sub-path, the app stays inside it and within its content policy', async ({
  page,
  site,
}) => {
  expect(site.server.setupLink).toContain(`${site.url}/set-up?token=`);
  const { api, session } = await signUp(site.server);
  const { id } = await api.call(documentRoutes.create, {
    body: { title: 'Operator licence', expiryDate: '2099-01-01' },
  });
  const bytes = await readFile('server/test/files/certificate.pdf');
  await api.call(fileRoutes.upload, { params: { id }, file: { name: 'licence.pdf', bytes } });

  const violations = [];
  await page.exposeFunction('reportViolation', (violation) => violations.push(violation));
  await page.addInitScript((stored) => {
    localStorage.setItem('fleet.session', stored);
    addEventListener('securitypolicyviolation', (event) =>
      reportViolation(`${event.violatedDirective} ${event.blockedURI}`),
    );
  }, JSON.stringify(session));

  await page.goto(`${site.url}/documents`);
  await page.getByText('Operator licence').click();
  await expect(page).toHaveURL(`${site.url}/documents/${id}`);
  const thumbnail = page.waitForResponse((reply) => reply.url().includes('/thumbnail') && reply.ok());
  await page.reload();
  await expect(page.getByText('licence.pdf')).toBeVisible();
  await thumbnail;
  await page.goBack();
  await expect(page).toHaveURL(`${site.url}/documents`);
  expect({ strays: site.strays, violations }).toEqual({ strays: [], violations: [] });
});
