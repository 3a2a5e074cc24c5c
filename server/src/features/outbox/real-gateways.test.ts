import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { Webhook } from 'standardwebhooks';
import { describe, expect, onTestFinished, test } from 'vitest';
import { newEmail, serverForFile } from '../../../test/harness';
import { httpReceiver, mailServer } from '../../../test/receivers';
import { newPhone, remindingIn } from '../../../test/reminding';
import { chatWebhook } from '../../drivers/gateways/chat-webhook';
import { openGateways } from '../../drivers/gateways/open-gateways';
import { smtpGateway } from '../../drivers/gateways/smtp';
import { OperatorError } from '../../refusal';

const server = serverForFile();

const from = 'Fleet office <fleet@northway.example>';
const secretOf = (word) => `whsec_${Buffer.from(word.repeat(8)).toString('base64')}`;
const secret = secretOf('ours');
const MESSAGE = { id: 'message-1', target: '+447700900123', subject: 'Permit', text: 'Permit expires' };

/** Runs a reminder, retries included, through the gateways that these settings give. */
async function sendThrough(settings, { title = 'Permit', recipient = { email: newEmail() } } = {}) {
  const gateways = Object.assign(server.services.gateways, openGateways(settings));
  const { org, remind, read, jumpTo } = await remindingIn(server, { title });
  await org.patch('/organisation', { primaryColor: '#1E5AA8' });
  const reminder = await remind({ recipients: [recipient] });
  await jumpTo(reminder.sendAt, 30);
  gateways.email?.close();
  return { ...(await read(reminder)), org };
}

const byMail = (url, details?) => sendThrough({ mail: { url, from } }, details);
const byChat = (url) => sendThrough({ chat: { url, secret } }, { recipient: { phone: newPhone() } });
const failedWith = (error) => ({ status: 'failed', results: [{ error: expect.stringMatching(error) }] });

test('a channel that is not set up fails at once with that reason, and the forms can ask beforehand', async () => {
  const { org, status, results, deliveries } = await sendThrough(
    {},
    { recipient: { email: newEmail(), phone: newPhone() } },
  );
  expect({ status, rows: deliveries.length }).toEqual({ status: 'failed', rows: 2 });
  expect(results.map(({ error }) => error)).toEqual([
    'Chat is not set up on this server',
    'Email is not set up on this server',
  ]);
  expect((await org.get('/channels')).body).toEqual({ email: false, chat: false });
});

describe('email', () => {
  test('a relay with no authentication gets a text part and a branded HTML part', async () => {
    const { host, received } = await mailServer();
    const { status, recipients } = await byMail(`smtp://${host}`, { title: 'Prüfung تأمين' });
    expect(status).toBe('sent');
    expect(received).toMatchObject([
      {
        rcptTo: [recipients[0].email],
        from: { value: [{ name: 'Fleet office', address: 'fleet@northway.example' }] },
        subject: expect.stringMatching(/^Prüfung تأمين expires in \d+ days$/),
        text: expect.stringContaining('Document: Prüfung تأمين'),
        html: expect.stringContaining('background:#1E5AA8'),
      },
    ]);
  });

  test('markup in a title stays text, and a line break adds no header', async () => {
    const { host, received } = await mailServer();
    const title = '<img src=x>\r\nBcc: spy@example.com';
    await byMail(`smtp://${host}`, { title });
    const gateway = smtpGateway({ url: `smtp://${host}`, from });
    await gateway.send({ ...MESSAGE, target: newEmail(), subject: title }).finally(gateway.close);
    expect(received[0].html).toContain('&#60;img src=x&#62;');
    expect(received[0].html).not.toContain('<img');
    expect(received.map(({ rcptTo, headers }) => [rcptTo.length, headers.has('bcc')])).toEqual([
      [1, false],
      [1, false],
    ]);
  });

  const withPassword = {
    authOptional: false,
    hideSTARTTLS: false,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss word' ? done(null, { user: username }) : done(new Error('Wrong password')),
  };
  // The test server's certificate is self-signed.
  const anyCertificate = '?tls.rejectUnauthorized=false';

  test.each([
    ['STARTTLS', 'smtp', false],
    ['TLS from the start', 'smtps', true],
  ])('a server that wants a password gets it over %s', async (_, scheme, secure) => {
    const { host, received } = await mailServer({ ...withPassword, secure });
    expect((await byMail(`${scheme}://fleet:p%40ss%20word@${host}${anyCertificate}`)).status).toBe('sent');
    expect(received).toMatchObject([{ user: 'fleet', secure: true }]);
  });

  test('a wrong password and an untrusted certificate each fail with their reason', async () => {
    const { host } = await mailServer(withPassword);
    expect(await byMail(`smtp://fleet:wrong@${host}${anyCertificate}`)).toMatchObject(
      failedWith(/535 Wrong password/),
    );
    expect(await byMail(`smtp://fleet:p%40ss%20word@${host}`)).toMatchObject(failedWith(/certificate/));
  });

  test('the address can demand TLS, and can limit the connections', async () => {
    let connections = 0;
    const { host, received } = await mailServer({
      disabledCommands: ['STARTTLS'],
      onConnect: (_session, accept) => accept(void connections++),
    });
    const gateway = smtpGateway({ url: `smtp://${host}?maxConnections=1`, from });
    const sends = [1, 2, 3].map(() => gateway.send({ ...MESSAGE, target: newEmail() }));
    await Promise.all(sends).finally(gateway.close);
    expect([connections, received.length]).toEqual([1, 3]);
    expect(await byMail(`smtp://${host}?requireTLS=true`)).toMatchObject(failedWith(/STARTTLS/));
  });

  test('a 550 fails after the three retries, with the reply in the log', async () => {
    const refusal = Object.assign(new Error('No such mailbox'), { responseCode: 550 });
    const { host } = await mailServer({ onRcptTo: (_address, _session, done) => done(refusal) });
    const { org, status } = await byMail(`smtp://${host}`);
    expect(status).toBe('failed');
    expect((await org.get('/logs/emails')).body.items).toMatchObject(
      Array(4).fill({ status: 'failed', error: expect.stringContaining('550 No such mailbox') }),
    );
  });

  test('a server that never greets times out', async () => {
    const { host } = await mailServer({ onConnect: () => undefined });
    const gateway = smtpGateway({ url: `smtp://${host}`, from }, 300);
    await expect(gateway.send({ ...MESSAGE, target: newEmail() }).finally(gateway.close)).rejects.toThrow(
      /^Timed out/,
    );
  });

  test("an email's Message-ID is the message's own id", async () => {
    const { host, received } = await mailServer();
    const gateway = smtpGateway({ url: `smtp://${host}`, from });
    await gateway.send({ ...MESSAGE, target: newEmail() }).finally(gateway.close);
    expect(received[0].messageId).toBe('<message-1@northway.example>');
  });
});

