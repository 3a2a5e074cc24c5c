import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface StoreLink {
  url: string;
  state: 'open' | 'cut' | 'full';
}

/** The servers' way to the bucket, which can be cut, or made to refuse writes as a full store does. */
export async function linkToStore(bucketUrl: string): Promise<StoreLink> {
  const { hostname, port, pathname } = new URL(bucketUrl);
  const link: StoreLink = { url: '', state: 'open' };
  const proxy = createServer((incoming, reply) => {
    const { method, url: path, headers } = incoming;
    if (link.state === 'cut') return void reply.destroy();
    if (link.state === 'full' && method === 'PUT') {
      return void incoming.resume().on('end', () => reply.writeHead(507).end());
    }
    const onward = request({ hostname, port, method, path, headers }, (answer) => {
      if (link.state === 'cut') answer.destroy();
      pipeline(answer, reply.writeHead(answer.statusCode ?? 502, answer.headers), () => undefined);
    });
    onward.on('error', () => reply.destroy());
    pipeline(incoming, onward, () => undefined);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  link.url = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}${pathname}`;
  return link;
}

export interface MailServer {
  url: string;
  isUp: boolean;
  /** For each address, the message id of every mail that was accepted for it. */
  received: Map<string, string[]>;
}

export async function startMailServer(): Promise<MailServer> {
  const mail: MailServer = { url: '', isUp: true, received: new Map() };
  const outage = () =>
    mail.isUp ? undefined : Object.assign(new Error('Going down'), { responseCode: 421 });
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, done) => done(outage()),
    onData(stream, { envelope }, done) {
      text(stream).then((message) => {
        const id = /^Message-ID:\s*(\S+)/im.exec(message)?.[1] ?? '';
        for (const { address } of mail.isUp ? envelope.rcptTo : []) {
          mail.received.set(address, [...(mail.received.get(address) ?? []), id]);
        }
        done(outage());
      }, done);
    },
  });
  // A killed sender resets its connections.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  mail.url = `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;
  return mail;
}
