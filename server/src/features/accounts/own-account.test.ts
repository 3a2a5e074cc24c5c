import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { accountSteps } from '../../../test/accounts';
import { newDevice, PASSWORD, serverForFile } from '../../../test/harness';
import { TRY_LIMITS } from './throttles';

const server = serverForFile();
const { askFrom, invite, join, messagesTo, secondDevice, signIn } = accountSteps(server);
const change = { password: PASSWORD, newPassword: 'a brand new password' };

test('a change of password signs out the other devices and drops requests made with the old one', async () => {
  const org = await server.newOrganisation();
  const laptop = await secondDevice(org);
  const intruder = await askFrom(org.user);
  expect((await org.post('/me/password', change)).status).toBe(204);
  expect([(await org.get('/me')).status, (await laptop.get('/me')).status]).toEqual([200, 401]);
  expect((await org.post(`/devices/${intruder.id}/approve`)).status).toBe(404);
  expect((await signIn(org.user, laptop.device)).status).toBe(401);
  expect((await signIn(org.user, laptop.device, { password: change.newPassword })).status).toBe(200);
});

test.each(['/me/password', '/me/erase'])('%s refuses and throttles a wrong password', async (path) => {
  const member = await join(await server.newOrganisation(), 'Viewer');
  for (let tries = 0; tries < TRY_LIMITS.device; tries++) {
    const reply = await member.post(path, { ...change, password: 'a guess' });
    expect(reply).toMatchObject({ status: 400, body: { error: { field: 'password' } } });
  }
  expect((await member.post(path, change)).status).toBe(429);
  expect((await member.get('/me')).status).toBe(200);
});

test("deleting one's data leaves no trace of the person, and keeps the organisation's records", async () => {
  const org = await server.newOrganisation();
  const member = await join(org, 'Manager');
  const { email, name, id, roleId } = member.user;
  const document = await member.create('/documents', { title: 'Permit', expiryDate: org.inDays(9) });
  await signIn(member.user, newDevice('Ivy’s tablet'), { location: '53.48, -2.24' });
  await messagesTo(email);
  await signIn(member.user, newDevice('Ivy’s tablet'), { location: '53.48, -2.24' });

  expect((await member.post('/me/erase', { password: PASSWORD })).status).toBe(204);
  expect((await member.get('/me')).status).toBe(401);
  expect((await signIn(member.user, member.device)).status).toBe(401);
  expect((await org.get(`/documents/${document.id}`)).body.createdBy).toBe(id);
  expect((await org.get('/users')).body.items.map((user) => user.id)).toEqual([org.user.id]);
  expect((await org.patch(`/users/${id}`, { active: true })).status).toBe(404);
  expect((await org.get('/logs/logins')).body.items[0]).toMatchObject({
    userId: id,
    userName: 'Deleted user',
  });

  await messagesTo(org.user.email);
  for (const table of await server.db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(table.name)}`.execute(server.db);
    const theirs = JSON.stringify(rows.filter((row) => !row.orgId || row.orgId === org.id));
    for (const trace of [email, name, 'Ivy’s tablet', '53.48'])
      expect(theirs, table.name).not.toContain(trace);
  }
  expect((await org.delete(`/roles/${roleId}`)).status).toBe(204);
  expect((await invite(org, 'Viewer', email)).id).not.toBe(id);
});
