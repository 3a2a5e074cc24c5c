import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { scratchFiles } from '../../test/reader-files';
import { openPool } from './pool';

const save = scratchFiles();
const entry = new URL('../../test/unruly-reader.ts', import.meta.url);
const options = { size: 1, deadlineMs: 50_000, idleMs: 50_000, maxBytes: 600e6, niceness: 19 };
const patiently = { timeout: 30_000 };

function poolWith(changes = {}) {
  const pool = openPool({ entry, ...options, ...changes });
  onTestFinished(pool.close);
  return pool;
}

function isRunning(pid) {
  try {
    // An orphan that has died stays listed until something collects it.
    if (process.platform === 'linux') return !readFileSync(`/proc/${pid}/stat`, 'utf8').includes(') Z');
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

const pidIn = (file) => vi.waitUntil(() => Number(readFileSync(file, 'utf8')), patiently);

test("tasks take turns in one child, at low priority and without the server's settings", async () => {
  vi.stubEnv('FLEET_SECRET_FOR_TEST', 'hush');
  const pool = poolWith();
  const [first, second] = await Promise.all([pool.run({}), pool.run({})]);
  expect(first).toEqual({ done: true, value: { pid: expect.any(Number), priority: 19, secret: undefined } });
  expect(second).toEqual(first);
});

test.each([
  ['throw', 'It is damaged', {}],
  ['crash', 'crashed', {}],
  ['swell', 'out of memory', {}],
  ['hang', 'too long', { deadlineMs: 2000 }],
])('a child told to %s is ended, and the next task gets a new one', async (act, reason, changes) => {
  const pool = poolWith({ niceness: 0, ...changes });
  const pidFile = save('');
  const [bad, next] = await Promise.all([pool.run({ act, pidFile }), pool.run({})]);
  expect(bad).toEqual({ done: false, reason: expect.stringContaining(reason) });
  expect(next.done).toBe(true);
  expect(isRunning(await pidIn(pidFile))).toBe(false);
});

test('an idle child ends by itself', async () => {
  const pool = poolWith({ niceness: 0, idleMs: 20 });
  const { value } = await pool.run({});
  await vi.waitUntil(() => !isRunning(value.pid), patiently);
  expect((await pool.run({})).value.pid).not.toBe(value.pid);
});

test('closing rejects the tasks in hand, so that their files are not blamed', async () => {
  const pool = poolWith({ niceness: 0 });
  const pidFile = save('');
  const settled = Promise.allSettled([pool.run({ act: 'hang', pidFile }), pool.run({})]);
  await pidIn(pidFile);
  await pool.close();
  expect((await settled).map(({ status }) => status)).toEqual(['rejected', 'rejected']);
});

test('a child that cannot start rejects the task', async () => {
  await expect(poolWith({ entry: new URL('absent.js', entry) }).run({})).rejects.toThrow('did not start');
});

test('a stuck child does not outlive a killed parent', async () => {
  const pidFile = save('');
  const script = `import { openPool } from '${new URL('pool.ts', import.meta.url)}';
    openPool({ ...${JSON.stringify(options)}, niceness: 0, entry: new URL('${entry}') }).run(${JSON.stringify({ act: 'hang', pidFile })});`;
  const parent = spawn(process.execPath, ['--import', 'tsx', '--input-type', 'module', '--eval', script]);
  const pid = await pidIn(pidFile);
  expect(isRunning(pid)).toBe(true);
  parent.kill('SIGKILL');
  await vi.waitUntil(() => !isRunning(pid), patiently);
});
