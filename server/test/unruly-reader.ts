import { writeFileSync } from 'node:fs';
import { getPriority } from 'node:os';
import { serveTasks } from '../src/readers/pool-child';

// A child for the pool's tests, which misbehaves on request.
serveTasks(async ({ act, pidFile }) => {
  if (pidFile) writeFileSync(pidFile, String(process.pid));
  if (act === 'throw') throw new Error('It is damaged');
  if (act === 'crash') process.kill(process.pid, 'SIGKILL');
  const memory =
    act === 'swell' && new Uint8Array(new WebAssembly.Memory({ initial: 12_000 }).buffer).fill(1);
  while (act === 'hang' || memory);
  return { pid: process.pid, priority: getPriority(), secret: process.env.FLEET_SECRET_FOR_TEST };
});
