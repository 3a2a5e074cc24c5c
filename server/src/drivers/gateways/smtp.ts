import type { Config } from '../../config';
import { ANSWER_TIMEOUT_MS, type Gateway, withDeadline } from './gateway';

// More than the email lanes send at once, so that no lane waits for another's connection.
const MAX_CONNECTIONS = 20;
const IDLE_CONNECTION_MS = 30_000;

async function openPool(url: string) {
  const { createTransport } = await import('nodemailer');
  return createTransport({
    url,
    pool: true,
    maxConnections: MAX_CONNECTIONS,
    idleTimeout: IDLE_CONNECTION_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
}

export function smtpGateway(
  { url, from }: NonNullable<Config['mail']>,
  timeoutMs = ANSWER_TIMEOUT_MS,
): Gateway {
  const senderDomain = /@([\w.-]+)[^@]*$/.exec(from)?.[1] ?? 'localhost';
  let pool: ReturnType<typeof openPool> | undefined;
  return {
    async send({ id, target, subject, text, html }) {
      const transport = await (pool ??= openPool(url));
      await withDeadline('mail server', timeoutMs, (signal) =>
        transport.sendMail({
          messageId: `<${id}@${senderDomain}>`,
          from,
          to: { name: '', address: target },
          subject,
          text,
          html: html ?? undefined,
          // Keeps out-of-office replies away.
          headers: { 'Auto-Submitted': 'auto-generated' },
          signal,
        }),
      );
    },
    close: () => void pool?.then((transport) => transport.close()),
  };
}
