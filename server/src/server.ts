import type { FastifyInstance } from 'fastify';
import { closeServices } from './compose';
import { allFeatures } from './features/all-features';
import { buildApp } from './http/app';
import type { Services } from './services';

/** The API and the web app, not yet listening. Closing it stops the jobs and the services too. */
export async function createServer(services: Services): Promise<FastifyInstance> {
  const features = allFeatures(services);
  services.scheduler.add(features.flatMap((feature) => feature.jobs ?? []));
  const app = await buildApp(services, features);
  app.addHook('onListen', () => services.scheduler.start());
  app.addHook('onClose', async () => {
    await Promise.all([services.scheduler.stop(), ...features.map((feature) => feature.close?.())]);
    await closeServices(services);
  });
  return app;
}
