import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  dateAt,
  dayStart,
  daysFromTo,
  fromDayNumber,
  instantOf,
  isCalendarDate,
  plusDays,
  plusMonths,
  shiftByDays,
  spellDate,
  wallTimeAt,
} from './calendar';

const anyDate = fc.integer({ min: 10_000, max: 40_000 }).map(fromDayNumber);
const anyZone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));

test.each(['2027-02-29', '2027-04-31', '2027-13-01', '2027-3-1', '0027-03-01', ' 2027-03-01', ''])(
  '%j is not a date',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);

test('adding days and counting them are opposites', () => {
  fc.assert(
    fc.property(anyDate, fc.integer({ min: -5000, max: 5000 }), (date, days) => {
      expect(isCalendarDate(plusDays(date, days))).toBe(true);
      expect(daysFromTo(date, plusDays(date, days))).toBe(days);
    }),
  );
});

test.each([
  ['2027-08-31', 6, '2028-02-29'],
  ['2028-02-29', 12, '2029-02-28'],
  ['2027-01-15', -2, '2026-11-15'],
])('%s plus %i months is %s', (date, months, expected) => {
  expect(plusMonths(date, months)).toBe(expected);
});

test("a zone's day changes exactly at the day's start", () => {
  fc.assert(
    fc.property(fc.integer({ min: 20_000, max: 24_000 }).map(fromDayNumber), anyZone, (date, zone) => {
      const start = dayStart(date, zone);
      expect([dateAt(new Date(start.getTime() - 1), zone), dateAt(start, zone)]).toEqual([
        plusDays(date, -1),
        date,
      ]);
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['is skipped moves on by the change', '2027-03-28', '01:30', 'Europe/London', '2027-03-28T01:30:00.000Z'],
  [
    'is repeated means its first occurrence',
    '2027-10-31',
    '01:30',
    'Europe/London',
    '2027-10-31T00:30:00.000Z',
  ],
  [
    'is a skipped midnight starts the day at one',
    '2027-09-05',
    '00:00',
    'America/Santiago',
    '2027-09-05T04:00:00.000Z',
  ],
  ['is repeated by half an hour', '2027-04-04', '01:45', 'Australia/Lord_Howe', '2027-04-03T14:45:00.000Z'],
])('a wall time that %s', (_, date, time, zone, expected) => {
  expect(instantOf({ date, time }, zone).toISOString()).toBe(expected);
});

test('a time shifted across a clock change keeps its hour', () => {
  const shifted = shiftByDays(new Date('2027-01-10T09:00:00Z'), 181, 'Europe/London');
  expect(wallTimeAt(shifted, 'Europe/London')).toEqual({ date: '2027-07-10', time: '09:00' });
});

test('a date is spelled with its month as a word', () => {
  expect(spellDate('2027-03-01')).toBe('1 Mar 2027');
});
