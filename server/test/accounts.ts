import { plusMinutes } from '@fleet/core/calendar';
import { settleOutbox } from '../src/features/outbox/enqueue';
import { newDevice, newEmail, PASSWORD } from './harness';

/** What the tests of sign-in, devices and users do again and again. */
export function accountSteps(server) {
  const signIn = (user, device, fields = {}) =>
    server.anonymous.post('/auth/login', { email: user.email, password: PASSWORD, device, ...fields });

  async function messagesTo(target, channel = 'email') {
    await settleOutbox(server.services.scheduler);
    return server.recorder.messages.filter((sent) => sent.target === target && sent.channel === channel);
  }

  async function lastLinkTo(email) {
    const url = new URL(/http\S+token=\S+/.exec((await messagesTo(email)).at(-1).text)[0]);
    return { path: url.pathname + url.search, token: url.searchParams.get('token') };
  }

  const roleId = async (org, name) =>
    (await org.get('/roles')).body.items.find((role) => role.name === name).id;

  const invite = async (org, role = 'Viewer', email = newEmail()) =>
    org.create('/users', { email, name: 'Ivy Invitee', roleId: await roleId(org, role) });

  const accept = (token, device = newDevice()) =>
    server.anonymous.post('/auth/accept-invite', { token, password: PASSWORD, device });

  /** A user who was invited to a role and has accepted, as a signed-in client. */
  async function join(org, role) {
    const device = newDevice();
    return server.signedIn((await accept((await invite(org, role)).inviteToken, device)).body, device);
  }

  /** A new device of this user's, waiting for approval. */
  async function askFrom(user, label?) {
    const device = newDevice(label);
    return { device, id: (await signIn(user, device)).body.device.id };
  }

  /** The same user, signed in on a second approved device. */
  async function secondDevice(org, user = org.user) {
    const { device, id } = await askFrom(user);
    await org.create(`/devices/${id}/approve`);
    return server.signedIn((await signIn(user, device)).body, device);
  }

  const statusOf = async (id) => (await server.anonymous.get(`/devices/${id}`)).body.status;
  const wait = (minutes) => server.clock.set(plusMinutes(server.clock.now(), minutes));

  return {
    signIn,
    messagesTo,
    lastLinkTo,
    roleId,
    invite,
    accept,
    join,
    askFrom,
    secondDevice,
    statusOf,
    wait,
  };
}
