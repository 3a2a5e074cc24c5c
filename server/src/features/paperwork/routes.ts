import { HOLDER_KINDS } from '@fleet/core/contract/holders';
import { paperworkRoutes } from '@fleet/core/contract/paperwork';
import contentDisposition from 'content-disposition';
import { endpoint, type Feature } from '../../http/endpoint';
import { notFound } from '../../refusal';
import type { Services } from '../../services';
import { zipPapers } from './archive';
import { namePart } from './names';
import { findHolder, papersOf } from './queries';

export const paperworkFeature = (services: Services): Feature => ({
  endpoints: HOLDER_KINDS.map((kind) =>
    endpoint(paperworkRoutes[kind], async ({ actor, params, query, reply }) => {
      const holder = await findHolder(services.db, actor.orgId, kind, params.id);
      if (!holder) throw notFound(kind);
      const papers = await papersOf(services.db, holder, query.history ?? false);
      const name = `${namePart(holder.name, kind)} paperwork ${actor.window.today}.zip`;
      void reply.type('application/zip').header('content-disposition', contentDisposition(name));
      return zipPapers(services, papers, actor);
    }),
  ),
});
