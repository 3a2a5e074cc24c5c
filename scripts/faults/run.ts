// Kills servers and breaks what they depend on while users write, then checks that nothing acknowledged is lost.
// Usage: npm run check:faults -- [--long] [--seed N]. Needs Linux, PostgreSQL, and SeaweedFS's `weed` on the PATH.
import { healthRoute } from '@fleet/core/contract/health';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { seededRandom } from '../../bench/random';
import { apiClient, signUp } from '../lib/api-client';
import { launchServer } from '../lib/launch';
import { secondsSince } from '../lib/run';
import { cleanUpOnSignals } from '../lib/scratch';
import { until } from '../lib/until';
import { lostReminders, lostWrites, skipThroughRetries } from './audit';
import { embeddedInstallation, type Installation, sharedInstallation } from './installation';
import { newLedger, workOnDocument } from './workload';

const USERS = 3;
const RECOVERY_MS = 120_000;

const { long, seed } = parseArgs({
  options: { long: { type: 'boolean' }, seed: { type: 'string', default: '1' } },
}).values;
if (!/^[1-9]\d{0,8}$/.test(seed)) throw new Error('--seed takes a whole number above 0');

// The same seed makes the same choices. What they hit still depends on timing.
const seeds = seededRandom(Number(seed));
const ownRandom = () => seededRandom(1 + seeds.below(1_000_000_000));

/** Kills and restarts the servers side by side, `kills` times in all. */
async function killServers({ servers, settings }: Installation, kills: number): Promise<void> {
  let left = kills;
  const killers = servers.map(async (_, index) => {
    const random = ownRandom();
    while (left-- > 0) {
      await sleep(300 + random.below(2_500));
      if ((await servers[index]?.kill()) !== null)
        throw new Error(`A server ended by itself:\n${servers[index]?.lines.join('\n')}`);
      servers[index] = await launchServer({ settings });
    }
  });
  await Promise.all(killers);
}

async function survives(installation: Installation, rounds: number, killsEach: number): Promise<boolean> {
  const { name, servers, settings, outages, mail } = installation;
  const start = performance.now();
  const ledger = newLedger();
  const { token } = (await signUp({ url: servers[0]?.url ?? '', setupLink: undefined })).session;
  const clientOf = (server = servers[0]) => apiClient(server?.url ?? '', token);

  let isWorking = true;
  const users = Array.from({ length: USERS }, async () => {
    const random = ownRandom();
    while (isWorking)
      await workOnDocument(() => clientOf(random.pick(servers)), ledger, random).catch(() => sleep(100));
  });

  console.log(`\n${name}, seed ${seed}`);
  for (let round = 1; round <= rounds; round++) {
    await killServers(installation, killsEach);
    for (const [outage, inflict] of Object.entries(outages)) {
      await inflict();
      // Nobody restarts them here: each must come back by itself.
      for (const server of servers) {
        await until(
          `service after "${outage}"`,
          async () => {
            await workOnDocument(() => clientOf(server), ledger, seededRandom(1));
            return clientOf(server).call(healthRoute);
          },
          RECOVERY_MS,
        ).catch((cause: unknown) => {
          throw new Error(`The server's log ends:\n${server.lines.slice(-5).join('\n')}`, { cause });
        });
      }
    }
    console.log(
      `  ${round * killsEach} kills so far, and recovered from: ${Object.keys(outages).join(', ')}`,
    );
  }
  isWorking = false;
  await Promise.all(users);

  const sentUnderFaults = mail.received.size;
  await skipThroughRetries(settings);
  const problems = [...ledger.wrongRefusals];
  for await (const problem of lostWrites(clientOf(), ledger, settings)) problems.push(problem);
  for await (const problem of lostReminders(clientOf(), ledger, mail)) problems.push(problem);
  if (ledger.files.size === 0 || mail.received.size === 0) problems.push('No file or mail got through');
  for (const server of servers)
    if ((await server.stop()) !== 0) problems.push('A server did not stop cleanly');

  const repeats = [...mail.received.values()].filter((ids) => ids.length > 1).length;
  console.log(`  Writes: ${JSON.stringify(ledger.outcomes)}`);
  console.log(
    `  Checked ${ledger.titles.size} documents, ${ledger.files.size} files and ${ledger.reminders.size} reminders`,
  );
  console.log(
    `  Mail: ${mail.received.size} received, ${sentUnderFaults} of them under faults, ${repeats} repeated`,
  );
  console.log(problems.length > 0 ? problems.join('\n') : `  Nothing lost, in ${secondsSince(start)}`);
  return problems.length === 0;
}

cleanUpOnSignals();
const results = [
  await survives(await sharedInstallation(), long ? 4 : 1, long ? 25 : 6),
  await survives(await embeddedInstallation(), long ? 2 : 1, long ? 10 : 3),
];
process.exit(results.every(Boolean) ? 0 : 1);
