import { deliveryRoutes } from '@fleet/core/contract/deliveries';
import { endpoint, type Feature } from '../../http/endpoint';
import { punctual } from '../../jobs/punctual';
import type { Services } from '../../services';
import { laneWorker } from './lane-worker';
import { LANES } from './lanes';
import { nextDueIn } from './leases';
import { emailLog } from './queries';

export function outboxFeature(services: Services): Feature {
  const { db, gateways } = services;
  return {
    endpoints: [
      endpoint(deliveryRoutes.channels, () => ({
        email: gateways.email !== null,
        chat: gateways.chat !== null,
      })),
      endpoint(deliveryRoutes.emailLog, ({ actor, query }) => emailLog(db, actor, query)),
    ],
    jobs: LANES.map((lane) =>
      punctual(services, { name: lane, run: laneWorker(services, lane) }, () => nextDueIn(db, lane)),
    ),
  };
}
