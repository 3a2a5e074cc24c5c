import type { Config } from '../../config';
import { chatWebhook } from './chat-webhook';
import type { Gateways } from './gateway';
import { smtpGateway } from './smtp';

export const openGateways = ({ mail, chat }: Config): Gateways => ({
  email: mail ? smtpGateway(mail) : null,
  chat: chat ? chatWebhook(chat) : null,
  push: null,
});
