import { closeServices, composeServices } from '../compose';
import { readConfig } from '../config';
import { OperatorError } from '../refusal';
import type { Services } from '../services';
import { openExistingStorage, openStorage } from '../storage';

/** Does one piece of work on the server's data, beside any server that is running. */
export async function runOnce(
  storage: 'existing' | 'new or existing',
  work: (services: Services) => Promise<void>,
): Promise<void> {
  const config = { ...readConfig(), logLevel: 'silent' };
  const services = await composeServices(config, storage === 'existing' ? openExistingStorage : openStorage);
  try {
    await work(services);
  } catch (error) {
    // A code marks a failure of the disk, the database or the store. Anything else is a fault of ours.
    if (error instanceof Error && 'code' in error)
      throw new OperatorError(`Could not finish: ${error.message}`);
    throw error;
  } finally {
    await closeServices(services);
  }
}
