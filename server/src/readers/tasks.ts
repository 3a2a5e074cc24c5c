import type { CalendarDate } from '@fleet/core/calendar';
import type { FileKind } from '@fleet/core/uploads';
import type { FoundDates, Preview, Source } from './reading';

export type Task =
  | { job: 'warm'; kind?: FileKind }
  | { job: 'read'; source: Source }
  | { job: 'drawPage'; source: Source; page: number }
  | { job: 'recognise'; source: Source }
  | { job: 'datesInText'; source: Source; today: CalendarDate }
  | { job: 'datesInScans'; source: Source; today: CalendarDate };

export interface Results {
  read: Preview | 'locked';
  drawPage: Uint8Array | null;
  recognise: string;
  datesInText: { dates: FoundDates; wantsOcr: boolean } | 'locked';
  datesInScans: FoundDates;
}
