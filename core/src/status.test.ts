import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromDayNumber, plusDays } from './calendar';
import { gapBetween, isAwaitingStart } from './cover';
import { STATUSES, statusOf, statusSpan, statusWindow } from './status';

test.each([
  ['2028-02-28', 'expired'],
  ['2028-02-29', 'expiringSoon'],
  ['2028-03-30', 'expiringSoon'],
  ['2028-03-31', 'active'],
])('on 29 February 2028, with 30 days of warning, an expiry of %s is %s', (expiryDate, status) => {
  expect(statusOf(expiryDate, statusWindow('2028-02-29', 30))).toBe(status);
});

test("a date lies in the span of its own status, and in no other's", () => {
  const today = fc.integer({ min: 15_000, max: 30_000 }).map(fromDayNumber);
  fc.assert(
    fc.property(
      today,
      fc.integer({ min: 1, max: 365 }),
      fc.integer({ min: -2, max: 2 }),
      (day, soonDays, nudge) => {
        const window = statusWindow(day, soonDays);
        for (const date of [plusDays(day, nudge), plusDays(day, soonDays + nudge)]) {
          const holding = STATUSES.filter((status) => {
            const { from, to } = statusSpan(status, window);
            return from <= date && date <= to;
          });
          expect(holding).toEqual([statusOf(date, window)]);
        }
      },
    ),
  );
});

const period = (issueDate, expiryDate) => ({ issueDate, expiryDate });

test.each([
  ['nothing came before', [], true],
  ['the version before has expired', [period(null, '2027-01-09')], true],
  ['the version before ends today', [period(null, '2027-01-10')], false],
  ['the version before has not started either', [period('2027-01-20', '2027-01-31')], true],
])('a document that starts next month, when %s', (_, earlier, awaiting) => {
  expect(isAwaitingStart(period('2027-02-01', '2028-01-31'), earlier, '2027-01-10')).toBe(awaiting);
});

test('a gap is the days that neither version covers', () => {
  const old = period(null, '2027-01-31');
  expect(gapBetween(old, { issueDate: '2027-02-01' })).toBeNull();
  expect(gapBetween(old, { issueDate: '2027-02-03' })).toEqual({ from: '2027-02-01', to: '2027-02-02' });
});
