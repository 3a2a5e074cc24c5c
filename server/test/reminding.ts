import { plusMinutes } from '@fleet/core/calendar';
import { newEmail } from './harness';

let phonesMade = 0;
export const newPhone = () => `+4477009${String(phonesMade++).padStart(5, '0')}`;

/** A new organisation with a document, and the steps that tests of reminders repeat. */
export async function remindingIn(server, { timeZone = 'Europe/London', ...fields } = {}) {
  const org = await server.newOrganisation({ timeZone });
  const document = await org.addDocument(fields);
  const inMinutes = (minutes) => plusMinutes(server.clock.now(), minutes).toISOString();
  const draft = (changes = {}) => ({
    documentId: document.id,
    sendAt: inMinutes(2),
    recipients: [{ email: newEmail() }],
    ...changes,
  });
  const remind = (changes?) => org.create('/reminders', draft(changes));
  const read = async ({ id }) => (await org.get(`/reminders/${id}`)).body;

  async function jumpTo(instant, minutesLater = 0) {
    await server.anonymous.put('/stand-in/clock', { now: plusMinutes(new Date(instant), minutesLater) });
    await org.renew();
  }

  return { org, document, inMinutes, draft, remind, read, jumpTo };
}

export const messagesTo = (server, target) =>
  server.recorder.messages.filter((each) => each.target === target);

export const rejecting = (server, { rejectEmail = false, rejectChat = false } = {}) =>
  server.anonymous.put('/stand-in/gateways', { rejectEmail, rejectChat });
