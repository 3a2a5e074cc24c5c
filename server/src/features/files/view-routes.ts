import type { FastifyInstance, FastifyReply } from 'fastify';
import { text } from 'node:stream/consumers';
import { notFound } from '../../refusal';
import { VIEW_PATH, type ViewLinks } from './links';
import { openImage, type OpenPart } from './parts';
import type { PreviewedFile } from './queries';
import { pagesView, VIEW_POLICY, viewPage } from './view-page';

async function htmlOf(openPart: OpenPart, file: PreviewedFile, part: number): Promise<string> {
  if (!file.layout) throw notFound('page');
  if (file.layout.form === 'pages') return pagesView(file.layout.parts);
  const html = await openPart(file, part);
  return viewPage(file.layout.form, Buffer.isBuffer(html) ? html.toString() : await text(html));
}

function send(reply: FastifyReply, type: string, body: unknown): FastifyReply {
  return reply
    .type(type)
    .headers({
      'cache-control': 'private, max-age=1800',
      'content-security-policy': VIEW_POLICY,
    })
    .send(body);
}

/** What signed links lead to: `thumbnail.jpg`, a page as `2.jpg`, and a part as `1.html`. */
export function serveViews(app: FastifyInstance, links: ViewLinks, openPart: OpenPart): void {
  app.get<{ Params: { token: string; name: string } }>(
    `/${VIEW_PATH}/:token/:name`,
    async ({ params }, reply) => {
      const file = await links.fileFor(params.token);
      const [, number, format] = /^([1-9]\d*)\.(jpg|html)$/.exec(params.name) ?? [];
      if (format === 'html')
        return send(reply, 'text/html; charset=utf-8', await htmlOf(openPart, file, Number(number)));
      if (!format && params.name !== 'thumbnail.jpg') throw notFound('page');
      return send(reply, 'image/jpeg', await openImage(openPart, file, number));
    },
  );
}
