import { HOLDER_KINDS } from '@fleet/core/contract/holders';
import { paperworkRoutes } from '@fleet/core/contract/paperwork';
import { endpoint, type Feature } from '../../http/endpoint';
import type { Services } from '../../services';
import { asAttachment } from '../files/send-original';
import { findHolder } from '../holders/queries';
import { zipPapers } from './archive';
import { namePart } from './names';
import { papersOf } from './queries';

export const paperworkFeature = (services: Services): Feature => ({
  endpoints: HOLDER_KINDS.map((kind) =>
    endpoint(paperworkRoutes[kind], async ({ actor, params, query, reply }) => {
      const holder = await findHolder(services.db, actor.orgId, { kind, id: params.id });
      const papers = await papersOf(services.db, holder, query.history ?? false);
      const name = `${namePart(holder.name, kind)} paperwork ${actor.window.today}.zip`;
      void reply.type('application/zip').header('content-disposition', asAttachment(name));
      return zipPapers(services, papers, actor);
    }),
  ),
});
