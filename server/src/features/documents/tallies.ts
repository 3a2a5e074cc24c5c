import { sql } from 'kysely';
import { inBatches } from '../../db/columns';
import type { Tables, Trx } from '../../db/schema';
import type { DocumentRow } from '../../db/tables/fleet';

export const ALL_CATEGORIES = '*';
export const NO_CATEGORY = '';

type Tallied = Pick<DocumentRow, 'isCurrent' | 'categoryId' | 'expiryDate'>;

/** Moves the counts per expiry date from how some documents were to how they are. */
export async function retally(trx: Trx, orgId: string, before: Tallied[], after: Tallied[]): Promise<void> {
  const changes = new Map<string, Tables['expiry_tallies']>();
  const add = ({ isCurrent, categoryId, expiryDate }: Tallied, step: number) => {
    for (const bucket of [ALL_CATEGORIES, categoryId ?? NO_CATEGORY]) {
      const key = `${isCurrent}${expiryDate}${bucket}`;
      changes.set(key, {
        orgId,
        isCurrent,
        bucket,
        expiryDate,
        count: (changes.get(key)?.count ?? 0) + step,
      });
    }
  };
  for (const document of before) add(document, -1);
  for (const document of after) add(document, 1);

  for (const batch of inBatches([...changes.values()].filter(({ count }) => count !== 0))) {
    await trx
      .insertInto('expiry_tallies')
      .values(batch)
      .onConflict((clash) =>
        clash
          .columns(['orgId', 'isCurrent', 'bucket', 'expiryDate'])
          .doUpdateSet({ count: sql`expiry_tallies.count + excluded.count` }),
      )
      .execute();
  }
}
