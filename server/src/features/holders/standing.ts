import type { StatusWindow } from '@fleet/core/status';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import { inBatches } from '../../db/columns';
import type { Tables, Trx } from '../../db/schema';

// How a holder's papers stand, as SQL about the `holders` row of whichever query it is placed in.

const holder = expressionBuilder<Tables, 'holders'>();

// SQLite takes a cross join's tables in the order written: a holder's few links, then their documents.
const currentDocuments = holder
  .selectFrom('links')
  .crossJoin('documents')
  .whereRef('links.holderId', '=', 'holders.id')
  .whereRef('documents.orgId', '=', 'links.orgId')
  .whereRef('documents.id', '=', 'links.documentId')
  .where('documents.isCurrent', '=', 1);

const pair = expressionBuilder<Tables, 'holders' | 'types'>();

/** The `types` row is required of the `holders` row, which has neither a document of it nor an exemption. */
export const isMissingType = pair.and([
  pair('types.orgId', '=', pair.ref('holders.orgId')),
  pair('types.requiredFor', '=', pair.ref('holders.kind')),
  pair('holders.archived', '=', 0),
  pair.not(
    pair.exists(
      pair
        .selectFrom('exemptions')
        .select('exemptions.typeId')
        .whereRef('exemptions.holderId', '=', 'holders.id')
        .whereRef('exemptions.typeId', '=', 'types.id'),
    ),
  ),
  pair.not(
    pair.exists(currentDocuments.select('documents.id').where('documents.typeId', '=', pair.ref('types.id'))),
  ),
]);

/** With a literal, so that the planner can match it to the partial index. */
export const lacksSomething = sql<boolean>`holders."missingCount" > 0`;

/** `isAwaitingStart` of core, for any current document. A property test holds the two together. */
const awaitsStart = (today: string) =>
  holder.exists(
    currentDocuments
      .select('documents.id')
      .where('documents.issueDate', '>', today)
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom('documents as earlier')
              .select('earlier.id')
              .whereRef('earlier.chainId', '=', 'documents.chainId')
              .where('earlier.replacedById', 'is not', null)
              .where('earlier.expiryDate', '>=', today)
              .where((eb) => eb('earlier.issueDate', 'is', null).or('earlier.issueDate', '<=', today)),
          ),
        ),
      ),
  );

export const needsAttention = ({ today, soonUntil }: StatusWindow): Expression<SqlBool> =>
  holder.or([
    lacksSomething,
    holder('earliestExpiry', '<=', soonUntil),
    holder('latestIssue', '>', today).and(awaitsStart(today)),
  ]);

const keptColumns = {
  earliestExpiry: currentDocuments.select((eb) => eb.fn.min('documents.expiryDate').as('date')),
  latestIssue: currentDocuments.select((eb) => eb.fn.max('documents.issueDate').as('date')),
  missingCount: holder
    .selectFrom('types')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where(isMissingType),
};

/** After a change to these holders, their exemptions or their documents. */
export async function refreshHolders(trx: Trx, holderIds: string[]): Promise<void> {
  for (const batch of inBatches(holderIds)) {
    await trx.updateTable('holders').set(keptColumns).where('id', 'in', batch).execute();
  }
}

/** After a change to which types are required. */
export async function recountMissing(trx: Trx, orgId: string): Promise<void> {
  await trx
    .updateTable('holders')
    .set({ missingCount: keptColumns.missingCount })
    .where('orgId', '=', orgId)
    .execute();
}
