import type { FastifyInstance } from 'fastify';
import type { Server } from 'node:http';
import { closeServices } from './compose';
import { allFeatures } from './features/all-features';
import { buildApp } from './http/app';
import type { Services } from './services';

// Under the 30 s that service managers commonly allow before they kill.
const DRAIN_MS = 25_000;

/** Closes each connection once its request is answered, and cuts those that outlast the wait. */
function drain(server: Server): void {
  const sweep = setInterval(() => server.closeIdleConnections(), 100).unref();
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS).unref();
  server.once('close', () => [sweep, deadline].forEach(clearTimeout));
}

/** The API and the web app, not yet listening. Closing it stops the jobs and the services too. */
export async function createServer(services: Services): Promise<FastifyInstance> {
  const { scheduler } = services;
  const features = allFeatures(services);
  scheduler.add(features.flatMap((feature) => feature.jobs ?? []));
  const app = await buildApp(services, features);
  app.addHook('onListen', () => scheduler.start());
  app.addHook('preClose', async () => {
    void scheduler.stop();
    drain(app.server);
  });
  app.addHook('onClose', async () => {
    const closing = features.map((feature) => feature.close?.());
    await Promise.all([scheduler.stop(), ...closing]);
    await closeServices(services);
  });
  return app;
}
