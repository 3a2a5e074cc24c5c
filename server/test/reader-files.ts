import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import CFB from 'cfb';
import { afterAll } from 'vitest';
import yazl from 'yazl';

export const fixture = (name) => readFileSync(new URL(`files/${name}`, import.meta.url));

/** Gives a function that writes bytes to a file which lasts as long as the test file. */
export function scratchFiles() {
  const folder = mkdtempSync(join(tmpdir(), 'fleet-readers-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return (bytes) => {
    const path = join(folder, randomUUID());
    writeFileSync(path, bytes);
    return path;
  };
}

export function zipOf(parts, options = {}) {
  const zip = new yazl.ZipFile();
  for (const name of Object.keys(parts)) zip.addBuffer(Buffer.from(parts[name]), name, options);
  zip.end();
  return buffer(zip.outputStream);
}

export function compoundOf(streams) {
  const container = CFB.utils.cfb_new();
  for (const path of Object.keys(streams)) CFB.utils.cfb_add(container, path, Buffer.from(streams[path]));
  return CFB.write(container, { type: 'buffer' });
}

/** The wrapper that Office puts around a docx or xlsx with a password. */
export const encryptedPackage = () => compoundOf({ EncryptionInfo: 'key', EncryptedPackage: 'cipher' });
