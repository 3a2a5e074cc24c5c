import type { Db } from '../../db/schema';
import type { DescribedDocument } from '../../messages/document-facts';
import { hashSecret } from '../../secrets';

export const describedDocument = (
  db: Db,
  orgId: string,
  id: string,
): Promise<DescribedDocument | undefined> =>
  db
    .selectFrom('documents')
    .select(['title', 'number', 'expiryDate', 'linkSummary'])
    .where((where) => where.and({ orgId, id }))
    .executeTakeFirst();

/** The share that a link's token belongs to, with its organisation's brand and zone. */
export const shareByToken = (db: Db, token: string) =>
  db
    .selectFrom('shares')
    .innerJoin('organisations', 'organisations.id', 'orgId')
    .select(['orgId', 'documentId', 'message', 'fileIds', 'linkExpiresAt', 'ended'])
    .select(['name', 'primaryColor', 'timeZone'])
    .where('tokenHash', '=', hashSecret(token))
    .executeTakeFirst();
