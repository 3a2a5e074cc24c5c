import { once } from 'node:events';
import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';

const handedOut = new Set<number>();

/**
 * A loopback port for a program that must be told one, and may be restarted on it.
 * It lies below the range that systems use for outgoing connections, any of which could take it meanwhile.
 */
export async function freePort(): Promise<number> {
  for (let tries = 0; tries < 100; tries++) {
    const port = randomInt(20_000, 32_000);
    if (handedOut.has(port)) continue;
    const socket = createServer().listen(port, '127.0.0.1');
    const isFree = await once(socket, 'listening').then(
      () => true,
      () => false,
    );
    if (!isFree) continue;
    await once(socket.close(), 'close');
    handedOut.add(port);
    return port;
  }
  throw new Error('Found no free port');
}
