import { once } from 'node:events';
import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createScheduler } from './scheduler';

test('a job that failed is soon tried again, and counts as recovered while it works through a backlog', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const scheduler = createScheduler(pino({ level: 'silent' }));
  const run = vi.fn((stopping) => once(stopping, 'abort')).mockRejectedValueOnce(new Error('Disk full'));
  scheduler.add([{ name: 'previews', run }]);
  scheduler.start();
  await vi.waitFor(() => expect(scheduler.failing()).toEqual(['previews']), 30_000);

  await vi.advanceTimersByTimeAsync(5_000);
  await vi.waitFor(() => expect(run).toHaveBeenCalledTimes(2), 30_000);
  await vi.advanceTimersByTimeAsync(5_000);
  expect(scheduler.failing()).toEqual([]);
  await scheduler.stop();
});
