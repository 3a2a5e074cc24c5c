import { createTransport } from 'nodemailer';
import type { Config } from '../../config';
import type { Gateway, Gateways } from './gateway';

function smtpGateway({ url, from }: NonNullable<Config['mail']>): Gateway {
  const transport = createTransport(url);
  return {
    async send({ target, subject, text, html }) {
      await transport.sendMail({ from, to: target, subject, text, html: html ?? undefined });
    },
    close: () => transport.close(),
  };
}

export const openGateways = ({ mail }: Config): Gateways => ({
  email: mail ? smtpGateway(mail) : null,
  chat: null,
  push: null,
});
