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
  read: Preview;
  drawPage: { image: Uint8Array | null };
  recognise: { text: string };
  datesInText: FoundDates & { wantsOcr: boolean };
  datesInScans: FoundDates;
}

export type Reply<Result> = ({ state: 'ready' } & Result) | { state: 'locked' };
