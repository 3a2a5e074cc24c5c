import { read, utils } from '@e965/xlsx';
import { spellDate } from '@fleet/core/calendar';
import contentDisposition from 'content-disposition';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { afterEach, expect, test, vi } from 'vitest';
import { type Entry, fromBuffer, type Options, type ZipFile } from 'yauzl';
import { serverForFile } from '../../../test/harness';
import { attach, previewsMade } from '../../../test/uploads';

const server = serverForFile();
afterEach(() => void vi.restoreAllMocks());

async function unpack(bytes) {
  const zip = await promisify<Buffer, Options, ZipFile>(fromBuffer)(bytes, {});
  const entries: Entry[] = [];
  await new Promise((done, fail) =>
    zip
      .on('entry', (entry) => entries.push(entry))
      .on('end', done)
      .on('error', fail),
  );
  const open = promisify<Entry, Readable>(zip.openReadStream.bind(zip));
  const files: Record<string, Buffer> = {};
  for (const entry of entries) files[entry.fileName] = await buffer(await open(entry));
  return files;
}

async function download(org, path) {
  const reply = await org.get(path);
  expect(reply.status).toBe(200);
  const { 'index.xlsx': index, ...files } = await unpack(reply.raw);
  const sheet = read(index).Sheets.Paperwork ?? {};
  const rows = utils.sheet_to_json<Record<string, string>>(sheet, { raw: false });
  return { headers: reply.headers, files, index, rows };
}

async function attachScan(org, document, fileName) {
  const bytes = Buffer.concat([Buffer.from('%PDF-1.4\n'), randomBytes(100)]);
  return { ...(await attach(org, document, fileName, bytes)), bytes };
}

async function vehicleWithFiles(count) {
  const org = await server.newOrganisation();
  const vehicle = await org.create('/vehicles', { plate: 'AB12 CDE' });
  const document = await org.addDocument({ vehicleId: vehicle.id });
  const files: Awaited<ReturnType<typeof attachScan>>[] = [];
  for (let page = 1; page <= count; page++) files.push(await attachScan(org, document, `page ${page}.pdf`));
  return { org, files, path: `/vehicles/${vehicle.id}/paperwork` };
}

test("a vehicle's ZIP holds its own and its shared files unchanged, and lists a document with no file", async () => {
  const org = await server.newOrganisation();
  const vehicle = await org.create('/vehicles', { plate: 'LÖ/AB 12' });
  const other = await org.create('/vehicles', { plate: 'XY99 ZZZ' });
  const [past, soon, later] = [org.inDays(-1), org.inDays(10), org.inDays(90)];
  const policy = await org.addDocument({
    title: 'Policy',
    vehicleId: other.id,
    extraVehicleIds: [vehicle.id],
  });
  const check = await org.addDocument({ title: 'Prüfung', vehicleId: vehicle.id, expiryDate: soon });
  await org.addDocument({ title: 'Tax', vehicleId: vehicle.id, expiryDate: past });
  await attachScan(org, await org.addDocument({ vehicleId: other.id }), 'other.pdf');
  const schedule = await attachScan(org, policy, 'schedule.pdf');
  const front = await attachScan(org, check, 'تأمين.pdf');
  const back = await attachScan(org, check, 'تأمين.pdf');

  const { headers, files, rows } = await download(org, `/vehicles/${vehicle.id}/paperwork`);

  expect(headers['content-type']).toBe('application/zip');
  expect(contentDisposition.parse(headers['content-disposition'])).toMatchObject({
    type: 'attachment',
    parameters: { filename: `LÖ AB 12 paperwork ${org.inDays(0)}.zip` },
  });
  expect(files).toEqual({
    [`Prüfung (expires ${soon}) - تأمين.pdf`]: front.bytes,
    [`Prüfung (expires ${soon}) - تأمين (2).pdf`]: back.bytes,
    [`Policy (expires ${later}) - schedule.pdf`]: schedule.bytes,
  });
  expect(rows.map((row) => row.File)).toEqual(['No file attached', ...Object.keys(files)]);
  expect(
    rows.map((row) => [row.Title, row['Expiry date'], row[`Status on ${spellDate(org.inDays(0))}`]]),
  ).toEqual([
    ['Tax', spellDate(past), 'Expired'],
    ['Prüfung', spellDate(soon), 'Expiring Soon'],
    ['Prüfung', spellDate(soon), 'Expiring Soon'],
    ['Policy', spellDate(later), 'Active'],
  ]);
});

