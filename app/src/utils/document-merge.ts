import type { Named } from '@fleet/core/contract/replies';
import { type DocumentValues, idsOf } from './document-draft';

/** What is merged as one piece. A type makes no sense without its category, so they go together. */
const PARTS = {
  title: ['title'],
  classification: ['categoryId', 'typeId'],
  number: ['number'],
  issueDate: ['issueDate'],
  expiryDate: ['expiryDate'],
  vehicles: ['vehicles'],
  drivers: ['drivers'],
  notes: ['notes'],
} as const satisfies Record<string, readonly (keyof DocumentValues)[]>;

export type DocumentPart = keyof typeof PARTS;
const PART_NAMES = Object.keys(PARTS) as DocumentPart[];

export const fieldsOfPart = (part: DocumentPart): readonly (keyof DocumentValues)[] => PARTS[part];

const comparable = (value: string | null | Named[]) => (Array.isArray(value) ? idsOf(value).join() : value);

export const partsThatDiffer = (one: DocumentValues, other: DocumentValues): DocumentPart[] =>
  PART_NAMES.filter((part) =>
    PARTS[part].some((field) => comparable(one[field]) !== comparable(other[field])),
  );

/** Each side's additions and removals both hold. */
function mergeLinks(base: Named[], mine: Named[], theirs: Named[]): Named[] {
  const [inBase, inMine, inTheirs] = [new Set(idsOf(base)), new Set(idsOf(mine)), new Set(idsOf(theirs))];
  return [
    ...theirs.filter(({ id }) => inMine.has(id) || !inBase.has(id)),
    ...mine.filter(({ id }) => !inBase.has(id) && !inTheirs.has(id)),
  ];
}

export interface MergedEdits {
  /** Both sets of changes, with mine where they clash. */
  values: DocumentValues;
  /** Their changes that are now in `values`. */
  taken: DocumentPart[];
  /** Changed by both, in different ways: a person must choose. */
  clashes: DocumentPart[];
}

/** Joins two edits that both began from `base`. */
export function mergeEdits(base: DocumentValues, mine: DocumentValues, theirs: DocumentValues): MergedEdits {
  const changedByMe = partsThatDiffer(base, mine);
  const disagreed = partsThatDiffer(mine, theirs);
  const merged: MergedEdits = { values: { ...mine }, taken: [], clashes: [] };

  for (const part of partsThatDiffer(base, theirs).filter((each) => disagreed.includes(each))) {
    if (part === 'vehicles' || part === 'drivers') {
      merged.values[part] = mergeLinks(base[part], mine[part], theirs[part]);
      merged.taken.push(part);
    } else if (changedByMe.includes(part)) {
      merged.clashes.push(part);
    } else {
      for (const field of PARTS[part]) Object.assign(merged.values, { [field]: theirs[field] });
      merged.taken.push(part);
    }
  }
  return merged;
}
