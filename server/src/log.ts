import { destination, type Logger, pino, stdTimeFunctions } from 'pino';

// Drivers hang rows, addresses and credentials on their errors, so only these parts are written.
function errorSummary(error: NodeJS.ErrnoException): object {
  const { name, message, code, stack, cause } = error;
  return { name, message, code, stack, cause: cause instanceof Error ? errorSummary(cause) : undefined };
}

/** JSON lines on standard output, written in batches so that a request never waits for its line. */
function batchedOutput() {
  const output = destination({
    sync: false,
    minLength: 8192,
    periodicFlush: 500,
    maxLength: 16 * 1024 * 1024,
  });
  // A log that cannot be written, as on a full disk, must not end the server.
  return output.on('error', () => undefined);
}

export const openLog = (level: string): Logger =>
  pino(
    {
      level,
      base: { pid: process.pid },
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: errorSummary, req: () => undefined, res: () => undefined },
    },
    level === 'info' ? batchedOutput() : process.stdout,
  );
