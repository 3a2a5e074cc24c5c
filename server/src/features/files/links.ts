import type { FileView } from '@fleet/core/contract/files';
import { FILE_KINDS } from '@fleet/core/uploads';
import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Actor } from '../../actor';
import { fromJson } from '../../db/columns';
import type { Db } from '../../db/schema';
import { gone, notFound } from '../../refusal';
import { newSecret } from '../../secrets';
import type { Services } from '../../services';
import { findFile, pageCountOf, type PreviewedFile, toDocumentFile } from './queries';

/** Links made in the same half hour are equal, so that images stay cached. Each lasts through the next one. */
const PERIOD_MS = 30 * 60_000;

export const VIEW_PATH = 'view';

async function sharedSecret(db: Db): Promise<string> {
  await db
    .insertInto('link_keys')
    .values({ id: 1, secret: newSecret() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await db.selectFrom('link_keys').select('secret').executeTakeFirstOrThrow()).secret;
}

/** The organisation of a session that may still view documents. */
async function viewersOrganisation(db: Db, sessionId: string): Promise<string | undefined> {
  const viewer = await db
    .selectFrom('sessions')
    .innerJoin('devices', 'devices.id', 'sessions.deviceId')
    .innerJoin('users', 'users.id', 'devices.userId')
    .innerJoin('roles', 'roles.id', 'users.roleId')
    .select(['users.orgId', 'permissions'])
    .where('sessions.id', '=', sessionId)
    .where('devices.status', '=', 'approved')
    .where('users.active', '=', 1)
    .executeTakeFirst();
  return viewer && fromJson(viewer.permissions).includes('doc.view') ? viewer.orgId : undefined;
}

function describeParts({ kind, layout }: PreviewedFile, base: string): FileView['parts'] {
  if (!layout) return [];
  if (layout.form !== 'pages')
    return layout.parts.map((part, index) => ({ ...part, link: `${base}/${index + 1}.html` }));
  const link = FILE_KINDS[kind].family === 'picture' ? `${base}/1.jpg` : `${base}/1.html`;
  return [{ link, name: null, cutShort: false }];
}

export interface ViewLinks {
  describe(actor: Actor, fileId: string): Promise<FileView>;
  fileFor(token: string): Promise<PreviewedFile>;
}

/** A web view sends no bearer header for its images. A signed link stands in, for one file and one session. */
export function viewLinks({ db, clock }: Services): ViewLinks {
  let secret: string | undefined;
  async function sign(claims: string): Promise<string> {
    secret ??= await sharedSecret(db);
    return `${claims}.${createHmac('sha256', secret).update(claims).digest('base64url')}`;
  }

  return {
    async describe({ orgId, sessionId, now }, fileId) {
      const file = await findFile(db, orgId, fileId);
      const expiresAt = (Math.floor(now.getTime() / PERIOD_MS) + 2) * PERIOD_MS;
      const base = `${VIEW_PATH}/${await sign(`${file.id}.${sessionId}.${expiresAt}`)}`;
      return {
        file: toDocumentFile(file),
        state: file.state,
        pageCount: pageCountOf(file),
        thumbnailLink: file.layout?.form === 'pages' ? `${base}/thumbnail.jpg` : null,
        parts: describeParts(file, base),
      };
    },

    async fileFor(token) {
      const [fileId = '', sessionId = '', expiresAt] = token.split('.');
      const given = Buffer.from(token);
      const expected = Buffer.from(await sign(`${fileId}.${sessionId}.${expiresAt}`));
      if (given.length !== expected.length || !timingSafeEqual(given, expected)) throw notFound('link');
      const orgId = Number(expiresAt) > clock.now().getTime() && (await viewersOrganisation(db, sessionId));
      if (!orgId) throw gone('This preview has expired. Open the file again');
      return findFile(db, orgId, fileId);
    },
  };
}
