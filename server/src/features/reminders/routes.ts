import { reminderRoutes } from '@fleet/core/contract/reminders';
import { endpoint, type Feature } from '../../http/endpoint';
import type { Services } from '../../services';
import { wakeOutbox } from '../outbox/enqueue';
import { dueRemindersJob, REMINDER_JOB } from './due';
import { listReminders, readReminder } from './queries';
import { addReminder, cancelReminder, changeReminder, retryReminder } from './writes';

export function reminderFeature(services: Services): Feature {
  const { db, scheduler } = services;
  // A new time may be sooner than the one that the job is waiting for.
  const rewindAlarm = () => scheduler.wake(REMINDER_JOB);
  return {
    endpoints: [
      endpoint(reminderRoutes.list, ({ actor, query }) => listReminders(db, actor.orgId, query)),
      endpoint(reminderRoutes.read, ({ actor, params }) => readReminder(db, actor.orgId, params.id)),
      endpoint(reminderRoutes.create, ({ actor, body }) => addReminder(db, actor, body).finally(rewindAlarm)),
      endpoint(reminderRoutes.update, ({ actor, params, body }) =>
        changeReminder(db, actor, params.id, body).finally(rewindAlarm),
      ),
      endpoint(reminderRoutes.remove, ({ actor, params }) => cancelReminder(db, actor, params.id)),
      endpoint(reminderRoutes.retry, ({ actor, params }) =>
        retryReminder(db, actor, params.id).finally(() => wakeOutbox(scheduler)),
      ),
    ],
    jobs: [dueRemindersJob(services)],
  };
}