describe('chat', () => {
  test('each try is signed, and all have one webhook id', async () => {
    const statuses = [500, 429, 202];
    const { url, received } = await httpReceiver(
      (response) => void response.writeHead(statuses.shift()).end('Busy'),
    );
    const { status, deliveries, recipients } = await byChat(url);
    expect(status).toBe('sent');
    expect(deliveries.map(({ error }) => error)).toEqual([
      'The chat gateway answered 500 Busy',
      'The chat gateway answered 429 Busy',
      null,
    ]);
    expect(new Set(received.map(({ headers }) => headers['webhook-id'])).size).toBe(1);
    for (const { body, headers } of received) {
      expect(new Webhook(secret).verify(body, headers)).toEqual({
        type: 'chat.message',
        timestamp: expect.stringMatching(/^\d{4}-.*Z$/),
        data: { to: recipients[0].phone, text: expect.stringContaining('Permit expires in') },
      });
    }
  });

  test('a redirect is a failure, and is not followed', async () => {
    const elsewhere = await httpReceiver();
    const { url } = await httpReceiver(
      (response) => void response.writeHead(307, { location: elsewhere.url }).end(),
    );
    expect(await byChat(url)).toMatchObject(failedWith(/answered 307/));
    expect(elsewhere.received).toEqual([]);
  });

  test('a gateway that hangs up gives the real error', async () => {
    const { url } = await httpReceiver((response) => void response.destroy());
    expect(await byChat(url)).toMatchObject(failedWith(/other side closed|ECONNRESET/));
  });

  test('a gateway that never answers times out', async () => {
    const { url } = await httpReceiver(() => undefined);
    await expect(chatWebhook({ url, secret }, 300).send(MESSAGE)).rejects.toThrow(/^Timed out/);
  });

  test.each([
    { url: 'https://chat.example', secret: 'not a secret!' },
    { url: 'https://chat.example', secret: 'whsec_' },
    { url: 'https://user:password@chat.example', secret },
  ])('the settings %o stop the server from starting', (chat) => {
    expect(() => openGateways({ chat })).toThrow(OperatorError);
  });

  test("the manual's example receiver takes a message once, and refuses a forged one", async () => {
    const manual = await readFile('docs/reminders.md', 'utf8');
    const example = spawn(
      process.execPath,
      ['--input-type=module', '-e', /```js\n(.*?)```/s.exec(manual)[1]],
      {
        env: { PORT: '0', FLEET_CHAT_WEBHOOK_SECRET: secret },
      },
    );
    onTestFinished(() => void example.kill());
    const url = /http\S+/.exec(await once(example.stdout, 'data'))[0];
    let printed = '';
    example.stdout.on('data', (chunk) => (printed += chunk));

    await expect(chatWebhook({ url, secret: secretOf('fake') }).send(MESSAGE)).rejects.toThrow(/401/);
    for (const message of [MESSAGE, MESSAGE, { ...MESSAGE, id: 'message-2', text: 'Last' }]) {
      await chatWebhook({ url, secret }).send(message);
    }
    await expect
      .poll(() => printed, { timeout: 20_000 })
      .toBe('To +447700900123: Permit expires\nTo +447700900123: Last\n');
  });
});
