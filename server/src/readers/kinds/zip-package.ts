import { buffer } from 'node:stream/consumers';
import type { FileKind } from '@fleet/core/uploads';

const MAX_ENTRIES = 20_000;
const MAX_TYPES_BYTES = 2 * 1024 * 1024;

// Templates, macro-enabled files and presentations each name another main part.
const MAIN_PARTS = {
  docx: 'wordprocessingml.document.main+xml',
  xlsx: 'spreadsheetml.sheet.main+xml',
};

async function contentTypes(path: string): Promise<Buffer | undefined> {
  const { default: yauzl } = await import('yauzl');
  const zip = await yauzl.openPromise(path, { autoClose: false });
  try {
    if (zip.entryCount > MAX_ENTRIES) return undefined;
    for await (const entry of zip.eachEntry()) {
      if (entry.fileName.toLowerCase() !== '[content_types].xml') continue;
      if (entry.uncompressedSize > MAX_TYPES_BYTES) return undefined;
      return await buffer(await zip.openReadStreamPromise(entry));
    }
  } finally {
    zip.close();
  }
}

/** Tells Word and Excel packages from other ZIP files, whatever the order of their entries. */
export async function packageKind(path: string): Promise<FileKind | undefined> {
  const types = await contentTypes(path).catch((error: NodeJS.ErrnoException) => {
    // A damaged archive is no document, but a failing disk is not the file's fault.
    if (error.syscall) throw error;
  });
  return (['docx', 'xlsx'] as const).find((kind) => types?.includes(MAIN_PARTS[kind]));
}
