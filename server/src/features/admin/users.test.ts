import { describe, expect, test } from 'vitest';
import { accountSteps } from '../../../test/accounts';
import { newDevice, newEmail, PASSWORD, serverForFile } from '../../../test/harness';

const server = serverForFile();
const { accept, invite, join, lastLinkTo, roleId, signIn } = accountSteps(server);
const refused = (code) => ({ status: 409, body: { error: { code } } });

describe('invitations', () => {
  test('the link is emailed and shown to the admin, and accepting approves that device', async () => {
    const org = await server.newOrganisation();
    const invited = await invite(org, 'Manager');
    expect(invited.inviteUrl).toBe(`http://localhost:4000/invitation?token=${invited.inviteToken}`);
    expect((await lastLinkTo(invited.email)).token).toBe(invited.inviteToken);
    const listed = async () => (await org.get('/users')).body.items.find(({ id }) => id === invited.id);
    expect(await listed()).toMatchObject({ invited: true, active: true });

    const device = newDevice();
    expect((await accept(invited.inviteToken, device)).body.user.permissions).toContain('doc.edit');
    expect((await signIn(invited, device)).status).toBe(200);
    expect(await listed()).toMatchObject({ invited: false });
  });

  test('inviting again replaces the link, and deactivating ends it', async () => {
    const org = await server.newOrganisation();
    const first = await invite(org);
    const second = await invite(org, 'Manager', first.email.toUpperCase());
    expect(second).toMatchObject({ id: first.id, roleId: await roleId(org, 'Manager') });
    expect((await accept(first.inviteToken)).status).toBe(410);
    await org.patch(`/users/${first.id}`, { active: false });
    await org.patch(`/users/${first.id}`, { active: true });
    expect((await accept(second.inviteToken)).status).toBe(410);
  });

  test('an invitation does not reserve its address: the first to be accepted has it', async () => {
    const [one, other, email] = [await server.newOrganisation(), await server.newOrganisation(), newEmail()];
    const invitations = [await invite(one, 'Viewer', email), await invite(other, 'Viewer', email)];
    const replies = await Promise.all(invitations.map(({ inviteToken }) => accept(inviteToken)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('an existing user cannot be invited, so an invitation never sets their password', async () => {
    const org = await server.newOrganisation();
    const { user } = await join(org, 'Viewer');
    const again = () => org.post('/users', { email: user.email, name: 'Again', roleId: user.roleId });
    expect(await again()).toMatchObject(refused('email_taken'));
    await org.patch(`/users/${user.id}`, { active: false });
    expect((await again()).body.error.message).toContain('Reactivate');
  });
});

test('a changed role applies to the next request', async () => {
  const org = await server.newOrganisation();
  const admin = await join(org, 'Admin');
  expect((await admin.get('/users')).status).toBe(200);
  await org.patch(`/users/${admin.user.id}`, { roleId: await roleId(org, 'Viewer') });
  expect((await admin.get('/users')).status).toBe(403);
});

test('a deactivated user is out at once, and signs in afresh when reactivated', async () => {
  const org = await server.newOrganisation();
  const member = await join(org, 'Viewer');
  expect((await org.patch(`/users/${member.user.id}`, { active: false })).body.active).toBe(false);
  expect((await member.get('/me')).status).toBe(401);
  expect((await signIn(member.user, member.device)).status).toBe(401);
  expect((await org.get('/logs/logins')).body.items[0]).toMatchObject({
    userId: member.user.id,
    result: 'denied',
  });

  await org.patch(`/users/${member.user.id}`, { active: true });
  await expect(member.renew()).rejects.toThrow('401');
  expect((await signIn(member.user, member.device)).status).toBe(200);
});

test('a user whose address has gone to another organisation cannot be reactivated', async () => {
  const [first, second] = [await server.newOrganisation(), await server.newOrganisation()];
  const { user } = await join(first, 'Viewer');
  await first.patch(`/users/${user.id}`, { active: false });
  const device = newDevice();
  await accept((await invite(second, 'Viewer', user.email)).inviteToken, device);
  expect(await first.patch(`/users/${user.id}`, { active: true })).toMatchObject(refused('email_taken'));
  expect((await signIn(user, device)).body.organisation.id).toBe(second.id);
});

describe('the last admin', () => {
  const REMOVALS = {
    demoting: async (by, { id }, viewerRole) => by.patch(`/users/${id}`, { roleId: viewerRole }),
    deactivating: (by, { id }) => by.patch(`/users/${id}`, { active: false }),
    'editing their role': (by, user) => by.patch(`/roles/${user.roleId}`, { permissions: ['doc.view'] }),
    'deleting their own data': (by) => by.post('/me/erase', { password: PASSWORD }),
  };

  test.each(Object.entries(REMOVALS))(
    'is not lost by %s, whoever else is invited or inactive',
    async (_, remove) => {
      const org = await server.newOrganisation();
      await invite(org, 'Admin');
      await org.patch(`/users/${(await join(org, 'Admin')).user.id}`, { active: false });
      const reply = await remove(org, org.user, await roleId(org, 'Viewer'));
      expect(reply).toMatchObject(refused('last_admin'));
      expect(reply.body.error.message).toContain('Make another user an admin first');
      expect((await org.get('/me')).body.user).toEqual(org.user);
    },
  );

  test.each(Object.entries(REMOVALS))('remains when two admins race by %s', async (_, remove) => {
    const org = await server.newOrganisation();
    const [other, viewerRole] = [await org.memberWith(['admin']), await roleId(org, 'Viewer')];
    await Promise.all([remove(org, other.user, viewerRole), remove(other, org.user, viewerRole)]);
    const statuses = [(await org.get('/users')).status, (await other.get('/users')).status];
    expect(statuses.filter((status) => status === 200)).toHaveLength(1);
  });
});
