import { searchWords } from '@fleet/core/search';
import type { Trx } from '../../db/schema';

/** About 25,000 distinct words. */
const MAX_LENGTH = 200_000;

/** Makes a document findable by the text of its files. Pass the text of all of them, whenever one changes. */
export async function setFileWords(
  trx: Trx,
  orgId: string,
  documentId: string,
  texts: string[],
): Promise<void> {
  const fileWords = [...new Set(texts.flatMap(searchWords))].join(' ').slice(0, MAX_LENGTH);
  await trx
    .updateTable('documents')
    .set({ fileWords })
    .where('orgId', '=', orgId)
    .where('id', '=', documentId)
    .execute();
}
