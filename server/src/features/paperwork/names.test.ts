import { FILE_KIND_NAMES } from '@fleet/core/uploads';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pathGiver } from './names';

const scan = {
  title: 'MOT',
  expiryDate: '2027-03-01',
  inHistory: false,
  fileName: 'scan.pdf',
  kind: 'pdf' as const,
};

test.each([
  [{}, 'MOT (expires 2027-03-01) - scan.pdf'],
  [{ inHistory: true }, 'History/MOT (expires 2027-03-01) - scan.pdf'],
  [{ title: 'Prüfung', fileName: 'تأمين.PDF' }, 'Prüfung (expires 2027-03-01) - تأمين.pdf'],
  [{ title: 'Tax 2026/27: "final"?' }, 'Tax 2026 27 final (expires 2027-03-01) - scan.pdf'],
  [{ title: '../..', fileName: '..\\..\\up.pdf' }, 'Document (expires 2027-03-01) - up.pdf'],
  [{ title: 'Con. note' }, '_Con. note (expires 2027-03-01) - scan.pdf'],
  [{ fileName: 'Policy v1.2' }, 'MOT (expires 2027-03-01) - Policy v1.2.pdf'],
  [{ fileName: 'card.JPEG', kind: 'jpg' as const }, 'MOT (expires 2027-03-01) - card.jpg'],
])('a file described by %j is named %s', (changes, path) => {
  expect(pathGiver()({ ...scan, ...changes })).toBe(path);
});

test('names that differ only in case or in how an accent is encoded are numbered', () => {
  const pathFor = pathGiver();
  const paths = ['Café', 'CAFÉ', 'Cafe\u0301'].map((title) => pathFor({ ...scan, title }));
  expect(paths).toEqual([
    'Café (expires 2027-03-01) - scan.pdf',
    'CAFÉ (expires 2027-03-01) - scan (2).pdf',
    'Café (expires 2027-03-01) - scan (3).pdf',
  ]);
});

test('any titles and file names give distinct names that Windows and macOS accept', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
    fc.string({ unit: fc.constantFrom(...'aA./\\ :*'), maxLength: 4 }),
    fc.constantFrom('NUL.txt', 'com1 .x', '保険'.repeat(90)),
  );
  const file = fc.record({ title: text, fileName: text, kind: fc.constantFrom(...FILE_KIND_NAMES) });
  fc.assert(
    fc.property(fc.array(file, { maxLength: 20 }), (files) => {
      const pathFor = pathGiver();
      const paths = [...files, ...files].map((each) => pathFor({ ...scan, ...each }));
      expect(new Set(paths.map((path) => path.toLowerCase())).size).toBe(paths.length);
      for (const path of paths) {
        expect(path).not.toMatch(/[<>:"/\\|?*\p{Cc}]|^[. ]|^(nul|com1) *\./iu);
        expect(Buffer.byteLength(path)).toBeLessThanOrEqual(255);
        expect(path.length).toBeLessThanOrEqual(160);
      }
    }),
  );
});
