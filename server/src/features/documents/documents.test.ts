import { describe, expect, test } from 'vitest';
import { serverForFile } from '../../../test/harness';

const server = serverForFile();
const refusal = (status, error = {}) => ({ status, body: { error } });

describe('a document', () => {
  test('comes back as it was saved, with blanks as null', async () => {
    const org = await server.newOrganisation();
    const [type] = (await org.get('/types')).body.items;
    const van = await org.create('/vehicles', { plate: 'AB12 CDE' });
    const fields = {
      title: ' Permit\u0000<b> ',
      number: '  ',
      notes: 'One\r\nTwo',
      issueDate: '',
      typeId: type.id,
      vehicleId: van.id,
    };
    const { id } = await org.addDocument({ ...fields, expiryDate: org.inDays(10) });

    expect((await org.get(`/documents/${id}`)).body).toMatchObject({
      title: 'Permit <b>',
      number: null,
      notes: 'One\nTwo',
      issueDate: null,
      categoryId: type.categoryId,
      typeName: type.name,
      vehiclePlate: 'AB12 CDE',
      driverId: null,
      status: 'expiringSoon',
      daysLeft: 10,
      files: [],
      createdBy: org.user.id,
    });
  });

  test('shows none of the columns that the server keeps for itself', async () => {
    const org = await server.newOrganisation();
    await org.addDocument();
    const [listed] = (await org.get('/documents?q=permit')).body.items;
    for (const column of ['sortKey', 'searchText', 'linkSummary', 'chainId'])
      expect(listed).not.toHaveProperty(column);
  });

  test.each([
    [{ title: '  ' }, 'title'],
    [{ title: 'x'.repeat(201) }, 'title'],
    [{ expiryDate: undefined }, 'expiryDate'],
    [{ expiryDate: '2027-02-29' }, 'expiryDate'],
    [{ expiryDate: '2027-03-01T00:00:00Z' }, 'expiryDate'],
    [{ issueDate: '2027-03-02', expiryDate: '2027-03-01' }, 'expiryDate'],
    [{ vehicleId: 'truck' }, 'vehicleId'],
  ])('with %o is refused beside its field', async (fields, field) => {
    const org = await server.newOrganisation();
    const reply = await org.post('/documents', { title: 'Permit', expiryDate: '2030-01-01', ...fields });
    expect(reply).toMatchObject(refusal(400, { field }));
  });

  test('can expire on the first or the last date there is', async () => {
    const org = await server.newOrganisation();
    await org.addDocument({ expiryDate: '9999-12-31' });
    await org.addDocument({ expiryDate: '1900-01-01' });
    const { items } = (await org.get('/documents?q=permit')).body;
    expect(items.map(({ status }) => status)).toEqual(['expired', 'active']);
  });

  test('is made once, however often its request is repeated', async () => {
    const org = await server.newOrganisation();
    const send = () =>
      org.post('/documents', { title: 'Permit', expiryDate: '2030-01-01' }, { 'idempotency-key': 'k' });
    const [first, ...repeats] = await Promise.all([send(), send(), send()]);
    for (const repeat of repeats) expect(repeat).toMatchObject({ status: 201, body: first.body });
    expect((await org.get('/documents')).body.items).toHaveLength(1);
  });

  test("does not get another user's reply for the same key", async () => {
    const org = await server.newOrganisation();
    const other = await org.memberWith(['doc.edit']);
    for (const user of [org, other]) {
      await user.post(
        '/documents',
        { title: 'Permit', expiryDate: '2030-01-01' },
        { 'idempotency-key': 'k' },
      );
    }
    expect((await org.get('/documents')).body.items).toHaveLength(2);
  });
});

