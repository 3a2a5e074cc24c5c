import type { FastifyInstance } from 'fastify';
import type { Server } from 'node:http';
import type { Socket } from 'node:net';
import { closeServices } from './compose';
import { allFeatures } from './features/all-features';
import { buildApp } from './http/app';
import type { Services } from './services';

// Under the 30 s that service managers commonly allow before they kill.
const DRAIN_MS = 25_000;

/** Gives a function that closes each connection once its request is answered, and cuts those that outlast the wait. */
function drainerOf(server: Server): () => void {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));
  function closeIdle() {
    server.closeIdleConnections();
    // Browsers open spare connections, which Node does not count as idle until they have been used.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }
  return () => {
    const sweep = setInterval(closeIdle, 100).unref();
    const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS).unref();
    server.once('close', () => [sweep, deadline].forEach(clearTimeout));
  };
}

/** The API and the web app, not yet listening. Closing it stops the jobs and the services too. */
export async function createServer(services: Services): Promise<FastifyInstance> {
  const { scheduler } = services;
  const features = allFeatures(services);
  scheduler.add(features.flatMap((feature) => feature.jobs ?? []));
  const app = await buildApp(services, features);
  const drain = drainerOf(app.server);
  app.addHook('onListen', () => scheduler.start());
  app.addHook('preClose', async () => {
    void scheduler.stop();
    drain();
  });
  app.addHook('onClose', async () => {
    const closing = features.map((feature) => feature.close?.());
    await Promise.all([scheduler.stop(), ...closing]);
    await closeServices(services);
  });
  return app;
}
