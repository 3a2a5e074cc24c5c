export interface OutgoingMessage {
  /** The same on every try, so that a receiver can tell a repeat. */
  id: string;
  target: string;
  subject: string;
  text: string;
  html?: string | null;
}

export interface Gateway {
  /** Resolves once the message is accepted, and rejects with the real reason otherwise. */
  send(message: OutgoingMessage): Promise<void>;
  close?(): void;
}

/** A channel that is not set up is `null`. Only the stand-in has `push`: real apps poll for theirs. */
export type Gateways = Record<'email' | 'chat' | 'push', Gateway | null>;

export const ANSWER_TIMEOUT_MS = 20_000;

/** Runs one exchange with a gateway, which is abandoned when its time is up. */
export async function withDeadline(
  gatewayName: string,
  timeoutMs: number,
  exchange: (signal: AbortSignal) => Promise<unknown>,
): Promise<void> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    await exchange(signal);
  } catch (error) {
    if (!signal.aborted) throw error;
    throw new Error(`Timed out: the ${gatewayName} did not answer within ${timeoutMs / 1000} seconds`);
  }
}