describe('an edit', () => {
  test('changes only the fields that it sends', async () => {
    const org = await server.newOrganisation();
    const van = await org.create('/vehicles', { plate: 'V1' });
    const saved = await org.addDocument({
      number: 'N1',
      notes: 'Keep',
      issueDate: '2020-01-01',
      vehicleId: van.id,
    });
    const { body } = await org.patch(`/documents/${saved.id}`, {
      title: 'Licence',
      createdBy: van.id,
      orgId: van.id,
    });
    expect(body).toEqual({ ...saved, title: 'Licence', updatedAt: body.updatedAt });
  });

  test('of one date is checked against the other', async () => {
    const org = await server.newOrganisation();
    const { id } = await org.addDocument({ issueDate: '2030-01-01', expiryDate: '2030-06-01' });
    expect(await org.patch(`/documents/${id}`, { expiryDate: '2029-12-31' })).toMatchObject(
      refusal(400, { field: 'expiryDate' }),
    );
    expect(await org.patch(`/documents/${id}`, { issueDate: '2030-06-02' })).toMatchObject(
      refusal(400, { field: 'issueDate' }),
    );
  });

  test('cannot leave a type in another category', async () => {
    const org = await server.newOrganisation();
    const [type] = (await org.get('/types')).body.items;
    const other = await org.create('/categories', { name: 'Other' });
    const { id } = await org.addDocument({ typeId: type.id });
    for (const categoryId of [other.id, null]) {
      expect(await org.patch(`/documents/${id}`, { categoryId })).toMatchObject(
        refusal(400, { field: 'typeId' }),
      );
    }
    expect((await org.patch(`/documents/${id}`, { categoryId: other.id, typeId: null })).status).toBe(200);
  });

  test("never overwrites another person's, however close they come", async () => {
    const org = await server.newOrganisation();
    const { id, updatedAt: ifUpdatedAt } = await org.addDocument();
    const replies = await Promise.all(
      ['A', 'B', 'C'].map((title) => org.patch(`/documents/${id}`, { title, ifUpdatedAt })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect((await org.get(`/documents/${id}`)).body.title).toBe(
      replies.find(({ status }) => status === 200).body.title,
    );
  });

  test('is stale once someone has linked the document elsewhere', async () => {
    const org = await server.newOrganisation();
    const van = await org.create('/vehicles', { plate: 'V1' });
    const { id, updatedAt: ifUpdatedAt } = await org.addDocument();
    await org.put(`/vehicles/${van.id}/documents/${id}`);
    expect(await org.patch(`/documents/${id}`, { vehicleId: null, ifUpdatedAt })).toMatchObject(
      refusal(409, { code: 'stale_edit' }),
    );
  });
});

describe('a renewal', () => {
  async function threeVersions() {
    const org = await server.newOrganisation();
    const first = await org.addDocument({ expiryDate: '2030-01-01' });
    const second = await org.create(`/documents/${first.id}/renew`, { expiryDate: '2031-01-01' });
    const third = await org.create(`/documents/${second.id}/renew`, { expiryDate: '2032-01-01' });
    const read = async ({ id }) => (await org.get(`/documents/${id}`)).body;
    return { org, first, second, third, read };
  }

  test('keeps the title, type and links, and sends the old version to history', async () => {
    const org = await server.newOrganisation();
    const [type] = (await org.get('/types')).body.items;
    const [van, truck] = [
      await org.create('/vehicles', { plate: 'V1' }),
      await org.create('/vehicles', { plate: 'V2' }),
    ];
    const kept = {
      title: 'Policy',
      typeId: type.id,
      number: 'P1',
      vehicleId: van.id,
      extraVehicleIds: [truck.id],
    };
    const old = await org.addDocument({ ...kept, issueDate: '2020-01-01', expiryDate: org.inDays(-1) });
    const renewed = await org.create(`/documents/${old.id}/renew`, { expiryDate: org.inDays(364) });

    expect(renewed).toMatchObject({ ...kept, issueDate: null, replacesId: old.id, status: 'active' });
    expect((await org.get('/documents?scope=history')).body.items).toMatchObject([
      { id: old.id, replacedById: renewed.id, status: 'expired' },
    ]);
    expect((await org.get('/dashboard')).body.counts).toEqual({ active: 1, expiringSoon: 0, expired: 0 });
  });

  test('happens once, even when two people renew together', async () => {
    const org = await server.newOrganisation();
    const { id } = await org.addDocument();
    const replies = await Promise.all(
      [1, 2].map(() => org.post(`/documents/${id}/renew`, { expiryDate: '2090-01-01' })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  test('must expire after the version before it, and an edit must keep that order', async () => {
    const { org, second, third } = await threeVersions();
    const outOfOrder = refusal(400, { field: 'expiryDate' });
    expect(await org.post(`/documents/${third.id}/renew`, { expiryDate: '2032-01-01' })).toMatchObject(
      outOfOrder,
    );
    for (const expiryDate of ['2030-01-01', '2032-01-01']) {
      expect(await org.patch(`/documents/${second.id}`, { expiryDate })).toMatchObject(outOfOrder);
    }
  });

  test('shows the whole chain from each version', async () => {
    const { first, second, third, read } = await threeVersions();
    for (const version of [first, second, third]) {
      expect((await read(version)).versions.map(({ id }) => id)).toEqual([first.id, second.id, third.id]);
    }
  });

  test('closes the chain when a version in the middle is deleted', async () => {
    const { org, first, second, third, read } = await threeVersions();
    await org.delete(`/documents/${second.id}`);
    expect(await read(first)).toMatchObject({ replacedById: third.id, current: false });
    expect(await read(third)).toMatchObject({
      replacesId: first.id,
      versions: [{ id: first.id }, { id: third.id }],
    });
  });

  test('is undone by deleting the newest version', async () => {
    const { org, second, third } = await threeVersions();
    await org.delete(`/documents/${third.id}`);
    expect((await org.get('/documents')).body.items).toMatchObject([{ id: second.id, replacedById: null }]);
  });
});

test.each(['cursor=x', 'limit=0', 'limit=201', 'status=valid', 'expiresFrom=soon'])(
  'a list with %s is refused',
  async (query) => {
    const org = await server.newOrganisation();
    expect(await org.get(`/documents?${query}`)).toMatchObject(refusal(400, { field: query.split('=')[0] }));
  },
);
