import { healthRoute } from '@fleet/core/contract/health';
import { endpoint, type Feature } from '../../http/endpoint';
import type { Services } from '../../services';
import { checkHealth } from './health';
import { pruneReplies } from './prune-replies';

export const operationsFeature = (services: Services): Feature => ({
  endpoints: [
    endpoint(healthRoute, async ({ reply }) => {
      const health = await checkHealth(services);
      if (health.status === 'ok') return health;
      void reply.code(503);
      return { ...health, error: { code: 'unhealthy', message: 'A part of the server is failing' } };
    }),
  ],
  jobs: [pruneReplies(services)],
});
