import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  downloadName,
  FILE_KIND_NAMES,
  firstCheck,
  kindByName,
  MAX_FILE_NAME_LENGTH,
  tidyFileName,
} from './uploads';

const anyName = fc.string({ unit: 'binary', maxLength: 400, size: 'max' });

describe('the first check', () => {
  it.each(['SCAN.PDF', 'card.jpeg', 'cab.heic', 'Policy v1.2', 'no extension', 'slides.pptx.pdf'])(
    'lets %s through to the server',
    (name) => expect(firstCheck(name, 1000, 0)).toBeUndefined(),
  );

  it.each(['slides.pptx', 'scans.ZIP', 'cat.gif', 'setup.exe '])('refuses %s by its name', (name) =>
    expect(firstCheck(name, 1000, 0)).toBe('type_not_allowed'),
  );

  it('allows 26,214,400 bytes, but not one more and not none', () => {
    const faults = [26_214_400, 26_214_401, 0].map((size) => firstCheck('a.pdf', size, 0));
    expect(faults).toEqual([undefined, 'too_large', 'empty_file']);
  });

  it('allows a tenth file but not an eleventh', () => {
    expect([9, 10].map((count) => firstCheck('a.pdf', 1, count))).toEqual([undefined, 'too_many_files']);
  });
});

describe('names', () => {
  it('keeps a name in any script as it is', () => {
    for (const name of ['Prüfung_تأمين.pdf', '車検証 (2).xlsx', '50% "off" 🚚.png', 'می‌خواهم.pdf']) {
      expect(tidyFileName(name)).toBe(name);
    }
  });

  it('keeps the extension of a name that is too long', () => {
    expect(tidyFileName(`${'x'.repeat(300)}.docx`)).toBe(`${'x'.repeat(250)}.docx`);
  });

  it('makes any text into one short, well-formed line with no slash, and leaves that alone', () => {
    const property = fc.property(anyName, (name) => {
      const tidy = tidyFileName(name);
      expect(tidy.length).toBeLessThanOrEqual(MAX_FILE_NAME_LENGTH);
      expect(tidy).not.toMatch(/[\p{Cc}\p{Cs}/\\\u202e]/u);
      expect(tidyFileName(tidy)).toBe(tidy);
    });
    fc.assert(property);
  });

  it('adds the true extension to a download only where it is missing', () => {
    expect(downloadName({ fileName: 'card.JPEG', kind: 'jpg' })).toBe('card.JPEG');
    expect(downloadName({ fileName: 'cab.jpeg', kind: 'heic' })).toBe('cab.jpeg.heic');
    const property = fc.property(anyName, fc.constantFrom(...FILE_KIND_NAMES), (fileName, kind) => {
      expect(kindByName(downloadName({ fileName, kind }))).toBe(kind);
    });
    fc.assert(property);
  });
});
