import type { Readers } from '../../readers/reading';
import type { Services } from '../../services';

/** Only this feature reads files, so it opens and closes the readers itself. */
export interface FileServices extends Services {
  readers: Readers;
}
