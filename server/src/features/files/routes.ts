import { type DatesInFile, fileRoutes } from '@fleet/core/contract/files';
import type { FastifyReply } from 'fastify';
import type { Actor } from '../../actor';
import { endpoint, type Feature } from '../../http/endpoint';
import { openReaders } from '../../readers/open-readers';
import type { Source } from '../../readers/reading';
import type { Services } from '../../services';
import { attachUpload } from './attach';
import { discardJob, removeFile } from './discard';
import { viewLinks } from './links';
import { openImage, partOpener } from './parts';
import { previewJobs } from './previews';
import { findFile, pageCountOf, renameFile, textOf } from './queries';
import { skipRest, withUpload } from './receive';
import { openOriginal } from './send-original';
import { withSource } from './staging';
import { sweepJob } from './sweep';
import { serveViews } from './view-routes';

export function fileFeature(shared: Services): Feature {
  const services = { ...shared, readers: openReaders() };
  const { db, readers, store } = services;
  const links = viewLinks(services);
  const openPart = partOpener(services);

  async function imageOf({ orgId }: Actor, id: string, reply: FastifyReply, page?: string) {
    const image = await openImage(openPart, await findFile(db, orgId, id), page);
    void reply.type('image/jpeg');
    return image;
  }

  async function datesIn({ kind, path }: Source, { window }: Actor): Promise<DatesInFile> {
    const found = await readers.readDates({ kind, path }, window.today);
    return found.state === 'ready' ? found : { expiryDates: [], issueDates: [], problem: found.state };
  }

  return {
    endpoints: [
      endpoint(fileRoutes.upload, ({ actor, params, request, reply }) =>
        attachUpload(services, actor, params.id, request).finally(() => skipRest(request, reply)),
      ),
      endpoint(fileRoutes.content, async ({ actor, params, request, reply }) =>
        openOriginal(store, await findFile(db, actor.orgId, params.id), request, reply),
      ),
      endpoint(fileRoutes.rename, ({ actor, params, body }) =>
        renameFile(db, actor.orgId, params.id, body.fileName),
      ),
      endpoint(fileRoutes.remove, ({ actor, params }) => removeFile(services, actor.orgId, params.id)),
      endpoint(fileRoutes.preview, async ({ actor, params }) => {
        const file = await findFile(db, actor.orgId, params.id);
        return { state: file.state, pageCount: pageCountOf(file), text: await textOf(db, file.id) };
      }),
      endpoint(fileRoutes.view, ({ actor, params }) => links.describe(actor, params.id)),
      endpoint(fileRoutes.thumbnail, ({ actor, params, reply }) => imageOf(actor, params.id, reply)),
      endpoint(fileRoutes.page, ({ actor, params, reply }) => imageOf(actor, params.id, reply, params.page)),
      endpoint(fileRoutes.readUpload, ({ actor, request, reply }) =>
        withUpload(services, request, (upload) => datesIn(upload, actor)).finally(() =>
          skipRest(request, reply),
        ),
      ),
      endpoint(fileRoutes.readStored, async ({ actor, params }) =>
        withSource(store, await findFile(db, actor.orgId, params.id), (source) => datesIn(source, actor)),
      ),
    ],
    pages: (app) => serveViews(app, links, openPart),
    jobs: [...previewJobs(services), discardJob(services), sweepJob(services)],
    close: () => readers.close(),
  };
}
