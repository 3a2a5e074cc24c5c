import { createHash } from 'node:crypto';

export interface Chance {
  /** A whole number from 0 up to, but not including, `limit`. */
  below(limit: number): number;
  among<Item>(items: readonly Item[]): Item | undefined;
}

/** The same seed makes the same choices. What they hit still depends on timing. */
export function seededChance(seed: string): Chance {
  let draws = 0;
  const below = (limit: number) =>
    createHash('sha256').update(`${seed} ${draws++}`).digest().readUInt32BE() % limit;
  return { below, among: (items) => items[below(items.length)] };
}
