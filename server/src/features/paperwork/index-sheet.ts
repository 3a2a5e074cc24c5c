import type { CellObject } from '@e965/xlsx';
import { type CalendarDate, daysFromTo, spellDate } from '@fleet/core/calendar';
import { hasStarted } from '@fleet/core/cover';
import { type Status, statusOf, type StatusWindow } from '@fleet/core/status';
import type { Paper } from './queries';

/** A paper, with its file's path in the archive or the reason that it has none. */
export type IndexLine = Paper & { file: string };

const STATUS_WORDS: Record<Status, string> = {
  active: 'Active',
  expiringSoon: 'Expiring Soon',
  expired: 'Expired',
};

// The format spells as _x0041_ what XML cannot hold, so text that looks like that is spelt out too.
const NEEDS_SPELLING = /_(?=x[\da-f]{4}_)|[\ufffe\uffff]/gi;
const spell = (character: string) => `_x${character.charCodeAt(0).toString(16).padStart(4, '0')}_`;

/** Formatted as text, so it stays text even after someone edits the cell. */
const textCell = (text: string | null): CellObject | null =>
  text === null ? null : { t: 's', v: text.replace(NEEDS_SPELLING, spell), z: '@' };

function dateCell(date: CalendarDate | null): CellObject | null {
  if (date === null) return null;
  // Excel counts a 29 February 1900.
  const dayZero = date < '1900-03-01' ? '1899-12-31' : '1899-12-30';
  return { t: 'n', v: daysFromTo(dayZero, date), z: 'd mmm yyyy' };
}

function standingOf(line: IndexLine, today: CalendarDate): string {
  if (!line.isCurrent) return 'History';
  return hasStarted(line, today) ? 'Current' : 'Not yet valid';
}

interface Column {
  heading: string;
  width: number;
  cell: (line: IndexLine) => CellObject | null;
}

const columnsOn = (window: StatusWindow): Column[] => [
  { heading: 'Title', width: 36, cell: (line) => textCell(line.title) },
  { heading: 'Category', width: 20, cell: (line) => textCell(line.categoryName) },
  { heading: 'Type', width: 24, cell: (line) => textCell(line.typeName) },
  { heading: 'Number', width: 24, cell: (line) => textCell(line.number) },
  { heading: 'Issue date', width: 14, cell: (line) => dateCell(line.issueDate) },
  { heading: 'Expiry date', width: 14, cell: (line) => dateCell(line.expiryDate) },
  {
    heading: `Status on ${spellDate(window.today)}`,
    width: 24,
    cell: (line) => textCell(STATUS_WORDS[statusOf(line.expiryDate, window)]),
  },
  { heading: 'Standing', width: 14, cell: (line) => textCell(standingOf(line, window.today)) },
  { heading: 'File', width: 80, cell: (line) => textCell(line.file) },
];

/** A workbook, not CSV: with CSV, Excel guesses the separator, the encoding and what each cell means. */
export async function indexWorkbook(lines: IndexLine[], window: StatusWindow): Promise<Buffer> {
  const { utils, write } = await import('@e965/xlsx');
  const columns = columnsOn(window);
  const sheet = utils.aoa_to_sheet([
    columns.map(({ heading }) => heading),
    ...lines.map((line) => columns.map(({ cell }) => cell(line))),
  ]);
  sheet['!cols'] = columns.map(({ width }) => ({ wch: width }));
  sheet['!autofilter'] = { ref: sheet['!ref'] ?? 'A1' };
  // Without shared strings the library writes text as the cached result of a formula.
  return write(utils.book_new(sheet, 'Paperwork'), { type: 'buffer', bookSST: true }) as Buffer;
}
