import { type CalendarDate, daysFromTo, plusDays } from '@fleet/core/calendar';
import type { Mention, Order } from './spellings';

const ORDERS: Order[] = ['dayFirst', 'monthFirst'];
const FORMAT_HINTS = { dayFirst: /\bdd?[-/. ]mm?[-/. ]yy/, monthFirst: /\bmm?[-/. ]dd?[-/. ]yy/ };
const SIGNS = {
  dayFirst:
    /£|€|₹|\b(?:licence|expiry|ltd|mot|vat|abn|gst|upto)\b|\b\d\d?(?:st|nd|rd|th)? (?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/g,
  monthFirst:
    /\b(?:license|expiration|llc|inc|usdot|dmv|naic|state of)\b|, [a-z]{2} \d{5}\b|\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]* \d\d?, /g,
};

interface Evidence {
  text: string;
  mentions: Mention[];
  /** The likeliest issue and expiry, where the file has both. */
  term?: [issue: Mention, expiry: Mention];
}

const only = (test: (order: Order) => boolean): Order[] | undefined => {
  const passing = ORDERS.filter(test);
  return passing.length === 1 ? passing : undefined;
};

function termIn(order: Order, { term }: Evidence): [CalendarDate, CalendarDate] | undefined {
  const [from, to] = term?.map(({ readings }) => readings[order]) ?? [];
  return from && to ? [from, to] : undefined;
}

/** The orders that the file leaves open for dates with this separator, likeliest first. */
export function possibleOrders(separator: string, evidence: Evidence): Order[] {
  const { text, mentions } = evidence;
  const numeric = mentions.filter((mention) => mention.separator);
  const proves = (among: Mention[]) => (order: Order) =>
    among.some(({ readings }) => readings[order] && !ORDERS.every((each) => readings[each]));
  const spelled = new Set(
    mentions.filter((each) => !each.separator && !each.monthOnly).map(({ readings }) => readings.dayFirst),
  );
  const alike = numeric.filter((mention) => mention.separator === separator);

  const settled =
    only(proves(alike)) ??
    only((order) => FORMAT_HINTS[order].test(text)) ??
    only(proves(numeric)) ??
    only((order) =>
      alike.some(
        ({ readings }) =>
          readings.dayFirst !== readings.monthFirst && readings[order] && spelled.has(readings[order]),
      ),
    ) ??
    only((order) => {
      const term = termIn(order, evidence);
      return term !== undefined && daysFromTo(...term) >= 0;
    });
  if (settled) return settled;

  // The rest proves nothing, and only decides which to offer first. Cover often ends on an anniversary's eve.
  const [likelier] =
    only((order) => {
      const term = termIn(order, evidence);
      return term !== undefined && plusDays(term[1], 1).slice(5) === term[0].slice(5);
    }) ?? [];
  const signs = (order: Order) => (order === likelier ? Infinity : (text.match(SIGNS[order])?.length ?? 0));
  return ORDERS.toSorted((a, b) => signs(b) - signs(a));
}
