import { expect, test } from 'vitest';
import { serverForFile } from '../../test/harness';
import { writeIn } from './write-queue';

const server = serverForFile();

test('of writes that share a commit, one that fails is undone alone, and the others see none of it', async () => {
  const org = await server.newOrganisation();
  const add = (trx, id) =>
    trx.insertInto('categories').values({ id, orgId: org.id, name: id, nameKey: 'mine' }).execute();
  const mine = async (db) =>
    (
      await db.selectFrom('categories').select('id').where('nameKey', '=', 'mine').orderBy('id').execute()
    ).map(({ id }) => id);

  const outcomes = await Promise.allSettled([
    writeIn(server.db, org.id, (trx) => add(trx, 'a')),
    writeIn(server.db, org.id, (trx) => add(trx, 'b').then(() => Promise.reject(new Error('refused')))),
    writeIn(server.db, org.id, (trx) => add(trx, 'c').then(() => add(trx, 'a'))),
    writeIn(server.db, org.id, (trx) => add(trx, 'd').then(() => mine(trx))),
  ]);

  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'rejected', 'fulfilled']);
  expect(outcomes[3].value).toEqual(['a', 'd']);
  expect(await mine(server.db)).toEqual(['a', 'd']);
});

test('when the commit itself fails, no write of it is acknowledged', async () => {
  const org = await server.newOrganisation();
  const { id } = await org.addDocument();
  const change = (fields) =>
    writeIn(server.db, org.id, (trx) =>
      trx.updateTable('documents').set(fields).where('id', '=', id).execute(),
    );

  // This foreign key is checked only at the commit.
  const outcomes = await Promise.allSettled([
    change({ title: 'Changed' }),
    change({ replacesId: 'nothing' }),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  expect((await org.get(`/documents/${id}`)).body.title).toBe('Permit');
});
