import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import type { Services } from '../services';
import { serveApi } from './api';
import type { Feature } from './endpoint';
import { replyWithError } from './errors';
import { serveWebBuild } from './web-build';

export async function buildApp(services: Services, features: Feature[]): Promise<FastifyInstance> {
  const log: FastifyBaseLogger = services.log;
  const app = Fastify({
    loggerInstance: log,
    // Addresses carry tokens and search terms.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: services.config.trustedProxies ?? false,
    routerOptions: { maxParamLength: 512 },
  });
  app.setErrorHandler(replyWithError);

  const endpoints = features.flatMap((feature) => feature.endpoints);
  await app.register((api) => serveApi(api, services, endpoints), { prefix: '/api' });
  for (const { pages } of features) if (pages) await app.register(async (scope) => pages(scope));
  await serveWebBuild(app);
  return app;
}
