import { Webhook } from 'standardwebhooks';
import type { Config } from '../../config';
import { OperatorError } from '../../refusal';
import { ANSWER_TIMEOUT_MS, type Gateway, withDeadline } from './gateway';

function signerFor(secret: string): Webhook {
  try {
    return new Webhook(secret);
  } catch {
    throw new OperatorError(
      'FLEET_CHAT_WEBHOOK_SECRET must be whsec_ followed by base64, as from: echo whsec_$(openssl rand -base64 32)',
    );
  }
}

/** Only the start of a reply is read: it may be endless. */
async function startOf({ body }: Response): Promise<string> {
  for await (const chunk of body ?? []) return Buffer.from(chunk as Uint8Array).toString();
  return '';
}

/** Posts each message to the operator's own gateway, signed as Standard Webhooks lays down. */
export function chatWebhook(
  { url, secret }: NonNullable<Config['chat']>,
  timeoutMs = ANSWER_TIMEOUT_MS,
): Gateway {
  const signer = signerFor(secret);
  const { username, password } = new URL(url);
  if (username || password) throw new OperatorError('FLEET_CHAT_WEBHOOK_URL must hold no user or password');

  return {
    send: ({ id, target, text }) =>
      withDeadline('chat gateway', timeoutMs, async (signal) => {
        const now = new Date();
        const body = JSON.stringify({ type: 'chat.message', timestamp: now, data: { to: target, text } });
        const headers = {
          'content-type': 'application/json',
          'webhook-id': id,
          'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
          'webhook-signature': signer.sign(id, now, body),
        };
        const reply = await fetch(url, { method: 'POST', headers, body, signal, redirect: 'manual' });
        if (reply.ok) return reply.body?.cancel();
        throw new Error(`The chat gateway answered ${reply.status} ${await startOf(reply)}`);
      }),
  };
}
