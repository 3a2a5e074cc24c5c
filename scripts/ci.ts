// Every check, against a PostgreSQL and an S3 server of its own. `.ci/run` installs those and then calls this.
import { startPostgres } from './lib/postgres';
import { cleanUpOnSignals, scratchFolder } from './lib/scratch';
import { startSeaweed } from './lib/seaweed';
import { runSteps } from './lib/steps';

cleanUpOnSignals();

async function onSharedStorage(): Promise<boolean> {
  // The fault run has its own cluster, which does sync.
  const [postgres, seaweed] = await Promise.all([
    startPostgres(['fsync=off', 'max_connections=300']),
    startSeaweed(),
  ]);
  const env = { TEST_DATABASE_URL: postgres.url, TEST_S3_URL: seaweed.url };
  // The readers use neither the database nor the store.
  const command = 'vitest run server --exclude "server/src/readers/**"';
  const passed = await runSteps([{ name: 'Server tests on PostgreSQL and S3', command, env }]);
  await Promise.all([postgres.stop(), seaweed.stop()]);
  return passed;
}

const phoneBundles = `expo export --platform android --platform ios --no-bytecode --output-dir dist/phones`;

const testsPassed = await runSteps([{ name: 'npm test', command: 'npm test' }]);
// Two lanes: the first often waits on disks and sockets, which leaves a core to the second.
const lanesPassed = await Promise.all([
  onSharedStorage().then(async (passed) => {
    const rest = await runSteps([
      { name: 'File fixtures', command: 'npm run -s check:files -- server/test/files' },
      { name: 'Short fault run', command: 'npm run -s check:faults' },
    ]);
    return passed && rest;
  }),
  runSteps([
    { name: 'Format', command: 'prettier --check --log-level warn .' },
    { name: 'Types', command: 'npm run -s typecheck' },
    { name: 'ESLint', command: 'npm run -s lint' },
    {
      name: 'Android and iOS bundles',
      command: `cd app && ${phoneBundles}`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', TMPDIR: scratchFolder('metro') },
    },
    { name: 'Package', command: 'npm run -s check:package' },
  ]),
]);

const passed = testsPassed && lanesPassed.every(Boolean);
console.log(passed ? '\nAll checks passed.' : '\nSome checks FAILED: see above.');
process.exitCode = passed ? 0 : 1;
