import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { plusDays } from './calendar';
import { hasStarted } from './cover';
import { statusOf, statusWindow } from './status';
import { validityMarks } from './validity';

const TODAY = '2028-02-29';

describe('the validity bar', () => {
  it('marks the middle day at the middle', () => {
    const period = { issueDate: '2028-02-27', expiryDate: '2028-03-02' };
    expect(validityMarks(period, statusWindow(TODAY, 1))).toEqual({
      start: 0,
      soon: 0.6,
      end: 1,
      today: 0.5,
    });
  });

  it('always holds its marks, with today in the stretch that its status names', () => {
    const anyCase = fc.record({
      daysLeft: fc.oneof(fc.integer({ min: -3, max: 12 }), fc.integer({ min: -4000, max: 4000 })),
      length: fc.option(fc.oneof(fc.integer({ min: 0, max: 12 }), fc.integer({ min: 0, max: 4000 }))),
      soonDays: fc.oneof(fc.integer({ min: 1, max: 10 }), fc.integer({ min: 1, max: 365 })),
    });
    fc.assert(
      fc.property(anyCase, ({ daysLeft, length, soonDays }) => {
        const expiryDate = plusDays(TODAY, daysLeft);
        const period = { expiryDate, issueDate: length === null ? null : plusDays(expiryDate, -length) };
        const window = statusWindow(TODAY, soonDays);
        const { start, soon, end, today } = validityMarks(period, window);

        expect(0 <= start && start <= soon && soon < end && end <= 1 && 0 < today && today < 1).toBe(true);
        expect(today > start).toBe(hasStarted(period, TODAY));
        const stretch = today > end ? 'expired' : today > soon ? 'expiringSoon' : 'active';
        if (today > start) expect(stretch).toBe(statusOf(expiryDate, window));
      }),
      { numRuns: 1000 },
    );
  });
});
