import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A real SMTP server on a free port, for one test. It is an open relay without TLS unless `options` differ. */
export async function mailServer(options = {}) {
  const received = [];
  const server = new SMTPServer({
    authOptional: true,
    hideSTARTTLS: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    logger: false,
    onData(stream, { envelope, secure, user }, done) {
      const rcptTo = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((mail) =>
        done(null, `Queued as ${received.push({ ...mail, rcptTo, secure, user })}`),
      );
    },
    ...options,
  });
  // A client that distrusts the certificate hangs up, which some tests want.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((closed) => server.close(closed)));
  return { host: `127.0.0.1:${server.server.address().port}`, received };
}

/** A real HTTP server on a free port, for one test. */
export async function httpReceiver(answer = (response, _request) => void response.end()) {
  const received = [];
  const server = createServer(async (request, response) => {
    received.push({ headers: request.headers, body: await text(request) });
    answer(response, request);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const close = () => server.close().closeAllConnections();
  onTestFinished(close);
  return { url: `http://127.0.0.1:${server.address().port}/hook`, received, close };
}
