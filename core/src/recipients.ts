export const CHANNELS = ['email', 'chat'] as const;
export type Channel = (typeof CHANNELS)[number];

export const MAX_RECIPIENTS = 20;

export interface Contact {
  email: string | null;
  phone: string | null;
}

export interface Recipient extends Contact {
  viaEmail: boolean;
  viaChat: boolean;
}

/** Where one message goes. */
export interface Destination {
  channel: Channel;
  target: string;
}

export const destinationKey = ({ channel, target }: Destination): string => `${channel} ${target}`;

export const addressOn = (channel: Channel, { email, phone }: Contact): string | null =>
  channel === 'email' ? email : phone;

/** An address that is listed twice gets one message. */
export function destinationsOf(recipients: readonly Recipient[]): Destination[] {
  const distinct = new Map<string, Destination>();
  for (const recipient of recipients) {
    for (const channel of CHANNELS) {
      const target = addressOn(channel, recipient);
      const wanted = channel === 'email' ? recipient.viaEmail : recipient.viaChat;
      if (wanted && target) distinct.set(destinationKey({ channel, target }), { channel, target });
    }
  }
  return [...distinct.values()];
}
