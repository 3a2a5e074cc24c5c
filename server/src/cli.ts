#!/usr/bin/env node
import { Command } from 'commander';
import packageJson from '../../package.json';
import { listen } from './commands/listen';
import { runOnce } from './commands/run-once';
import { addSampleFleet } from './commands/sample';
import { composeServices, composeStandIn } from './compose';
import { createRecoveryLink } from './features/accounts/password-links';
import { createSetupLink, hasOrganisations } from './features/accounts/set-up';
import { OperatorError } from './refusal';

const SETTINGS_HELP = `
Settings are environment variables. The main ones:
  FLEET_HOST, FLEET_PORT  where to listen (127.0.0.1, 4000)
  FLEET_PUBLIC_URL        the address that users reach, and that links start with
  FLEET_DATA_DIR          the database and the files (./data)
  FLEET_DATABASE_URL      a PostgreSQL database in place of SQLite
  FLEET_S3_URL            a bucket in place of the disk, with FLEET_S3_KEY and FLEET_S3_SECRET
  FLEET_SMTP_URL          the mail server, with FLEET_MAIL_FROM
  FLEET_CHAT_WEBHOOK_URL  the chat gateway, with FLEET_CHAT_WEBHOOK_SECRET
docs/server.md lists them all.`;

// Whatever this program writes holds a company's papers or its users' password hashes.
process.umask(0o077);

// Loaded on demand, to keep it out of the server's start-up.
const keepData = () => import('./commands/keep-data');

const program = new Command('fleet-docs')
  .description(packageJson.description)
  .version(packageJson.version)
  .addHelpText('after', SETTINGS_HELP);

program
  .command('serve')
  .description('serve the API and the web app, and send reminders')
  .action(() =>
    listen(composeServices, async (services) =>
      (await hasOrganisations(services.db))
        ? []
        : [`Create your organisation: ${await createSetupLink(services)}`],
    ),
  );

program
  .command('stand-in')
  .description('the same server in memory, recording messages in place of sending them')
  .option('--sample', 'fill it with a sample fleet, and print its sign-ins')
  .action(({ sample }: { sample?: true }) =>
    listen(composeStandIn, async (services) => [
      `Nothing is kept or sent. Read the messages at ${services.config.publicUrl}/stand-in`,
      ...(sample ? await addSampleFleet(services) : []),
    ]),
  );

program
  .command('setup-link')
  .description('print a single-use link that creates an organisation')
  .action(() => runOnce('new or existing', async (services) => console.log(await createSetupLink(services))));

program
  .command('recover <email>')
  .description("print a single-use link that resets a user's password and approves their device")
  .action((email: string) =>
    runOnce('existing', async (services) => console.log(await createRecoveryLink(services, email))),
  );

program
  .command('backup <dir>')
  .description('copy the records and files into a new folder, while the server runs')
  .action((folder: string) =>
    runOnce('existing', async (services) => (await keepData()).backupCommand(services, folder)),
  );

program
  .command('restore <dir>')
  .description('restore a backup into empty storage')
  .action((folder: string) =>
    runOnce('new or existing', async (services) => (await keepData()).restoreCommand(services, folder)),
  );

program
  .command('verify')
  .description('check each file against its checksum, and list those missing or altered')
  .action(() => runOnce('existing', async (services) => (await keepData()).verifyCommand(services)));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  program.error(error.message);
}
