import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { serverForFile } from '../../../test/harness';
import { fixture } from '../../../test/reader-files';
import { attach, previewsMade, stagedFiles, storedKeys } from '../../../test/uploads';
import { newId } from '../../db/columns';
import { DISCARD_JOB } from './discard';
import { viewLinks } from './links';
import { sweep } from './sweep';
import { workersFor } from './tasks';

// These tests decide when a reading ends, so the readers are stand-ins.
const readers = vi.hoisted(() => ({
  warm() {},
  close() {},
  read: vi.fn(),
  recognise: vi.fn(),
  drawPage: vi.fn(),
}));
vi.mock('../../readers/open-readers', () => ({ openReaders: () => readers }));

const image = Buffer.from('image');
const content = {
  form: 'pages',
  pages: Array(2).fill({ width: 1, height: 1 }),
  thumbnail: image,
  firstPage: image,
};
const READY = { state: 'ready', text: 'typed', wantsOcr: false, content };

const server = serverForFile();
let org, document;
beforeEach(async () => {
  readers.read.mockReset().mockResolvedValue(READY);
  readers.drawPage.mockReset().mockResolvedValue(image);
  org = await server.newOrganisation();
  document = await org.addDocument();
});

const add = () => attach(org, document, 'a.pdf', fixture('certificate.pdf'));
const previewOf = async (file) => (await org.get(`/files/${file.id}/preview`)).body;
const becomesReady = (file) =>
  vi.waitFor(async () => expect((await previewOf(file)).state).toBe('ready'), 30_000);
const discardsDone = () => server.services.scheduler.settle(DISCARD_JOB);

/** Makes the next call of a reader wait. Gives a promise of the function that ends it. */
const holdNext = (reader) =>
  new Promise((called) => reader.mockImplementationOnce(() => new Promise((finish) => called(finish))));

async function underBackupHold(act) {
  const expiresAt = new Date(Date.now() + 600_000).toISOString();
  await server.db.insertInto('backup_holds').values({ id: newId(), expiresAt }).execute();
  await act();
  await server.db
    .updateTable('backup_holds')
    .set({ expiresAt: new Date(0).toISOString() })
    .execute();
}

async function asUnstarted(files, leasedUntil) {
  await previewsMade(server);
  for (const file of files) {
    await server.db.deleteFrom('file_previews').where('fileId', '=', file.id).execute();
    await server.db
      .insertInto('file_tasks')
      .values({ fileId: file.id, task: 'preview', leasedUntil })
      .execute();
  }
}

describe('previews', () => {
  it('wait neither for a file that hangs nor for OCR', async () => {
    const [reading, recognising] = [holdNext(readers.read), holdNext(readers.recognise)];
    const hanging = await add();
    const endReading = await reading;
    readers.read.mockResolvedValueOnce({ ...READY, wantsOcr: true });
    const scan = await add();
    const endOcr = await recognising;

    await becomesReady(await add());
    expect(await previewOf(hanging)).toEqual({ state: 'pending', pageCount: null, text: '' });

    endReading({ state: 'unavailable', reason: 'deadline' });
    endOcr('scanned');
    await server.services.scheduler.settle('ocr');
    await previewsMade(server);
    expect((await previewOf(hanging)).state).toBe('unavailable');
    expect((await previewOf(scan)).text).toBe('typed\nscanned');
  });

  it('resume by themselves once the lease of a killed process has lapsed', async () => {
    const file = await add();
    await asUnstarted([file], Date.now() + 500);
    await previewsMade(server);
    await becomesReady(file);
  });

  it('are shared out between processes, each file to one', async () => {
    const files = await Promise.all([add(), add(), add(), add()]);
    await asUnstarted(files, 0);
    const taken = [];
    const quiet = { ...server.services, scheduler: { wake() {} } };
    const workers = [1, 2].flatMap(() => workersFor(quiet, 'preview', async ({ id }) => void taken.push(id)));
    await Promise.all(workers.map((worker) => worker.run(new AbortController().signal)));
    expect(taken.sort()).toEqual(files.map(({ id }) => id).sort());
    await org.delete(`/documents/${document.id}`);
  });

  it('have links that another process honours', async () => {
    const file = await add();
    await becomesReady(file);
    const [, token] = (await org.get(`/files/${file.id}/view`)).body.thumbnailLink.split('/');
    expect((await viewLinks(server.services).fileFor(token)).id).toBe(file.id);
  });

  it('draw a page once, however many ask for it', async () => {
    const file = await add();
    await becomesReady(file);
    const get = () => org.get(`/files/${file.id}/pages/2`);
    const replies = [...(await Promise.all([get(), get(), get()])), await get()];
    expect(replies.map(({ raw }) => raw)).toEqual(Array(4).fill(image));
    expect(readers.drawPage).toHaveBeenCalledTimes(1);
  });
});

describe('deleting', () => {
  it('a document takes its originals and every cached page out of the store', async () => {
    const files = [await add(), await add()];
    await previewsMade(server);
    await org.get(`/files/${files[0].id}/pages/2`);
    expect(await storedKeys(server, org)).toHaveLength(7);
    await org.delete(`/documents/${document.id}`);
    await discardsDone();
    expect(await storedKeys(server, org)).toEqual([]);
    expect((await org.get(`/files/${files[0].id}/content`)).status).toBe(404);
  });

  it('a file while its preview is being made leaves nothing', async () => {
    const reading = holdNext(readers.read);
    const file = await add();
    const endReading = await reading;
    expect((await org.delete(`/files/${file.id}`)).status).toBe(204);
    await discardsDone();
    endReading(READY);
    await previewsMade(server);
    expect(await storedKeys(server, org)).toEqual([]);
  });

  it('keeps an original for as long as a backup is copying', async () => {
    const file = await add();
    await previewsMade(server);
    await underBackupHold(async () => {
      await org.delete(`/files/${file.id}`);
      await discardsDone();
      await sweep(server.services, new Date(Date.now() + 60_000));
      expect(await storedKeys(server, org)).toEqual([file.storageKey]);
    });
    await discardsDone();
    expect(await storedKeys(server, org)).toEqual([]);
  });
});

describe('the sweep', () => {
  it("removes old bytes that no row owns, and leaves new ones, owned ones and another database's", async () => {
    const { store } = server.services;
    await add();
    await previewsMade(server);
    const owned = await storedKeys(server, org);
    const stranger = { id: newId() };
    const strays = [`originals/${org.id}/${newId()}`, `previews/${org.id}/${newId()}.1`];
    for (const key of [...strays, `originals/${stranger.id}/${newId()}`]) await store.cache(key, image);
    await writeFile(join(store.stagingDir, 'cut-off'), image);

    server.clock.set(new Date(Date.now() + 30 * 86_400_000));
    await server.services.scheduler.settle('orphaned-files');
    server.clock.set(new Date());
    expect(await storedKeys(server, org)).toEqual([...owned, ...strays].sort());
    expect(await stagedFiles(server)).toEqual(['cut-off']);

    await sweep(server.services, new Date(Date.now() + 60_000));
    expect([await storedKeys(server, org), await stagedFiles(server)]).toEqual([owned, []]);
    expect(await storedKeys(server, stranger)).toHaveLength(1);
  });
});
