import type { Preview } from '../reading';

/** Thrown by a format for a file that needs a password. */
export class Locked extends Error {}

/** What the child process can do with one family of files. */
export interface Format {
  read(file: Buffer): Promise<Preview>;
  drawPage?(file: Buffer, page: number): Promise<Uint8Array | null>;
  /** The text arranged for the date finder, where that is not the preview's text. */
  layOut?(file: Buffer): Promise<Pick<Preview, 'text' | 'wantsOcr'>>;
  /** Images of the parts that may hold words as pixels, front first. */
  scans?(file: Buffer): AsyncIterable<Buffer>;
}
