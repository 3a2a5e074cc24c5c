import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysFromTo, wallTimeAt } from './calendar';
import { recipientFields } from './contract/reminders';
import { destinationsOf } from './recipients';
import { REMINDER_STATUSES, remindersForNewExpiry, remindersForRenewal } from './reminders';

const moment = { now: new Date('2027-01-10T12:00:00Z'), timeZone: 'Europe/London' };

test('a renewal keeps the time on the wall across a clock change, and names what would be past', () => {
  const [kept, past, cancelled] = [
    { sendAt: '2027-01-05T09:00:00.000Z', status: 'sent' },
    { sendAt: '2026-01-05T09:00:00.000Z', status: 'sent' },
    { sendAt: '2027-02-01T09:00:00.000Z', status: 'cancelled' },
  ];
  expect(remindersForRenewal([kept, past, cancelled], 181, moment)).toEqual({
    moved: [{ reminder: kept, sendAt: '2027-07-05T08:00:00.000Z' }],
    leftOut: [past],
  });
});

test('each scheduled reminder either moves to the future by the same days or is left out', () => {
  const reminder = fc.record({
    sendAt: fc.integer({ min: 0, max: 900 }).map((day) => new Date(Date.UTC(2026, 0, day, 9)).toISOString()),
    status: fc.constantFrom(...REMINDER_STATUSES),
  });
  const days = fc.oneof(fc.integer({ min: -400, max: 400 }), fc.integer({ min: -3e6, max: 3e6 }));
  const dayOf = (instant) => wallTimeAt(new Date(instant), moment.timeZone).date;
  fc.assert(
    fc.property(fc.array(reminder), days, (reminders, shift) => {
      const { moved, leftOut } = remindersForNewExpiry(reminders, shift, moment);
      expect(moved.length + leftOut.length).toBe(
        reminders.filter(({ status }) => status === 'scheduled').length,
      );
      for (const { reminder: before, sendAt } of moved) {
        expect(sendAt > moment.now.toISOString()).toBe(true);
        expect(daysFromTo(dayOf(before.sendAt), dayOf(sendAt))).toBe(shift);
      }
    }),
  );
});

test('whatever recipients pass the form, each wanted address gets exactly one message', () => {
  const typed = fc.record({
    email: fc.constantFrom('', 'ann@example.com', ' Ann@Example.com ', 'bob@example.com'),
    phone: fc.constantFrom('', '+447700900123', '+44 (0)7700 900-123'),
    viaEmail: fc.boolean(),
    viaChat: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(typed), (list) => {
      const accepted = list.filter((each) => recipientFields.safeParse(each).success);
      const wanted = accepted.flatMap(({ email, viaEmail, viaChat }) => {
        expect(viaEmail || viaChat).toBe(true);
        return [...(viaEmail ? [email.trim().toLowerCase()] : []), ...(viaChat ? ['+447700900123'] : [])];
      });
      const destinations = destinationsOf(accepted.map((each) => recipientFields.parse(each)));
      expect(destinations.map(({ target }) => target)).toEqual([...new Set(wanted)]);
    }),
  );
});
