import { beforeAll, expect, test } from 'vitest';
import { serverForFile } from '../../../test/harness';
import { setFileWords } from './file-words';

const server = serverForFile();
const search = async (org, q, filters = {}) =>
  (await org.get(`/documents?${new URLSearchParams({ q, ...filters })}`)).body.items;
const titles = async (...args) => (await search(...args)).map(({ title }) => title).sort();

let fleet;
beforeAll(async () => {
  fleet = await server.newOrganisation();
  const van = await fleet.create('/vehicles', { plate: 'AB12 CDE' });
  const truck = await fleet.create('/vehicles', { plate: 'M-XY.987' });
  const driver = await fleet.create('/drivers', { name: 'Łukasz Sørensen-Weiß' });
  await fleet.addDocument({ title: 'Anhänger', number: 'POL 2027/44' });
  await fleet.addDocument({ title: 'Road tax', vehicleId: van.id });
  await fleet.addDocument({ title: 'Fleet policy', vehicleId: van.id, extraVehicleIds: [truck.id] });
  await fleet.addDocument({ title: 'Licence', extraDriverIds: [driver.id] });
  for (const title of ['100% cover', 'تَأْمِين', '车辆保险单', 'Страховой ПОЛИС', 'ΟΔΟΣ'])
    await fleet.addDocument({ title });
});

test.each([
  ['anhanger', ['Anhänger']],
  ['ANHA\u0308NGER', ['Anhänger']],
  ['pol202744', ['Anhänger']],
  ['2027/44', ['Anhänger']],
  ['ab12cde', ['Fleet policy', 'Road tax']],
  ['ab-12 c de', ['Fleet policy', 'Road tax']],
  ['ＡＢ１２', ['Fleet policy', 'Road tax']],
  ['mxy987', ['Fleet policy']],
  ['cde tax', ['Road tax']],
  ['weiss lukasz', ['Licence']],
  ['sorensen', ['Licence']],
  ['تامين', ['تَأْمِين']],
  ['保险', ['车辆保险单']],
  ['车辆保险', ['车辆保险单']],
  ['полис', ['Страховой ПОЛИС']],
  ['οδος', ['ΟΔΟΣ']],
  ['%', ['100% cover']],
  ['r_ad', []],
  ['tax" OR "policy', []],
  ['tax* NEAR(', []],
])('a search for %s finds %j', async (q, found) => {
  expect(await titles(fleet, q)).toEqual(found);
});

test('search follows a renamed plate or driver at once', async () => {
  const org = await server.newOrganisation();
  const van = await org.create('/vehicles', { plate: 'OLD 111' });
  const driver = await org.create('/drivers', { name: 'Ann Miller' });
  await org.addDocument({ vehicleId: van.id, driverId: driver.id });
  await org.patch(`/vehicles/${van.id}`, { plate: 'NEW 222' });
  await org.patch(`/drivers/${driver.id}`, { name: 'Ann Baker' });

  expect(await search(org, 'new222 baker')).toMatchObject([
    { vehiclePlate: 'NEW 222', driverName: 'Ann Baker' },
  ]);
  expect([...(await search(org, 'old111')), ...(await search(org, 'miller'))]).toEqual([]);
});

test('search finds words inside files, marks such a match, and keeps them through an edit', async () => {
  const org = await server.newOrganisation();
  const { id } = await org.addDocument({ title: 'Policy' });
  await server.db
    .transaction()
    .execute((trx) => setFileWords(trx, org.id, id, ['Underwritten by Zürich', '保险公司']));
  await org.patch(`/documents/${id}`, { expiryDate: '2040-01-01' });

  for (const q of ['zurich', 'policy by zurich', '保险'])
    expect(await search(org, q)).toMatchObject([{ id, matchedInFile: true }]);
  expect(await search(org, 'policy')).toMatchObject([{ id, matchedInFile: false }]);
  expect(await search(org, 'zu')).toEqual([]);
});

test('vehicles and drivers are searched in the same way', async () => {
  expect((await fleet.get('/vehicles?q=mxy%20987')).body.items).toMatchObject([{ plate: 'M-XY.987' }]);
  expect((await fleet.get('/drivers/matching?q=weiss')).body).toMatchObject({
    total: 1,
    items: [{ name: 'Łukasz Sørensen-Weiß' }],
  });
});
