import { once } from 'node:events';
import { type AddressInfo, createServer as createSocket } from 'node:net';
import { type Config, readConfig } from '../config';
import { OperatorError } from '../refusal';
import { createServer } from '../server';
import type { Services } from '../services';

const LISTEN_PROBLEMS: Record<string, string> = {
  EADDRINUSE: 'another program is using that port. Set FLEET_PORT to a free one',
  EACCES: 'this user may not open that port. Set FLEET_PORT to one above 1023',
};

function cannotListen({ host, port }: Config, error: NodeJS.ErrnoException): never {
  if (error.syscall !== 'listen' && error.syscall !== 'getaddrinfo') throw error;
  const problem = LISTEN_PROBLEMS[error.code ?? ''] ?? 'FLEET_HOST is not an address of this machine';
  throw new OperatorError(`Cannot listen on ${host}:${port}: ${problem}`);
}

/** Links are made before the server listens, so a port of 0 is picked first and held until then. */
async function holdPort(config: Config): Promise<{ config: Config; release(): void }> {
  if (config.port !== 0) return { config, release: () => undefined };
  const socket = createSocket((connection) => connection.destroy())
    .listen(0, config.host)
    .unref();
  await once(socket, 'listening').catch((error: Error) => cannotListen(config, error));
  const { port } = socket.address() as AddressInfo;
  return { config: readConfig(undefined, port), release: () => void socket.close() };
}

/** Runs the server until a signal ends it. `greet` readies it, and gives lines to print once it listens. */
export async function listen(
  compose: (config: Config) => Promise<Services>,
  greet: (services: Services) => Promise<string[]>,
): Promise<void> {
  const { config, release } = await holdPort(readConfig());
  const { host, port, publicUrl } = config;
  const services = await compose(config);
  const server = await createServer(services);
  await server.ready();
  const greeting = await greet(services);
  release();
  const address = await server.listen({ host, port }).catch((error: Error) => cannotListen(config, error));
  // A terminal and npm each pass on one Ctrl-C, so a repeated signal must not cut the shutdown short.
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (closing ??= server.close()));
  console.log(
    [`Fleet Document Management is running at ${publicUrl}`, ...greeting, `Listening on ${address}`].join(
      '\n',
    ),
  );
}