test("a driver's history comes only on request, in a folder of its own", async () => {
  const org = await server.newOrganisation();
  const driver = await org.create('/drivers', { name: '山田 太郎' });
  const old = await org.addDocument({ title: 'Licence', driverId: driver.id, expiryDate: org.inDays(-5) });
  await attachScan(org, old, 'old.pdf');
  await org.create(`/documents/${old.id}/renew`, { issueDate: org.inDays(3), expiryDate: org.inDays(400) });

  const current = await download(org, `/drivers/${driver.id}/paperwork`);
  const whole = await download(org, `/drivers/${driver.id}/paperwork?history=true`);

  expect(current.files).toEqual({});
  expect(current.rows.map((row) => row.Standing)).toEqual(['Not yet valid']);
  expect(Object.keys(whole.files)).toEqual([`History/Licence (expires ${org.inDays(-5)}) - old.pdf`]);
  expect(whole.rows.map((row) => row.Standing)).toEqual(['Not yet valid', 'History']);
});

test('the index keeps every text as it was typed, and holds no formula', async () => {
  const org = await server.newOrganisation();
  const vehicle = await org.create('/vehicles', { plate: 'AB12 CDE' });
  const texts = [
    '000123',
    '12345678901234567890',
    '=1+1',
    '@SUM(A1)',
    '1-2',
    '1E5',
    'a;b,"c" <d> &',
    '保険 تأمين',
    'A_x0041_',
  ];
  for (const text of texts) await org.addDocument({ title: text, number: text, vehicleId: vehicle.id });

  const { rows, index } = await download(org, `/vehicles/${vehicle.id}/paperwork`);

  expect(rows.map((row) => [row.Title, row.Number])).toEqual(texts.map((text) => [text, text]));
  const xml = String((await unpack(index))['xl/worksheets/sheet1.xml']);
  expect(xml).not.toMatch(/<f[ >]/);
  expect(xml.match(/<c r="D\d+"[^>]* t="s"/g)).toHaveLength(1 + texts.length);
});

test('a holder with no documents gives just the index', async () => {
  const org = await server.newOrganisation();
  const driver = await org.create('/drivers', { name: 'Sam' });
  const { files, rows } = await download(org, `/drivers/${driver.id}/paperwork`);
  expect([files, rows]).toEqual([{}, []]);
});

test("another organisation's vehicle, or a vehicle asked for as a driver, does not exist", async () => {
  const { org, path } = await vehicleWithFiles(0);
  const stranger = await server.newOrganisation();
  expect((await stranger.get(path)).status).toBe(404);
  expect((await org.get(path.replace('vehicles', 'drivers'))).status).toBe(404);
});

test('a file that the store has lost is named in the index, and the rest still arrive', async () => {
  const { org, path, files: stored } = await vehicleWithFiles(2);
  await server.services.store.remove(stored[0].storageKey);
  const { files, rows } = await download(org, path);
  expect(Object.values(files)).toEqual([stored[1].bytes]);
  expect(rows[0]?.File).toBe('Not included: the server no longer has page 1.pdf');
});

/** Makes the store hand out these streams, and notes how many were open as each was asked for. */
function serveFromStore(makeStream) {
  const streams: Readable[] = [];
  const openBefore: number[] = [];
  vi.spyOn(server.services.store, 'read').mockImplementation(async () => {
    openBefore.push(streams.filter((stream) => !stream.destroyed).length);
    const stream = makeStream();
    streams.push(stream);
    return stream;
  });
  return { streams, openBefore };
}

test('files are opened one at a time', async () => {
  const { org, path } = await vehicleWithFiles(3);
  await previewsMade(server);
  const { openBefore } = serveFromStore(() => Readable.from([randomBytes(200_000), randomBytes(200_000)]));
  await download(org, path);
  expect(openBefore).toEqual([0, 0, 0]);
});

test('a store that fails midway breaks the download off, so it cannot pass for a whole one', async () => {
  const { org, path } = await vehicleWithFiles(1);
  await previewsMade(server);
  serveFromStore(() =>
    Readable.from(
      (async function* () {
        yield randomBytes(500_000);
        throw new Error('the disk went away');
      })(),
    ),
  );
  await expect(org.get(path)).rejects.toThrow();
});

test('a download that the user abandons closes its file and opens no more', async () => {
  const { org, path } = await vehicleWithFiles(2);
  await previewsMade(server);
  const { streams } = serveFromStore(
    () =>
      new Readable({
        read() {
          this.push(randomBytes(65_536));
        },
      }),
  );
  const address = await server.app.listen({ port: 0, host: '127.0.0.1' });
  const headers = { authorization: `Bearer ${org.session.token}` };
  const [reply] = await once(get(`${address}/api${path}`, { headers }), 'response');
  reply.destroy();
  await vi.waitFor(() => expect(streams.map((stream) => stream.destroyed)).toEqual([true]), 10_000);
});
