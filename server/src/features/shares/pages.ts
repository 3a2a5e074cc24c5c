import { SHARE_LINK_DAYS } from '@fleet/core/contract/shares';
import { downloadName } from '@fleet/core/uploads';
import type { FastifyInstance } from 'fastify';
import { fromJson } from '../../db/columns';
import type { Brand } from '../../messages/brand';
import { documentFacts } from '../../messages/document-facts';
import { html, withBreaks } from '../../messages/html';
import { type PublicPage, sendPage } from '../../messages/page';
import type { Services } from '../../services';
import { filesOf } from '../files/queries';
import { openOriginal } from '../files/send-original';
import { describedDocument, shareByToken } from './queries';
import { linkLifetime, shareUrl } from './share';

const UNKNOWN_LINK: PublicPage = {
  status: 404,
  title: 'This link does not work',
  body: html`<p>Part of it may be missing. Open it again from the message that you were sent.</p>`,
};

const apology = (status: number, brand: Brand, title: string, reason: string): PublicPage => ({
  status,
  brand,
  title,
  body: html`<p>${reason} If you still need the document, ask ${brand.name} to share it again.</p>`,
});

/** What a link opens, or the page that explains why it opens nothing. */
async function openLink({ db, clock }: Services, token: string) {
  const share = await shareByToken(db, token);
  if (!share) return { refusal: UNKNOWN_LINK };
  if (clock.now().toISOString() >= share.linkExpiresAt) {
    const reason = `To keep documents safe, a link works for ${SHARE_LINK_DAYS} days.`;
    return { refusal: apology(410, share, 'This link has expired', reason) };
  }
  const document = !share.ended && (await describedDocument(db, share.orgId, share.documentId));
  if (!document)
    return { refusal: apology(410, share, 'This link has ended', 'The document is no longer shared.') };
  const sharedIds = fromJson(share.fileIds);
  const files = (await filesOf(db, share.orgId, share.documentId)).filter(({ id }) => sharedIds.includes(id));
  return { share, document, files };
}

export function serveSharePages(app: FastifyInstance, services: Services): void {
  app.get<{ Params: { token: string } }>('/shared/:token', async ({ params: { token } }, reply) => {
    const { refusal, share, document, files } = await openLink(services, token);
    if (refusal) return sendPage(reply, refusal);
    const url = shareUrl(services.config.publicUrl, token);
    const facts = documentFacts(document).filter(([label]) => label !== 'Document');
    const downloads = files.map(
      (file) =>
        html`<div class="row">
          <span>${downloadName(file)}</span>
          <a class="button" href="${url}/files/${file.id}" aria-label="Download ${downloadName(file)}"
            >Download</a
          >
        </div>`,
    );
    return sendPage(reply, {
      brand: share,
      title: document.title,
      body: html`${share.message && html`<p>${withBreaks(share.message)}</p>`}
        <p>${facts.map(([label, value]) => html`<span class="muted">${label}:</span> ${value}<br />`)}</p>
        ${files.length > 0 ? downloads : html`<p>The files that were shared have since been removed.</p>`}
        <p class="muted">${linkLifetime(share.linkExpiresAt, share.timeZone)}</p>`,
    });
  });

  app.get<{ Params: { token: string; fileId: string } }>(
    '/shared/:token/files/:fileId',
    async (request, reply) => {
      const { refusal, share, files } = await openLink(services, request.params.token);
      if (refusal) return sendPage(reply, refusal);
      const file = files.find(({ id }) => id === request.params.fileId);
      if (!file)
        return sendPage(reply, apology(404, share, 'This file is not here', 'It may have been removed.'));
      const content = await openOriginal(services.store, file, request, reply);
      return reply.header('x-robots-tag', 'noindex').send(content);
    },
  );
}
