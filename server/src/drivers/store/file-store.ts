import type { Readable } from 'node:stream';

/** Both ends are included. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface StoredObject {
  key: string;
  storedAt: Date;
}

/** The store is out of reach or has refused. With the code `ENOSPC`, it is full. */
export class StoreError extends Error {
  constructor(
    message: string,
    readonly code: 'ENOSPC' | 'STORE_UNAVAILABLE' = 'STORE_UNAVAILABLE',
  ) {
    super(message);
  }
}

/** Where bytes are kept. Keys are the server's own, with `/` between parts, and never hold a user's text. */
export interface FileStore {
  /** A local folder in which to write a file before `adopt`. */
  stagingDir: string;
  /** Moves a staged file into the store. Once this resolves, the bytes survive a crash. */
  adopt(key: string, stagedPath: string): Promise<void>;
  /** Stores bytes that can be made again, such as a preview: whole or not at all, but not synced. */
  cache(key: string, bytes: Uint8Array): Promise<void>;
  /** `null` when there is no such object. */
  read(key: string, range?: ByteRange): Promise<Readable | null>;
  /** Removing what is not there is no error. */
  remove(key: string): Promise<void>;
  /** Every object under a folder, which is a key's prefix ending in `/`. */
  list(folder: string): AsyncIterable<StoredObject>;
  /** Where an object lies, if the store is the local disk. It saves copying a large file in order to read it. */
  pathOf?(key: string): string;
  /** Rejects, with the reason, when the store cannot take an upload. */
  check(): Promise<void>;
  close?(): Promise<void>;
}
