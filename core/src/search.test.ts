import fc from 'fast-check';
import { expect, test } from 'vitest';
import { containsWords, plateKey, searchableCode, searchableText, searchWords } from './search';

test('any text is found by its own words, in any order and any Unicode form', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'grapheme', maxLength: 6 }), { maxLength: 4 }), (words) => {
      const typed = words.toReversed().join(' ').normalize('NFD');
      expect(containsWords(searchableText(words.join(' ')), searchWords(typed))).toBe(true);
    }),
  );
});

test('a plate is the same plate, and is found, however it is spaced', () => {
  const spacing = fc.array(fc.constantFrom('', ' ', '-', '.', '\u00a0', '–'), { minLength: 8, maxLength: 8 });
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Z0-9]{2,8}$/), spacing, spacing, (plate, saved, typed) => {
      const spaced = (gaps) => [...plate].map((letter, at) => letter + gaps[at]).join('');
      expect(plateKey(spaced(typed).toLowerCase())).toBe(plateKey(spaced(saved)));
      expect(containsWords(searchableCode(spaced(saved)), searchWords(spaced(typed)))).toBe(true);
    }),
  );
});

test('plates that differ by an accent are different plates', () => {
  expect(plateKey('LÖ-A 1')).not.toBe(plateKey('LO-A 1'));
});
