#!/usr/bin/env node
import { Command } from 'commander';
import { listen } from './commands/listen';
import { composeServices, composeStandIn } from './compose';
import { createSetupLink, hasOrganisations } from './features/accounts/set-up';
import { OperatorError } from './refusal';

const program = new Command('fleet-docs');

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
  .action(() => listen(composeStandIn, async () => []));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  program.error(error.message);
}
