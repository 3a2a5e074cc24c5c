import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plusDays } from './calendar';
import { type ExpiryTally, statusWindow } from './status';
import { assessPapers } from './verdict';

const TODAY = '2027-03-01';
const windowIn = (days) => statusWindow(plusDays(TODAY, days), 30);
const expiringIn = (...days: number[]) => days.map((each): ExpiryTally => [plusDays(TODAY, each), 1]);
const papers = (changes) => ({ archived: false, expiries: [], missing: [], startsOn: null, ...changes });

test.each([
  ['no documents', 'noPapers', {}],
  ['only Active documents', 'inOrder', { expiries: expiringIn(31) }],
  ['a document that expires today', 'renewSoon', { expiries: expiringIn(0, 90) }],
  ['a document that expired yesterday', 'notInOrder', { expiries: expiringIn(-1, 90) }],
  ['a missing type', 'notInOrder', { expiries: expiringIn(90), missing: [{ id: '1', name: 'MOT' }] }],
  ['a gap in cover', 'notInOrder', { expiries: expiringIn(90), startsOn: plusDays(TODAY, 1) }],
  ['a gap that ended today', 'inOrder', { expiries: expiringIn(90), startsOn: TODAY }],
  ['a place in the archive', 'archived', { archived: true, expiries: expiringIn(-1) }],
])('a holder with %s is judged %s', (_what, verdict, changes) => {
  expect(assessPapers(papers(changes), windowIn(0)).verdict).toBe(verdict);
});

test('the next expiry skips what has already expired', () => {
  const holder = papers({ expiries: expiringIn(-3, 0, 40) });
  expect([0, 1, 41].map((day) => assessPapers(holder, windowIn(day)).nextExpiry)).toEqual([
    TODAY,
    plusDays(TODAY, 40),
    null,
  ]);
});

test('waiting never improves the verdict on papers that have all started', () => {
  const rank = ['inOrder', 'renewSoon', 'notInOrder'];
  const offsets = fc.uniqueArray(fc.integer({ min: -60, max: 120 }), { minLength: 1 });
  fc.assert(
    fc.property(offsets, fc.nat(120), (days, wait) => {
      const holder = papers({ expiries: expiringIn(...days.sort((a, b) => a - b)) });
      const rankIn = (day) => rank.indexOf(assessPapers(holder, windowIn(day)).verdict);
      expect(rankIn(0)).toBeGreaterThanOrEqual(0);
      expect(rankIn(wait)).toBeGreaterThanOrEqual(rankIn(0));
    }),
  );
});
