import { Command } from 'commander';
import { composeServices, composeStandIn } from './compose';
import { readConfig } from './config';
import { createSetupLink, hasOrganisations } from './features/accounts/set-up';
import { OperatorError } from './refusal';
import { createServer } from './server';
import type { Services } from './services';

async function listen(services: Services): Promise<void> {
  const { host, port, publicUrl } = services.config;
  const server = await createServer(services);
  await server.listen({ host, port });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  console.log(`Fleet Document Management is running at ${publicUrl}`);
}

const program = new Command('fleet-docs');

program
  .command('serve')
  .description('serve the API and the web app, and send reminders')
  .action(async () => {
    const services = await composeServices(readConfig());
    await listen(services);
    if (!(await hasOrganisations(services.db))) {
      console.log(`Create your organisation: ${await createSetupLink(services)}`);
    }
  });

program
  .command('stand-in')
  .description('the same server in memory, recording messages in place of sending them')
  .action(async () => listen(await composeStandIn(readConfig())));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  program.error(error.message);
}
