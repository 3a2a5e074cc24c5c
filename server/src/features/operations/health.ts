import type { Health } from '@fleet/core/contract/health';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Services } from '../../services';

const ANSWER_WITHIN_MS = 5_000;

export async function checkHealth({ db, store, scheduler, log }: Services): Promise<Health> {
  async function conditionOf(part: string, check: () => Promise<unknown>) {
    const answered = new AbortController();
    const silence = sleep(ANSWER_WITHIN_MS, new Error('No answer in time'), { signal: answered.signal });
    try {
      await Promise.race([check(), silence.then((error) => Promise.reject(error))]);
      return 'ok';
    } catch (error) {
      // The route is public, so the reason goes to the log alone.
      log.warn({ part, reason: (error as Error).message }, 'health check failed');
      return 'failing';
    } finally {
      answered.abort();
    }
  }

  const [database, files, jobs] = await Promise.all([
    conditionOf('database', () => db.selectFrom('organisations').select('id').limit(1).execute()),
    conditionOf('store', () => store.check()),
    conditionOf('scheduler', async () => {
      if (scheduler.stopping.aborted) throw new Error('Shutting down');
      if (scheduler.failing().length > 0) throw new Error(`Failing jobs: ${scheduler.failing().join(', ')}`);
    }),
  ]);
  const status = [database, files, jobs].includes('failing') ? 'failing' : 'ok';
  return { status, database, store: files, scheduler: jobs };
}
