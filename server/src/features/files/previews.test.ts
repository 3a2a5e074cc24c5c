import sharp from 'sharp';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { serverForFile } from '../../../test/harness';
import { fixture } from '../../../test/reader-files';
import { attach, previewsMade, sendFile, stagedFiles, storedKeys } from '../../../test/uploads';
import { certificateFile } from '../../sample/files';

const server = serverForFile();
let org;
beforeAll(async () => {
  org = await server.newOrganisation();
});

async function previewed(name, bytes = fixture(name), owner = org) {
  const file = await attach(owner, await owner.addDocument(), name, bytes);
  await previewsMade(server);
  const read = async (end) => (await owner.get(`/files/${file.id}/${end}`)).body;
  return { file, preview: await read('preview'), view: await read('view') };
}

const follow = (link) => server.app.inject(`/${link}`);
const found = async (q) => (await org.get(`/documents?q=${q}`)).body.items;

describe('a preview', () => {
  it('of a PDF has its text, a thumbnail and every page, and no page beyond them', async () => {
    const { file, preview } = await previewed('SCAN.PDF', fixture('certificate.pdf'));
    expect(preview).toEqual({ state: 'ready', pageCount: 3, text: expect.stringContaining('HV-2291-0473') });
    const images = await Promise.all(
      ['thumbnail', 'pages/1', 'pages/2', 'pages/3'].map((end) => org.get(`/files/${file.id}/${end}`)),
    );
    for (const { raw, headers } of images) {
      expect([headers['content-type'], (await sharp(raw).metadata()).format]).toEqual(['image/jpeg', 'jpeg']);
    }
    expect(new Set(images.map(({ raw }) => raw.toString('hex'))).size).toBe(4);
    for (const page of ['0', '4', '1.5', 'x'])
      expect((await org.get(`/files/${file.id}/pages/${page}`)).status).toBe(404);
  });

  it('of a locked or a damaged file says so, and the file is still stored', async () => {
    for (const [bytes, state] of [
      [fixture('locked.pdf'), 'locked'],
      [Buffer.from('%PDF-1.7\nand no more'), 'unavailable'],
    ]) {
      const { file, preview, view } = await previewed('a.pdf', bytes);
      expect([preview, view.parts]).toEqual([{ state, pageCount: null, text: '' }, []]);
      expect((await org.get(`/files/${file.id}/thumbnail`)).status).toBe(404);
      expect((await org.get(`/files/${file.id}/content`)).raw).toEqual(bytes);
    }
  });

  it.each(['docx', 'xlsx'])(
    'of a %s shows markup as text, on a page that can run no script of its own',
    async (kind) => {
      const bytes = await certificateFile(kind, {
        title: 'Permit',
        fields: { Note: '<script>alert(1)</script>' },
      });
      const page = await follow((await previewed(`a.${kind}`, bytes)).view.parts[0].link);
      expect(page.body).toContain('&lt;script&gt;alert(1)');
      expect(page.body).not.toContain('<script');
      expect(page.headers['content-security-policy']).toMatch(
        /default-src 'none'.*script-src 'sha256-[^ ]+';/,
      );
    },
  );

  it('is made again when the cache is empty, as after a restore', async () => {
    const owner = await server.newOrganisation();
    const pdf = (await previewed('certificate.pdf', undefined, owner)).view;
    const word = (await previewed('certificate.docx', undefined, owner)).view;
    const links = [pdf.thumbnailLink, pdf.parts[0].link.replace('1.html', '2.jpg'), word.parts[0].link];
    const show = () => Promise.all(links.map(async (link) => (await follow(link)).rawPayload));
    const before = await show();
    const keys = await storedKeys(server, owner, ['previews']);
    expect(keys).toHaveLength(4);
    for (const key of keys) await server.services.store.remove(key);
    expect(await show()).toEqual(before);
    expect(await storedKeys(server, owner, ['previews'])).toEqual(keys);
  });
});

describe('the words in a file', () => {
  it('find its document until the file is removed', async () => {
    const bytes = await certificateFile('pdf', { title: 'Permit', fields: { Trailer: 'Kühlanhänger' } });
    const { file } = await previewed('a.pdf', bytes);
    expect(await found('kuhlanhanger')).toMatchObject([{ id: file.documentId, matchedInFile: true }]);
    await org.delete(`/files/${file.id}`);
    expect(await found('kuhlanhanger')).toEqual([]);
  });

  it('are found by OCR in a photo, whose images carry no EXIF', async () => {
    const picture = await certificateFile('jpg', { title: 'Permit', fields: { Depot: 'Wolverhampton' } });
    const photo = await sharp(picture)
      .withExif({ IFD0: { Make: 'Phone' } })
      .toBuffer();
    const { file, view } = await previewed('card.JPEG', photo);
    for (const link of [view.thumbnailLink, view.parts[0].link]) {
      expect((await sharp((await follow(link)).rawPayload).metadata()).exif).toBeUndefined();
    }
    await server.services.scheduler.settle('ocr');
    expect(await found('wolverhampton')).toMatchObject([{ id: file.documentId }]);
    expect((await org.get(`/files/${file.id}/preview`)).body.text).toContain('Wolverhampton');
  });
});

describe('reading for dates', () => {
  const dates = { expiryDates: ['2027-03-01'], issueDates: ['2026-03-02'] };

  it('finds them in an upload, which it does not store', async () => {
    const owner = await server.newOrganisation();
    const { status, body } = await sendFile(owner, '/files/read', 'a.pdf', fixture('certificate.pdf'));
    expect([status, body]).toEqual([200, dates]);
    expect(await storedKeys(server, owner)).toEqual([]);
    await vi.waitFor(async () => expect(await stagedFiles(server)).toEqual([]), 20_000);
  });

  it('finds them in a stored file', async () => {
    const { file } = await previewed('certificate.xlsx');
    expect((await org.get(`/files/${file.id}/dates`)).body).toEqual(dates);
  });

  it('says that a file is locked', async () => {
    const { body } = await sendFile(org, '/files/read', 'a.pdf', fixture('locked.pdf'));
    expect(body).toEqual({ expiryDates: [], issueDates: [], problem: 'locked' });
  });
});

describe('a signed link', () => {
  async function linkFor(member) {
    const { file } = await previewed('certificate.pdf');
    const link = (await member.get(`/files/${file.id}/view`)).body.thumbnailLink;
    expect((await follow(link)).statusCode).toBe(200);
    return { file, link };
  }

  it('opens its own file and no other', async () => {
    const [one, other] = [await linkFor(org), await linkFor(org)];
    expect((await follow(one.link.replace(one.file.id, other.file.id))).statusCode).toBe(404);
  });

  it('ends when its user signs out or loses the permission', async () => {
    const [leaver, demoted] = [await org.memberWith(['doc.view']), await org.memberWith(['doc.view'])];
    const links = [await linkFor(leaver), await linkFor(demoted)];
    await leaver.post('/auth/logout', { refreshToken: leaver.session.refreshToken });
    await org.patch(`/roles/${demoted.user.roleId}`, { permissions: ['fleet.edit'] });
    for (const { link } of links) expect((await follow(link)).statusCode).toBe(410);
  });

  it('lasts at least half an hour, and at most an hour', async () => {
    const { link } = await linkFor(org);
    const statusAfter = async (minutes) => {
      server.clock.set(new Date(Date.now() + minutes * 60_000));
      return (await follow(link)).statusCode;
    };
    expect([await statusAfter(29), await statusAfter(61), await statusAfter(0)]).toEqual([200, 410, 200]);
  });
});
