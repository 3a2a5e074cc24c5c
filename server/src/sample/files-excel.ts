import { type CellObject, utils, write } from '@e965/xlsx';
import { daysFromTo, isCalendarDate } from '@fleet/core/calendar';
import { type Certificate, CONDITIONS, DEFAULT_ISSUER, SPECIMEN_NOTE } from './files-content';

const cellOf = (value: string): CellObject | string =>
  isCalendarDate(value) ? { t: 'n', v: daysFromTo('1899-12-30', value), z: 'd mmm yyyy' } : value;

export function certificateWorkbook(certificate: Certificate, bookType: 'xlsx' | 'xls'): Buffer {
  const { title, issuer = DEFAULT_ISSUER, fields } = certificate;
  const particulars = Object.entries(fields).map(([label, value]) => [label, cellOf(value)]);
  const front = utils.aoa_to_sheet([[title], [issuer], [], ...particulars, [], [SPECIMEN_NOTE]]);
  front['!cols'] = [{ wch: 26 }, { wch: 36 }];
  front['!merges'] = [1, 2, particulars.length + 5].map((row) => utils.decode_range(`A${row}:B${row}`));
  const conditions = utils.aoa_to_sheet([['Subject', 'Condition'], ...Object.entries(CONDITIONS)]);
  conditions['!cols'] = [{ wch: 26 }, { wch: 90 }];

  const workbook = utils.book_new(front, 'Certificate');
  utils.book_append_sheet(workbook, conditions, 'Conditions');
  return write(workbook, { type: 'buffer', bookType, compression: true }) as Buffer;
}
