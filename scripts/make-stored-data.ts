// Writes a small data folder in this version's format, with what the API says of it, for later versions to open.
import { documentRoutes } from '@fleet/core/contract/documents';
import { fileRoutes } from '@fleet/core/contract/files';
import { holderRoutes } from '@fleet/core/contract/holders';
import { reminderRoutes } from '@fleet/core/contract/reminders';
import { shareRoutes } from '@fleet/core/contract/shares';
import { cp, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import packageJson from '../package.json';
import { settableClock } from '../server/src/clock';
import { composeServices } from '../server/src/compose';
import { readConfig } from '../server/src/config';
import { createRecorder } from '../server/src/drivers/gateways/recorder';
import { certificateFile } from '../server/src/sample/files';
import { createServer } from '../server/src/server';
import { signUp } from './lib/api-client';
import { inProject } from './lib/project';
import { scratchFolder } from './lib/scratch';

const dataDir = scratchFolder('stored-data');
const clock = settableClock();
clock.set(new Date('2027-01-04T09:00:00Z'));
const config = readConfig({ FLEET_DATA_DIR: dataDir, FLEET_SIGNUP: 'open', FLEET_LOG_LEVEL: 'error' });
const services = { ...(await composeServices(config)), clock, gateways: createRecorder().gateways };
const server = await createServer(services);
const url = await server.listen({ host: '127.0.0.1', port: 0 });
const { api, session, credentials } = await signUp({ url, setupLink: undefined });

const vehicle = await api.call(holderRoutes.vehicle.create, {
  body: { plate: 'AB12 CDE', make: 'Scania', year: 2021 },
});
const driver = await api.call(holderRoutes.driver.create, {
  body: { name: 'Zoë Okafor', email: 'zoe@example.com' },
});
const expired = await api.call(documentRoutes.create, {
  body: { title: 'Anhänger permit', expiryDate: '2026-12-31', vehicleId: vehicle.id, driverId: driver.id },
});
const { id: documentId } = await api.call(documentRoutes.renew, {
  params: { id: expired.id },
  body: { expiryDate: '2027-01-20' },
});
const bytes = await certificateFile('pdf', { title: 'Permit', fields: { 'Expiry date': '2027-01-20' } });
const file = await api.call(fileRoutes.upload, {
  params: { id: documentId },
  file: { name: 'Prüfung.pdf', bytes },
});
const recipients = [{ email: 'office@example.com', phone: '+447700900123' }];
const sent = await api.call(reminderRoutes.create, {
  body: { documentId, recipients, sendAt: '2027-01-04T09:10:00Z' },
});
await api.call(reminderRoutes.create, { body: { documentId, recipients, sendAt: '2027-01-13T09:00:00Z' } });
await api.call(shareRoutes.create, {
  body: { documentId, driverId: driver.id, channel: 'email', message: 'For the cab' },
});
clock.hold(new Date('2027-01-04T09:20:00Z'));
// One job queues what is due, and others send it.
await services.scheduler.settle();
await services.scheduler.settle();

const lists = ['users', 'roles', 'categories', 'types', 'vehicles', 'drivers', 'reminders', 'logs/emails'];
const records = [
  `documents/${expired.id}`,
  `documents/${documentId}`,
  `files/${file.id}/preview`,
  `reminders/${sent.id}`,
];
const replies: Record<string, unknown> = {};
for (const path of [...lists, ...records, 'organisation', 'dashboard', 'documents?q=anhanger&scope=all']) {
  const reply = await fetch(`${url}/api/${path}`, { headers: { authorization: `Bearer ${session.token}` } });
  if (!reply.ok) throw new Error(`${path} answered ${reply.status}`);
  replies[`/${path}`] = await reply.json();
}
await server.close();

const target = inProject('server/test/stored-data', packageJson.version);
await rm(target, { recursive: true, force: true });
await mkdir(target, { recursive: true });
await cp(join(dataDir, 'files'), join(target, 'files'), { recursive: true });
await writeFile(join(target, 'fleet.sqlite.gz'), gzipSync(await readFile(join(dataDir, 'fleet.sqlite'))));
await writeFile(
  join(target, 'expected.json'),
  `${JSON.stringify({ now: clock.now(), credentials, replies }, null, 2)}\n`,
);
console.log(`Wrote ${target}`);
