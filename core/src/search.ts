// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};
const UNSPLIT_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Other scripts' marks are letters.
const ACCENTS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|\u0670|\u0640/g;
const JOINERS = /[.·'’\u2212\p{Pd}\p{Cf}]/gu;
const SEPARATORS = /[\s,;:/\\()[\]"“”«»\p{Cc}]+/u;

/** The words of a text as search compares them: no case, accents, dots or dashes. */
export function searchWords(text: string): string[] {
  const folded = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(UNSPLIT_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(JOINERS, '')
    .normalize('NFC');
  return folded.split(SEPARATORS).filter(Boolean);
}

/** Prose as it is stored for search. */
export const searchableText = (text: string): string => searchWords(text).join(' ');

/** A plate or a number as it is stored for search: people space these in every way. */
export const searchableCode = (code: string): string => searchWords(code).join('');

export const containsWords = (searchable: string, words: readonly string[]): boolean =>
  words.every((word) => searchable.includes(word));

/** Two plates are the same when their keys are. Accents count here: LÖ and LO are different districts. */
export const plateKey = (plate: string): string =>
  plate.normalize('NFKC').toUpperCase().replace(JOINERS, '').replace(/\s/g, '');
