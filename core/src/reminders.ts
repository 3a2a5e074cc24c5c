import { dateAt, daysFromTo, LAST_DATE, shiftByDays } from './calendar';

export const REMINDER_STATUSES = ['scheduled', 'sending', 'sent', 'partial', 'failed', 'cancelled'] as const;
export type ReminderStatus = (typeof REMINDER_STATUSES)[number];

export const PAST_TIME_MESSAGE = 'Choose a future time';

/** The organisation's present. */
export interface Moment {
  now: Date;
  timeZone: string;
}

interface Timed {
  sendAt: string;
  status: ReminderStatus;
}

export interface MovedReminders<Reminder> {
  /** Each with its new time. */
  moved: { reminder: Reminder; sendAt: string }[];
  /** Those whose new time would already be past. */
  leftOut: Reminder[];
}

function movedTime(sendAt: Date, days: number, { now, timeZone }: Moment): string | undefined {
  const day = dateAt(sendAt, timeZone);
  // An expiry date that stands for "never" can move a reminder off either end of the calendar.
  if (days < daysFromTo(day, dateAt(now, timeZone)) || days > daysFromTo(day, LAST_DATE) - 3)
    return undefined;
  const moved = shiftByDays(sendAt, days, timeZone);
  return moved > now ? moved.toISOString() : undefined;
}

function moveBy<Reminder extends Timed>(reminders: Reminder[], days: number, moment: Moment) {
  const plan: MovedReminders<Reminder> = { moved: [], leftOut: [] };
  for (const reminder of reminders) {
    const sendAt = movedTime(new Date(reminder.sendAt), days, moment);
    if (sendAt) plan.moved.push({ reminder, sendAt });
    else plan.leftOut.push(reminder);
  }
  return plan;
}

/** A renewal that expires `days` later gets each uncancelled reminder, as long before its own expiry. */
export const remindersForRenewal = <Reminder extends Timed>(
  reminders: readonly Reminder[],
  days: number,
  moment: Moment,
): MovedReminders<Reminder> =>
  moveBy(
    reminders.filter(({ status }) => status !== 'cancelled'),
    days,
    moment,
  );

/** When an expiry date moves by `days`, scheduled reminders can follow. Those left out keep their time. */
export const remindersForNewExpiry = <Reminder extends Timed>(
  reminders: readonly Reminder[],
  days: number,
  moment: Moment,
): MovedReminders<Reminder> =>
  moveBy(
    reminders.filter(({ status }) => status === 'scheduled'),
    days,
    moment,
  );
