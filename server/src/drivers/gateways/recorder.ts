import type { RecordedMessage } from '@fleet/core/contract/stand-in';
import type { Gateway, Gateways } from './gateway';

/** The stand-in's gateways, which record messages in place of sending them. */
export interface Recorder {
  gateways: Gateways;
  messages: RecordedMessage[];
  rejecting: Record<keyof Gateways, boolean>;
}

export function createRecorder(): Recorder {
  const messages: RecordedMessage[] = [];
  const rejecting = { email: false, chat: false, push: false };
  const gateway = (channel: keyof Gateways): Gateway => ({
    async send({ target, subject, text }) {
      if (rejecting[channel]) throw new Error(`The stand-in ${channel} gateway rejected the message`);
      messages.push({ channel, target, subject, text });
    },
  });
  return {
    messages,
    rejecting,
    gateways: { email: gateway('email'), chat: gateway('chat'), push: gateway('push') },
  };
}
